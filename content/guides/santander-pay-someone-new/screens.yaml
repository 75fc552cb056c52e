defaults: { theme: santander }
screens:
  - extends: bank-log-in
    header: { title: Santander }
    mark: [control: passcode]
  - extends: santander-home
    mark: [Pay & transfer]
  - header: { title: Pay & transfer, back: true }
    body:
      - heading: What would you like to do?
      - list:
          - { label: Pay, icon: cash-outline }
          - { label: Transfer, icon: swap-horizontal }
          - { label: Regular payments, icon: repeat }
      - panel: { tone: info, title: Stay safe, text: Check new bank details with the person before you pay. }
    mark: [Pay]
  - extends: bank-paying-account
    mark: [sample: Current account]
  - extends: bank-payees
    mark: [Add a new payee]
  - extends: bank-payee-form-with-type
    mark: [sample: Name, sample: Next]
  - header: { title: Make a payment, back: true }
    body:
      - list: [{ label: Susan Clarke, detail: The name matches the account, icon: checkmark-circle, colour: '#0b7a43', endIcons: [] }]
      - fieldRow: [{ label: Amount, value: £40.00 }, { label: When, value: Now, endIcon: chevron-down }]
      - button: Continue
    footer: [keyboard: digits]
    mark: [sample: Susan Clarke, sample: Continue]
  - header: { title: Check your payment, back: true }
    body:
      - summary: [{ label: To, value: Susan Clarke }, { label: Amount, value: £40.00 }]
      - subheading: What is this payment for?
      - radios: { options: [Friends or family, A bill or a service, Something else] }
      - panel: { tone: warning, title: Stop and think, text: Never move money to keep it safe. }
    mark: [control: choices, sample: Stop and think]
  - extends: bank-payment-review
    footer: [button: Authorise]
    mark: [sample: To, Authorise]
  - extends: bank-passcode-check
    mark: [control: passcode]
