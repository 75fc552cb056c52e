defaults: { theme: co-operative-bank }
screens:
  - extends: bank-log-in
    header: { title: Co-operative Bank }
    mark: [control: passcode]
  - extends: co-operative-bank-home
    mark: [Pay & Transfer]
  - header: { title: Pay & Transfer, back: true }
    body:
      - heading: Make a payment
      - field: { label: From, value: Current account, endIcon: chevron-down }
      - list:
          - { label: Pay someone new, icon: person-add-outline }
          - { label: Pay a saved payee, icon: people-outline }
          - { label: Move money between accounts, icon: swap-horizontal }
    mark: [sample: From, Pay someone new]
  - header: &payeeFormHeader { title: Add payee details, back: true }
    body: &payeeForm
      - field: { label: Name, value: Susan Clarke }
      - fieldRow: [{ label: Account number, value: '12345678' }, { label: Sort code, value: 00-11-22 }]
      - checkboxes: { options: [Pay a business] }
      - button: Verify payee
    footer: [keyboard: letters]
    mark: [sample: Name]
  - header: *payeeFormHeader
    body: *payeeForm
    footer: [keyboard: digits]
    mark: [sample: Account number, sample: Sort code]
  - header: *payeeFormHeader
    body: *payeeForm
    footer: [keyboard: digits]
    mark: [Pay a business, Verify payee]
  - extends: bank-amount-form
    header: { title: Payment details, back: true }
    mark: [sample: Susan Clarke]
  - extends: bank-amount-form
    header: { title: Payment details, back: true }
    mark: [sample: Amount, Continue]
  - extends: bank-scam-questions
    mark: [sample: 'What is this payment for?', sample: Something else]
  - extends: bank-scam-questions
    mark: [sample: 'Could this be a scam?', Continue]
  - extends: bank-payment-review
    footer: [button: Confirm & pay]
    mark: [sample: You are paying, Confirm & pay]
  - extends: bank-passcode-check
    mark: [control: passcode]
