bank-log-in:
  body:
    - spacer: 30
    - hero: { icon: lock-closed, label: Welcome back, detail: Log in to see your accounts }
    - passcode: ['', '', '', '', '']
  footer:
    - keyboard: digits

barclays-home:
  header: { title: Good morning, icons: [person-circle-outline] }
  body:
    - account: { label: Current account, balance: '£1,284.50' }
    - shortcuts:
        - { label: Pay, icon: cash-outline }
        - { label: Transfer, icon: swap-horizontal }
        - { label: Your cards, icon: card-outline }
    - account: { label: Savings account, balance: '£3,020.00' }
    - subheading: Recent payments
    - list:
        - { label: Village Stores, detail: Yesterday, value: £14.20, icon: basket-outline }
        - { label: Riverside Cafe, detail: Monday, value: £6.80, icon: cafe-outline }
  footer:
    - tabBar:
        selected: Home
        items:
          - { label: Home, icon: home }
          - { label: Products, icon: grid-outline }
          - { label: Help, icon: help-circle-outline }
          - { label: More, icon: menu }

natwest-home:
  header: { title: Good morning, icons: [person-circle-outline] }
  body:
    - heading: My accounts
    - account: { label: Current account, balance: '£1,284.50' }
    - account: { label: Savings account, balance: '£3,020.00' }
    - panel: { tone: info, title: Stay safe, text: Never tell anyone your PIN or passcode. }
  footer:
    - tabBar:
        selected: Home
        items:
          - { label: Home, icon: home }
          - { label: Payments, icon: swap-horizontal }
          - { label: Spending, icon: pie-chart-outline }
          - { label: Help, icon: help-circle-outline }

accounts-with-menus:
  header: { title: Your accounts, icons: [mail-outline] }
  body:
    - heading: Hello, Jean
    - account: { label: Current account, balance: '£1,284.50', menuIcon: ellipsis-vertical }
    - account: { label: Savings account, balance: '£3,020.00', menuIcon: ellipsis-vertical }
    - panel: { tone: info, title: Stay safe, text: Never tell anyone your PIN or password. }
  footer:
    - tabBar:
        selected: Home
        items:
          - { label: Home, icon: home }
          - { label: Payments, icon: swap-horizontal }
          - { label: Search, icon: search-outline }
          - { label: Cards, icon: card-outline }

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
