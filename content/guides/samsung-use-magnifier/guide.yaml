formatVersion: 1
title: Use the magnifying glass
organisation: samsung
platform: android
section: Seeing and hearing
sortOrder: 34
icon: search-outline
targetApp: android-settings
minutes: 6
summary: Use your phone’s camera to read small print on paper and packets.
warningText: Never guess at a medicine label. If any word or number is unclear, ask your pharmacist.
helpText: Ask someone you trust to read it to you. A pharmacy, bank or council can usually give you large print if you ask. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
completionText: The print should now look larger on your screen. You only need to set this up once. Next time, just tap the little figure, or press the buttons that you chose.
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
  - Samsung magnifier
  - Read tiny print on a jar with my Galaxy
  - Use my phone as a magnifying glass
  - The cooking instructions on the packet are too small
  - How do I read the small print on a letter
  - I need to see the serial number on the back of the boiler
  - I can’t make out the use by date
  - magnify a newspaper
  - I have lost my magnifying glass
  - I want to look at a hallmark close up
  - Help me read the ingredients on a tin
  - I can’t see the figures on my gas bill
  - Read the washing label on a jumper
  - The bus timetable on the post is in tiny print
  - Make the words in a book look bigger
  - See a splinter in my finger up close
  - The numbers on the receipt are too faint and small
  - turn on the magnifier
counterexampleQueries:
  - My text messages are too small to read
  - Join a Zoom call
  - Order new reading glasses
  - Turn on the torch
  - Translate a label into English
  - Zoom in on a photo I was sent
  - Read books on a Kindle or a phone
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
steps:
  - text: Slide a finger up your home screen to see all your apps. Tap “Settings”.
    altText: Start from the middle of the screen, not its edge. Then look for a white cog, like a wheel with teeth. Slide sideways if it is on another page.
    imageAlt: The Samsung Apps screen. The “Settings” icon with a cog is marked.
    branch:
      label: I set it up before
      stepIndex: 8
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.2596, w: 0.2384, h: 0.1198 }
  - text: Move to the end of the list and tap “Accessibility”.
    altText: Rest a finger on the list and slide it upwards to see more. Look for a little figure on green, near the bottom. Touch that row once.
    imageAlt: The end of the Settings list. “Accessibility” is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.5815, w: 0.9487, h: 0.0891 }
  - text: Tap “Vision enhancements”.
    altText: These are the settings that help with poor sight. Touch that row once. Nothing changes yet.
    imageAlt: The Accessibility screen. “Vision enhancements” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.2085, w: 0.9487, h: 0.0781 }
  - text: Tap “Magnifier”. Do not tap “Magnification”, which enlarges the phone’s own screen.
    altText: The two names look alike and are close together. You want the shorter one, which uses the camera. You may need to slide the list upwards to see it.
    imageAlt: The Vision enhancements screen. “Magnifier” is marked, just below Magnification.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.4146, w: 0.9487, h: 0.0781 }
  - text: Tap the words “Magnifier shortcut”.
    altText: A shortcut is a quick way to start the magnifier. Touch the words themselves to open its page.
    imageAlt: The Magnifier settings. The “Magnifier shortcut” row is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.351, w: 0.9487, h: 0.0879 }
  - text: Turn on the switch, if it is grey.
    altText: One touch moves its dot to the right and turns it blue. You can turn it off here whenever you like.
    imageAlt: The Magnifier shortcut screen. The switch at the top is marked, and is still off.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.8051, y: 0.1409, w: 0.1282, h: 0.0379 }
  - text: Tick one way to start the magnifier. The accessibility button is the easiest, if it is offered.
    altText: That choice puts a little figure at the bottom of your screen. Another choice uses the buttons on the side of the phone. If one is already ticked, leave it.
    imageAlt: The Magnifier shortcut screen, with two example choices. The first, for the accessibility button, is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.2375, w: 0.9487, h: 0.0781 }
  - text: Tap the little figure at the bottom of the screen. If you ticked another way, do that instead.
    altText: The figure has its arms out, and sits beside the buttons along the bottom edge. The screen then shows whatever is behind the phone, made larger.
    imageAlt: An open app. A little figure in the bottom right corner is marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.8564, y: 0.9383, w: 0.123, h: 0.0568 }
  - text: Hold the back of the phone over the print, about a hand’s length away.
    altText: Lay the paper flat on a table, in good light. Rest your elbows to keep the phone steady. If the words are blurred, move a little further away.
    imageAlt: The magnifier, showing the cooking instructions on a packet. The enlarged words are marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2049, w: 0.9384, h: 0.1966 }
