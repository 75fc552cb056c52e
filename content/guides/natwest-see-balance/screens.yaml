defaults: { theme: natwest }
screens:
  - extends: bank-log-in
    header: { title: NatWest }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [sample: Current account]
  - extends: natwest-group-account
    mark: [View Transactions]
  - extends: bank-statement-with-pending
    mark: [sample: Current account]
  - extends: bank-statement-with-pending
    mark: [sample: Pending, sample: Village Stores]
