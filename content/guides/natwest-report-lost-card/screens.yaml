defaults: { theme: natwest }
screens:
  - extends: bank-log-in
    header: { title: NatWest }
    mark: [control: passcode]
  - extends: natwest-group-home
    mark: [sample: Current account]
  - extends: natwest-group-account
    mark: [Manage my card]
  - extends: natwest-card-options
    mark: [Report lost or damaged]
  - header: { title: Report your card, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - subheading: What has happened to your card?
      - list:
          - { label: Lost, icon: help-circle-outline }
          - { label: Damaged, icon: bandage-outline }
    mark: [Lost]
  - header: { title: Lost card, back: true }
    body:
      - heading: Replace your card
      - summary:
          - { label: Send the new card to, value: '12 Orchard Lane, Anytown' }
          - { label: Card to cancel, value: Debit card ending 0042 }
      - field: { label: 'When did you last have it?', value: Today, endIcon: calendar-outline }
      - button: Confirm
    mark: [sample: 'When did you last have it?', sample: Confirm]
