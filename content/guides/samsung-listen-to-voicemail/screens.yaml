defaults: { device: samsung }
screens:
  - extends: samsung-home
    mark: [Phone]
  - extends: calls-samsung-recents
    mark: [Keypad]
  - extends: calls-samsung-keypad
    mark: ['1']
  - extends: calls-samsung-in-call
    body: [caller: { name: Voicemail, detail: '00:02' }]
    mark: [Speaker]
  - extends: calls-samsung-in-call
    body: [caller: { name: Voicemail, detail: '00:15' }]
    mark: [Keypad]
  - extends: calls-samsung-in-call
    body: [caller: { name: Voicemail, detail: '01:20' }]
    mark: [control: end]
