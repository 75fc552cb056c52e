defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Settings]
  - extends: samsung-settings
    mark: [Display]
  - extends: samsung-display
    mark: [Brightness]
