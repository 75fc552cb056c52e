defaults: { theme: android, device: android }
screens:
  - extends: android-home
    mark: [Camera]
  - extends: android-camera
    mark: [control: subject]
  - extends: android-camera
    mark: [control: shutter]
  - extends: android-camera-after-photo
    mark: [control: thumbnail]
