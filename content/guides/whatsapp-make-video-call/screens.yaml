defaults: { theme: whatsapp, device: android }
screens:
  - extends: android-home
    mark: [WhatsApp]
  - extends: whatsapp-chats
    mark: [sample: Susan]
  - extends: whatsapp-conversation
    mark: [control: videocam-outline]
  - theme: dark
    backdrop: [video-call]
    header: { title: Susan, back: true, icons: [person-add] }
    footer: [callButtons: [camera-reverse, videocam, mic-off, call]]
    mark: [control: call]
