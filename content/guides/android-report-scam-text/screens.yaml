defaults: { theme: android, device: android }
screens:
  - extends: android-home
    mark: [Messages]
  - extends: texts-android-conversations
    mark: [sample: 07700 900456]
  - header: { title: 07700 900456, back: true, icons: [call-outline, ellipsis-vertical] }
    body:
      - caption: Today 10:02
      - message:
          text: &scam "We could not deliver a parcel.\nPay the fee today at"
          link: &link parcel-fee.example
    footer: &footer [composer: { placeholder: Text message, innerIcons: [image-outline], submitIcon: mic }]
    mark: [sample: We could not deliver a parcel.]
  - header: &selectionHeader { title: 1 selected, back: true, icons: [copy-outline, trash-outline, ellipsis-vertical] }
    body: &selection
      - caption: Today 10:02
      - message: { text: *scam, link: *link, isSelected: true }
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
    mark: [control: field, sample: Send to 7726]
  - header: &reportHeader { title: '7726', back: true, icons: [call-outline, ellipsis-vertical] }
    footer:
      - composer: { value: &forwarded We could not deliver a parcel. Pay the fee today at parcel-fee.example, submitIcon: send }
      - keyboard: letters
    mark: [control: send]
  - header: *reportHeader
    footer:
      - message: { text: *forwarded, isOutgoing: true }
      - message: { text: Thank you. Please reply with the number or name that sent you this text. }
      - composer: { value: 07700 900456, submitIcon: send }
      - keyboard: letters
    mark: [control: composer, control: send]
