formatVersion: 1
title: Listen to voicemail
organisation: samsung
platform: android
section: Calls
sortOrder: 12
icon: recording-outline
targetApp: samsung-phone
minutes: 4
summary: Hear a message that a caller left for you.
warningText: If a message asks for money or bank details, do not ring its number. Some networks charge for voicemail. Read all the steps first.
helpText: Ask your mobile network to switch voicemail on, or reset its PIN. Their number is on your bill or top-up card. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone. These steps are not for other makes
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
  - check voicemail
  - The surgery said they left a message on my phone
  - How do I play back my messages from callers
  - I got a text telling me to ring my voicemail
  - How do I get into my voice mailbox
  - Has anybody left me a voicemail
  - How do I pick up my phone messages
  - My phone was switched off and I think people left messages
  - My friend says she keeps leaving messages but I have never heard them
  - Can I hear my voicemail on the loudspeaker
  - I don’t know how to get at the answerphone
  - Samsung voicemail
  - Hear answerphone messages on my Galaxy
  - Pick up my voice messages
  - There is a little tape symbol at the top
counterexampleQueries:
  - I have forgotten my voicemail PIN
  - send a voice message
  - listen to the radio
  - have my texts read out loud
sourceReferences:
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
  - https://www.vodafone.co.uk/explore/costs/pay-as-you-go-call-charges/index.htm
steps:
  - text: Go to your home screen and tap “Phone”, the green square with a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: A Samsung home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8317, w: 0.2384, h: 0.0924 }
  - text: Tap “Keypad” at the bottom left.
    altText: It is the first of three words along the bottom edge. Touch it once, and large numbers appear. If they are already there, go on to the next step.
    imageAlt: The Phone app. “Keypad” is marked, at the left of the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0565, y: 0.8691, w: 0.2463, h: 0.0644 }
  - text: Press and hold “1” until the phone rings your voicemail. A recorded voice will tell you what to do.
    altText: The 1 has a small tape symbol under it, like a pair of glasses. Rest your finger there and count to three. If it only types a 1, rub that out and hold for longer.
    imageAlt: The keypad. The “1” button, with a tape symbol under it, is marked at the top left.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4283, w: 0.2871, h: 0.0805 }
  - text: Tap “Speaker”, so that you can listen and see the screen together.
    altText: Keep the phone in front of you, away from your ear. The voice says whether you have messages, and how to hear them. People nearby will hear them too.
    imageAlt: A call to voicemail. The “Speaker” button is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0846, y: 0.6339, w: 0.2461, h: 0.1367 }
  - text: Tap “Keypad” if the voice asks for a number or your voicemail PIN.
    altText: This shows the number buttons. Hear all the choices first, because one of them deletes the message. A voicemail PIN is not your bank PIN, and your network can reset it.
    imageAlt: A call to voicemail. The “Keypad” button is marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.6692, y: 0.6339, w: 0.2461, h: 0.1367 }
  - text: Tap the round red telephone button when you have heard your messages.
    altText: The button is near the bottom, and shows a telephone lying flat. The call can carry on, and may cost money, until you touch it.
    imageAlt: A call in progress. The round red button with a telephone is marked, near the bottom.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.7848, w: 0.2461, h: 0.1061 }
