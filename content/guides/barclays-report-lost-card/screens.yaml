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
    mark: ['Report damaged, lost or stolen']
  - header: &header { title: Report your card, back: true }
    body:
      - list: [{ label: Debit card, detail: Ending 0042, icon: card-outline, endIcons: [] }]
      - heading: What has happened?
      - radios: { options: [It is lost, It was stolen, It is damaged] }
      - button: Continue
    mark: [control: choices]
  - header: *header
    body: &lossDetails
      - heading: Tell us more
      - field: { label: Country, value: United Kingdom, endIcon: chevron-down }
      - field: { label: Town and place, value: Anytown market }
      - fieldRow: [{ label: Date, value: Today }, { label: Time, value: '9:30am' }]
      - field: { label: 'Does anyone else know your PIN?', endIcon: chevron-down }
      - button: Continue
    mark: [sample: Town and place, sample: Time]
  - header: *header
    body: *lossDetails
    mark: [sample: 'Does anyone else know your PIN?', sample: Continue]
  - header: *header
    body:
      - heading: Check your report
      - summary:
          - { label: Where and when, value: 'Anytown market, today' }
          - { label: What happened, value: Lost }
          - { label: Card, value: Debit card ending 0042 }
      - button: Confirm
    mark: [sample: Confirm]
