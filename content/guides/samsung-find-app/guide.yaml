formatVersion: 1
title: Find an app
organisation: samsung
platform: android
section: Apps and updates
sortOrder: 60
icon: apps-outline
minutes: 2
summary: Find and open an app that is already on your phone.
helpText: Ask someone you trust to find the app and put it on your home screen. Staff at a library or phone shop can often help too. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
  - The name of the app
completionText: The app should now be open. You can find any app on your phone this way, even when its picture is not on your home screen.
keywords:
  - missing app
  - lost app
  - icon
  - disappeared
  - app list
  - all apps
  - home screen
  - search for app
exampleQueries:
  - Samsung apps screen
  - I can’t see an app on my Galaxy
  - The icon has disappeared
  - Show me all my apps
  - There are so many little pictures I can’t find the right one
  - It was on the front page and now it isn’t
  - list of apps
  - Where is the calculator
  - I go through page after page looking for an app
  - My apps are hidden
  - An app has gone into a folder and I can’t see it
  - The weather button has gone missing
  - Where is the NHS App on my phone
  - They say the app is already on here somewhere
  - I can’t see the WhatsApp symbol any more
  - Where has my app gone
counterexampleQueries:
  - Delete an app
  - Find a dentist
  - Update my apps
  - Find an old text message
  - Open the calculator and do a sum
  - Find the settings for notifications
  - Rearrange the icons on my home screen
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Read all four steps first, then do them in one go. On your home screen, slide a finger up from the middle.
    altText: Put a finger on the glass, well away from the bottom edge, and push it upwards. Pages with every app on your phone appear.
    imageAlt: A Samsung home screen. A marked arrow runs upwards from the middle.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.3981, w: 0.2769, h: 0.2464 }
  - text: Tap “Search”. It is at the bottom, or on older phones at the top.
    altText: Look for a long box with rounded ends. The keyboard appears when you touch it.
    imageAlt: The Samsung Apps screen. The “Search” box at the bottom is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8601, w: 0.9384, h: 0.0639 }
  - text: Type the first few letters of the app’s name.
    altText: Three or four letters are usually enough. Matching apps appear as you type. The key with a cross rubs out a mistake.
    imageAlt: The search screen. The box above the keyboard is marked, with three letters typed in.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5971, w: 0.9384, h: 0.0639 }
  - text: Tap the app’s picture when it appears.
    altText: Apps are shown as small rounded squares with their names underneath. You can ignore the other things that are listed. One touch opens the app.
    imageAlt: The search results. An example app, Weather, is marked at the top.
    branch:
      label: My app is not there
      guide: android-install-app
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1134, w: 0.2384, h: 0.1198 }
