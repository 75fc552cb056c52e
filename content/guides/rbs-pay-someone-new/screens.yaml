defaults: { theme: rbs }
screens:
  - extends: bank-log-in
    header: { title: Royal Bank of Scotland }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [sample: Current account]
  - extends: natwest-group-account
    mark: [Payments]
  - extends: natwest-group-payment-options
    mark: [Make a payment]
  - header: { title: Make a payment, back: true }
    body:
      - subheading: From
      - list: [{ label: Current account, detail: '£1,284.50', icon: wallet-outline }]
      - subheading: To
      - list: [{ label: Select payee, icon: person-outline, tone: accent }]
      - field: { label: Amount, value: £ }
      - field: Reference
    mark: [Select payee]
  - extends: natwest-group-payees
    mark: [Pay someone new]
  - extends: bank-payee-form-with-type
    mark: [sample: Name, Personal]
  - extends: bank-payee-form-with-type
    footer: [keyboard: digits]
    mark: [sample: Account number, sample: Next]
  - extends: natwest-group-amount-form
    mark: [sample: Susan Clarke]
  - extends: natwest-group-amount-form
    mark: [sample: Amount, Make payment]
  - extends: natwest-group-amount-form
    footer: []
    overlay:
      kind: dialog
      body:
        - subheading: Authentication required
        - text: We need to check that it is you before you pay someone new.
        - dialogButtons: [Cancel, Next]
    mark: [Next]
  - extends: bank-payment-review
    footer: [button: Make payment]
    mark: [sample: You are paying]
  - extends: bank-payment-review
    footer: [button: Make payment]
    mark: [Make payment]
