defaults: { theme: android, device: android }
screens:
  - extends: android-apps
    mark: [Settings]
  - extends: android-settings
    mark: [Sound and vibration]
  - header: { title: Sound and vibration, back: true }
    body:
      - slider: { label: Media volume, scale: volume, percent: 60 }
      - slider: { label: Call volume, scale: volume, percent: 70 }
      - slider: { label: Ring volume, scale: volume, percent: 30 }
      - slider: { label: Notification volume, scale: volume, percent: 50 }
      - slider: { label: Alarm volume, scale: volume, percent: 80 }
      - list: [Phone ringtone, Vibration]
    mark: [sample: Ring volume]
