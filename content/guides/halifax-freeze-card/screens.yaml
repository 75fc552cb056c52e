defaults: { theme: halifax }
screens:
  - extends: bank-log-in
    header: { title: Halifax }
    mark: [control: passcode]
  - extends: halifax-home
    mark: [Manage card]
  - header: { title: Manage card, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list:
          - { label: Card Freezes, icon: snow-outline }
          - { label: Lost or stolen card, icon: alert-circle-outline }
          - { label: Card details, icon: eye-outline }
    mark: [Card Freezes]
  - extends: bank-card-list
    header: { title: Card Freezes, back: true }
    mark: [sample: Debit card]
  - header: { title: Card Freezes, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list:
          - { label: Abroad, icon: airplane-outline, switch: false }
          - { label: Online and remote, icon: laptop-outline, switch: false }
          - { label: In person, icon: storefront-outline, switch: false }
          - { label: Contactless, icon: wifi, switch: false }
      - list: [{ label: Gambling, icon: dice-outline, switch: false }]
    mark: [Abroad, sample: Contactless]
