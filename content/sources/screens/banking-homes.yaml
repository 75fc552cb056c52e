barclays-home:
  header: &greeting { title: Good morning, icons: [person-circle-outline] }
  body:
    - account: &currentAccount { label: Current account, balance: '£1,284.50' }
    - shortcuts:
        - { label: Pay, icon: cash-outline }
        - { label: Transfer, icon: swap-horizontal }
        - { label: Your cards, icon: card-outline }
    - account: &savingsAccount { label: Savings account, balance: '£3,020.00' }
    - subheading: Recent payments
    - list: &recentPayments
        - { label: Village Stores, detail: Yesterday, value: −£14.20, icon: basket-outline }
        - { label: Riverside Cafe, detail: Monday, value: −£6.80, icon: cafe-outline }
  footer:
    - tabBar:
        selected: Home
        items:
          - &homeTab { label: Home, icon: home }
          - { label: Products, icon: grid-outline }
          - { label: Pay & Transfer, icon: swap-horizontal }
          - &helpTab { label: Help, icon: help-circle-outline }

co-operative-bank-home:
  header: { title: Accounts, icons: [mail-outline] }
  body: &accountList
    - heading: My accounts
    - account: *currentAccount
    - account: *savingsAccount
    - panel: &safetyPanel { tone: info, title: Stay safe, text: We will never ask for your PIN or tell you to move your money. }
  footer:
    - tabBar:
        selected: Accounts
        items:
          - { label: Accounts, icon: wallet }
          - { label: Pay & Transfer, icon: swap-horizontal }
          - { label: Card, icon: card-outline }
          - &moreTab { label: More, icon: menu }

halifax-home:
  header: &accountsHeader { title: Your accounts, icons: [mail-outline] }
  body: &accountsWithMenus
    - heading: Hello, Jean
    - account: &currentAccountWithMenu { label: Current account, balance: '£1,284.50', menuIcon: ellipsis-vertical }
    - account: &savingsAccountWithMenu { label: Savings account, balance: '£3,020.00', menuIcon: ellipsis-vertical }
    - panel: *safetyPanel
  footer:
    - tabBar:
        selected: Home
        items:
          - *homeTab
          - &paymentsTab { label: Payments, icon: swap-horizontal }
          - &searchTab { label: Search, icon: search-outline }
          - { label: Manage card, icon: card-outline }

hsbc-home:
  header: *greeting
  body:
    - shortcuts:
        - { label: Pay, icon: swap-horizontal }
        - { label: Cards, icon: card-outline }
        - { label: Statements, icon: document-text-outline }
    - subheading: Your accounts
    - account: *currentAccount
    - account: *savingsAccount
  footer:
    - tabBar:
        selected: Home
        items:
          - *homeTab
          - { label: Products, icon: grid-outline }
          - { label: Support, icon: chatbubble-outline }

lloyds-home:
  header: *accountsHeader
  body: *accountsWithMenus
  footer:
    - tabBar:
        selected: Home
        items:
          - *homeTab
          - *paymentsTab
          - *searchTab
          - { label: Manage Card, icon: card-outline }

nationwide-home:
  header: { title: Good morning, icons: [menu] }
  body: *accountList

natwest-group-home:
  header: *greeting
  body: *accountList
  footer:
    - tabBar:
        selected: Home
        items:
          - *homeTab
          - *paymentsTab
          - { label: Spending, icon: pie-chart-outline }
          - *helpTab

santander-home:
  header: { title: My accounts, icons: [mail-outline] }
  body:
    - heading: Hello, Jean
    - account: *currentAccount
    - account: *savingsAccount
    - subheading: Recent payments
    - list: *recentPayments
  footer:
    - tabBar:
        selected: Home
        items:
          - *homeTab
          - { label: Pay & transfer, icon: swap-horizontal }
          - *helpTab
          - *moreTab

tsb-home:
  header: *accountsHeader
  body:
    - account: *currentAccountWithMenu
    - subheading: This month
    - list:
        - { label: Money in, value: £812.00, icon: arrow-down-circle-outline, endIcons: [] }
        - { label: Money out, value: £205.50, icon: arrow-up-circle-outline, endIcons: [] }
    - account: *savingsAccountWithMenu
    - panel: *safetyPanel
  footer:
    - tabBar:
        selected: Home
        items:
          - *homeTab
          - *paymentsTab
          - *helpTab
          - *moreTab
