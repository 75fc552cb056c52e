formatVersion: 1
title: Make the ringer louder
organisation: android-phones
platform: android
section: Seeing and hearing
sortOrder: 31
icon: volume-high-outline
targetApp: android-settings
minutes: 3
summary: Hear your phone when somebody rings.
helpText: Ask someone you trust to turn the ringer up with you, then ring you as a test. Your mobile network’s shop can also help. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone. Samsung phones have their own guide
completionText: Ask someone to ring you as a test. If there is still no sound, follow the guide “Turn off silent mode”.
keywords:
  - ringer
  - louder
  - volume
  - ringtone
  - cannot hear
  - missed calls
  - too quiet
  - hard of hearing
exampleQueries:
  - Turn up the ring on my Android
  - My Motorola rings too quietly
  - I only hear it ring if it is right beside me
  - I need to hear the phone from the garden
  - Make it ring as loudly as it can
  - The ring is drowned out when I am at the shops
  - boost the ringing sound
  - The side buttons make videos louder but not the ring
  - I can’t hear it ringing in my coat pocket
  - Which slider is for the ring
  - The ring is too faint
  - Turn the bell up
  - Increase the ring volume
  - It rings so softly that I don’t hear it from the kitchen
  - It rings but not loudly enough
counterexampleQueries:
  - put my phone on silent
  - make my alarm louder
  - book a hearing test
  - turn up the television
  - My ringtone is too loud
  - Get an amplified telephone
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://www.techbone.net/android/user-manual/allow-deny-calls-do-not-disturb
steps:
  - text: Slide a finger up your home screen to see all your apps. Tap “Settings”.
    altText: Put a finger in the middle of the home screen and slide it upwards. Your apps are listed from A to Z, so look near the end.
    imageAlt: An Android list of apps. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6476, w: 0.2384, h: 0.1198 }
  - text: Tap “Sound and vibration”. It may just say “Sound”.
    altText: Slide the list upwards until you see a small loudspeaker picture. Touch that row once. Nothing changes yet.
    imageAlt: The Settings list. The row “Sound and vibration” is marked.
    branch: { label: My phone is a Samsung, guide: samsung-turn-up-ringer }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5228, w: 0.9384, h: 0.0853 }
  - text: Find the slider for the ring or ringtone. Drag its handle to the right to make it louder.
    altText: Each kind of sound has its own line, so look for the word ring. Keep your finger on the glass as you move the handle. The phone may ring so that you can hear it.
    imageAlt: The sound settings, with several sliders. The one for the ring is marked.
    branch: { label: It will not go louder, guide: android-check-silent-mode }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3872, w: 0.9384, h: 0.1166 }
