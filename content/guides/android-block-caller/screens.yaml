defaults: { theme: android, device: android }
screens:
  - extends: android-home
    mark: [Phone]
  - extends: calls-android-contacts
    mark: [sample: Recents]
  # The mark excludes the row's call button, which rings the caller.
  - extends: calls-android-recents
    mark: [{ sample: 01632 960123, within: 01632 960123 }, sample: 'Missed call, 10:02']
  - extends: calls-android-recents
    overlay: { kind: menu, body: [list: [Copy number, Block/report spam, Delete]] }
    mark: [Block/report spam]
  - extends: calls-android-recents
    overlay:
      kind: dialog
      body:
        - subheading: Block 01632 960123?
        - text: You will no longer receive calls from this number.
        - checkboxes: { options: [Report call as spam], selected: Report call as spam }
        - dialogButtons: [Cancel, Block]
    mark: [Block]
