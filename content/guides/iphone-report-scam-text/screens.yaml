defaults: { theme: ios-plain }
screens:
  - extends: iphone-home
    mark: [Messages]
  - body:
      - heading: Messages
      - search: { placeholder: Search }
      - list:
          - { label: 07700 900456, detail: We could not deliver your…, value: '10:02', icon: person, background: '#9a9ea8' }
          - { label: Susan, detail: I will ring you tonight, value: Yesterday, initials: S, background: '#9a9ea8' }
          - { label: David, detail: See you on Sunday, value: Monday, initials: D, background: '#9a9ea8' }
          - { label: Priya, detail: Thank you for the card, value: Sunday, initials: P, background: '#9a9ea8' }
    mark: [sample: 07700 900456]
  - header: &header { title: 07700 900456, back: true }
    body: &conversation
      - caption: Today 10:02
      - message:
          text: &scam We could not deliver your parcel. Pay the fee today at parcel-fee.example
    footer: &footer [composer: { placeholder: Text Message, startIcons: [add], innerIcons: [mic] }]
    mark: [control: incoming-message]
  - header: *header
    body: *conversation
    footer: *footer
    overlay:
      kind: menu
      body:
        - list:
            - { label: Copy, endIcons: [copy-outline] }
            - { label: Translate, endIcons: [language] }
            - { label: More, endIcons: [ellipsis-horizontal-circle-outline] }
    mark: [More]
  - header: { title: 07700 900456, endLabel: Cancel }
    body:
      - caption: Today 10:02
      - message: { text: *scam, isSelected: true }
    footer: [toolbar: [trash-outline, arrow-redo-outline]]
    mark: [control: arrow-redo-outline]
  - header: { title: New Message, endLabel: Cancel }
    body: [field: { value: 'To: 7726' }]
    footer: &draft
      - composer: { value: *scam, startIcons: [add], submitIcon: arrow-up }
      - keyboard: letters
    mark: [control: field]
  - header: { title: New Message, endLabel: Cancel }
    body: [field: { value: 'To: 7726' }]
    footer: *draft
    mark: [control: arrow-up]
  - header: { title: '7726', back: true }
    body:
      - message: { text: *scam, isOutgoing: true }
      - message: { text: Thank you. Please reply with the number or name that sent you this text. }
    footer:
      - composer: { value: 07700 900456, startIcons: [add], submitIcon: arrow-up }
      - keyboard: letters
    mark: [control: composer, control: arrow-up]
