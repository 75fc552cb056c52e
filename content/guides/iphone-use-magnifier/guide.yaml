formatVersion: 1
title: Use the magnifying glass
organisation: iphone
platform: ios
section: Seeing and hearing
sortOrder: 34
icon: search-outline
targetApp: iphone-magnifier
minutes: 4
summary: Use your phone’s camera to read small print on paper and packets.
warningText: Never guess at a medicine label. If any word or number is unclear, ask your pharmacist.
helpText: Ask someone you trust to read it to you. A pharmacy, bank or council can usually give you large print if you ask. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
completionText: The print should now be large enough to read. If your hand shakes, tap the large round button to hold the picture still. Next time, you can ask Siri to open Magnifier.
keywords:
  - magnifier
  - magnify
  - small print
  - read a label
  - zoom in
  - close up
  - packet
  - reading glasses
exampleQueries:
  - Where is the Magnifier on my iPhone
  - iPhone magnifying glass
  - I can’t read the label on my tablets
  - magnifier
  - I left my reading glasses at home and can’t see the menu
  - Can the camera make print bigger
  - zoom in on a piece of paper
  - The prices on the shelf are tiny
  - The leaflet in the medicine box has minute writing
  - My friend holds her phone over things to read them
  - The password on the router label is too small to read
  - Enlarge the crossword clues in the paper
  - Is there a magnifying app
  - I would like a closer look at my stamps
  - I need something to help me read my post
  - I can’t read the hymn sheet
  - reading aid for printed things
  - Blow up the writing on a bottle
counterexampleQueries:
  - Make the writing on my phone bigger
  - The screen is zoomed in and stuck
  - Read a letter out loud to me
  - Book an eye test
  - What does the magnifying glass in the search box do
  - How many of my tablets should I take
  - I have mislaid my glasses
  - Get help with the cost of glasses
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
steps:
  - text: Read the first three steps, then do them in one go. On your home screen, slide a finger down from the middle.
    altText: Put a finger among the apps, well away from the top edge, and pull down a little. A search box and the keyboard appear.
    imageAlt: An iPhone home screen. A marked arrow runs downwards from the middle.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.327, w: 0.2769, h: 0.2464 }
  - text: Type the word “Magnifier”.
    altText: The first three letters, m, a and g, are usually enough. Matching apps appear as you type. The key with a cross rubs out a mistake.
    imageAlt: The search screen. The box above the keyboard is marked, with the word typed in.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6208, w: 0.9384, h: 0.0568 }
  - text: Tap “Magnifier” when its picture appears.
    altText: Look near the top for a dark square with a magnifying glass. The screen then shows whatever is behind the phone, made larger.
    imageAlt: The search results. The “Magnifier” app is marked, at the top.
    branch:
      label: It is not there
      guide: iphone-install-app
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1276, w: 0.2384, h: 0.1198 }
  - text: Hold the back of the phone over the print, about a hand’s length away.
    altText: Lay the paper flat on a table, in good light. Rest your elbows to keep the phone steady. If the words are blurred, move a little further away.
    imageAlt: The Magnifier, showing the cooking instructions on a packet. The enlarged words are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2345, w: 0.9384, h: 0.1966 }
  - text: Drag the slider’s round handle to the right to make the words bigger.
    altText: The slider is the line below the picture. Rest your finger on the handle and move it slowly. Slide it left to see more words at once.
    imageAlt: The Magnifier. The zoom slider is marked, below the picture.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7085, w: 0.9384, h: 0.071 }
  - text: Tap the small torch if you need more light.
    altText: This lights the lamp on the back of the phone. Touch it again to put the light out. Shiny packets can be easier to read without it.
    imageAlt: The Magnifier. The torch button is marked, below the slider.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.7846, y: 0.7962, w: 0.123, h: 0.0568 }
