defaults: { theme: android, device: android }
screens:
  - extends: gmail-inbox-with-scam
    mark: [sample: Your Bank]
  - extends: gmail-scam-message
    mark: [sample: Your Bank]
  - extends: gmail-scam-message
    mark: [sample: Act within 24 hours or your account will be closed.]
  - header: { title: 07700 900456, back: true, icons: [call-outline, ellipsis-vertical] }
    body:
      - caption: Today 10:02
      - message: { text: 'Hi Mum, my phone is broken. This is my new number.' }
      - message: { text: &request 'Can you send me £400 for a bill? I will pay you back.' }
    footer: [composer: { placeholder: Text message, innerIcons: [image-outline], submitIcon: mic }]
    mark: [sample: *request]
  - footer: [dialPad: { phoneNumber: '159' }]
    mark: [control: dial-number, sample: '1', sample: '9']
  - extends: gmail-scam-report
    mark: [sample: To]
