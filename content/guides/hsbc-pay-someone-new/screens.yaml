defaults: { theme: hsbc }
screens:
  - extends: bank-log-in
    header: { title: HSBC UK }
    mark: [control: passcode]
  - extends: hsbc-home
    mark: [Pay]
  - header: { title: Pay, back: true }
    body:
      - subheading: Send Money
      - list:
          - { label: Pay a UK person or company, icon: person-outline }
          - { label: Between your accounts, icon: swap-horizontal }
          - { label: Pay someone abroad, icon: globe-outline }
      - subheading: Manage
      - list: [{ label: Manage future payments, icon: calendar-outline }]
    mark: [sample: Pay a UK person or company]
  - extends: bank-paying-account
    mark: [sample: Current account]
  - extends: bank-payees
    mark: [Add a new payee]
  - header: { title: New payee, back: true }
    body:
      - heading: Who are you paying?
      - field: { label: Name, value: Susan Clarke }
      - fieldRow: [{ label: Account number, value: '12345678' }, { label: Sort code, value: 00-11-22 }]
      - button: Check payee details
    footer: [keyboard: letters]
    mark: [sample: Name]
  - header: { title: New payee, back: true }
    body:
      - heading: Who are you paying?
      - field: { label: Name, value: Susan Clarke }
      - fieldRow: [{ label: Account number, value: '12345678' }, { label: Sort code, value: 00-11-22 }]
      - button: Check payee details
    footer: [keyboard: digits]
    mark: [sample: Account number, Check payee details]
  - extends: bank-amount-form
    mark: [sample: Susan Clarke]
  - extends: bank-amount-form
    mark: [sample: Amount, sample: Continue]
  - extends: bank-scam-questions
    mark: [sample: 'What is this payment for?', sample: Something else]
  - extends: bank-payment-review
    mark: [sample: You are paying, sample: Confirm]
