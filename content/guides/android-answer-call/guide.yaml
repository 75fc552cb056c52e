formatVersion: 1
title: Answer a call
organisation: android-phones
platform: android
section: Calls
sortOrder: 10
icon: call-outline
minutes: 3
summary: Learn what to do when your phone rings.
warningText: Learn these steps before anyone rings. Your phone will only look like the pictures during a call.
helpText: Ask someone you trust to sit with you and ring your phone a few times. Your mobile network’s shop can also show you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone. Samsung phones have their own guide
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
  - I don’t know how to pick up when it rings
  - answer a call
  - Which button do I press when someone rings me
  - My daughter rang and I could not work out how to take the call
  - Which way do I slide the green telephone
  - How do I take a call when the screen is locked
  - I keep rejecting calls by mistake
  - receive a phone call
  - I jab at the screen but the call will not connect when people ring
  - How do I say hello to someone who is ringing me
  - A little box comes up at the top when someone phones
  - Answering calls on an Android
  - My Motorola rings and I can’t pick up
  - What do I press when someone is phoning
  - Slide to answer does not work for me
  - I miss every call because the swiping defeats me
counterexampleQueries:
  - answer a WhatsApp call
  - answer a text message
  - answer my video doorbell
  - find out whose number just rang me
  - See who rang while I was out
  - Reject a call with a text message
sourceReferences:
  - https://www.htc.com/uk/support/htc-u11-life/howto/answering-or-rejecting-a-call.html
  - https://navbharattimes24x7.in/google-phone-apps-new-interface-users-shocked
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
steps:
  - text: Learn this before anyone rings. If a call fills the screen, drag the telephone up, or as the screen shows.
    altText: You see this when the phone was locked. Rest your finger on the telephone, and keep it on the glass as you move. Newer phones may want a different swipe or a tap, and dragging down turns the call away.
    imageAlt: A locked Android phone ringing. A round telephone button with arrows pointing up is marked, near the bottom.
    branch: { label: My phone is a Samsung, guide: samsung-answer-call }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2763, y: 0.6871, w: 0.4473, h: 0.2393 }
  - text: If it rings while you are using it, a small box appears instead. Tap “Answer”.
    altText: The box shows the caller’s name or number. One light touch answers, with no dragging. The other button turns the call away.
    imageAlt: A box at the top of the screen shows who is ringing. “Answer” is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5109, y: 0.1492, w: 0.4094, h: 0.0663 }
  - text: Hold the phone to your ear and say hello. A timer on the screen shows that you have answered.
    altText: The ringing stops when the call is connected. Put the top edge of the phone against your ear. The screen goes dark against your face, which is normal.
    imageAlt: A call in progress. The caller’s name and the timer are marked, near the top.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.2911, y: 0.1066, w: 0.4177, h: 0.1144 }
  - text: Tap the round red telephone button when you have finished talking.
    altText: Take the phone from your ear, and the screen lights up again. The button is near the bottom, and shows a telephone lying flat. If the other end hangs up first, the call ends by itself.
    imageAlt: A call in progress. The round red button with a telephone is marked, near the bottom.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.8298, w: 0.2461, h: 0.1061 }
