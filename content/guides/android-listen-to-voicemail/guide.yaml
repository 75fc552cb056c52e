formatVersion: 1
title: Listen to voicemail
organisation: android-phones
platform: android
section: Calls
sortOrder: 12
icon: recording-outline
targetApp: android-phone
minutes: 4
summary: Hear a message that a caller left for you.
warningText: If a message asks for money or bank details, do not ring its number. Some networks charge for voicemail. Read all the steps first.
helpText: Ask your mobile network to switch voicemail on, or reset its PIN. Their number is on your bill or top-up card. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone. Samsung phones have their own guide
  - Voicemail switched on by your mobile network
  - Pen and paper
completionText: You can check for messages this way after any missed call. If a message asks for money or bank details, do not ring the number that it gives.
keywords:
  - voicemail
  - voice mail
  - answerphone
  - answering machine
  - left a message
  - missed call
  - mailbox
  - play
exampleQueries:
  - Someone has left me a message and I want to hear it
  - Where is the answering machine on this mobile
  - It says I have one new voicemail
  - There is a little tape symbol at the top of the screen
  - retrieve voice mail
  - I want to hear what the caller said when I didn’t pick up
  - I was out when the hospital rang and they recorded a message
  - The recorded lady says press one but I can’t see any numbers
  - How do I dial my answering service
  - I have voicemails waiting
  - access my voicemail
  - Hear voicemail on Android
  - Where is the answerphone on my Motorola
  - Hear what the caller said after the beep
  - Retrieve a recorded message
  - A text says to dial 121 for a new message
counterexampleQueries:
  - turn voicemail off
  - play a WhatsApp voice note
  - read a message from my GP in the NHS App
  - get back a voicemail that I deleted
  - Delete all my voicemails
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Go to your home screen and tap “Phone”, the picture of a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: An Android home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8009, w: 0.2384, h: 0.0924 }
  - text: Tap “Keypad” at the bottom. On some phones it is a round button with a grid of dots.
    altText: The dots stand for the buttons of a telephone. Touch them once, and large number buttons appear. If they are already there, go on to the next step.
    imageAlt: The Phone app. “Keypad” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.4047, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Press and hold “1” until the phone rings your voicemail. A recorded voice will tell you what to do.
    altText: The 1 has a small tape symbol under it, like a pair of glasses. Rest your finger there and count to three. If it only types a 1, rub that out and hold for longer.
    imageAlt: The keypad. The “1” button, with a tape symbol under it, is marked at the top left.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4571, w: 0.2871, h: 0.0805 }
  - text: Tap “Speaker”, so that you can listen and see the screen together.
    altText: Keep the phone in front of you, away from your ear. The voice says whether you have messages, and how to hear them. People nearby will hear them too.
    imageAlt: A call to voicemail. The “Speaker” button is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.6692, y: 0.6789, w: 0.2461, h: 0.1367 }
  - text: Tap “Keypad” if the voice asks for a number or your voicemail PIN.
    altText: This shows the number buttons. Hear all the choices first, because one of them deletes the message. A voicemail PIN is not your bank PIN, and your network can reset it.
    imageAlt: A call to voicemail. The “Keypad” button is marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0846, y: 0.6789, w: 0.2461, h: 0.1367 }
  - text: Tap the round red telephone button when you have heard your messages.
    altText: The button is near the bottom, and shows a telephone lying flat. The call can carry on, and may cost money, until you touch it.
    imageAlt: A call in progress. The round red button with a telephone is marked, near the bottom.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.8298, w: 0.2461, h: 0.1061 }
