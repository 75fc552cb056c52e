defaults: { theme: natwest }
screens:
  - extends: bank-log-in
    header: { title: NatWest }
    mark: [control: passcode]
  - extends: natwest-home
    mark: [sample: Current account]
  - header: { title: Current account, back: true }
    body:
      - account: { label: Current account, balance: '£1,284.50' }
      - list:
          - { label: My transactions, icon: list }
          - { label: Make a payment, icon: swap-horizontal }
          - { label: Manage my card, icon: card-outline }
          - { label: Statements, icon: document-text-outline }
    mark: [Manage my card]
  - header: { title: Manage my card, back: true }
    body:
      - bankCard: &card { label: Debit card, lastDigits: '0042' }
      - list:
          - { label: See PIN, icon: keypad-outline }
          - { label: Card details, icon: eye-outline }
          - { label: Lost or stolen card, icon: alert-circle-outline }
    mark: [See PIN]
  - header: { title: See PIN, back: true }
    body:
      - hero: { icon: shield-checkmark, label: Confirm it is you, detail: We need to check before we show your PIN. }
      - panel: { tone: info, title: Keep it private, text: Make sure nobody can see your screen. }
  - header: { title: See PIN, back: true }
    body:
      - bankCard: *card
      - subheading: Your PIN
      - passcode: [•, •, •, •]
      - panel: { tone: info, text: Never share your PIN with anyone. }
    mark: [control: passcode]
