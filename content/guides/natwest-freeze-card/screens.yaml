defaults: { theme: natwest }
screens:
  - extends: bank-log-in
    header: { title: NatWest }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [sample: Current account]
  - extends: natwest-group-account
    mark: [Manage my card]
  - extends: natwest-card-options
    mark: [Freeze Card]
