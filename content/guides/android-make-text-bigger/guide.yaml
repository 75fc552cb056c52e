formatVersion: 1
title: Make text bigger
organisation: android-phones
platform: android
minutes: 3
summary: Make the words on your Android phone easier to read.
prerequisites:
  - An Android phone. There is a separate guide for iPhones
  - These steps are for a Google Pixel. Other makes may use different words
completionText: Words should now be bigger in most apps. There is nothing to save. You can move the slider again whenever you like.
keywords:
  - text size
  - bigger text
  - large print
  - font size
  - small writing
  - enlarge
  - letters
  - eyesight
  - hard to read
  - magnify
  - Samsung
  - Pixel
exampleQueries:
  - The writing on my Android is too small
  - I can’t read my Samsung without my glasses
  - How do I get large print
  - The letters are tiny
  - My sight is poor and I struggle with the screen
  - Make the words larger on my Google phone
  - I have to squint at my messages
  - Can I change the size of the type
  - I need a magnifying glass to see my phone
  - Everything has gone small on the screen
  - bigger font
  - Android text size
  - larger letters
  - text too small
  - increase text size
  - enlarge writing
  - How do I make the text bigger on my Android
  - Where is the setting for font size
  - Can you make the screen easier to read
  - How can I make my messages show in bigger writing
  - Is there a large text setting for poor eyesight
  - How do I adjust the size of the lettering
  - Can I zoom in on the words for good
  - I can hardly see the writing even with my reading glasses
  - The print is so small it strains my eyes
  - I have macular degeneration and need big letters
  - I hold the phone at arm’s length to read it
  - The words have shrunk and I want them big again
  - I am partially sighted and the text is too little
  - My emails are too small to read
  - The optician suggested bigger print on my Android
  - With my glaucoma the small words are a blur
  - My friend has lovely big writing on her screen
  - My vision is failing and reading the phone is difficult
  - I can’t see what it says because the text is minute
  - I would like to blow the words up so I can read them
sourceReferences:
  - https://github.com/freee/a11y-guidelines/blob/2effe845c3b2824a779cd74bafdd1e2b765abf29/en/source/explanations/magnification.rst
  - https://github.com/LunarEclipseCode/engrc-3500-team2/blob/HEAD/_sources/content/google_pixel/AndroidAccessibility/AndroidAccessibility.md
steps:
  - text: Find “Settings” among your apps and tap it.
    altText: Its picture is a cog, like a wheel with teeth. If it is not on your home screen, slide a finger up to show all your apps.
    imageAlt: An Android screen full of apps. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Move down the list and tap “Accessibility”.
    altText: Rest a finger on the list and slide it upwards to see more. Look for a little person with their arms out. Touch that row once.
    imageAlt: The Settings list. “Accessibility” is marked, low on the screen.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6958, w: 0.9384, h: 0.0853 }
  - text: Tap “Display size and text”.
    altText: Display means the screen. Touch that row to open a page with sliders. On other makes, look for words about text or font size.
    imageAlt: The Accessibility screen. The row “Display size and text” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3317, w: 0.9384, h: 0.0853 }
  - text: Drag the handle under “Font size” to the right.
    altText: Font means the letters. Rest your finger on the round handle and slide it slowly right. Slide it left if the words get too big.
    imageAlt: Two sliders below some sample text. The upper one, “Font size”, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3193, w: 0.9384, h: 0.1166 }
