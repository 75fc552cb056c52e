defaults: { theme: whatsapp, device: android }
screens:
  - extends: android-home
    mark: [WhatsApp]
  - extends: whatsapp-chats
    mark: [sample: Susan]
  - extends: whatsapp-conversation
    mark: [control: composer]
  - extends: whatsapp-conversation
    body:
      - message: { text: Please thank him for me., isOutgoing: true }
      - message: { text: 'I will. Night night!' }
      - caption: Today
      - message: { text: 'Morning, Mum. Did you sleep well?' }
      - message: { text: 'Very well, thank you. The sun is out here.', isOutgoing: true }
      - message: { text: 'How is the garden looking?' }
    footer:
      - composer: { value: &reply The tulips are out!, innerIcons: [attach], submitIcon: send }
      - keyboard: letters
    mark: [control: send]
  - extends: whatsapp-conversation
    body:
      - caption: Today
      - message: { text: 'How is the garden looking?' }
      - message: { text: *reply, isOutgoing: true }
    mark: [control: outgoing-message]
