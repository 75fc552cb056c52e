defaults: { theme: rbs }
screens:
  - extends: bank-log-in
    header: { title: Royal Bank of Scotland }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [sample: Current account]
  - extends: natwest-group-account
    mark: [Manage my card]
  - header: { title: Manage my card, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list:
          - { label: Lock Card, icon: lock-closed-outline }
          - { label: 'Report card lost, stolen, or damaged', icon: alert-circle-outline }
          - { label: Card details, icon: eye-outline }
    mark: [Lock Card]
