defaults: { device: android }
screens:
  - extends: android-home
    mark: [Phone]
  - extends: calls-android-recents
    mark: [Keypad]
  - extends: calls-android-keypad-filled
    mark: [control: dial-keys]
  - extends: calls-android-keypad-filled
    mark: [control: dial]
  - extends: calls-android-in-call
    mark: [Speaker]
  - extends: calls-android-in-call
    mark: [control: end]
