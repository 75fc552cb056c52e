formatVersion: 1
title: Make text bigger
organisation: samsung
platform: android
section: Seeing and hearing
sortOrder: 30
icon: text-outline
targetApp: android-settings
minutes: 3
summary: Make the words on your phone easier to read.
helpText: Ask someone you trust to move the slider while you watch the words. Staff at a library or phone shop can often help too. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
completionText: Words should now be bigger in most apps. To make buttons and pictures bigger too, try “Screen zoom” in “Display”.
keywords:
  - text size
  - large print
  - font
  - small writing
  - enlarge
  - letters
  - eyesight
  - hard to read
exampleQueries:
  - I can’t read my Samsung without my glasses
  - Galaxy font size
  - Can the writing be bigger and bolder
  - I get a headache reading the little words on my mobile
  - Set up large writing on my mother’s phone
  - I have to ask my wife to read my texts as they are so small
  - big writing please
  - The words in the menus are too small for me
  - Since my eye operation I need larger words on the screen
  - Increase the size of the letters
  - I need a magnifying glass to read the screen
  - I squint at everything on the screen
  - The writing is too small
counterexampleQueries:
  - Have my messages read out loud
  - Enlarge a photo for printing
  - Make the subtitles bigger on the television
  - Make the sound louder
  - Change the date and time
  - Turn off VoiceOver or TalkBack
  - Register as sight impaired
  - Type a capital letter
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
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
  - text: Move down the page and tap “Font size and style”.
    altText: Font means the letters. Slide the page upwards, past the brightness bar, and look just above “Screen zoom”. Touching the row changes nothing yet.
    imageAlt: The Display screen. The row “Font size and style” is marked, above Screen zoom.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.6501, w: 0.9487, h: 0.0781 }
  - text: Drag the handle under “Font size” to the right.
    altText: Rest your finger on the round handle and keep it on the glass. Slide it slowly right and watch the words grow. Slide it left if they get too big.
    imageAlt: The font settings, with sample words at the top. The “Font size” slider is marked, below Bold font.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.4683, w: 0.9487, h: 0.1166 }
