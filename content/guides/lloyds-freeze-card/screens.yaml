defaults: { theme: lloyds }
screens:
  - extends: bank-log-in
    header: { title: Lloyds Bank }
    mark: [control: passcode]
  - extends: lloyds-home
    mark: [Manage Card]
  - header: { title: Manage Card, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list:
          - { label: Card freezes and limits, icon: snow-outline }
          - { label: Lost or stolen card, icon: alert-circle-outline }
          - { label: Card details, icon: eye-outline }
    mark: [Card freezes and limits]
  - extends: bank-card-list
    header: { title: Card freezes and limits, back: true }
    mark: [sample: Debit card]
  - header: { title: Card freezes and limits, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list: [{ label: Freeze card, icon: snow-outline, switch: false }]
      - list: &paymentSwitches
          - { label: Abroad, icon: airplane-outline, switch: false }
          - { label: Online and remote, icon: laptop-outline, switch: false }
          - { label: In person, icon: storefront-outline, switch: false }
          - { label: Contactless, icon: wifi, switch: false }
      - list: &gamblingSwitch [{ label: Gambling, icon: dice-outline, switch: false }]
    mark: [Freeze card]
  - header: { title: Card freezes and limits, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list: *paymentSwitches
      - list: *gamblingSwitch
    mark: [Abroad, Contactless]
  - header: { title: Card freezes and limits, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list: [{ label: Freeze card, icon: snow-outline, switch: true }]
      - list: *paymentSwitches
      - list: *gamblingSwitch
    mark: [Freeze card]
