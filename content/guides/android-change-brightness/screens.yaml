defaults: { theme: android, device: android }
screens:
  - extends: android-home
    gesture: down-with-two-fingers
    mark: [control: gesture]
  - extends: android-quick-settings
    mark: [control: sunny]
