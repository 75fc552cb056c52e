defaults: { theme: android, device: android }
screens:
  - extends: android-home
    mark: [Phone]
  - extends: calls-android-recents
    mark: [Keypad]
  - extends: calls-android-keypad-filled
    mark: [control: dial-keys]
  - extends: calls-android-keypad-filled
    mark: [Create new contact]
  - header: &header { title: Create contact, back: true, endLabel: SAVE }
    body:
      - &photo { hero: { icon: image-outline, label: Add picture } }
      - field: First name
      - field: Surname
      - &phone-number { field: { label: Phone, value: 01632 960456 } }
      - field: Email
    mark: [sample: First name, sample: Surname]
  - header: *header
    body:
      - *photo
      - field: { label: First name, value: Mary }
      - field: { label: Surname, value: Evans }
      - *phone-number
    footer: [keyboard: letters]
    mark: [SAVE]
