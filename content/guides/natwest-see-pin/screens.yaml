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
    mark: [See PIN]
  - extends: bank-passcode-check
    mark: [control: passcode]
  - header: { title: See PIN, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - subheading: Your PIN
      - passcode: [•, •, •, •]
      - panel: { tone: info, text: Never share your PIN with anyone. }
    mark: [control: passcode]
