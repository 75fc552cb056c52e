defaults: { theme: hsbc }
screens:
  - extends: bank-log-in
    header: { title: HSBC UK }
    mark: [control: passcode]
  - extends: hsbc-home
    mark: [Cards]
  - extends: hsbc-card-carousel
    mark: [control: carousel]
  - extends: hsbc-card-options
    mark: [More]
  - extends: hsbc-card-options
    overlay:
      kind: sheet
      body:
        - subheading: Debit card ending 0042
        - list:
            - { label: Card limits, icon: options-outline }
            - { label: Report a card issue, icon: alert-circle-outline }
            - { label: Help with your card, icon: help-circle-outline }
    mark: [Report a card issue]
  - header: &header { title: Report a card issue, back: true }
    body:
      - list: [{ label: Debit card, detail: Ending 0042, icon: card-outline, endIcons: [] }]
      - heading: What has happened?
      - radios: { options: [It is lost, It was stolen, It is damaged] }
      - button: Continue
    mark: [control: choices]
  - header: *header
    body:
      - heading: Check the details
      - summary:
          - { label: What happened, value: Lost }
          - { label: Card to cancel, value: Debit card ending 0042 }
          - { label: Send the new card to, value: '12 Orchard Lane, Anytown' }
      - button: Confirm
    mark: [Confirm]
