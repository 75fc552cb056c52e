formatVersion: 1
title: Turn off silent mode
organisation: android-phones
platform: android
section: Seeing and hearing
sortOrder: 32
icon: notifications-outline
minutes: 4
summary: Check the settings that stop your phone from ringing.
helpText: Ask someone you trust to ring you while they check the phone with you. If it still makes no sound, take it to a phone shop. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone that is not a Samsung
completionText: Ask someone to ring you, to check that you hear it. If it goes quiet at the same time each day, a bedtime setting is turning “Do Not Disturb” on.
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
  - Android do not disturb
  - My Pixel stays silent for calls
  - My phone doesn’t ring
  - I keep missing calls and never hear a thing
  - turn off do not disturb
  - Calls go straight to voicemail without ringing
  - My daughter says she rang but it never made a sound
  - No ping when a text comes in
  - How do I get the ringing back
  - I see missed calls though the phone was right beside me
  - I must have knocked something and now it is mute
  - What is the crossed out loudspeaker at the top
  - no ringtone at all
  - silent mode off
  - How do I unmute the ringer
  - It lights up when people call but stays quiet
  - Calls go straight to the answerphone without ringing
  - My phone is on silent
  - Put the ringer back on
  - Take it off vibrate
counterexampleQueries:
  - Stop my phone ringing at night
  - Unmute myself on Zoom
  - Turn off my phone
  - Turn off aeroplane mode
  - Stop all the pinging notifications
  - Restart my phone
  - Put the mobile on silent mode
  - Switch my phone to silent
  - How do I mute the ringer
  - Turn on do not disturb
  - Keep the phone quiet during a funeral
  - Put phone on mute
  - How can I silence my mobile
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
  - https://vipinpg.com/blog/how-to-turn-off-do-not-disturb-on-iphone-and-android/
  - https://www.techbone.net/android/user-manual/allow-deny-calls-do-not-disturb
steps:
  - text: Slide two fingers down from the top edge to open the controls. Slide up to close them.
    altText: On any screen, put two fingers side by side at the very top, and pull down like a blind. A page of buttons covers the screen. Tapalong stays open underneath it.
    imageAlt: An Android home screen. Two marked arrows run down from the top edge.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2717, y: 0.0094, w: 0.4564, h: 0.2464 }
  - text: Open the controls again. If “Do Not Disturb” is lit, tap it. If it is dim, leave it alone.
    altText: This setting keeps calls and messages quiet. Its symbol is a ring with a short line across the middle. The button is brightly coloured when it is on.
    imageAlt: The quick settings panel. The lit “Do Not Disturb” button is marked.
    branch:
      label: I don’t see this
      stepIndex: 4
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.4666, h: 0.0971 }
  - text: Open the controls once more. Check that “Do Not Disturb” is now dim.
    altText: A dim button means that it is off, so calls can reach you. Do not touch it again, as that turns it back on.
    imageAlt: The quick settings panel. The “Do Not Disturb” button is marked, and is dim.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.4666, h: 0.0971 }
  - text: Find “Settings” among your apps and tap it.
    altText: Its picture is a cog, like a wheel with teeth. If it is not on your home screen, slide a finger up to show all your apps.
    imageAlt: An Android screen full of apps. The “Settings” icon with a cog is marked.
    branch: { label: I can’t find it, guide: android-find-app }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Tap “Sound” or “Sound and vibration”, whichever you see.
    altText: Different makes of phone use different words for this. Look for a small loudspeaker, and touch that row once.
    imageAlt: The Settings list. The “Sound and vibration” row is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5228, w: 0.9384, h: 0.0853 }
  - text: Find the slider for the ringtone, and drag its handle to the right.
    altText: Each kind of sound has its own slider, so look for the word ring. A handle at the far left means no ringing. Rest a finger on it and slide it slowly.
    imageAlt: The sound settings, with four sliders. The one for ringing is marked, with its handle at the far left.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4457, w: 0.9384, h: 0.1166 }
