defaults: { theme: nationwide }
screens:
  - extends: bank-log-in
    header: { title: Nationwide }
    mark: [control: passcode]
  - extends: nationwide-home
    mark: [sample: Current account]
  - extends: nationwide-account
    mark: [More]
  - header: { title: More, back: true }
    body:
      - account: { label: Current account, balance: '£1,284.50' }
      - list:
          - { label: Account details, icon: information-circle-outline }
          - { label: View and cancel payments, icon: repeat }
          - { label: Statements, icon: document-text-outline }
          - { label: Manage cards, icon: card-outline }
    mark: [View and cancel payments]
  - extends: bank-direct-debit-list
    mark: [sample: Potting Shed Monthly]
  - extends: bank-direct-debit
    footer: [button: Cancel this Direct Debit]
    mark: [sample: Paid to, Cancel this Direct Debit]
