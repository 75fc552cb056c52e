defaults: { theme: lloyds }
screens:
  - extends: bank-log-in
    header: { title: Lloyds Bank }
    mark: [control: passcode]
  - extends: lloyds-home
    mark: [{ control: ellipsis-vertical, within: Current account }]
  - extends: lloyds-home
    overlay:
      kind: sheet
      body:
        - subheading: Current account
        - list:
            - { label: View transactions, icon: list }
            - { label: Transfers and payments, icon: swap-horizontal }
            - { label: Deposit cheque, icon: camera-outline }
            - { label: Account details, icon: document-text-outline }
    mark: [Deposit cheque]
  - extends: cheque-form
    footer: [keyboard: digits]
    mark: [sample: Amount]
  - extends: cheque-form
    mark: [Front of cheque]
  - extends: cheque-camera
    mark: [control: cheque]
  - extends: cheque-form-with-front
    mark: [Back of cheque]
  - header: { title: Deposit cheque, back: true }
    body:
      - tabs: { items: [Deposit cheque, Deposit History], selected: Deposit cheque }
      - field: { label: Amount, value: £50.00 }
      - field: Reference (optional)
      - button: { label: Front of cheque, icon: checkmark-circle, variant: upload }
      - button: { label: Back of cheque, icon: checkmark-circle, variant: upload }
      - button: Review your deposit
    mark: [Review your deposit]
  - extends: cheque-review
    mark: [sample: Confirm]
