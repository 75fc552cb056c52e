defaults: { theme: halifax }
screens:
  - extends: bank-log-in
    header: { title: Halifax }
    mark: [control: passcode]
  - extends: halifax-home
    mark: [{ control: ellipsis-vertical, within: Current account }]
  - extends: halifax-home
    overlay:
      kind: sheet
      body:
        - subheading: Current account
        - list:
            - { label: View transactions, icon: list }
            - { label: Transfers and payments, icon: swap-horizontal }
            - { label: Deposit cheque & view deposit history, icon: camera-outline }
            - { label: Account details, icon: document-text-outline }
    mark: [Deposit cheque & view deposit history]
  - extends: cheque-form
    footer: [keyboard: digits]
    mark: [sample: Amount]
  - extends: cheque-form
    mark: [Front of cheque]
  - extends: cheque-camera
    mark: [control: cheque]
  - extends: cheque-form-with-front
    mark: [Back of cheque]
  - extends: cheque-review
    mark: [Confirm]
  - header: { title: Deposit cheque, back: true }
    body:
      - tabs: { items: [Deposit cheque, Deposit History], selected: Deposit cheque }
      - hero: { icon: checkmark-circle, label: Cheque sent, detail: Keep it until the money arrives. }
      - summary:
          - { label: Paying into, value: Current account }
          - { label: Amount, value: £50.00 }
    mark: [Deposit History]
