formatVersion: 1
title: Switch between two apps
organisation: samsung
platform: android
section: Apps and updates
sortOrder: 61
icon: swap-horizontal-outline
minutes: 3
summary: Go to another app and come back to Tapalong.
warningText: Read all the steps before you try. Tapalong will go out of view, but it keeps your place.
helpText: You can always go to your home screen and tap Tapalong, which keeps your place. Or ask someone you trust to practise the movement with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
  - Another app that you opened recently
completionText: You can now go to another app and come back. Use this with every guide. Read a step here, do it there, then return for the next one.
keywords:
  - swap apps
  - go back to app
  - app switcher
  - recent apps
  - open apps
  - return to Tapalong
  - multitasking
  - back and forth
exampleQueries:
  - How do I go from one app to another on my Samsung
  - What are the three lines at the bottom for
  - Galaxy recent apps
  - I want to copy a number from one app into another
  - How do I get the row of cards with my apps on
  - The bank texted a code and I daren’t leave the page to read it
  - Keep this open while I look at something else
  - I need to dip into another app and carry on here afterwards
  - Go from one app to the other without closing it
  - Flip between two things
  - Get back to where I was before
  - Flick from one app to the other without losing my place
  - Change over from one app to another
  - Go back to the last app I used
counterexampleQueries:
  - Move my apps to a new phone
  - Download a new app
  - I can’t find an app on my phone
  - An app has frozen
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
  - https://www.sammobile.com/news/how-do-i-switch-between-open-apps-on-my-phone
steps:
  - text: Tap the three upright lines at the bottom. With no buttons there, slide up from the bottom edge and hold. Tap Tapalong’s picture to come back.
    altText: The lines are usually at the left end of three small buttons, but can be at the right. One touch shows your apps as large cards. Nothing is closed or lost.
    imageAlt: An open app with three buttons along the bottom edge. The three upright lines at the left are marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.1243, y: 0.9383, w: 0.123, h: 0.0568 }
  - text: Slide the pictures sideways until you see the app you want.
    altText: Each large card is an app that you used lately. Rest a finger on one and move it left or right, like turning pages.
    imageAlt: Recent apps shown as cards side by side. A marked arrow points left and right.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.1051, y: 0.3862, w: 0.7897, h: 0.1279 }
  - text: Tap the app’s picture to open it. Come back to Tapalong the same way.
    altText: One light touch makes that app fill the screen. The other app stays open behind it. Tapalong keeps your place while you are away.
    imageAlt: Recent apps shown as cards. The Tapalong card in the middle is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.1897, y: 0.1255, w: 0.6205, h: 0.3175 }
