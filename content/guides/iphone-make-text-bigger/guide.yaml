formatVersion: 1
title: Make text bigger
organisation: iphone
platform: ios
section: Seeing and hearing
sortOrder: 30
icon: text-outline
targetApp: iphone-settings
minutes: 2
summary: Make the words on your phone easier to read.
helpText: Ask someone you trust to move the slider while you watch the words. Staff at a library or phone shop can often help too. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
completionText: Words should now be bigger in most apps. For even larger sizes, open “Settings”, then “Accessibility”, “Display & Text Size” and “Larger Text”.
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
  - The writing on my iPhone is too small
  - I can’t read my phone without my glasses
  - How do I get large print
  - The letters are tiny
  - My eyes are not what they were and I struggle with the screen
  - Make the words larger on my Apple phone
  - I have to squint at my messages
  - Can I change the size of the type
  - Everything has gone small on the screen
  - I have cataracts and can’t make out the words
  - Increase the font on my iPhone
  - bigger font
  - iPhone text size
  - larger letters
  - text too small
  - increase text size
  - enlarge writing
  - How do I make the text bigger on my iPhone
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
  - The optician suggested bigger print on my iPhone
  - With my glaucoma the small words are a blur
  - My friend has lovely big writing on her screen
  - My vision is failing and reading the phone is difficult
  - I can’t see what it says because the text is minute
  - I would like to blow the words up so I can read them
counterexampleQueries:
  - Read the small print on a medicine bottle
  - Get my bank statements in large print
  - Make the keyboard keys bigger
  - The screen is zoomed in and stuck
  - Make the phone speak to me
  - My phone talks and reads everything aloud
  - Put the letters back to a smaller size
  - A word of nine letters for a crossword
  - The phone alters my words as I type them
sourceReferences:
  - https://github.com/jonbrownorg/jobrown.io/blob/161807b776eaedaf12ede97af8c893bf7fdba846/_posts/2020-08-20-Want-to-Make-Your-iPhone-and-Apple-Watch-Easier-to-Read-.rtf.md
  - https://github.com/DropTheOrg/facil-guide/blob/HEAD/src/content/guides/en/increase-text-size-iphone.md
  - https://github.com/freee/a11y-guidelines/blob/2effe845c3b2824a779cd74bafdd1e2b765abf29/en/source/explanations/magnification.rst
steps:
  - text: Go to your home screen and tap “Settings”.
    altText: The home screen is where all your apps are. Slide a finger up from the bottom edge, or press the round Home button. Then touch the grey square with a cog on it.
    imageAlt: An iPhone home screen full of apps. The grey “Settings” icon with a cog is marked.
    branch:
      label: I can’t find it
      guide: iphone-find-app
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.3321, w: 0.2384, h: 0.1198 }
  - text: Move down the list and tap “Display & Brightness”.
    altText: Rest a finger on the list and slide it upwards to see more. Stop when you see “Display & Brightness”. Touch those words once.
    imageAlt: The Settings list. “Display & Brightness” is marked, low on the screen.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6759, w: 0.9384, h: 0.0663 }
  - text: Tap “Text Size”.
    altText: It is a white row next to “Bold Text”, with a small arrow at its end. Touching it opens a page with a slider. Nothing changes yet.
    imageAlt: The Display and Brightness screen. The “Text Size” row is marked, above Bold Text.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3749, w: 0.9384, h: 0.0663 }
  - text: Drag the round handle to the right, towards the big A.
    altText: Rest your finger on the white circle and keep it on the glass. Slide it slowly right and watch the words grow. Slide it left if they get too big.
    imageAlt: The Text Size screen. A slider is marked, with a small A at the left and a big A at the right.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5482, w: 0.9384, h: 0.09 }
