defaults: { theme: gmail, device: android }
screens:
  - extends: android-home
    mark: [Gmail]
  - extends: gmail-inbox
    mark: [control: pencil]
  - extends: gmail-draft
    body:
      - &from { field: { label: From, value: jean.taylor@example.com } }
      - field: To
      - field: Subject
      - &message { field: { label: Compose email, size: multiline } }
    footer: [keyboard: letters]
    mark: [To, Subject]
  - extends: gmail-draft
    body: &draft
      - *from
      - &to { field: { label: To, value: susan@example.com } }
      - &subject { field: { value: My tulips } }
      - *message
    footer: [keyboard: letters]
    mark: [control: attach]
  - extends: gmail-draft
    body: *draft
    footer: [keyboard: letters]
    overlay: { kind: menu, body: [list: [Attach File, Insert from Drive]] }
    mark: [Attach File]
  - extends: android-photo-picker
    mark: [control: photo-flowers]
  - extends: gmail-draft
    body: [*to, *subject, photo: photo-flowers]
    mark: [control: send-outline]
