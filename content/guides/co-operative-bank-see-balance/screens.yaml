defaults: { theme: co-operative-bank }
screens:
  - extends: bank-log-in
    header: { title: Co-operative Bank }
    mark: [control: passcode]
  - extends: co-operative-bank-home
    mark: [sample: Current account]
  - extends: bank-statement-with-pending
    mark: [sample: Current account]
  - extends: bank-statement-with-pending
    mark: [sample: Pending, sample: Village Stores]
