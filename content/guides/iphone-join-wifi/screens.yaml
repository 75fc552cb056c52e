defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Settings]
  - extends: iphone-settings
    mark: [Wi-Fi]
  - header: { title: Wi-Fi, back: Settings }
    body:
      - list: [{ label: Wi-Fi, switch: true }]
      - caption: NETWORKS
      - list:
          - { label: Home-Hub-42, endIcons: &icons [lock-closed, wifi, information-circle-outline] }
          - { label: Number 4, endIcons: *icons }
          - { label: Rose Cottage, endIcons: *icons }
          - { label: Other, endIcons: [] }
    mark: [sample: Home-Hub-42]
  - header: { title: Enter Password, startLabel: Cancel, endLabel: Join }
    body:
      - field: { label: Password, value: •••••••••• }
      - caption: Enter the password for Home-Hub-42
    footer: [keyboard: letters]
    mark: [sample: Password, Join]
  - header: { title: Wi-Fi, back: Settings }
    body:
      - list:
          - { label: Wi-Fi, switch: true }
          - { label: Home-Hub-42, icon: checkmark, endIcons: *icons }
      - caption: NETWORKS
      - list:
          - { label: Number 4, endIcons: *icons }
          - { label: Rose Cottage, endIcons: *icons }
          - { label: Other, endIcons: [] }
    mark: [sample: Home-Hub-42]
