formatVersion: 1
title: Turn off silent mode
organisation: iphone
platform: ios
section: Seeing and hearing
sortOrder: 32
icon: notifications-outline
minutes: 4
summary: Check the settings that stop your phone from ringing.
helpText: Ask someone you trust to ring you while they check the phone with you. If it still makes no sound, take it to a phone shop. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
completionText: Ask someone to ring you, to check that you hear it. If it rings too softly, follow “Make the ringer louder”.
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
  - iPhone not ringing
  - The sound has gone off on my iPhone
  - The switch on the side of my iPhone shows orange
  - My iPhone will not ring
  - How do I unmute my phone
  - There is a bell with a line through it
  - The phone lights up but makes no noise
  - It just vibrates on the table
  - I put it on mute at the cinema
  - switch the sound back on
  - It says notifications are silenced
  - It never rings in the evening
  - get out of sleep mode so calls come through
  - I think I have put it on silent
  - How do I take my phone off silent
  - My phone seems to be muted
  - It only shakes in my pocket
  - It is stuck on silent
  - Somebody has put my phone on silent and I want the sound back
counterexampleQueries:
  - Put my phone on silent
  - I keep getting silent calls from strangers
  - It rings but not loudly enough
  - Stop the keyboard clicking
  - Silence my phone for the theatre
  - Turn the phone right off at night
  - Turn on silent mode
  - Set the phone to vibrate only
  - Silence the phone
  - Turn the ringer off
  - I don’t want it to ring in the concert
  - Put phone on silent mode
sourceReferences:
  - https://arekore.app/en/tips/ios/iphone-silent-mode-guide/
  - https://insiderexpect.com/2024/08/12/do-not-disturb-vs-silent-mode-on-iphone-the-difference-and-when-to-opt-for-each-setting/
  - https://www.iloveinfo.net/2026/04/how-to-turn-off-do-not-disturb-iphone.html
steps:
  - text: Look at the small switch on the left edge. If orange shows, move the switch to hide it. With no switch, go to the next step.
    altText: The switch is above the volume buttons, and orange means silent. Push it towards the screen with a fingernail. You may need to take the phone out of its case.
    imageAlt: The left edge of an iPhone. The small switch above the two volume buttons is marked, and shows orange.
    branch:
      label: I have checked the switch
      stepIndex: 3
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.323, y: 0.1824, w: 0.1846, h: 0.0947 }
  - text: If you have a button there instead, hold it until the phone buzzes. The screen should say that silent mode is off. If it says on, hold the button again.
    altText: Newer iPhones have this short button above the two longer volume buttons. Each long press swaps between silent and ringing. If something else opens, the button has been given another job.
    imageAlt: The left edge of a newer iPhone. The short button above the two volume buttons is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.323, y: 0.1824, w: 0.1846, h: 0.0947 }
  - text: Slide a finger down from the top right corner to open the controls. With a round Home button, slide up from the bottom edge instead. Tap an empty spot to close them.
    altText: On any screen, start on the little battery at the very top, and pull down like a blind. A page of buttons covers the screen. Tapalong stays open underneath it.
    imageAlt: An iPhone home screen. A marked arrow runs down from the top right corner.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.6974, y: 0.0094, w: 0.2769, h: 0.2464 }
  - text: Open the controls again. If “Do Not Disturb” or “Sleep” is lit, tap its round symbol. If it says “Focus”, leave it alone.
    altText: This setting keeps calls quiet even when silent mode is off. Its symbol is usually a crescent moon, and is bright when it is on. One touch turns it off.
    imageAlt: The iPhone Control Centre. The lit “Do Not Disturb” button with a crescent moon is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0564, y: 0.4478, w: 0.4358, h: 0.0971 }
  - text: Open the controls once more. Check that the button is now dim and says “Focus”.
    altText: That word on a dim button means that nothing is holding back your calls. Do not touch the moon again, as that turns it back on.
    imageAlt: The iPhone Control Centre. The marked button is dim and says “Focus”.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0564, y: 0.4478, w: 0.4358, h: 0.0971 }
