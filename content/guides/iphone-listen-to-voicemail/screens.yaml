screens:
  - extends: iphone-home
    mark: [Phone]
  - extends: calls-iphone-favourites
    mark: [Voicemail]
  - extends: calls-iphone-voicemail
    mark: [sample: Susan]
  - extends: calls-iphone-voicemail-expanded
    mark: [control: play]
  - extends: calls-iphone-keypad
    mark: ['1']
