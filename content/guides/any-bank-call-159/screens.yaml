defaults: { device: ios }
screens:
  - extends: calls-iphone-in-call
    mark: [sample: End]
  - extends: calls-iphone-recents
    mark: [sample: Keypad]
  - extends: calls-iphone-keypad
    mark: [sample: '1', sample: '9']
  - extends: calls-iphone-keypad
    footer:
      - dialPad: { phoneNumber: '159' }
      - tabBar:
          selected: Keypad
          items:
            - { label: Favourites, icon: star }
            - { label: Recents, icon: time }
            - { label: Contacts, icon: person-circle }
            - { label: Keypad, icon: keypad }
            - { label: Voicemail, icon: recording-outline }
    mark: [control: dial]
  - extends: calls-iphone-in-call
    body: [caller: { name: '159', detail: '00:08' }]
    mark: [control: caller]
  - extends: calls-iphone-in-call
    body: [caller: { name: '159', detail: '02:10' }]
    mark: [control: caller]
