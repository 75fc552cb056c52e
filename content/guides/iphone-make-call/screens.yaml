defaults: { device: ios }
screens:
  - extends: iphone-home
    mark: [Phone]
  - extends: calls-iphone-favourites
    mark: [Keypad]
  - extends: calls-iphone-keypad-filled
    mark: [control: dial-keys]
  - extends: calls-iphone-keypad-filled
    mark: [control: dial]
  - extends: calls-iphone-in-call
    mark: [Speaker]
  - extends: calls-iphone-in-call
    mark: [sample: End]
