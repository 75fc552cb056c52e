defaults: { theme: natwest }
screens:
  - extends: bank-log-in
    header: { title: NatWest }
    mark: [control: passcode]
  - extends: natwest-home
    mark: [Payments]
  - header: { title: Payments, back: true }
    body:
      - account: { label: Current account, balance: '£1,284.50' }
      - link: Change account
      - list:
          - { label: Make a payment, icon: cash-outline }
          - { label: Regular payments, icon: repeat }
          - { label: Move money between accounts, icon: swap-horizontal }
    mark: [Regular payments]
  - header: { title: Regular payments, back: true }
    body:
      - subheading: Current account
      - list:
          - { label: Direct Debits, detail: 4 active, icon: business-outline }
          - { label: Standing orders, detail: 1 active, icon: calendar-outline }
    mark: [Direct Debits]
  - header: { title: Direct Debits, back: true }
    body:
      - subheading: Current account
      - list:
          - { label: Anytown Water, detail: Last paid 1 March, value: £32.00 }
          - { label: Potting Shed Monthly, detail: Last paid 3 March, value: £6.50 }
          - { label: Hearthside Energy, detail: Last paid 5 March, value: £94.00 }
          - { label: Anytown Bowls Club, detail: Last paid 8 March, value: £12.00 }
    mark: [sample: Potting Shed Monthly]
  - header: { title: Direct Debit, back: true }
    body:
      - hero: { icon: business-outline, label: Potting Shed Monthly }
      - summary:
          - { label: Last payment, value: £6.50 on 3 March }
          - { label: How often, value: Every month }
          - { label: Reference, value: PSM-00123 }
          - { label: Paid from, value: Current account }
          - { label: Paid to, value: Potting Shed Monthly }
    footer: [button: Cancel Direct debit]
    mark: [sample: Cancel Direct debit]
