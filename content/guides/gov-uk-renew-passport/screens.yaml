screens:
  - extends: gov-page
    body:
      - heading: Renew your adult passport
      - subheading: Renew online
      - text: You will need a digital photo, a card and your passport.
      - button: Start now
    mark: [Renew online, sample: Start now]
  - extends: gov-page
    body:
      - heading: Do you live in the UK?
      - radios: &yesOrNo { options: ['Yes', 'No'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Get a digital photo
      - radios: { options: [I’ll take or upload a digital photo, I have a code to enter] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Upload your photo
      - hero: { icon: person, label: Face the camera }
      - button: Get your photo
    mark: [Get your photo]
  - extends: gov-page
    body:
      - heading: Do you want to submit this photo?
      - radios: *yesOrNo
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Have you had a UK passport before?
      - radios: *yesOrNo
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Old passport details
      - field: Passport number
      - field: { label: Expiry date, size: short }
      - button: Continue
    mark: [Passport number, Expiry date, Continue]
  - extends: gov-page
    body:
      - heading: New passport details
      - field: First and middle names
      - field: Last name
      - button: Continue
    mark: [sample: First and middle names, Continue]
  - extends: gov-page
    body:
      - heading: Signing a new passport
      - radios: { options: [I understand and will sign my passport, I can’t sign my name] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Check this application
      - summary:
          - { label: Name, value: Jean Taylor, link: Change }
          - { label: Date of birth, value: 14 May 1944, link: Change }
      - button: Continue
    mark: [Continue]
  - extends: gov-page
    body:
      - heading: What you need to send
      - panel: { tone: info, title: Your old passport, text: We will give you the address after you pay. }
      - button: Continue
    mark: [Continue]
  - extends: gov-page
    body:
      - heading: Cost
      - summary: [{ label: For, value: Standard adult passport }, { label: Total, value: £100.00 }]
      - button: Continue
    mark: [Continue]
  - extends: gov-page
    body:
      - heading: Declaration
      - text: The information that I have given is correct.
      - checkboxes: { options: [I agree] }
      - button: Continue to payment
    mark: [I agree, Continue to payment]
  - extends: gov-page
    body:
      - heading: Payment
      - field: Card number
      - fieldRow: [Expiry date, Security code]
      - button: Pay
    mark: [sample: Card number, sample: Pay]
  - extends: gov-page
    body:
      - panel: { tone: success, title: Application Submitted }
      - subheading: Next steps
      - text: Send us your old passport.
    mark: [Application Submitted]
