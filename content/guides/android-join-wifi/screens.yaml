defaults: { theme: android, device: android }
screens:
  - extends: android-home
    mark: [Settings]
  - extends: android-settings
    mark: [Network & Internet]
  - header: { back: true }
    body:
      - heading: Network & Internet
      - list:
          - { label: Wi-Fi, detail: Not connected, icon: wifi }
          - { label: Mobile network, icon: cellular }
          - { label: Aeroplane mode, icon: airplane, switch: false }
          - { label: Data usage, icon: pie-chart }
    mark: [Wi-Fi]
  - header: &header { title: Wi-Fi, back: true }
    body: &networks
      - list: [{ label: Wi-Fi, switch: true }]
      - list:
          - { label: Home-Hub-42, icon: wifi, endIcons: [lock-closed-outline] }
          - &second { label: Number 4, icon: wifi, endIcons: [lock-closed-outline] }
          - &third { label: Rose Cottage, icon: wifi, endIcons: [lock-closed-outline] }
    mark: [sample: Home-Hub-42]
  - header: *header
    body: *networks
    footer: [keyboard: letters]
    overlay:
      kind: dialog
      body:
        - subheading: Home-Hub-42
        - field: { label: Password, value: ••••••••••, endIcon: eye-outline }
        - dialogButtons: [Cancel, Connect]
    mark: [sample: Password, Connect]
  - header: *header
    body:
      - list: [{ label: Wi-Fi, switch: true }]
      - list:
          - { label: Home-Hub-42, detail: Connected, icon: wifi, endIcons: [settings-outline] }
          - *second
          - *third
    mark: [sample: Home-Hub-42]
