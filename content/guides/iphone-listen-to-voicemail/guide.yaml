formatVersion: 1
title: Listen to voicemail
organisation: iphone
platform: ios
section: Calls
sortOrder: 12
icon: recording-outline
targetApp: iphone-phone
minutes: 4
summary: Hear a message that a caller left for you.
warningText: If a message asks for money or bank details, do not ring its number. Some networks charge for voicemail. Read all the steps first.
helpText: Ask your mobile network to switch voicemail on, or reset its PIN. Their number is on your bill or top-up card. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone. These steps are not for Android phones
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
  - How do I listen to my voicemail
  - answerphone messages
  - I missed a call and they left a message
  - What number do I ring to hear my messages
  - My son says he spoke to my answerphone
  - Is there something like 1571 on a mobile
  - play voicemail
  - I want to hear an old voicemail again
  - listen to ansaphone
  - Where do spoken messages go after a missed call
  - The call went to voicemail so how do I hear it
  - The chemist rang and left word but I can’t find the recording
  - Voicemail on my iPhone
  - There is a red dot on Voicemail
  - Somebody left word when I did not pick up and I want to hear it
  - On the house phone I dial 1571 to hear messages
counterexampleQueries:
  - record a new voicemail greeting
  - make it ring longer before the answerphone cuts in
  - read my text messages
  - set up the answering machine on my landline
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://github.com/Fathy24/iphone-rag-chatbot/blob/6382f0abb17684df51ff097ce2f12b52ee622463/data/iphone_user_guide.pdf
  - https://encryptr.net/post/01K8G98WPRVNE4WSPK7WGMA30C
steps:
  - text: Go to your home screen and tap “Phone”, the green square with a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: An iPhone home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.041, y: 0.8649, w: 0.2333, h: 0.0924 }
  - text: Tap “Voicemail” at the bottom right. If it is not there, tap “Calls”.
    altText: Its symbol is two small circles joined by a line, like a tape. Some networks show a list of messages. Others start a call, so hold the phone to your ear.
    imageAlt: The Phone app. “Voicemail” is marked, at the right of the bar along the bottom.
    branch: { label: A recorded voice is speaking, stepIndex: 7 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.7718, y: 0.8991, w: 0.2011, h: 0.0724 }
  - text: Keep away from any telephone picture, which rings them back. Tap the message that you want.
    altText: Each row shows who rang, and when. The newest is at the top. One light touch on the row opens it.
    imageAlt: A list of voicemail messages. The top one, from Susan, is marked.
    branch: { label: There is no list, stepIndex: 5 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1448, w: 0.9384, h: 0.0879 }
  - text: Tap the play button, a small triangle. Then hold the phone to your ear.
    altText: If you see two upright lines instead, it is already playing. The loudspeaker button plays it out loud. You can play a message as often as you like.
    imageAlt: An open voicemail message. The triangular play button is marked, on the left.
    branch: { label: I heard my message, stepIndex: 8 }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0461, y: 0.2941, w: 0.123, h: 0.0568 }
  - text: No message to play? Tap “Keypad” at the bottom, to ring your voicemail instead.
    altText: Some networks keep your messages for you to ring, and show no list. Look along the bottom edge for a small grid of dots, and touch it once.
    imageAlt: The Phone app. “Keypad” is marked, in the bar along the bottom.
    branch: { label: I heard my message, stepIndex: 8 }
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.5946, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Press and hold “1” until the phone rings your voicemail. A recorded voice will tell you what to do.
    altText: Rest your finger on the 1 and count to three, until a call starts. If it only types a 1, rub that out and hold for longer.
    imageAlt: The Keypad page of the Phone app. The “1” button is marked, at the top left.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.123, y: 0.4287, w: 0.1897, h: 0.0876 }
  - text: Follow the voice. If it asks for a number or your voicemail PIN, tap the button with a grid of dots.
    altText: Take the phone from your ear to see the buttons. Hear all the choices first, because one of them deletes the message. A voicemail PIN is not your bank PIN, and your network can reset it.
    imageAlt: A call to voicemail. The keypad button, a grid of dots, is marked.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.6692, y: 0.7993, w: 0.2461, h: 0.1367 }
  - text: Tap the round red button to hang up, if there is one. Otherwise you have finished.
    altText: The red button only shows during a call, which can cost money until you end it. A message played from the list stops by itself.
    imageAlt: A call to voicemail. The round red button with a telephone is marked, near the bottom.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.7993, w: 0.2461, h: 0.1367 }
