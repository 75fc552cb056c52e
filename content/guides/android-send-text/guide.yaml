formatVersion: 1
title: Send a text
organisation: android-phones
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
  - An Android phone. Samsung phones have their own guide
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
  - I want to text my daughter
  - How do I reply to a text
  - text someone back
  - I have written my message but don’t know how to make it go
  - How do I message a mobile number
  - My family say I should text rather than phone
  - I need to send a few words to my neighbour’s phone
  - compose a text
  - Where do I put the number when I am texting
  - How do I send an ordinary message and not a WhatsApp
  - How do I open a text and write back
  - Send a text on Android
  - How do I use Google Messages
  - Text my daughter
  - Type a short note to a friend’s mobile
  - I have never texted anyone before
  - Somebody has texted and I want to write back
  - Send Joyce a text
counterexampleQueries:
  - report a scam text
  - send money to someone
  - turn off predictive text
  - send a parcel
  - Autocorrect changes the words I type
  - Dictate instead of typing
  - Buy stamps
  - My texts say not delivered
sourceReferences:
  - https://gofixer.co.za/what-is-google-messages-and-how-to-use-it/
  - https://www.htc.com/uk/support/htc-desire-21-pro/howto/sending-a-text-message.html
  - https://cynmackley.com/2017/09/06/text-messaging-101-sms/
steps:
  - text: Go to your home screen and tap “Messages”, the picture of a speech bubble.
    altText: It is blue and white, and often in the bottom row. This is the app where your texts are kept. Touch it once.
    imageAlt: An Android home screen. The “Messages” icon is marked, in the bottom row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.8009, w: 0.2384, h: 0.0924 }
  - text: Tap “Start Chat” at the bottom right. To reply to someone in the list, tap their name instead.
    altText: Chat just means texts between you and one person. If an old text fills the screen, touch the arrow at the top left first.
    imageAlt: A list of texts. The “Start Chat” button is marked, at the bottom right.
    branch: { label: I tapped their name, stepIndex: 4 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5669, y: 0.8909, w: 0.4023, h: 0.0781 }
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
    highlight: { x: 0.1487, y: 0.9052, w: 0.6871, h: 0.0639 }
  - text: Read your message through. To send it, tap the arrow beside it.
    altText: The arrow looks like a paper aeroplane, just above the keyboard on the right. Touch it once. You cannot take a text back afterwards.
    imageAlt: A typed message. The round send button with an arrow is marked, to the right of it.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.8307, y: 0.6137, w: 0.1384, h: 0.0639 }
