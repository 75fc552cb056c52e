defaults: { theme: barclays }
screens:
  - extends: bank-log-in
    header: { title: Barclays }
    mark: [control: passcode]
  - extends: barclays-home
    mark: [sample: Current account]
  - extends: bank-statement
    mark: [sample: Village Stores]
  - extends: bank-transaction
    mark: [sample: Amount, Help with this transaction]
