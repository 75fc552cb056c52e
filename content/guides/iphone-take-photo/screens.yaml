defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Camera]
  - extends: iphone-camera
    mark: [Photo]
  - extends: iphone-camera
    mark: [control: shutter]
  - extends: iphone-camera-after-photo
    mark: [control: thumbnail]
