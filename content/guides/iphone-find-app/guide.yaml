formatVersion: 1
title: Find an app
organisation: iphone
platform: ios
section: Apps and updates
sortOrder: 60
icon: apps-outline
minutes: 2
summary: Find and open an app that is already on your phone.
helpText: Ask someone you trust to find the app and put it on your home screen. Staff at a library or phone shop can often help too. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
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
  - Search for an app on my iPhone
  - An app has gone from my iPhone screen
  - I can’t find an app
  - I downloaded an app and can’t see it
  - My bank app has vanished from the screen
  - missing icon
  - My grandson moved all my apps around
  - The shop says it is installed but where is it
  - How do I open an app that is not on my home screen
  - The email picture is not where it used to be
  - I dragged an app by accident and it went somewhere
  - Is there an A to Z of my apps
  - I installed it but can’t see it anywhere
  - I have been through all the little squares and can’t spot the one I want
  - Where has the NHS App gone on my phone
  - I downloaded it but where did it go
counterexampleQueries:
  - Find my lost phone
  - Find a photo
  - Which is the best app for crosswords
  - Go back to the last app I used
  - Tidy up my icons
  - The clock has gone from my front screen
  - Where is the torch
sourceReferences:
  - https://github.com/jonbrownorg/jobrown.io/blob/8fe1c9866f9d915fca49f38e38255d521efe7c11/_posts/2020-12-04-Overwhelmed-by-Apps--Use-iOS-14s-App-Library-to-Manage-Your-Home-Screens.docx.md
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
steps:
  - text: Read all three steps first, then do them in one go. On your home screen, slide a finger down from the middle.
    altText: Put a finger among the apps, well away from the top edge, and pull down a little. A search box and the keyboard appear.
    imageAlt: An iPhone home screen. A marked arrow runs downwards from the middle.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.327, w: 0.2769, h: 0.2464 }
  - text: Type the first few letters of the app’s name.
    altText: Three or four letters are usually enough. Matching apps appear as you type. The key with a cross rubs out a mistake.
    imageAlt: The search screen. The box above the keyboard is marked, with three letters typed in.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6208, w: 0.9384, h: 0.0568 }
  - text: Tap the app’s picture when it appears.
    altText: Apps are shown near the top, as small squares with their names underneath. You can ignore the suggestions below them. One touch opens the app.
    imageAlt: The search results. An example app, Weather, is marked at the top.
    branch:
      label: My app is not there
      guide: iphone-install-app
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1276, w: 0.2384, h: 0.1198 }
