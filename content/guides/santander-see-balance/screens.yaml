defaults: { theme: santander }
screens:
  - extends: bank-log-in
    header: { title: Santander }
    mark: [control: passcode]
  - extends: santander-home
    mark: [sample: Current account]
  - extends: bank-statement-with-pending
    mark: [sample: Current account]
  - extends: bank-statement-with-pending
    mark: [sample: Pending, sample: Village Stores]
