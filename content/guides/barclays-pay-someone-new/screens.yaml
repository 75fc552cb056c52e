defaults: { theme: barclays }
screens:
  - extends: bank-log-in
    header: { title: Barclays }
    mark: [control: passcode]
  - extends: barclays-home
    mark: [Pay & Transfer]
  - header: { title: Pay & Transfer, back: true }
    body:
      - account: { label: Current account, balance: '£1,284.50' }
      - list:
          - { label: Pay a recent or new payee, icon: person-outline }
          - { label: Move money between accounts, icon: swap-horizontal }
          - { label: Pay in a cheque, icon: camera-outline }
          - { label: Manage your payments, icon: repeat }
          - { label: Send money abroad, icon: globe-outline }
    mark: [Pay a recent or new payee]
  - header: { title: Make a payment, back: true }
    body:
      - subheading: From
      - list: [{ label: Current account, detail: '£1,284.50', icon: wallet-outline }]
      - subheading: To
      - list: [{ label: Add / select payee, icon: person-outline, tone: accent }]
      - field: { label: Amount, value: £ }
      - field: Reference
    mark: [sample: Current account, Add / select payee]
  - header: { title: Payees, back: true }
    body:
      - search: { placeholder: Search your payees }
      - list: [{ label: Add new payee, icon: person-add-outline, tone: accent }]
      - subheading: Paid before
      - list:
          - { label: Anytown Bowls Club, detail: Last paid 8 March, icon: business-outline }
          - { label: David Taylor, detail: Last paid 14 February, icon: person-outline }
          - { label: Margaret Hill, detail: Last paid 20 January, icon: person-outline }
    mark: [Add new payee]
  - header: { title: New payee, back: true }
    body:
      - heading: Who are you paying?
      - list:
          - { label: Enter bank details, icon: create-outline }
          - { label: Find a company, icon: search-outline }
      - panel: { tone: info, title: Stay safe, text: Check new bank details with the person before you pay. }
    mark: [Enter bank details]
  - header: &payeeFormHeader { title: New payee, back: true }
    body: &payeeForm
      - tabs: { items: [Person, Business], selected: Person }
      - field: { label: Name, value: Susan Clarke }
      - fieldRow: [{ label: Account number, value: '12345678' }, { label: Sort code, value: 00-11-22 }]
      - button: Continue
    footer: [keyboard: letters]
    mark: [sample: Person, sample: Name]
  - header: *payeeFormHeader
    body: *payeeForm
    footer: [keyboard: digits]
    mark: [sample: Account number, sample: Continue]
  - header: { title: New payee, back: true }
    body:
      - hero: { icon: shield-checkmark, label: Name check, detail: 00-11-22 · 12345678 }
      - list: [{ label: Susan Clarke, detail: The name matches the account, icon: checkmark-circle, colour: '#0b7a43', endIcons: [] }]
      - button: Continue
    mark: [sample: Susan Clarke, Continue]
  - header: { title: Make a payment, back: true }
    body:
      - summary: [{ label: To, value: Susan Clarke }]
      - fieldRow: [{ label: Amount, value: £40.00 }, { label: Reference, value: Gardening }]
      - radios: { options: [One-off payment, Standing order] }
      - button: Review payment
    footer: [keyboard: digits]
    mark: [sample: Amount, Review payment]
  - extends: bank-scam-questions
    mark: [sample: 'What is this payment for?', sample: Something else]
  - extends: bank-scam-questions
    mark: [sample: 'Could this be a scam?', Continue]
  - header: { title: Security check, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - fieldRow: [Card number, Security code]
      - button: Continue
    footer: [keyboard: digits]
    mark: [sample: Card number, sample: Continue]
  - extends: bank-payment-review
    footer: [button: Confirm payment]
    mark: [sample: You are paying, Confirm payment]
