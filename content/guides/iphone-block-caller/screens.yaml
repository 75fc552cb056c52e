defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Phone]
  - theme: ios-plain
    body:
      - heading: Favourites
      - list:
          - { label: Susan, detail: mobile, initials: S, background: '#8a6fb8', endIcons: &info [information-circle-outline] }
          - { label: David, detail: mobile, initials: D, background: '#2a86c8', endIcons: *info }
          - { label: Priya, detail: home, initials: P, background: '#c8622a', endIcons: *info }
    footer:
      - tabBar:
          selected: Favourites
          items: &tabs
            - { label: Favourites, icon: star }
            - { label: Recents, icon: time }
            - { label: Contacts, icon: person-circle }
            - { label: Keypad, icon: keypad }
            - { label: Voicemail, icon: recording-outline }
    mark: [Recents]
  - theme: ios-plain
    body:
      - heading: Recents
      - list:
          - { label: 020 7946 0123, detail: London, value: '10:02', tone: danger, endIcons: *info }
          - { label: Susan, detail: mobile, value: Yesterday, endIcons: *info }
          - { label: Orchard Lane Surgery, detail: work, value: Monday, endIcons: *info }
          - { label: David, detail: mobile, value: Sunday, endIcons: *info }
    footer: [tabBar: { selected: Recents, items: *tabs }]
    mark: [{ control: information-circle-outline, within: 020 7946 0123 }]
  - header: { back: Recents }
    body: &details
      - hero: { icon: person, label: 020 7946 0123, detail: London }
      - shortcuts:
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
  # Unmarked, because pressing the last row would undo the task.
  - header: { title: 020 7946 0123, back: true }
    body:
      - *contactOptions
      - list: [{ label: Unblock this Caller, tone: accent, endIcons: [] }]
    footer: [tabBar: { selected: Recents, items: *tabs }]
