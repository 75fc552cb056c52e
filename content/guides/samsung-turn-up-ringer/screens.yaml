defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Settings]
  - extends: samsung-settings
    mark: [Sounds and vibration]
  - extends: samsung-sounds-and-vibration
    mark: [Volume]
  - header: { title: Volume, back: true }
    body:
      - slider: { label: Ringtone, scale: volume, percent: 30 }
      - slider: { label: Media, scale: volume, percent: 60 }
      - slider: { label: Notifications, scale: volume, percent: 50 }
      - slider: { label: System, scale: volume, percent: 40 }
    mark: [sample: Ringtone]
