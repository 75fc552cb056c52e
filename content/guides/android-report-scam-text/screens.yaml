defaults: { theme: android, device: android }
screens:
  - header: { title: Messages, icons: [search, person-circle-outline] }
    body:
      - list:
          - { label: 07700 900456, detail: We could not deliver your…, value: '10:02', icon: person, background: '#66707d' }
          - { label: Susan, detail: I will ring you tonight, value: Tue, initials: S, background: '#8a6fb8' }
          - { label: David, detail: See you on Sunday, value: Mon, initials: D, background: '#2a86c8' }
          - { label: Priya, detail: Thank you for the card, value: Sun, initials: P, background: '#c8622a' }
    mark: [sample: 07700 900456]
  - header: { title: 07700 900456, back: true, icons: [call-outline, ellipsis-vertical] }
    body:
      - caption: Today 10:02
      - message:
          text: &scam We could not deliver your parcel. Pay the fee today at parcel-fee.example
    footer: &footer [composer: { placeholder: Text message, innerIcons: [image-outline], submitIcon: mic }]
    mark: [control: incoming-message]
  - header: &selectionHeader { title: 1 selected, back: true, icons: [copy-outline, trash-outline, ellipsis-vertical] }
    body: &selection
      - caption: Today 10:02
      - message: { text: *scam, isSelected: true }
    footer: *footer
    mark: [control: ellipsis-vertical]
  - header: *selectionHeader
    body: *selection
    footer: *footer
    overlay: { kind: menu, body: [list: [Share, Forward, View details]] }
    mark: [Forward]
  - header: { title: New message, back: true }
    body:
      - field: { value: 'To: 7726' }
      - list: [{ label: Send to 7726, icon: person, background: '#66707d' }]
    footer: [keyboard: digits]
    mark: [control: field]
  - header: &reportHeader { title: '7726', back: true, icons: [call-outline, ellipsis-vertical] }
    footer:
      - composer: { value: *scam, submitIcon: send }
      - keyboard: letters
    mark: [control: send]
  - header: *reportHeader
    body:
      - message: { text: *scam, isOutgoing: true }
      - message: { text: Thank you. Please reply with the number or name that sent you this text. }
    footer:
      - composer: { value: 07700 900456, submitIcon: send }
      - keyboard: letters
    mark: [control: composer, control: send]
