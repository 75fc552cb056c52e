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
