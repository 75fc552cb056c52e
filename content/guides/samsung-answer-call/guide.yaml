formatVersion: 1
title: Answer a call
organisation: samsung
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
  - A Samsung phone. These steps are not for other makes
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
  - I press the green button and nothing happens
  - pick up the phone
  - Do I tap it or swipe it when it rings
  - By the time I have worked out what to press they have rung off
  - I can see who is calling but I can’t speak to them
  - Somebody rang while I was reading and I did not know what to touch
  - I have a new mobile and can’t answer it
  - Tapping the green phone does not stop it ringing
  - My old phone had a proper button for answering
  - can’t answer calls
  - How do I put the phone down after they have rung me
  - How do I answer my Samsung
  - My Galaxy will not let me take calls
  - It stops ringing before I manage to take the call
  - Take a call on my mobile
counterexampleQueries:
  - listen to my answerphone messages
  - stop a number from ringing me
  - make the phone answer by itself
  - my landline is not taking calls
  - Set up call forwarding
  - See a list of my missed calls
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
steps:
  - text: Learn this before anyone rings. When a call fills the screen, drag the green telephone to the right, out of its circle.
    altText: A tap does nothing here. Keep your finger on the glass as you move it, as if wiping off a crumb. The red telephone, lying flat, turns the call away.
    imageAlt: A Samsung phone ringing. The green telephone button, with arrows pointing right, is marked at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0717, y: 0.7274, w: 0.4758, h: 0.1061 }
  - text: If it rings while you are using an app, a small box appears instead. Tap its green telephone button to answer.
    altText: The box shows the caller’s name or number. One light touch answers, with no dragging. The red telephone, lying flat, turns the call away.
    imageAlt: A box at the top of the screen shows who is ringing. Its green telephone button is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2012, y: 0.1492, w: 0.1641, h: 0.0758 }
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
    highlight: { x: 0.3769, y: 0.7848, w: 0.2461, h: 0.1061 }
