defaults: { theme: android, device: android }
screens:
  - extends: android-home
    gesture: down-with-two-fingers
    mark: [control: gesture]
  - extends: android-quick-settings-do-not-disturb
    mark: [Do Not Disturb]
  - extends: android-quick-settings
    mark: [Do Not Disturb]
  - extends: android-home
    mark: [Settings]
  - extends: android-settings
    mark: [Sound and vibration]
  - header: { back: true }
    body:
      - heading: Sound and vibration
      - slider: { label: Media volume, scale: volume, percent: 60 }
      - slider: { label: Call volume, scale: volume, percent: 70 }
      - slider: { label: Ring volume, scale: volume, percent: 0 }
      - slider: { label: Alarm volume, scale: volume, percent: 80 }
      - list: [{ label: Phone ringtone, detail: Morning bells }]
    mark: [sample: Ring volume]
