defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Settings]
  - extends: iphone-settings
    mark: [sample: Jean Taylor]
  - header: { title: Apple Account, back: Settings }
    body:
      - hero: { initials: JT, background: '#9a9fab', label: Jean Taylor, detail: jean.taylor@example.com }
      - list:
          - { label: Personal Information, icon: id-card, background: '#85878d' }
          - { label: Sign-In & Security, icon: shield-half, background: '#85878d' }
          - { label: Payment & Shipping, icon: card, background: '#85878d' }
          - { label: Subscriptions, icon: refresh-circle, background: '#85878d' }
      - list:
          - { label: iCloud, icon: cloud, background: '#3597e8' }
          - { label: Family, icon: people, background: '#0a7aff' }
          - { label: Find My, icon: locate, background: '#30b857' }
          - { label: Media & Purchases, icon: bag, background: '#1784f0' }
    mark: [Sign-In & Security]
  - header: { title: Sign-In & Security, back: Back }
    body:
      - caption: EMAIL & PHONE NUMBERS
      - list: [jean.taylor@example.com, 07700 900123]
      - list:
          - { label: Change Password, tone: accent, endIcons: [] }
          - { label: Two-Factor Authentication, value: 'On' }
      - list: [Recovery Contacts, Legacy Contact]
    mark: [Change Password]
  - header: { startLabel: Cancel }
    body:
      - spacer: 40
      - hero: { label: Enter iPhone Passcode, detail: Use the passcode that unlocks this iPhone. }
      - passcode: ['', '', '', '', '', '']
    footer: [keyboard: digits]
    mark: [control: passcode]
  - header: { startLabel: Cancel }
    body:
      - hero: { label: New Password, detail: Choose a password for your Apple Account. }
      - field: New
      - field: Verify
      - button: Change Password
    footer: [keyboard: letters]
    mark: [sample: New, Change Password]
