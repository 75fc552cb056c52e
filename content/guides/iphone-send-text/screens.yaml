defaults: { theme: ios-plain }
screens:
  - extends: iphone-home
    mark: [Messages]
  - extends: texts-iphone-conversations
    mark: [control: create-outline]
  - header: &header { title: New Message, endLabel: Cancel }
    body:
      - field: { value: 'To: Bren', endIcon: add-circle-outline }
      - list: [{ label: Brenda, detail: 07700 900321, initials: B, background: '#5a66c4' }]
    footer: [keyboard: letters]
    mark: [control: field, sample: Brenda]
  - header: *header
    body: &recipient [field: { value: 'To: Brenda', endIcon: add-circle-outline }]
    footer:
      - &invitation { message: { text: 'Are you free for tea next week?', isOutgoing: true } }
      - &reply { message: { text: 'Yes, that would be lovely' } }
      - composer: { placeholder: Text Message, startIcons: [add], innerIcons: [mic] }
      - keyboard: letters
    mark: [control: composer]
  - header: *header
    body: *recipient
    footer:
      - *invitation
      - *reply
      - composer: { value: Shall we meet at two?, startIcons: [add], submitIcon: arrow-up }
      - keyboard: letters
    mark: [control: arrow-up]
