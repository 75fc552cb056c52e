defaults: { theme: barclays }
screens:
  - extends: bank-log-in
    header: { title: Barclays }
    mark: [control: passcode]
  - extends: barclays-home
    mark: [Your cards]
  - extends: bank-card-list
    mark: [sample: Debit card]
  - extends: barclays-card-options
    mark: [Temporary freeze]
  - header: { title: Temporary freeze, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list: [{ label: Temporary freeze, icon: snow-outline, value: 'Off', switch: false }]
      - panel:
          tone: info
          title: While your card is frozen
          text: It will not work in shops, online or at cash machines. Direct Debits and standing orders are still paid.
    mark: [sample: Temporary freeze]
