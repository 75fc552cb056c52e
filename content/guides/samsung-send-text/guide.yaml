formatVersion: 1
title: Send a text
organisation: samsung
platform: android
section: Texts
sortOrder: 20
icon: chatbubble-outline
targetApp: android-messages
minutes: 4
summary: Write a text message, or reply to one.
helpText: Ring the person instead, or ask someone you trust to send a text with you. If no text will send, ask your mobile network. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone. These steps are not for other makes
  - Their mobile number, or their name saved in your phone
  - Google’s Messages app. Samsung’s older one looks different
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
  - send an SMS
  - My son sent me a text and I want to answer it
  - I want to let my friend know I am running late without ringing
  - Which button sends the text
  - The dentist wants me to text back YES
  - Teach me texting
  - Can I text somebody who is not in my contacts
  - How do I write to someone on their mobile
  - respond to a text message
  - I would like to thank my carer by text
  - I can’t find where to begin a new message
  - Text someone from my Samsung
  - Write a message on my Galaxy
  - Answer a text that I received
  - Let my son know by text that I am home
  - Let my son know I will be late without ringing him
  - Text Norman
  - Read a text from my son
counterexampleQueries:
  - send an email
  - delete old text messages
  - my security code text has not arrived
  - pay for parking by text
  - Copy and paste some words
  - Post a letter
  - Make the text smaller
  - Send a card or a present by post
sourceReferences:
  - https://gofixer.co.za/what-is-google-messages-and-how-to-use-it/
  - https://www.htc.com/uk/support/htc-desire-21-pro/howto/sending-a-text-message.html
  - https://cynmackley.com/2017/09/06/text-messaging-101-sms/
  - https://www.thurrott.com/mobile/334592/samsung-messages-app-is-being-discontinued-in-favor-of-google-messages
steps:
  - text: Go to your home screen and tap “Messages”, the picture of a speech bubble.
    altText: It is blue and white, and often in the bottom row. If you have two apps with this name, choose the one with blue bubbles on white.
    imageAlt: A Samsung home screen. The “Messages” icon is marked, in the bottom row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.8317, w: 0.2384, h: 0.0924 }
  - text: Tap “Start Chat” at the bottom right. To reply to someone in the list, tap their name instead.
    altText: Chat just means texts between you and one person. In Samsung’s older app, look for the button that starts a new message. If an old text fills the screen, touch the arrow at the top left first.
    imageAlt: A list of texts. The “Start Chat” button is marked, at the bottom right.
    branch: { label: I tapped their name, stepIndex: 4 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5669, y: 0.8459, w: 0.4023, h: 0.0781 }
  - text: Type their name or mobile number beside “To”. Then tap the right person underneath.
    altText: A name only works if it is saved in your phone. Otherwise type the whole mobile number, and touch it when it appears below. Nothing is sent yet.
    imageAlt: A new conversation. The “To” box and the matching person below it are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1303, w: 0.9384, h: 0.1851 }
  - text: Tap the long box at the bottom, then type your message.
    altText: The letters appear when you touch the box. The long bar makes a space. To rub out a mistake, touch the key with a cross on it.
    imageAlt: A conversation with Brenda. The empty message box is marked, at the bottom.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.1487, y: 0.8601, w: 0.6871, h: 0.0639 }
  - text: Read your message through. To send it, tap the arrow beside it.
    altText: The arrow looks like a paper aeroplane, just above the keyboard on the right. Touch it once. You cannot take a text back afterwards.
    imageAlt: A typed message. The round send button with an arrow is marked, to the right of it.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.8307, y: 0.5971, w: 0.1384, h: 0.0639 }
