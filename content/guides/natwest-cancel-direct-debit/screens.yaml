defaults: { theme: natwest }
screens:
  - extends: bank-log-in
    header: { title: NatWest }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [Payments]
  - extends: natwest-payments
    mark: [Regular payments]
  - header: { title: Regular payments, back: true }
    body:
      - subheading: Current account
      - list:
          - { label: Direct Debits, detail: 4 active, icon: business-outline }
          - { label: Standing orders, detail: 1 active, icon: calendar-outline }
    mark: [Direct Debits]
  - extends: bank-direct-debit-list
    mark: [sample: Potting Shed Monthly]
  - extends: bank-direct-debit
    mark: [sample: Paid to, sample: Cancel Direct debit]
