defaults: { theme: tsb }
screens:
  - extends: bank-log-in
    header: { title: TSB }
    mark: [control: passcode]
  - extends: tsb-home
    mark: [sample: Current account]
  - extends: bank-statement
    mark: [sample: Village Stores, sample: Riverside Cafe]
