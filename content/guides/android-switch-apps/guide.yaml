formatVersion: 1
title: Switch between two apps
organisation: android-phones
platform: android
minutes: 3
summary: Go to another app on your Android phone and come back to Tapalong.
prerequisites:
  - An Android phone. There is a separate guide for iPhones
  - Another app that you opened recently
  - Read all the steps before you try, as Tapalong will go out of view
completionText: You can now go to another app and come back. Use this with every guide. Read a step here, do it there, then return for the next one.
keywords:
  - switch apps
  - swap apps
  - go back to app
  - square button
  - recent apps
  - two apps
  - open apps
  - change app
  - return to Tapalong
  - multitasking
  - back and forth
  - Samsung
exampleQueries:
  - How do I get back to Tapalong
  - I lose the instructions when I open the bank
  - Can I have two things open at once
  - How do I go from one app to another on my Samsung
  - Where did the thing I was just looking at go
  - I need to read a text and then go back
  - I keep losing my place when I leave the app
  - How do I flick between apps on Android
  - What is the square at the bottom for
  - I want to go back and forth between two screens
  - switch apps
  - Android app switcher
  - recent apps
  - swap between apps
  - previous app
  - Android multitasking
  - How do I switch between apps on my Android
  - How do I go back to the last app
  - Can I leave an app without closing it
  - How can I see all my open apps
  - How do I return to this guide from another app
  - What is the quickest way to move between two apps
  - Can I use two apps at the same time
  - When I open another app these steps disappear
  - I want to look at my email and come back to where I was
  - I get in a muddle swapping from one app to the other
  - I have to fetch a code from another app and return
  - My grandson swipes and jumps between his apps
  - I shut everything and start again each time I change apps
  - I came out of Tapalong and couldn’t find my way back
  - I want to follow the instructions while I am in the other app
  - The app I was in has gone behind this one
  - I need to go to and fro between the guide and my settings
  - I would like to flip back to the screen I had before
  - They say the app is still open in the background on my Android
  - I can’t get the hang of toggling between apps
sourceReferences:
  - https://www.sammobile.com/news/how-do-i-switch-between-open-apps-on-my-phone
  - https://ccstartup.com/blog/2026/03/21/does-anyone-even-use-3-button-navigation-anymore
  - https://rioapk.com/what-is-the-app-switcher-on-android/
steps:
  - text: Tap the square or three lines at the bottom, if shown. Tap Tapalong’s picture to come back.
    altText: Some phones have three small buttons along the bottom edge. The one you need may be at either end. If you only see a thin bar, go to the next step.
    imageAlt: An open app with three buttons along the bottom edge. The square one is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7525, y: 0.9336, w: 0.123, h: 0.0568 }
  - text: Slide up from the bottom and hold, if you have no buttons. Tap Tapalong’s picture to come back.
    altText: Move slowly, stop halfway up, count to one and let go. Without the pause you reach the home screen, so just try again. If you have buttons, skip this step.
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
