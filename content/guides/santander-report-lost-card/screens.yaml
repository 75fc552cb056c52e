defaults: { theme: santander }
screens:
  - extends: bank-log-in
    header: { title: Santander }
    mark: [control: passcode]
  - extends: santander-home
    mark: [More]
  - header: { title: More, back: true }
    body:
      - list:
          - { label: My details, icon: person-outline }
          - { label: Cards, icon: card-outline }
          - { label: Documents, icon: document-text-outline }
          - { label: Security, icon: shield-checkmark-outline }
          - { label: Settings, icon: settings-outline }
          - { label: Contact us, icon: chatbubble-outline }
    mark: [Cards]
  - header: { title: Cards, back: true }
    body:
      - bankCard: { label: Debit card, lastDigits: '0042' }
      - list:
          - { label: 'Report as lost, stolen or damaged', icon: alert-circle-outline }
          - { label: Card details, icon: eye-outline }
          - { label: Card settings, icon: options-outline }
    mark: ['Report as lost, stolen or damaged']
  - header: &header { title: Report your card, back: true }
    body:
      - list: &card [{ label: Debit card, detail: Ending 0042, icon: card-outline, endIcons: [] }]
      - heading: What has happened?
      - radios: { options: [I’ve lost this card, This card has been stolen, This card is damaged] }
      - button: Continue
    mark: [I’ve lost this card, Continue]
  - header: *header
    body:
      - list: *card
      - heading: Do you need a new PIN?
      - radios: { options: [Send me a new PIN, Keep my existing PIN] }
      - panel: { tone: info, text: Never share your PIN with anyone. }
    mark: [control: choices]
  - header: *header
    body:
      - list: *card
      - heading: Is this your address?
      - summary: [{ label: Send the new card to, value: '12 Orchard Lane, Anytown' }]
      - button: 'Yes'
      - button: { label: 'No', variant: secondary }
    mark: ['Yes']
