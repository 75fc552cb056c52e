defaults: { theme: whatsapp, device: android }
screens:
  - extends: android-home
    mark: [WhatsApp]
  - extends: whatsapp-chats
    mark: [sample: Susan]
  - extends: whatsapp-conversation
    mark: [control: attach]
  - extends: whatsapp-conversation
    overlay:
      kind: sheet
      body:
        - shortcuts:
            - { label: Gallery, icon: images, background: '#2a74e0' }
            - { label: Camera, icon: camera, background: '#e0356e' }
            - { label: Location, icon: location, background: '#1f9e62' }
            - { label: Contact, icon: person, background: '#1592c4' }
            - { label: Document, icon: document, background: '#7657e0' }
            - { label: Audio, icon: headset, background: '#e2692a' }
    mark: [Gallery]
  - extends: android-photo-picker
    mark: [control: photo-flowers]
  - theme: dark
    header: { back: true, icons: [crop, text, pencil] }
    body:
      - spacer: 210
      - photo: photo-flowers
    footer: [composer: { placeholder: Add a caption, submitIcon: send }]
    mark: [control: send]
