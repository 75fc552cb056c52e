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
  - header: { title: Add payee details, back: true }
    body:
      - field: { label: Name, value: Susan Clarke }
      - fieldRow: [{ label: Account number, value: '12345678' }, { label: Sort code, value: 00-11-22 }]
      - checkboxes: { options: [Pay a business] }
      - button: Verify payee
    footer: [keyboard: digits]
    mark: [sample: Name, Verify payee]
  - extends: bank-amount-form
    header: { title: Payment details, back: true }
    mark: [sample: Susan Clarke, Continue]
  - extends: bank-scam-questions
    mark: [sample: Friends or family, Continue]
  - extends: bank-payment-review
    footer: [button: Confirm & pay]
    mark: [sample: To, Confirm & pay]
  - extends: bank-passcode-check
    mark: [control: passcode]
