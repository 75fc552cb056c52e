formatVersion: 1
title: Report a scam text
organisation: android-phones
platform: android
section: Texts
sortOrder: 21
icon: shield-checkmark-outline
targetApp: android-messages
minutes: 6
summary: Send a suspicious text to 7726, for free.
warningText: Do not reply, pay or tap any link. If you already paid or gave bank details, ring 159 now to reach your bank.
helpText: Ask someone you trust to forward the text to 7726 with you. If you paid or gave bank details, ring 159 now to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - An Android phone. There is a separate guide for iPhones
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
  - I have had a strange text about a delivery
  - I got a text saying hi dad I have lost my phone
  - How do I forward something to 7726 on Android
  - I keep getting junk texts on my Samsung
  - A message says I have won a prize
  - Android spam texts
  - How do I report a scam text on my Android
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
  - Forward a fake text
  - Pass on a fraudulent text message
counterexampleQueries:
  - stop scam phone calls
  - report my bank card stolen
  - rearrange a missed delivery
  - forward a photo to a friend
  - report a rogue trader at the door
  - remove a virus from my phone
sourceReferences:
  - https://bigtechquestion.com/2021/07/31/online/how-do-you-report-a-spam-text-message/
  - https://www.livingmags.info/spotted-a-suspicious-text-message/
steps:
  - text: Go to your home screen and tap “Messages”, the picture of a speech bubble.
    altText: It is blue and white, and often in the bottom row. This is the app where your texts are kept. Touch it once.
    imageAlt: An Android home screen. The “Messages” icon is marked, in the bottom row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.8009, w: 0.2384, h: 0.0924 }
  - text: Write down who sent the scam text, then tap it to open it. Do not reply, pay or tap any link.
    altText: The sender’s number or name is shown in the list. You will need it at the end. Opening the text is fine, but do not touch any link inside.
    imageAlt: A list of texts. One from an unknown number is marked, at the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1303, w: 0.9384, h: 0.0879 }
  - text: Keep your finger away from any link. Press and hold the plain words of the message.
    altText: A link is a web address, often blue or underlined. Rest your finger on other words in the bubble, and count to two. Lift it when the bubble changes colour.
    imageAlt: An example scam text about a parcel. Its first line is marked, well above the link.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0666, y: 0.1853, w: 0.6163, h: 0.036 }
  - text: Tap the three dots at the top right.
    altText: The dots are one above another, in the far corner. They open a short list of choices. If the message is no longer chosen, hold it again.
    imageAlt: The message is chosen. Three dots in the top right corner are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.8564, y: 0.0545, w: 0.123, h: 0.0568 }
  - text: Tap “Forward”.
    altText: Forward means pass on. It copies the scam into a new text. Nothing goes back to the scammer.
    imageAlt: A small menu at the top right. “Forward” is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.441, y: 0.1777, w: 0.5333, h: 0.0853 }
  - text: If asked, choose a new message. Type 7726 as the number to send it to, then tap 7726 underneath.
    altText: This free number is run by the phone networks to collect scams. Put it where you would normally put a person’s name. Do not choose anyone else from the list.
    imageAlt: An example new message. The top box, with 7726 typed in it, and the row below are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1303, w: 0.9384, h: 0.1611 }
  - text: Tap the send button beside the message.
    altText: It often looks like an arrow or a paper aeroplane. Leave the message as it is and touch the button once. A reply should soon arrive.
    imageAlt: A message to 7726. The round send button is marked, above the keyboard on the right.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.8307, y: 0.6137, w: 0.1384, h: 0.0639 }
  - text: Open the reply from 7726. Type the scammer’s number or name there, then send it.
    altText: The network needs to know who sent the scam. Copy what you wrote down into the message box. Touch the send button to finish.
    imageAlt: A reply from 7726 asks who sent the text. The message box and send button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6137, w: 0.9384, h: 0.0639 }
