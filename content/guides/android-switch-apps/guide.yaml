formatVersion: 1
title: Switch between two apps
organisation: android-phones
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
  - An Android phone that is not a Samsung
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
  - What is the square at the bottom for
  - Android recent apps button
  - I need to check my calendar in the middle of writing an email
  - Can I pop out of this and come straight back
  - Will I lose the form if I go and look at my messages
  - hop from one app to the next
  - Bring back the app I had a moment ago
  - I swipe up and only ever get the home screen
  - Look at a texted code without losing my page
  - See which apps are open
  - Change over to another app
  - Go to and fro between two things on the phone
  - Bring up all the open pages like a pack of cards
  - Go back to the app I was in
counterexampleQueries:
  - Switch to another bank
  - Delete an app
  - Show two apps side by side in split screen
  - Move money between two accounts
  - Change my energy supplier
sourceReferences:
  - https://www.sammobile.com/news/how-do-i-switch-between-open-apps-on-my-phone
  - https://ccstartup.com/blog/2026/03/21/does-anyone-even-use-3-button-navigation-anymore
  - https://rioapk.com/what-is-the-app-switcher-on-android/
steps:
  - text: Tap the square or three lines at the bottom, then Tapalong’s picture to come back. If you have no buttons there, go to the next step.
    altText: Some phones have three small buttons along the bottom edge, and others have only a thin bar. The button you need may be at either end. It shows your apps as large cards.
    imageAlt: An open app with three buttons along the bottom edge. The square one is marked.
    branch:
      label: The button worked
      stepIndex: 3
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7525, y: 0.9336, w: 0.123, h: 0.0568 }
  - text: If you have no buttons, slide up from the bottom edge and hold. Tap Tapalong’s picture to come back.
    altText: Move slowly, stop halfway up, count to one and let go. Your apps appear as large cards. If you reach the home screen instead, tap Tapalong there and try again.
    imageAlt: An open app with a thin bar at the bottom. A marked arrow runs upwards from the bar.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.6848, w: 0.2769, h: 0.3056 }
  - text: Slide the pictures sideways until you see the app you want.
    altText: Each large card is an app that you used lately. Rest a finger on one and move it left or right, like turning pages.
    imageAlt: Recent apps shown as cards side by side. A marked arrow points left and right.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.1051, y: 0.3862, w: 0.7897, h: 0.1279 }
  - text: Tap the app’s picture to open it. Come back to Tapalong the same way.
    altText: One light touch makes that app fill the screen. The other app stays open behind it. Tapalong keeps your place while you are away.
    imageAlt: Recent apps shown as cards. The Tapalong card in the middle is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.1897, y: 0.1255, w: 0.6205, h: 0.3175 }
