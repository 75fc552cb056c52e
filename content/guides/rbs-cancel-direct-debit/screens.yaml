defaults: { theme: rbs }
screens:
  - extends: bank-log-in
    header: { title: Royal Bank of Scotland }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [sample: Current account]
  - extends: natwest-group-account
    mark: [Direct Debits]
  - extends: bank-direct-debit-list
    mark: [sample: Potting Shed Monthly]
  - extends: bank-direct-debit
    mark: [sample: Paid to, sample: Cancel Direct debit]
