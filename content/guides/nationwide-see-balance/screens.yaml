defaults: { theme: nationwide }
screens:
  - extends: bank-log-in
    header: { title: Nationwide }
    mark: [control: passcode]
  - extends: nationwide-home
    mark: [sample: Current account]
  - extends: nationwide-account
    mark: [sample: Current account]
  - extends: nationwide-account
    mark: [View pending transactions, sample: Riverside Cafe]
  - header: { title: Pending transactions, back: true }
    body:
      - subheading: Current account
      - list:
          - { label: Market Square Books, detail: Today, value: −£8.99, icon: time-outline }
          - { label: Village Stores, detail: Yesterday, value: −£14.20, icon: time-outline }
      - panel:
          tone: info
          title: About these payments
          text: They have lowered your available balance, but have not left your account yet.
    mark: [sample: Market Square Books, sample: Village Stores]
