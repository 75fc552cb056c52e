formatVersion: 1
title: Send a text
organisation: iphone
platform: ios
section: Texts
sortOrder: 20
icon: chatbubble-outline
targetApp: iphone-messages
minutes: 4
summary: Write a text message, or reply to one.
helpText: Ring the person instead, or ask someone you trust to send a text with you. If no text will send, ask your mobile network. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone. These steps are not for Android phones
  - Their mobile number, or their name saved in your phone
completionText: Once it is sent, your text moves into a bubble above the box. Any reply appears underneath it, in “Messages”.
keywords:
  - text
  - text message
  - SMS
  - message
  - reply
  - write
  - texting
  - send
exampleQueries:
  - How do I send a text
  - write a text message
  - I have never texted before
  - Where do I type the words for a text
  - start a new text
  - I want to send happy birthday to my grandson’s mobile
  - How do I get the letters up to write a text
  - Send a message to say I got home safely
  - I want to drop my sister a line by text
  - My friend is deaf so I need to text her
  - txt someone
  - Send my husband a note on his phone
  - Send an iMessage
  - Texting on my iPhone
  - Text somebody back
  - Write a few words to my friend’s mobile
  - Drop a line to my neighbour’s phone
  - answer a text message
counterexampleQueries:
  - make the text bigger
  - send a WhatsApp message
  - take back a text that I sent by mistake
  - send a message to my GP surgery
  - Add an emoji
  - Send flowers
  - The keyboard has disappeared
  - Send one text to a whole group
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://github.com/cleoinitiative/website_backup/tree/1b85cb3faf62ce4523fe1ed6d87d43d231b4a7ef/rag/corpus/gcfglobal
  - https://dailyhackly.com/i-have-pro-max-iphone-and-ios-26-makes-it-way-easier-to-use-one-handed
steps:
  - text: Go to your home screen and tap “Messages”, the green square with a speech bubble.
    altText: This is the app where your texts are kept. It is often in the bottom row. Touch it once.
    imageAlt: An iPhone home screen. The green “Messages” icon is marked, in the bottom row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.8649, w: 0.2333, h: 0.0924 }
  - text: Tap the square with a pencil, at the top or bottom right. To reply to someone in the list, tap their name instead.
    altText: The pencil opens a new, empty text. If an old text fills the screen, touch the arrow at the top left first.
    imageAlt: A list of texts. The square with a pencil is marked, at the top right.
    branch: { label: I tapped their name, stepIndex: 4 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.8564, y: 0.0663, w: 0.123, h: 0.0568 }
  - text: Type their name or mobile number beside “To:”. If the right person appears underneath, tap them.
    altText: A name only works if it is saved in your phone. For a number, touch the 123 key and type all of it. Nothing is sent yet.
    imageAlt: A new message. The “To:” box and the matching person below it are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1637 }
  - text: Tap the box that says “Text Message” or “iMessage”. Then type your message.
    altText: The box is at the bottom, or just above the letters. The long bar makes a space. To rub out a mistake, touch the key with a cross on it.
    imageAlt: A new message to Brenda. The empty message box is marked, above the keyboard.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.1487, y: 0.6137, w: 0.8205, h: 0.0639 }
  - text: Read your message through. To send it, tap the arrow beside it.
    altText: The arrow points upwards, in a green or blue circle. Either colour is fine. It goes as soon as you touch it, and an ordinary text cannot be taken back.
    imageAlt: A typed message. The round send button with an arrow is marked, to the right of it.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.8307, y: 0.6137, w: 0.1384, h: 0.0639 }
