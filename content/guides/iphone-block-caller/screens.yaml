defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Phone]
  - extends: calls-iphone-favourites
    mark: [Recents]
  - extends: calls-iphone-recents
    mark: [{ control: information-circle-outline, within: 01632 960123 }]
  - header: { back: Recents }
    body: &details
      - &caller { hero: { icon: person, label: 01632 960123, detail: United Kingdom } }
      - &shortcuts
        shortcuts:
          - { label: message, icon: chatbubble }
          - { label: call, icon: call }
          - { label: video, icon: videocam }
      - &contactOptions
        list:
          - { label: Share Contact, tone: accent, endIcons: [] }
          - { label: Create New Contact, tone: accent, endIcons: [] }
      - list: [{ label: Block this Caller, tone: danger, endIcons: [] }]
    mark: [Block this Caller]
  - header: { back: Recents }
    body: *details
    overlay:
      kind: sheet
      body:
        - caption: This number will not be able to call or text you.
        - list: [{ label: Block Contact, tone: danger, endIcons: [] }]
        - list: [{ label: Cancel, tone: accent, endIcons: [] }]
    mark: [Block Contact]
  - header: { back: Recents }
    body:
      - *caller
      - *shortcuts
      - *contactOptions
      - list: [{ label: Unblock this Caller, tone: accent, endIcons: [] }]
    mark: [Unblock this Caller]
