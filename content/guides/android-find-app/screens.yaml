defaults: { theme: android, device: android }
screens:
  - extends: android-home
    gesture: up-from-middle
    mark: [control: gesture]
  - extends: android-apps
    gesture: up-from-middle
    mark: [control: gesture]
  - extends: android-apps
    mark: [sample: Weather]
