formatVersion: 1
title: Make text bigger
organisation: android-phones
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
  - An Android phone that is not a Samsung
  - These steps are for a Google Pixel. Other makes may use different words
completionText: Words should now be bigger in most apps. There is nothing to save. You can move the slider again whenever you like.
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
  - My sight is poor and I struggle with the screen
  - Make the words larger on my Google phone
  - Android text size
  - The names in my contacts are too small to make out
  - I want the writing twice the size
  - My new phone came with such titchy lettering
  - Texts from my daughter are in tiny print
  - turn up the font
  - I have to peer at everything on the screen
  - The print on the screen is too small
  - Bigger print on my phone
  - The print on my phone is too small since my cataracts
  - Make the writing on my phone bigger
counterexampleQueries:
  - My screen is too dark
  - Send a text to my son
  - Book an eye test
  - Borrow large print books
  - Change the language back to English
  - Print a document
  - The writing has gone too big
  - Print out a letter on my printer
  - Get talking books or newspapers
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
    branch:
      label: My phone is a Samsung
      guide: samsung-make-text-bigger
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6958, w: 0.9384, h: 0.0853 }
  - text: Tap “Display size and text”. On other makes, tap the row about text or font size.
    altText: Display means the screen, and font means the letters. Touch that row to open a page with sliders. Nothing changes yet.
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
