defaults: { theme: nationwide }
screens:
  - extends: bank-log-in
    header: { title: Nationwide }
    mark: [control: passcode]
  - extends: nationwide-home
    mark: [control: menu]
  - header: { title: Menu, back: true }
    body:
      - list:
          - { label: Accounts, icon: wallet-outline }
          - { label: Payments & Transfers, icon: swap-horizontal }
          - { label: Messages, icon: mail-outline }
          - { label: My details, icon: person-outline }
          - { label: Settings, icon: settings-outline }
          - { label: Help, icon: help-circle-outline }
    mark: [Payments & Transfers]
  - header: { title: Payments & Transfers, back: true }
    body:
      - heading: What would you like to do?
      - list:
          - { label: Pay or move money, icon: cash-outline }
          - { label: View and cancel payments, icon: repeat }
          - { label: Manage payees, icon: people-outline }
      - panel: { tone: info, title: Stay safe, text: Check new bank details with the person before you pay. }
    mark: [Pay or move money]
  - extends: bank-paying-account
    mark: [sample: Current account]
  - header: { title: Pay or move money, back: true }
    body:
      - summary: [{ label: From, value: Current account }]
      - heading: Who are you paying?
      - list:
          - { label: A new person or company, icon: person-add-outline }
          - { label: Someone you’ve paid before, icon: people-outline }
          - { label: One of your Nationwide accounts, icon: wallet-outline }
    mark: [A new person or company]
  - extends: bank-payee-form-with-type
    mark: [sample: Name, sample: Personal]
  - extends: bank-payee-form-with-type
    footer: [keyboard: digits]
    mark: [sample: Account number, sample: Next]
  - extends: bank-amount-form
    mark: [sample: Susan Clarke]
  - extends: bank-amount-form
    mark: [sample: Amount, sample: Continue]
  - extends: bank-scam-questions
    mark: [sample: 'What is this payment for?', sample: Something else]
  - extends: bank-payment-review
    mark: [sample: You are paying, sample: Confirm]
  - header: &readerCheckHeader { title: Security check, back: true }
    body: &readerCheck
      - hero: { icon: calculator, label: Confirm it is you }
      - panel: { tone: info, title: Use your card reader, text: Put your debit card in the reader and follow the instructions. }
      - field: Code from the reader
    footer: [keyboard: digits]
    mark: [sample: Use your card reader]
  - header: *readerCheckHeader
    body: *readerCheck
    footer: [keyboard: digits]
    mark: [sample: Code from the reader]
