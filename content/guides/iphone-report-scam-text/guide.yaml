formatVersion: 1
title: Report a scam text
organisation: iphone
platform: ios
section: Texts
sortOrder: 21
icon: shield-checkmark-outline
targetApp: iphone-messages
minutes: 6
summary: Send a suspicious text to 7726, for free.
warningText: Do not reply, pay or tap any link. If you already paid or gave bank details, ring 159 now to reach your bank.
helpText: Ask someone you trust to forward the text to 7726 with you. If you paid or gave bank details, ring 159 now to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - An iPhone. There is a separate guide for Android phones
  - The scam text, still on your phone
  - Pen and paper, to note who sent it
completionText: Your phone network now has your report, and you can delete the scam text. Do not reply to it. If you gave away bank details, ring 159 now to reach your bank.
keywords:
  - scam text
  - '7726'
  - spam
  - fake message
  - suspicious text
  - phishing
  - fraud
  - parcel text
exampleQueries:
  - I have had a funny text about a parcel
  - A message says it is my bank but I don’t trust it
  - Who do I tell about a scam message
  - I got a text saying hi mum I have a new number
  - How do I forward something to 7726
  - A text wants me to click a link and pay
  - I keep getting junk texts on my iPhone
  - A message says I am owed a tax refund
  - Someone is trying to trick me by text
  - report scam text
  - iPhone spam texts
  - smishing
  - fake delivery text
  - suspicious SMS
  - forward to 7726
  - How do I report a scam text on my iPhone
  - Where do I forward phishing messages
  - What should I do with a suspicious text
  - What is the number for reporting fraud texts
  - How do I report spam messages
  - Who do I tell about a bogus text
counterexampleQueries:
  - report a scam email
  - get back money that I paid to a scammer
  - track my parcel
  - send a text to my daughter
  - a scam letter came in the post
  - pay a real parking fine
sourceReferences:
  - http://www.pressreader.com/uk/daily-mail/20180620/282535839089458
  - https://mobile.asda.com/help/getting-started/spam-text-message
  - https://www.livingmags.info/spotted-a-suspicious-text-message/
  - https://tekmono.com/?p=5180
steps:
  - text: Go to your home screen and tap “Messages”, the green square with a speech bubble.
    altText: This is the app where your texts are kept. It is often in the bottom row. Touch it once.
    imageAlt: An iPhone home screen. The green “Messages” icon is marked, in the bottom row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.8649, w: 0.2333, h: 0.0924 }
  - text: Write down who sent the scam text, then tap it to open it. Do not reply, pay or tap any link.
    altText: The sender’s number or name is in bold in the list. You will need it at the end. Opening the text is fine, but do not touch any link inside.
    imageAlt: A list of texts. One from an unknown number is marked, at the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2751, w: 0.9384, h: 0.0879 }
  - text: Keep your finger away from any link. Press and hold the plain words of the message.
    altText: A link is a web address, often blue or underlined. Rest your finger on other words in the grey bubble, and count to two. Lift it when a menu appears.
    imageAlt: An example scam text about a parcel. Its first line is marked, well above the link.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0666, y: 0.1948, w: 0.6163, h: 0.036 }
  - text: Tap “More”.
    altText: It is in the small menu that has just appeared. If the menu has gone, hold the message again. A tick then shows beside the message.
    imageAlt: A small menu below the message. “More” is marked, at the end of it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4265, w: 0.6358, h: 0.0734 }
  - text: Tap the curved arrow at the bottom right, not the bin.
    altText: The arrow means forward, or pass on. It copies the scam into a new text. Nothing goes back to the scammer.
    imageAlt: The message has a tick beside it. The curved arrow at the bottom right is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.841, y: 0.9123, w: 0.123, h: 0.0568 }
  - text: Type 7726 in the top box, as the number to send it to.
    altText: This free number is run by the phone networks to collect scams. Put it where you would normally put a person’s name. Leave the message as it is.
    imageAlt: A new message. The top box is marked, with 7726 typed in it.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0639 }
  - text: Tap the send button, the arrow beside the message.
    altText: Look just above the keyboard, on the right, for an arrow in a circle. Touch it once. A reply from 7726 should soon arrive.
    imageAlt: A new message to 7726. The round send button is marked, above the keyboard on the right.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.8307, y: 0.6137, w: 0.1384, h: 0.0639 }
  - text: Open the reply from 7726. Type the scammer’s number or name there, then send it.
    altText: The network needs to know who sent the scam. Copy what you wrote down into the message box. Touch the arrow beside it to finish.
    imageAlt: A reply from 7726 asks who sent the text. The message box and send button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.1487, y: 0.6137, w: 0.8205, h: 0.0639 }
