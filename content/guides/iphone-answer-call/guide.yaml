formatVersion: 1
title: Answer a call
organisation: iphone
platform: ios
section: Calls
sortOrder: 10
icon: call-outline
minutes: 3
summary: Learn what to do when your phone rings.
warningText: Learn these steps before anyone rings. Your phone will only look like the pictures during a call.
helpText: Ask someone you trust to sit with you and ring your phone a few times. Your mobile network’s shop can also show you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone. These steps are not for Android phones
completionText: Now ask someone to ring you for practice, once with the screen dark and once with it on. A missed call does no harm, because you can ring back.
keywords:
  - answer
  - pick up
  - incoming call
  - ringing
  - accept
  - swipe
  - hang up
  - green button
exampleQueries:
  - How do I answer the phone
  - It rings and rings and I can’t get it to answer
  - accept an incoming call
  - I keep cutting people off when I try to answer
  - What do I do when the phone starts ringing
  - The doctor is phoning this afternoon and I am worried I won’t manage to answer
  - What are the red and green circles for when it rings
  - swipe to answer
  - I want to practise answering
  - I panic when the mobile goes off and press the wrong thing
  - Teach my mum to pick up her mobile
  - Is it red or green to answer
  - Slide to answer will not move
  - How do I answer my iPhone
  - I keep cutting people off when they ring
  - The green circle will not slide across when someone phones
counterexampleQueries:
  - I can’t hear it ringing
  - answer an email
  - divert my calls to another number
  - my touch screen is cracked and does not respond
  - Put a caller on hold
  - Turn on call waiting
sourceReferences:
  - https://www.bgr.com/2105430/why-iphone-decline-call-unlocked-screen-only/
  - https://pixelation.org/how-do-i-answer-my-phone-what-most-people-get-wrong-63u
  - https://github.com/cleoinitiative/website_backup/tree/1b85cb3faf62ce4523fe1ed6d87d43d231b4a7ef/rag/corpus/gcfglobal
steps:
  - text: Learn this before anyone rings. When you see “slide to answer”, drag the round telephone button all the way to the right.
    altText: You see this when the phone was locked. A tap does nothing here. Rest your finger on the telephone, and keep it on the glass until it reaches the far end.
    imageAlt: A locked iPhone ringing. The “slide to answer” bar is marked, near the bottom.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.082, y: 0.8085, w: 0.8358, h: 0.1085 }
  - text: If it rings while you are using it, two buttons appear instead. Tap the green telephone on the right, which may say “Accept”.
    altText: The caller’s name drops down in a strip at the top. One light touch answers, with no sliding. The red button beside it turns the call away.
    imageAlt: A strip at the top of the screen shows who is ringing. The green telephone button at its right is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.7557, y: 0.0758, w: 0.1641, h: 0.0758 }
  - text: Hold the phone to your ear and say hello. A timer on the screen shows that you have answered.
    altText: The ringing stops when the call is connected. Put the top edge of the phone against your ear. The screen goes dark against your face, which is normal.
    imageAlt: A call in progress. The caller’s name and the timer are marked, near the top.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.2911, y: 0.1208, w: 0.4177, h: 0.1144 }
  - text: Tap the round red telephone button when you have finished talking.
    altText: Take the phone from your ear, and the screen lights up again. The button is near the bottom, and shows a telephone lying flat. If the other end hangs up first, the call ends by itself.
    imageAlt: A call in progress. The round red button with a telephone is marked, near the bottom.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.7993, w: 0.2461, h: 0.1367 }
