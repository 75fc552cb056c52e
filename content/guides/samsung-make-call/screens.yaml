defaults: { device: samsung }
screens:
  - extends: samsung-home
    mark: [Phone]
  - extends: calls-samsung-recents
    mark: [Keypad]
  - extends: calls-samsung-keypad-filled
    mark: [control: dial-keys]
  - extends: calls-samsung-keypad-filled
    mark: [control: dial]
  - extends: calls-samsung-in-call
    mark: [Speaker]
  - extends: calls-samsung-in-call
    mark: [control: end]
