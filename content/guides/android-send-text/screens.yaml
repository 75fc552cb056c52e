defaults: { device: android }
screens:
  - extends: android-home
    mark: [Messages]
  - extends: texts-android-conversations
    mark: [Start Chat]
  - extends: texts-android-recipient
    mark: [To, sample: Brenda]
  - extends: texts-android-empty-draft
    mark: [control: composer]
  - extends: texts-android-draft
    mark: [control: send]
