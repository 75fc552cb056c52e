cheque-camera:
  theme: dark
  backdrop: [cheque-camera]
  header: { title: Front of cheque, back: true, icons: [flash-outline] }
  body:
    - spacer: 110
    - text: Hold still with the whole cheque in view

cheque-form:
  header: &chequeHeader { title: Deposit cheque, back: true }
  body:
    - tabs: &chequeTabs { items: [Deposit cheque, Deposit History], selected: Deposit cheque }
    - field: { label: Amount, value: £50.00 }
    - field: Reference (optional)
    - button: { label: Front of cheque, icon: camera-outline, variant: upload }
    - button: { label: Back of cheque, icon: camera-outline, variant: upload }

cheque-form-with-front:
  header: *chequeHeader
  body:
    - tabs: *chequeTabs
    - field: { label: Amount, value: £50.00 }
    - field: Reference (optional)
    - button: { label: Front of cheque, icon: checkmark-circle, variant: upload }
    - button: { label: Back of cheque, icon: camera-outline, variant: upload }

cheque-review:
  header: *chequeHeader
  body:
    - heading: Check your deposit
    - summary:
        - { label: Paying into, value: Current account }
        - { label: Amount, value: £50.00 }
        - { label: Photos, value: Front and back added }
    - button: Confirm
