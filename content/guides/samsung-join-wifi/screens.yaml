defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Settings]
  - extends: samsung-settings
    mark: [Connections]
  - header: { title: Connections, back: true, icons: [search] }
    body:
      - list:
          - { label: Wi-Fi, switch: true }
          - { label: Bluetooth, switch: true }
          - { label: NFC and contactless payments, switch: true }
      - list: [{ label: Flight mode, switch: false }]
      - list: [SIM manager, Mobile networks, Data usage, Mobile Hotspot and Tethering]
      - list: [More connection settings]
    mark: [Wi-Fi]
  - header: { title: Wi-Fi, back: true, icons: [ellipsis-vertical] }
    body:
      - list: [{ label: 'On', tone: accent, switch: true }]
      - caption: Available networks
      - list:
          - { label: Home-Hub-42, icon: wifi, endIcons: [lock-closed] }
          - { label: Number 4, icon: wifi, endIcons: [lock-closed] }
          - { label: Rose Cottage, icon: wifi, endIcons: [lock-closed] }
          - { label: Add network, icon: add }
    mark: [sample: Home-Hub-42]
  - header: { title: Home-Hub-42, back: true }
    body:
      - field: { label: Password, value: ••••••••••, endIcon: eye-off-outline }
      - list: [{ label: Auto reconnect, switch: true }]
      - button: Connect
    footer: [keyboard: letters]
    mark: [sample: Password, Connect]
