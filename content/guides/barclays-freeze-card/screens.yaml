defaults: { theme: barclays }
screens:
  - extends: bank-log-in
    header: { title: Barclays }
    mark: [control: passcode]
  - extends: barclays-home
    mark: [Your cards]
  - header: { title: Your cards, back: true }
    body:
      - subheading: Current account
      - bankCard: &card { label: Debit card, lastDigits: '0042' }
      - subheading: Joint account
      - bankCard: { label: Joint debit card, lastDigits: '0077', background: '#123a5c' }
    mark: [sample: Debit card]
  - header: { title: Debit card, back: true }
    body:
      - bankCard: *card
      - list:
          - { label: Temporary freeze, icon: snow-outline }
          - { label: 'Report damaged, lost or stolen', icon: alert-circle-outline }
          - { label: View card details & PIN, icon: eye-outline }
    mark: [Temporary freeze]
  - header: { title: Temporary freeze, back: true }
    body:
      - bankCard: *card
      - list: [{ label: Temporary freeze, icon: snow-outline, value: 'On', switch: true }]
      - panel:
          tone: info
          title: While your card is frozen
          text: It will not work in shops, online or at cash machines. Direct Debits and standing orders are still paid.
    mark: [control: switch]
