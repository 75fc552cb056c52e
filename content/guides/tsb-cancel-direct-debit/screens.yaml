defaults: { theme: tsb }
screens:
  - extends: bank-log-in
    header: { title: TSB }
    mark: [control: passcode]
  - extends: tsb-home
    mark: [{ control: ellipsis-vertical, within: Current account }]
  - extends: tsb-home
    overlay:
      kind: sheet
      body:
        - subheading: Current account
        - list:
            - { label: Move money, icon: swap-horizontal }
            - { label: Direct Debits, icon: repeat }
            - { label: Standing orders, icon: calendar-outline }
    mark: [Direct Debits]
  - extends: bank-direct-debit-list
    mark: [sample: Potting Shed Monthly]
  - extends: bank-direct-debit
    footer: [button: Cancel Direct Debit]
    mark: [sample: Paid to, Cancel Direct Debit]
  - header: { title: Cancel Direct Debit, back: true }
    body:
      - heading: Check and confirm
      - summary: [{ label: Stop paying, value: Potting Shed Monthly }]
      - field: { label: Password, endIcon: eye-outline }
      - button: Confirm
    footer: [keyboard: letters]
    mark: [sample: Password, Confirm]
