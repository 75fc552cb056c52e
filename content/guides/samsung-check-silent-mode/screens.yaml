defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Settings]
  - extends: samsung-settings
    mark: [Sounds and vibration]
  - extends: samsung-sounds-and-vibration-muted
    mark: [Sound]
  - extends: samsung-sounds-and-vibration
    mark: [control: back]
  - extends: samsung-settings
    mark: [Notifications]
  - header: { title: Notifications, back: true, icons: [search] }
    body:
      - list: [{ label: App notifications, detail: Choose which apps can alert you }]
      - list: [Lock screen notifications, { label: Notification pop-up style, detail: Brief }]
      - list: [{ label: Do not disturb, detail: 'On' }]
      - list: [Status bar, Advanced settings]
    mark: [Do not disturb]
  - header: { title: Do not disturb, back: true }
    body:
      - list: [{ label: Do not disturb, switch: true }, { label: 'For how long?', detail: Until I turn it off }]
      - caption: Schedule
      - list: [{ label: Sleeping, detail: 'Every day, 22:00 to 07:00', switch: false }, { label: Add schedule, icon: add }]
      - caption: Allowed during Do not disturb
      - list: [Calls and messages, App notifications, Alarms and sounds]
    mark: [Do not disturb]
