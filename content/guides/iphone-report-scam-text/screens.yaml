defaults: { theme: ios-plain }
screens:
  - extends: iphone-home
    mark: [Messages]
  - extends: texts-iphone-conversations
    mark: [sample: 07700 900456]
  - header: &header { title: 07700 900456, back: true }
    body:
      - caption: Today 10:02
      - message:
          text: &scam "We could not deliver a parcel.\nPay the fee today at"
          link: &link parcel-fee.example
    footer: &footer [composer: { placeholder: Text Message, startIcons: [add], innerIcons: [mic] }]
    mark: [sample: We could not deliver a parcel.]
  - header: *header
    body: [message: { text: *scam, link: *link }]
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
    footer:
      - caption: Today 10:02
      - message: { text: *scam, link: *link, isSelected: true }
      - toolbar: [trash-outline, arrow-redo-outline]
    mark: [control: arrow-redo-outline]
  - header: { title: New Message, endLabel: Cancel }
    body: [field: { value: 'To: 7726' }]
    footer: &draft
      - composer: { value: &forwarded We could not deliver a parcel. Pay the fee today at parcel-fee.example, startIcons: [add], submitIcon: arrow-up }
      - keyboard: letters
    mark: [control: field]
  - header: { title: New Message, endLabel: Cancel }
    body: [field: { value: 'To: 7726' }]
    footer: *draft
    mark: [control: arrow-up]
  - header: { title: '7726', back: true }
    footer:
      - message: { text: *forwarded, isOutgoing: true }
      - message: { text: Thank you. Please reply with the number or name that sent you this text. }
      - composer: { value: 07700 900456, startIcons: [add], submitIcon: arrow-up }
      - keyboard: letters
    mark: [control: composer, control: arrow-up]
