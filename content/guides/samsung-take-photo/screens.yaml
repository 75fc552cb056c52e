defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-home
    mark: [Camera]
  - extends: android-camera
    mark: [control: subject]
  - extends: android-camera
    mark: [control: shutter]
  - extends: android-camera-after-photo
    mark: [control: thumbnail]
