defaults: { theme: lloyds }
screens:
  - extends: bank-log-in
    header: { title: Lloyds Bank }
    mark: [control: passcode]
  - extends: lloyds-home
    mark: [sample: Current account]
  - extends: bank-statement
    mark: [sample: Current account]
  - extends: bank-statement
    mark: [sample: Village Stores]
  - extends: bank-transaction
    mark: [sample: Amount, Help with this transaction]
