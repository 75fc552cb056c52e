iphone-camera:
  theme: camera
  header: { icons: [flash-off-outline, aperture-outline] }
  body: [viewfinder: { artwork: viewfinder-garden }]
  footer:
    - &modes { chips: { items: [Video, Photo, Portrait], selected: Photo } }
    - &shutter { shutterBar: { thumbnail: photo-cat, endIcon: sync-outline } }

iphone-camera-after-photo:
  extends: iphone-camera
  footer:
    - *modes
    - &shutter-after-photo { shutterBar: { thumbnail: viewfinder-garden, endIcon: sync-outline } }

# Also for Samsung, with `device: samsung`.
android-camera:
  extends: iphone-camera
  header: { icons: [settings-outline, flash-off-outline, timer-outline] }
  footer: [*shutter, &android-modes { chips: { items: [Portrait, Photo, Video], selected: Photo } }]

android-camera-after-photo:
  extends: android-camera
  footer: [*shutter-after-photo, *android-modes]

camera-magnifier:
  theme: camera
  body: [viewfinder: { artwork: viewfinder-packet }]
  footer:
    - slider: { scale: stepper, percent: 25 }
    - toolbar: [sunny, contrast, color-filter, flashlight]
    - shutterBar: { endIcon: settings-outline }
