formatVersion: 1
title: Report a scam text
organisation: iphone
platform: ios
minutes: 6
summary: Send a suspicious text to 7726 from your iPhone, for free.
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
  - junk text
  - dodgy link
  - forward text
  - parcel text
  - con
exampleQueries:
  - I have had a funny text about a parcel
  - A message says it is my bank but I don’t trust it
  - Is this text a con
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
  - Is this message from HMRC genuine
  - What is the number for reporting fraud texts
  - Is it safe to click the link in this text
  - How do I report spam messages
  - Royal Mail texted asking for a redelivery fee but I ordered nothing
  - I had a text offering a winter fuel payment if I give my bank details
  - Someone is texting pretending to be my son and asking for money
  - A text claims my account is locked and it looks fishy
  - I got an odd message from an unknown number with a link in it
  - A text says I have an unpaid parking fine and I doubt it is real
  - There is a message supposedly from Evri about a missed parcel
  - I received a text about my TV licence that smells of a scam
  - A text claiming to be the DVLA wants my card details
  - I think this text about an energy rebate is a swindle
  - Fraudsters keep texting me and I want them reported
  - A message that claims to be the NHS is asking me for money
  - I have had a weird text from the DWP or Amazon and suspect a hoax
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
  - text: Write down who sent the scam text. Then tap it to open it.
    altText: The sender’s number or name is in bold in the list. You will need it at the end. Opening the text is fine, but do not touch any link inside.
    imageAlt: A list of texts. One from an unknown number is marked, at the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2135, w: 0.9384, h: 0.0879 }
  - text: Press and hold the message. Keep your finger away from any link.
    altText: Rest your finger on the plain words in the grey bubble. Count to two, until a menu appears. Then lift your finger.
    imageAlt: An example scam text about a parcel. Its grey bubble is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.183, w: 0.7384, h: 0.1129 }
  - text: Tap “More”.
    altText: It is in the small menu that has just appeared. If the menu has gone, hold the message again. A tick then shows beside the message.
    imageAlt: A small menu below the message. “More” is marked, at the end of it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4265, w: 0.6358, h: 0.0734 }
  - text: Tap the curved arrow at the bottom right.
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
  - text: Open the reply from 7726. Type the scammer’s number or name, then send it.
    altText: The network needs to know who sent the scam. Copy what you wrote down into the message box. Touch the arrow beside it to finish.
    imageAlt: A reply from 7726 asks who sent the text. The message box and send button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.1487, y: 0.6137, w: 0.8205, h: 0.0639 }
