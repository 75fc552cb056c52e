defaults: { theme: samsung-phone, device: samsung }
screens:
  - extends: samsung-home
    mark: [Phone]
  - extends: calls-samsung-keypad
    mark: [Recents]
  - extends: calls-samsung-recents
    mark: [sample: 01632 960123]
  - extends: calls-samsung-recents-expanded
    mark: [Call history]
  - header: &header { back: true, icons: [ellipsis-vertical] }
    body: &history
      - hero: { icon: person, label: 01632 960123, detail: United Kingdom }
      - caption: Today
      - list: [{ label: '10:02', detail: Missed call }, { label: '08:45', detail: Missed call }]
      - caption: Monday
      - list: [{ label: '17:31', detail: Missed call }, { label: '12:10', detail: Missed call }]
    footer:
      - tabBar:
          items:
            - { label: Add, icon: add }
            - { label: Share, icon: share-social-outline }
            - { label: Block, icon: ban-outline }
    mark: [Block]
  - header: *header
    body: *history
    overlay:
      kind: sheet
      body:
        - subheading: Block 01632 960123?
        - text: Calls from this number will not ring.
        - dialogButtons: [Cancel, Block]
    mark: [sample: Block]
