texts-iphone-conversations:
  theme: ios-plain
  header: { startLabel: Edit, icons: [create-outline] }
  body:
    - heading: Messages
    - search: { placeholder: Search }
    - list: &conversations
        - { label: 07700 900456, detail: We could not deliver a…, value: '10:02', icon: person, background: '#66707d' }
        - { label: Susan, detail: I will ring you tonight, value: Tue, initials: S, background: '#8a6fb8' }
        - { label: David, detail: See you on Sunday, value: Mon, initials: D, background: '#2a86c8' }
        - { label: Priya, detail: Thank you for the card, value: Sun, initials: P, background: '#c8622a' }
        - { label: Chemist, detail: Your order is ready, value: Fri, initials: C, background: '#16a5a0' }
        - { label: Alan, detail: I can give you a lift, value: Thu, initials: A, background: '#c2508e' }
        - { label: Taxi, detail: Your car is outside, value: Thu, initials: T, background: '#66707d' }
        - { label: Brenda, detail: 'Yes, that would be lovely', value: 2 Mar, initials: B, background: '#5a66c4' }

# Google Messages, which Samsung phones also use.
texts-android-conversations:
  theme: android
  header: { title: Messages, icons: [search, person-circle-outline] }
  body: [list: *conversations]
  footer: [floatingButton: { label: Start Chat, icon: chatbox-ellipses-outline }]

texts-android-recipient:
  theme: android
  header: { title: New conversation, back: true }
  body:
    - inputRows: [{ label: To, value: 'To: Bren' }]
    - list: [{ label: Brenda, detail: 07700 900321, initials: B, background: '#5a66c4' }]
  footer: [keyboard: letters]

texts-android-empty-draft:
  theme: android
  header: { title: Brenda, avatar: B, back: true, icons: [call-outline, videocam-outline, ellipsis-vertical] }
  body: [hero: { label: Brenda, detail: 07700 900321, initials: B }]
  footer:
    - &invitation { message: { text: 'Are you free for tea next week?', isOutgoing: true } }
    - &reply { message: { text: 'Yes, that would be lovely' } }
    - composer: { placeholder: Text message, startIcons: [add-circle-outline], innerIcons: [happy-outline, image-outline], submitIcon: mic }

texts-android-draft:
  extends: texts-android-empty-draft
  footer:
    - *invitation
    - *reply
    - composer: { value: Shall we meet at two?, startIcons: [add-circle-outline], submitIcon: send }
    - keyboard: letters
