formatVersion: 1
title: Make the screen brighter
organisation: iphone
platform: ios
section: Seeing and hearing
sortOrder: 33
icon: sunny-outline
minutes: 2
summary: Turn up the light of a screen that is too dim.
helpText: A dim screen is easier to see in a dark room, so try there. Or ask someone you trust, or staff at a phone shop, to turn it up. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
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
  - My iPhone screen has gone dark
  - iPhone brightness
  - My screen is too dark
  - turn up brightness
  - The screen is so faint I can hardly see it
  - Where is the little sun slider
  - My phone is too bright in bed
  - The display has faded
  - The backlight is very low
  - The glare from the screen hurts my eyes
  - All my photos and messages look dark today
  - It is like looking at the phone through sunglasses
  - Outdoors in sunlight the display looks black
  - Everything looks murky on my mobile
counterexampleQueries:
  - Turn on the torch
  - The screen turns off too quickly
  - Brighten a photo I have taken
  - My television picture is too dark
  - The screen has gone black and white
  - Fit a screen protector
  - Turn on the blue light filter
  - The screen stays black and nothing happens
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://english.prasashan.com/why-does-my-iphone-screen-keep-dimming-by-itself/
steps:
  - text: Slide a finger down from the top right corner to open the controls. With a round Home button, slide up from the bottom edge instead. Tap an empty spot to close them.
    altText: On any screen, start on the little battery at the very top, and pull down like a blind. A page of buttons covers the screen. Tapalong stays open underneath it.
    imageAlt: An iPhone home screen. A marked arrow runs down from the top right corner.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.6974, y: 0.0094, w: 0.2769, h: 0.2464 }
  - text: Open the controls again. Drag the tall bar with the sun upwards.
    altText: Rest a finger on the bar and slide it towards the top of the phone. It fills with white as the screen gets brighter. The bar beside it, with a loudspeaker, is for sound.
    imageAlt: The iPhone Control Centre. The tall bar with a sun is marked, to the left of the sound bar.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5076, y: 0.3436, w: 0.2102, h: 0.2014 }
