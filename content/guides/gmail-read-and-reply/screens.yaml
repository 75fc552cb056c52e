defaults: { device: android }
screens:
  - extends: android-home
    mark: [Gmail]
  - extends: gmail-inbox
    mark: [sample: Susan]
  - extends: gmail-message
    body:
      - heading: Sunday lunch
      - list: [{ label: Susan, detail: to me, initials: S, background: '#8a6fb8', endIcons: [ellipsis-vertical] }]
      - text: Hello Mum,
      - text: Would you like to come to lunch on Sunday? We are having a roast, and Tom has promised to make a crumble.
      - text: David can pick you up at twelve and take you home before it gets dark.
      - text: Bring your coat, in case it is fine enough for a walk by the river afterwards.
      - text: The children have made you a card, and they want to show you the new rabbit.
      - text: I have finished the book that you lent me, so you can have it back.
      - text: Let me know by Friday if you can.
      - text: "Lots of love,\nSusan"
    mark: [sample: Reply]
  - extends: gmail-reply
    body:
      - &to { field: { label: To, value: Susan } }
      - &subject { field: { value: 'Re: Sunday lunch' } }
      - field: { label: Compose email, size: multiline }
    mark: [sample: Compose email]
  - extends: gmail-reply
    body:
      - *to
      - *subject
      - field: { value: 'Yes please, I would love to. See you at twelve.', size: multiline }
    mark: [control: send-outline]
