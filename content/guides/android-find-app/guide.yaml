formatVersion: 1
title: Find an app
organisation: android-phones
platform: android
section: Apps and updates
sortOrder: 60
icon: apps-outline
minutes: 2
summary: Find and open an app that is already on your phone.
helpText: Ask someone you trust to find the app and put it on your home screen. Staff at a library or phone shop can often help too. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone that is not a Samsung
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
  - Android app drawer
  - Where are the rest of the apps on my Pixel
  - Where has my WhatsApp gone
  - find an app on my phone
  - Where is Settings
  - How do I search my phone for an app
  - I know it is on here somewhere
  - I have lost the NHS App on my phone
  - Have I already got this app
  - locate an app
  - Where do new apps end up
  - I can’t see the cog anywhere
  - The icon is no longer on the front screen
  - Where do I find Settings
  - The icon for the bank is not where it used to be
  - Show me a list of every app on this phone
counterexampleQueries:
  - Download a new app
  - Find a contact’s number
  - An app will not open
  - I have lost my bank card
  - Put my apps in folders
  - Add a widget
  - Move an icon to another page
sourceReferences:
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
  - https://github.com/SmartSassTech/SmartSassTech/blob/2c51c1c7fb75829d366d4b582f05acb8db983961/KnowledgeBase/articles/android-basics-guide.md
steps:
  - text: Read all three steps first, then do them in one go. On your home screen, slide a finger up from the middle.
    altText: Put a finger on the glass, well away from the bottom edge, and push it upwards. A list of every app on your phone appears.
    imageAlt: An Android home screen. A marked arrow runs upwards from the middle.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.3981, w: 0.2769, h: 0.2464 }
  - text: Slide the list upwards until you see the app. The names run from A to Z.
    altText: Move a little at a time, and read the name under each picture. Or touch the search bar at the top and type the name.
    imageAlt: The list of all apps, in alphabetical order. A marked arrow points upwards.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.3981, w: 0.2769, h: 0.2464 }
  - text: Tap the app’s picture.
    altText: One short, light touch opens it. If you hold too long, a small menu appears instead. Touch an empty spot to close that, and try again.
    imageAlt: The list of all apps. An example app, Weather, is marked near the end.
    branch:
      label: My app is not there
      guide: android-install-app
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.6476, w: 0.2384, h: 0.1198 }
