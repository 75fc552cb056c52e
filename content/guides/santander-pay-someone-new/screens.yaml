defaults: { theme: santander }
screens:
  - extends: bank-log-in
    header: { title: Santander }
    mark: [control: passcode]
  - extends: santander-home
    mark: [Pay & transfer]
  - header: { title: Pay & transfer, back: true }
    body:
      - heading: What would you like to do?
      - list:
          - { label: Pay, icon: cash-outline }
          - { label: Transfer, icon: swap-horizontal }
          - { label: Regular payments, icon: repeat }
      - panel: { tone: info, title: Stay safe, text: Check new bank details with the person before you pay. }
    mark: [Pay]
  - extends: bank-paying-account
    mark: [sample: Current account]
  - extends: bank-payees
    mark: [Add a new payee]
  - header: &payeeFormHeader { title: New payee, back: true }
    body: &payeeForm
      - field: { label: Name, value: Susan Clarke }
      - chips: { items: [Personal, Business] }
      - fieldRow: [{ label: Account number, value: '12345678' }, { label: Sort code, value: 00-11-22 }]
      - field: { label: Reference, value: Gardening }
      - button: Next
    footer: [keyboard: letters]
    mark: [sample: Name, sample: Personal]
  - header: *payeeFormHeader
    body: *payeeForm
    footer: [keyboard: digits]
    mark: [sample: Account number, sample: Sort code]
  - header: *payeeFormHeader
    body: *payeeForm
    footer: [keyboard: letters]
    mark: [sample: Reference, sample: Next]
  - header: &amountFormHeader { title: Make a payment, back: true }
    body: &amountForm
      - list: [{ label: Susan Clarke, detail: The name matches the account, icon: checkmark-circle, colour: '#0b7a43', endIcons: [] }]
      - fieldRow: [{ label: Amount, value: £40.00 }, { label: When, value: Now, endIcon: chevron-down }]
      - button: Continue
    footer: [keyboard: digits]
    mark: [sample: Susan Clarke]
  - header: *amountFormHeader
    body: *amountForm
    footer: [keyboard: digits]
    mark: [sample: Amount, sample: Continue]
  - header: &reasonFormHeader { title: Check your payment, back: true }
    body: &reasonForm
      - summary: [{ label: To, value: Susan Clarke }, { label: Amount, value: £40.00 }]
      - subheading: What is this payment for?
      - radios: { options: [Friends or family, A bill or a service, Something else] }
      - panel: { tone: warning, title: Stop and think, text: Never move money to keep it safe. }
    mark: [sample: 'What is this payment for?', sample: Something else]
  - header: *reasonFormHeader
    body: *reasonForm
    mark: [sample: Stop and think]
  - extends: bank-payment-review
    footer: [button: Authorise]
    mark: [sample: You are paying, Authorise]
  - extends: bank-passcode-check
    mark: [control: passcode]
