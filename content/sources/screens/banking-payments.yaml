bank-paying-account:
  header: { title: Make a payment, back: true }
  body:
    - heading: Pay from
    - account: { label: Current account, balance: '£1,284.50' }
    - account: { label: Joint account, balance: '£642.10' }
    - caption: Only accounts that can make payments are shown.

bank-choose-who-to-pay:
  header: &paymentHeader { title: Make a payment, back: true }
  body:
    - subheading: From
    - list: [{ label: Current account, detail: '£1,284.50', icon: wallet-outline }]
    - subheading: To
    - list: [{ label: Choose who to pay, icon: person-outline, tone: accent }]
    - field: { label: Amount, value: £ }
    - field: Reference

bank-payee-form:
  header: &payeeHeader { title: New payee, back: true }
  body:
    - heading: Who are you paying?
    - field: &payeeName { label: Name, value: Susan Clarke }
    - fieldRow: &payeeAccount
        - { label: Account number, value: '12345678' }
        - { label: Sort code, value: 00-11-22 }
    - button: Continue
  footer:
    - keyboard: digits

bank-amount-form:
  header: *paymentHeader
  body:
    - list: &nameCheck
        - { label: Susan Clarke, detail: The name matches the account, icon: checkmark-circle, colour: '#0b7a43', endIcons: [] }
    - fieldRow: &amountAndReference
        - { label: Amount, value: £40.00 }
        - { label: Reference, value: Gardening }
    - button: Continue
  footer:
    - keyboard: digits

bank-scam-questions:
  header: { title: Before you pay, back: true }
  body:
    - subheading: What is this payment for?
    - radios: { options: [Friends or family, A bill or a service, Something else] }
    - panel: { tone: warning, title: Could this be a scam?, text: We will never ask you to move your money to keep it safe. }
    - checkboxes: { options: [I have read the warning] }
    - button: Continue

bank-payment-review:
  header: { title: Check your payment, back: true }
  body:
    - hero: { icon: person, label: Susan Clarke, detail: 00-11-22 · 12345678 }
    - summary:
        - { label: From, value: Current account }
        - { label: When, value: Today }
        - { label: How often, value: Once }
        - { label: Reason, value: A bill or a service }
        - { label: Reference, value: Gardening }
        - { label: You are paying, value: £40.00 to Susan Clarke }
  footer:
    - button: Confirm

bank-payees:
  header: { title: Payees, back: true }
  body:
    - search: { placeholder: Search your payees }
    - list: [{ label: Add a new payee, icon: person-add-outline, tone: accent }]
    - subheading: Paid before
    - list: &savedPayees
        - { label: Anytown Bowls Club, detail: Last paid 8 March, icon: business-outline }
        - { label: David Taylor, detail: Last paid 14 February, icon: person-outline }
        - { label: Margaret Hill, detail: Last paid 20 January, icon: person-outline }

natwest-group-payees:
  header: { title: Payees, back: true }
  body:
    - search: { placeholder: Search your payees }
    - list: [{ label: Pay someone new, icon: person-add-outline, tone: accent }]
    - subheading: Paid before
    - list: *savedPayees

natwest-payments:
  header: { title: Payments, back: true }
  body:
    - summary: [{ label: Current account, value: '£1,284.50', link: Change account }]
    - list:
        - { label: Move Money, icon: swap-horizontal }
        - { label: Regular payments, icon: repeat }
        - { label: Manage payees, icon: people-outline }
    - subheading: Paid recently
    - list: *savedPayees

natwest-group-payment-options:
  header: { title: Payments, back: true }
  body:
    - account: { label: Current account, balance: '£1,284.50' }
    - list:
        - { label: Make a payment, icon: cash-outline }
        - { label: Transfer between accounts, icon: swap-horizontal }
        - { label: Send money abroad, icon: globe-outline }

bank-payee-form-with-type:
  header: *payeeHeader
  body:
    - field: *payeeName
    - chips: { items: [Personal, Business] }
    - fieldRow: *payeeAccount
    - button: Next
  footer:
    - keyboard: letters

natwest-group-amount-form:
  header: *paymentHeader
  body:
    - list: *nameCheck
    - fieldRow: *amountAndReference
    - button: Make payment
  footer:
    - keyboard: digits

bank-direct-debit-list:
  header: { title: Direct Debits, back: true }
  body:
    - subheading: Current account
    - list:
        - { label: Anytown Water, detail: Last paid 1 March, value: £32.00 }
        - { label: Potting Shed Monthly, detail: Last paid 3 March, value: £6.50 }
        - { label: Hearthside Energy, detail: Last paid 5 March, value: £94.00 }
        - { label: Anytown Bowls Club, detail: Last paid 8 March, value: £12.00 }

bank-direct-debit:
  header: { title: Direct Debit, back: true }
  body:
    - hero: { icon: business-outline, label: Potting Shed Monthly, detail: Active }
    - summary:
        - { label: Last payment, value: £6.50 on 3 March }
        - { label: Next payment, value: £6.50 on 3 April }
        - { label: How often, value: Every month }
        - { label: Reference, value: PSM-00123 }
        - { label: Paid from, value: Current account }
        - { label: Paid to, value: Potting Shed Monthly }
  footer:
    - button: Cancel Direct debit

bank-payment-request:
  header: { title: Card payment, back: true }
  body:
    - hero: { icon: cart, label: 'Is this you?', detail: Check the details of this online payment }
    - panel: { tone: warning, title: Stay safe, text: Never approve a payment because someone has told you to. }
    - summary:
        - { label: Card, value: Debit card ending 0042 }
        - { label: When, value: Today at 10:24 }
        - { label: Shop, value: Potting Shed Supplies }
        - { label: Amount, value: £24.99 }
  footer:
    - button: Approve payment

bank-shop-checkout:
  theme: online-shop
  url: pottingshed.example
  header: { title: Potting Shed Supplies, icons: [basket-outline] }
  body:
    - hero: { icon: phone-portrait-outline, label: Check your banking app, detail: 'Approve the payment, then come back here' }
    - summary:
        - { label: Card, value: Debit card ending 0042 }
        - { label: Amount, value: £24.99 }
    - button: Continue
  footer:
    - footerLinks: [Delivery, Returns, Contact us]
