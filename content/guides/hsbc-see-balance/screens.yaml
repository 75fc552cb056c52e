defaults: { theme: hsbc }
screens:
  - extends: bank-log-in
    header: { title: HSBC UK }
    mark: [control: passcode]
  - extends: hsbc-home
    mark: [sample: Current account]
  - extends: bank-statement-with-pending
    mark: [sample: Current account]
  - extends: bank-statement-with-pending
    mark: [sample: Pending, sample: Village Stores]
