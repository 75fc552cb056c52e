bank-log-in:
  body:
    - spacer: 30
    - hero: { icon: lock-closed, label: Welcome back, detail: Log in to see your accounts }
    - passcode: ['', '', '', '', '']
  footer:
    - keyboard: digits

bank-passcode-check:
  header: &checkHeader { title: Security check, back: true }
  body:
    - spacer: 30
    - hero: &checkHero { icon: shield-checkmark, label: Confirm it is you, detail: This keeps your account safe }
    - passcode: ['', '', '', '', '', '']
  footer:
    - keyboard: digits

bank-password-check:
  header: *checkHeader
  body:
    - spacer: 30
    - hero: *checkHero
    - field: { label: Password, endIcon: eye-outline }
  footer:
    - keyboard: letters

bank-statement:
  header: { title: Current account, back: true, icons: [ellipsis-vertical] }
  body:
    - account: &currentAccount { label: Current account, balance: '£1,284.50' }
    - subheading: Transactions
    - list:
        - { label: Village Stores, detail: Yesterday, value: −£14.20, icon: basket-outline }
        - &pension { label: Pension, detail: Monday, value: +£812.00, icon: arrow-down-circle-outline }
        - &cafe { label: Riverside Cafe, detail: Monday, value: −£6.80, icon: cafe-outline }
        - &club { label: Anytown Bowls Club, detail: 8 March, value: −£12.00, icon: repeat }
        - { label: Cash machine, detail: 6 March, value: −£40.00, icon: cash-outline }
        - { label: Hearthside Energy, detail: 5 March, value: −£94.00, icon: repeat }
        - { label: Potting Shed Monthly, detail: 3 March, value: −£6.50, icon: repeat }

bank-statement-with-pending:
  header: { title: Current account, back: true, icons: [search-outline] }
  body:
    - account: *currentAccount
    - subheading: Pending
    - list:
        - { label: Market Square Books, detail: Today, value: −£8.99, icon: time-outline }
        - { label: Village Stores, detail: Yesterday, value: −£14.20, icon: time-outline }
    - subheading: Earlier
    - list: &earlierPayments
        - *pension
        - *cafe
        - *club
        - { label: Cash machine, detail: 6 March, value: −£40.00, icon: cash-outline }

bank-transaction:
  header: { title: Transaction, back: true }
  body:
    - hero: { icon: basket-outline, label: Village Stores, detail: Debit card payment }
    - summary:
        - { label: Amount, value: £14.20 }
        - { label: When, value: Yesterday at 11:05 }
        - { label: Where, value: 'High Street, Anytown' }
    - list: [{ label: Help with this transaction, icon: help-circle-outline }]

natwest-group-account:
  header: { title: Current account, back: true }
  body:
    - account: *currentAccount
    - list:
        - { label: View Transactions, icon: list }
        - { label: Payments, icon: swap-horizontal }
        - { label: Manage my card, icon: card-outline }
        - { label: Direct Debits, icon: repeat }
        - { label: Standing orders, icon: calendar-outline }
        - { label: Statements, icon: document-text-outline }

nationwide-account:
  header: { title: Current account, back: true, icons: [search-outline] }
  body:
    - account: *currentAccount
    - list: [{ label: View pending transactions, icon: time-outline }]
    - subheading: Transactions
    - list: *earlierPayments
  footer:
    - tabBar:
        selected: Account
        items:
          - { label: Account, icon: wallet }
          - { label: Pay, icon: swap-horizontal }
          - { label: Cards, icon: card-outline }
          - { label: More, icon: ellipsis-horizontal }
