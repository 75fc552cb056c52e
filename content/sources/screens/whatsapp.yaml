whatsapp-chats:
  header: { title: WhatsApp, icons: [camera-outline, ellipsis-vertical] }
  body:
    - search: { placeholder: Search }
    - list:
        - { label: Susan, detail: 'How is the garden looking?', value: '10:12', initials: S, background: '#8a6fb8' }
        - { label: David, detail: See you on Sunday, value: '09:03', initials: D, background: '#2a86c8' }
        - { label: Bowls club, detail: We start at two, value: Yesterday, icon: people, background: '#2f9159' }
        - { label: Priya, detail: Thank you for the card, value: Monday, initials: P, background: '#c8622a' }
        - { label: Tom, detail: 'Happy birthday, Gran!', value: Sunday, initials: T, background: '#c2508e' }
  footer:
    - floatingButton: { icon: add }
    - tabBar:
        selected: Chats
        items:
          - { label: Chats, icon: chatbox-ellipses }
          - { label: Updates, icon: sync-circle-outline }
          - { label: Communities, icon: people-outline }
          - { label: Calls, icon: call-outline }

whatsapp-conversation:
  header:
    title: Susan
    avatar: S
    back: true
    icons: [videocam-outline, call-outline, ellipsis-vertical]
  body:
    - caption: Yesterday
    - message: { text: 'Did the parcel come?' }
    - message: { text: 'Yes, and the slippers are just the right size.', isOutgoing: true }
    - message: { text: 'Good. Tom chose the colour.' }
    - message: { text: Please thank him for me., isOutgoing: true }
    - message: { text: 'I will. Night night!' }
    - caption: Today
    - message: { text: 'Morning, Mum. Did you sleep well?' }
    - message: { text: 'Very well, thank you. The sun is out here.', isOutgoing: true }
    - message: { text: 'How is the garden looking?' }
  footer:
    - composer: { placeholder: Message, innerIcons: [attach, camera-outline], submitIcon: mic }

whatsapp-incoming-call:
  theme: dark
  body: [caller: { name: Susan, detail: WhatsApp voice call, initials: S }]
  footer: [answerSwipe: { direction: up, hasDeclineButton: true }]

whatsapp-voice-call:
  theme: dark
  header: { back: true, icons: [person-add] }
  body: [caller: { name: Susan, detail: '0:08', initials: S }]
  footer: [callButtons: [videocam, volume-high, mic-off, call]]
