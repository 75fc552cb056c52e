defaults: { theme: halifax }
screens:
  - extends: bank-log-in
    header: { title: Halifax }
    mark: [control: passcode]
  - extends: halifax-home
    mark: [sample: Current account]
  - extends: bank-statement
    mark: [sample: Village Stores, sample: Riverside Cafe]
