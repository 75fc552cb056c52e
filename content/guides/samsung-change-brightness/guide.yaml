formatVersion: 1
title: Make the screen brighter
organisation: samsung
platform: android
section: Seeing and hearing
sortOrder: 33
icon: sunny-outline
targetApp: android-settings
minutes: 2
summary: Turn up the light of a screen that is too dim.
helpText: A dim screen is easier to see in a dark room, so try there. Or ask someone you trust, or staff at a phone shop, to turn it up. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
completionText: The screen should look brighter at once. If it keeps dimming by itself, turn off “Adaptive brightness” under the bar. Drag the handle left if it dazzles you.
keywords:
  - brightness
  - dim
  - dark screen
  - too bright
  - display
  - backlight
  - dull
  - glare
exampleQueries:
  - Samsung screen brightness
  - My Galaxy is not bright enough
  - I can’t see the screen outside in the sun
  - Everything looks dull and gloomy on my phone
  - I touched something and the screen went darker
  - How do I turn the brightness down
  - I can only see my phone in a dark room
  - make it lighter
  - My wife’s screen is much brighter than mine
  - adjust the screen light
  - I want the screen as bright as it will go
  - I can barely make anything out in daylight
  - Turn the light on the screen down
counterexampleQueries:
  - The screen is cracked
  - The writing is too small
  - The street light outside is not working
  - My battery runs down quickly
  - Keep the screen on for longer
  - Use the flashlight
  - Get a brighter bulb for my lamp
  - Stop the screen from rotating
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
  - text: Move down the list and tap “Display”.
    altText: Display means the screen. Rest a finger on the list and slide it upwards to see more. Look for a small sun on green, and touch that row.
    imageAlt: The Settings list. The “Display” row is marked, below Notifications.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.652, w: 0.9487, h: 0.0879 }
  - text: Drag the handle under “Brightness” to the right.
    altText: Look for a line with a small sun at its left end. Rest your finger on the round handle and slide it slowly. The screen changes as you move.
    imageAlt: The Display screen. The “Brightness” slider is marked, below Light and Dark.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.288, w: 0.9487, h: 0.1166 }
