defaults: { theme: android, device: android }
screens:
  - extends: open-app
    device: android-buttons
    mark: [control: square]
  - extends: open-app
    gesture: up
    mark: [control: gesture]
  - extends: app-switcher
    gesture: sideways
    mark: [control: gesture]
  - extends: app-switcher-at-tapalong
    mark: [sample: Tapalong]
