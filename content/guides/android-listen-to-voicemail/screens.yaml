defaults: { device: android }
screens:
  - extends: android-home
    mark: [Phone]
  - extends: calls-android-recents
    mark: [Keypad]
  - extends: calls-android-keypad
    mark: ['1']
  - extends: calls-android-in-call
    body: [caller: { name: Voicemail, detail: '00:02' }]
    mark: [Speaker]
  - extends: calls-android-in-call
    body: [caller: { name: Voicemail, detail: '00:15' }]
    mark: [Keypad]
  - extends: calls-android-in-call
    body: [caller: { name: Voicemail, detail: '01:20' }]
    mark: [control: end]
