formatVersion: 1
title: Turn off silent mode
organisation: samsung
platform: android
section: Seeing and hearing
sortOrder: 32
icon: notifications-outline
targetApp: android-settings
minutes: 4
summary: Check the settings that stop your phone from ringing.
helpText: Ask someone you trust to ring you while they check the phone with you. If it still makes no sound, take it to a phone shop. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
completionText: Ask someone to ring you, to check that you hear it. If it rings too softly, follow “Make the ringer louder”. If it goes quiet at the same time each day, look under “Schedule” on that last screen.
keywords:
  - silent
  - mute
  - unmute
  - not ringing
  - do not disturb
  - vibrate
  - no sound
  - missing calls
exampleQueries:
  - My Samsung only vibrates
  - Galaxy is on mute
  - It only buzzes when someone calls
  - take it off silent
  - There is a little moon at the top of the screen
  - I silenced it for church and can’t get the sound back
  - Is my phone on silent
  - My mobile has gone completely quiet
  - phone stuck on vibrate
  - Why has my phone stopped ringing
  - The nurse turned my sound off in hospital
  - I am waiting for the doctor to call and must be sure it will ring
  - It only buzzes and doesn’t make a noise
  - Why does my phone make no sound when someone calls
  - It just vibrates when people ring me
  - Put the sound back on
  - I silenced it at church and can’t undo it
  - Turn silent off
  - There is a little moon at the top and no calls come through
counterexampleQueries:
  - Change my ringtone
  - The other person can’t hear me
  - Mute a WhatsApp group
  - My landline does not ring
  - Switch the phone off completely
  - How do I put it on silent
  - Turn silent on
  - Mute my phone
  - Make my phone silent
  - Turn the sound off
  - I want to put the phone on silent
  - How do I silence it
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Slide a finger up your home screen to see all your apps. Tap “Settings”.
    altText: Start from the middle of the screen, not its edge. Then look for a white cog, like a wheel with teeth. Slide sideways if it is on another page.
    imageAlt: The Samsung Apps screen. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.2596, w: 0.2384, h: 0.1198 }
  - text: Tap “Sounds and vibration”.
    altText: Look for a small loudspeaker on violet, near the start of the list. Touch that row once. Nothing changes yet.
    imageAlt: The Settings list. “Sounds and vibration” is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.4737, w: 0.9487, h: 0.0891 }
  - text: Tap “Sound”, the first of the three choices at the top.
    altText: The other two, “Vibrate” and “Mute”, stop the phone from ringing. It does no harm to touch “Sound” if it is already chosen.
    imageAlt: The Sounds and vibration screen, with Mute chosen. “Sound” is marked, at the left of the three choices.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0564, y: 0.135, w: 0.3093, h: 0.1292 }
  - text: Tap the arrow at the top left to go back.
    altText: It points left, beside the title. Your choice is kept, and the main Settings list returns. There is one more setting to check.
    imageAlt: The Sounds and vibration screen, with Sound chosen. The back arrow at the top left is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0205, y: 0.0568, w: 0.0974, h: 0.0521 }
  - text: Tap “Notifications”.
    altText: Notifications are the alerts that your phone gives you. The row is just under “Sounds and vibration”. Touch it once.
    imageAlt: The Settings list. “Notifications” is marked, below Sounds and vibration.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.5534, w: 0.9487, h: 0.0891 }
  - text: Tap the words “Do not disturb”.
    altText: This setting keeps calls quiet even when the sound is on. Touch the words, not any switch beside them. Its own page opens.
    imageAlt: The Notifications screen. The “Do not disturb” row is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.3855, w: 0.9487, h: 0.0879 }
  - text: If “Do not disturb” is on, tap its switch to turn it off. It is off when the switch is grey.
    altText: A blue switch with its dot at the right is on. One touch moves the dot to the left. If it is already grey, leave it alone.
    imageAlt: The Do not disturb screen. The top row is marked, with its switch still on.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.1208, w: 0.9487, h: 0.0781 }
