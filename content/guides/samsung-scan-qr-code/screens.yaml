defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-home
    mark: [Camera]
  - extends: android-camera
    body: [viewfinder: { artwork: viewfinder-qr-code }]
    mark: [control: qr-code]
  - extends: android-camera
    body: [viewfinder: { artwork: viewfinder-qr-code, link: cafe.example }]
    mark: [sample: cafe.example]
