defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Camera]
  - extends: iphone-camera
    body: [viewfinder: { artwork: viewfinder-qr-code }]
    mark: [control: qr-code]
  - extends: iphone-camera
    body: [viewfinder: { artwork: viewfinder-qr-code, link: cafe.example }]
    mark: [sample: cafe.example]
