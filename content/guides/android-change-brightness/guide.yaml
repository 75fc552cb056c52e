formatVersion: 1
title: Make the screen brighter
organisation: android-phones
platform: android
section: Seeing and hearing
sortOrder: 33
icon: sunny-outline
minutes: 2
summary: Turn up the light of a screen that is too dim.
helpText: A dim screen is easier to see in a dark room, so try there. Or ask someone you trust, or staff at a phone shop, to turn it up. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone that is not a Samsung
completionText: The screen should look brighter at once. Your phone may still adjust itself to suit the light in the room. Drag the bar the other way if it dazzles you.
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
  - Brighten my Android screen
  - My Motorola display is dim
  - The phone has gone very dim
  - How do I brighten the display
  - brightness setting
  - The screen dazzles me at night
  - Can I get more light on the screen
  - screen too dim
  - I have to shade the phone with my hand in the garden
  - Why has my screen gone murky
  - How do I dim the screen
  - The light behind the words is too weak
  - Lighten the screen
  - The screen is so faint that I can’t see it outdoors
counterexampleQueries:
  - My phone will not switch on
  - Turn on dark mode
  - Change the picture on my home screen
  - The screen keeps turning sideways
  - Change the wallpaper
  - Clean the screen
  - The touch screen does not respond
  - There are coloured lines across the screen
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Slide two fingers down from the top edge to open the controls. Slide up to close them.
    altText: On any screen, put two fingers side by side at the very top, and pull down like a blind. A page of buttons covers the screen. Tapalong stays open underneath it.
    imageAlt: An Android home screen. Two marked arrows run down from the top edge.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2717, y: 0.0094, w: 0.4564, h: 0.2464 }
  - text: Open the controls again. Drag the bar with the sun to the right.
    altText: It is the long bar near the top. Rest a finger on the sun and keep it on the glass as you slide. The screen changes as you move.
    imageAlt: The quick settings panel. The long bar with a sun is marked, above the buttons.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1252, w: 0.9384, h: 0.0734 }
