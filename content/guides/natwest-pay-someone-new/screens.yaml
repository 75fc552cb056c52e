defaults: { theme: natwest }
screens:
  - extends: bank-log-in
    header: { title: NatWest }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [Payments]
  - extends: natwest-payments
    mark: [Move Money]
  - extends: natwest-group-payment-options
    mark: [Make a payment]
  - extends: bank-choose-who-to-pay
    mark: [Choose who to pay]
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
  - extends: bank-passcode-check
    mark: [control: passcode]
  - extends: bank-payment-review
    footer: [button: Make payment]
    mark: [sample: You are paying, Make payment]
