defaults:
  theme: halifax
  url: halifax.co.uk
  header: &header { title: Halifax, icons: [menu] }
  footer: &footer [footerLinks: [Help, Security, Legal, Privacy]]
screens:
  - body:
      - heading: Welcome to Halifax
      - button: { label: Sign in, icon: lock-closed }
      - subheading: How can we help?
      - list:
          - { label: Current accounts, icon: wallet-outline }
          - { label: Savings, icon: trending-up }
          - { label: Mortgages, icon: home-outline }
          - { label: Help and guidance, icon: help-circle-outline }
    mark: [control: address]
  - body:
      - heading: Welcome to Online Banking
      - field: Username
      - field: { label: Password, endIcon: eye-outline }
      - button: Continue
      - link: Forgotten your details?
    mark: [sample: Username, sample: Continue]
  - body:
      - heading: Your accounts
      - panel: { tone: plain, title: Current account, entries: [{ label: Balance, value: '£1,284.50' }], link: Payments & transfers }
      - panel: { tone: plain, title: Savings account, entries: [{ label: Balance, value: '£3,020.00' }], link: Payments & transfers }
    mark: [{ label: Payments & transfers, within: Current account }]
  - body:
      - heading: Payments & transfers
      - field: { label: From, value: Current account, endIcon: chevron-down }
      - field: { label: To, endIcon: chevron-down }
      - button: { label: Pay someone new, variant: secondary }
    mark: [Pay someone new]
  - extends: bank-payee-form
    header: *header
    footer: *footer
    mark: [sample: Name]
  - extends: bank-payee-form
    header: *header
    footer: *footer
    mark: [sample: Account number, Continue]
  - extends: bank-amount-form
    header: *header
    footer: *footer
    mark: [sample: Susan Clarke]
  - extends: bank-amount-form
    header: *header
    footer: *footer
    mark: [sample: Amount, Continue]
  - body:
      - heading: Check your payment
      - summary:
          - { label: From, value: Current account }
          - { label: Reference, value: Gardening }
          - { label: When, value: Today }
          - { label: You are paying, value: £40.00 to Susan Clarke }
      - button: Make a payment
    mark: [sample: You are paying, Make a payment]
  - extends: bank-scam-questions
    header: *header
    footer: *footer
    mark: [sample: 'What is this payment for?', sample: Something else]
  - body:
      - heading: We need to call you
      - text: Choose a phone that you can answer now.
      - radios: { options: [Home ending 0123, Mobile ending 0456] }
      - button: Continue
    mark: [control: choices, sample: Continue]
  - body:
      - hero: { icon: call, label: We are calling you, detail: Enter this code on your phone’s keypad }
      - passcode: [•, •, •, •]
      - panel: { tone: info, text: Never share this code with anyone. }
    mark: [control: passcode]
