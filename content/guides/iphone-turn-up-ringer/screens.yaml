defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Settings]
  - extends: iphone-settings
    mark: [Sounds & Haptics]
  - header: &header { title: Sounds & Haptics, back: Settings }
    body:
      - caption: RINGTONE AND ALERTS
      - slider: { scale: volume, percent: 40 }
      - list: [{ label: Change with Buttons, switch: true }]
      - list: &tones [Ringtone, Text Tone, New Voicemail, New Mail, Calendar Alerts, Reminder Alerts]
    mark: [control: slider]
  - header: *header
    body:
      - caption: RINGTONE AND ALERTS
      - slider: { scale: volume, percent: 88 }
      - list: [{ label: Change with Buttons, switch: true }]
      - list: *tones
    mark: [Change with Buttons]
