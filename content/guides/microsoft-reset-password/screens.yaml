defaults: { theme: microsoft, device: android, url: account.live.com, header: { title: Microsoft } }
screens:
  - body:
      - heading: Recover your account
      - text: Enter the address of your Microsoft account to reset its password.
      - field: Email or phone
      - button: Next
    footer: [keyboard: letters]
    mark: [sample: Email or phone, Next]
  - body:
      - &heading { heading: Verify your identity }
      - text: How would you like to get your security code?
      - radios: { options: ['Text *********23', 'Email je*****@example.org'] }
      - button: Next
      - link: I have a code
      - link: Show more options
    mark: [control: choices, Next]
  - body:
      - *heading
      - text: To check that this is your phone number, enter its last four digits.
      - field: Last 4 digits
      - button: Get code
    footer: [keyboard: digits]
    mark: [sample: Last 4 digits, Get code]
  - theme: android
    url: null
    header: { title: Microsoft, back: true, icons: [ellipsis-vertical] }
    body:
      - caption: Today 10:24
      - message: { text: Use 123456 as your Microsoft account password reset code. }
    footer: [composer: { placeholder: Text message, innerIcons: [image-outline], submitIcon: mic }]
    mark: [control: incoming-message]
  - body:
      - *heading
      - text: We have sent a code to your phone.
      - field: { label: Enter code, value: '123456' }
      - button: Next
    footer: [keyboard: digits]
    mark: [sample: Enter code, Next]
  - body:
      - heading: Reset your password
      - text: Use at least 8 characters.
      - field: New password
      - button: Next
    footer: [keyboard: letters]
    mark: [sample: New password, Next]
