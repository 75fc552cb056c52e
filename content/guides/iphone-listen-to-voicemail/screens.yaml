screens:
  - extends: iphone-home
    mark: [Phone]
  - extends: calls-iphone-favourites
    mark: [Voicemail]
  - extends: calls-iphone-voicemail
    mark: [sample: Susan]
  - extends: calls-iphone-voicemail-expanded
    mark: [control: play]
  - extends: calls-iphone-favourites
    mark: [Keypad]
  - extends: calls-iphone-keypad
    mark: ['1']
  - extends: calls-iphone-in-call
    body: [caller: { name: Voicemail, detail: '00:15' }]
    mark: [sample: Keypad]
  - extends: calls-iphone-in-call
    body: [caller: { name: Voicemail, detail: '01:20' }]
    mark: [sample: End]
