defaults: { theme: barclays, header: { title: Pay in a cheque, back: true } }
screens:
  - extends: bank-log-in
    header: { title: Barclays }
    mark: [control: passcode]
  - extends: barclays-home
    mark: [Transfer]
  - header: { title: Transfer, back: true }
    body:
      - account: { label: Current account, balance: '£1,284.50' }
      - list:
          - { label: Move money between accounts, icon: swap-horizontal }
          - { label: Pay in a cheque, icon: camera-outline }
          - { label: Send money abroad, icon: globe-outline }
    mark: [Pay in a cheque]
  - body: &form
      - field: { label: Account, value: Current account, endIcon: chevron-down }
      - field: { label: Amount, value: £50.00 }
      - field: Reference (optional)
      - button: { label: Take photo, icon: camera }
    footer: [keyboard: digits]
    mark: [sample: Account, sample: Amount]
  - body: *form
    mark: [Take photo]
  - extends: cheque-camera
    mark: [control: cheque]
  - body:
      - heading: Check the details
      - summary:
          - { label: Paying into, value: Current account }
          - { label: Amount, value: £50.00 }
          - { label: Photo, value: Added }
      - button: Pay in cheque
    mark: [Pay in cheque]
