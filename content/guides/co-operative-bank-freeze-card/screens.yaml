defaults: { theme: co-operative-bank }
screens:
  - extends: bank-log-in
    header: { title: Co-operative Bank }
    mark: [control: passcode]
  - extends: co-operative-bank-home
    mark: [Card]
  - extends: bank-card-list
    mark: [sample: Debit card]
  - header: { title: Debit card, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list:
          - { label: Card freeze, icon: snow-outline, switch: false }
          - { label: 'Lost, stolen or replacement card', icon: alert-circle-outline }
      - panel: { tone: info, title: Found your card?, text: You can unfreeze it here at any time. }
    mark: [sample: Card freeze]
