defaults: { theme: hsbc }
screens:
  - extends: bank-log-in
    header: { title: HSBC UK }
    mark: [control: passcode]
  - header: { title: Good morning, icons: [person-circle-outline] }
    body:
      - shortcuts:
          - { label: Pay, icon: swap-horizontal }
          - { label: Cards, icon: card-outline }
          - { label: Statements, icon: document-text-outline }
      - subheading: Your accounts
      - account: { label: Current account, balance: '£1,284.50' }
      - account: { label: Savings account, balance: '£3,020.00' }
    footer:
      - tabBar:
          selected: Home
          items:
            - { label: Home, icon: home }
            - { label: Products, icon: grid-outline }
            - { label: Support, icon: chatbubble-outline }
    mark: [Cards]
  - header: { title: Cards, back: true }
    body:
      - subheading: Card 1 of 2
      - bankCard: &card { label: Debit card, lastDigits: '0042' }
      - summary: &details
          - { label: Account, value: Current account }
          - { label: Status, value: Active }
    mark: [sample: Debit card]
  - header: { title: Debit card, back: true }
    body:
      - bankCard: *card
      - shortcuts:
          - { label: Freeze card, icon: snow-outline }
          - { label: Card details, icon: eye-outline }
          - { label: More, icon: ellipsis-horizontal }
      - summary: *details
    mark: [Freeze card]
