formatVersion: 1
title: Switch between two apps
organisation: iphone
platform: ios
section: Apps and updates
sortOrder: 61
icon: swap-horizontal-outline
minutes: 3
summary: Go to another app and come back to Tapalong.
warningText: Read all the steps before you try. Tapalong will go out of view, but it keeps your place.
helpText: You can always go to your home screen and tap Tapalong, which keeps your place. Or ask someone you trust to practise the movement with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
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
  - How do I get back to Tapalong
  - I lose the instructions when I open the bank
  - Can I have two things open at once
  - How do I go from one app to another on my iPhone
  - Where did the thing I was just looking at go
  - I need to read a text and then go back
  - I keep losing my place when I leave the app
  - How do I flick between apps
  - Show me what I have got open
  - I want to go back and forth between two screens
  - switch apps
  - iPhone app switcher
  - recent apps
  - swap between apps
  - previous app
  - iPhone multitasking
  - How do I switch between apps on my iPhone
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
  - They say the app is still open in the background on my iPhone
  - I can’t get the hang of toggling between apps
counterexampleQueries:
  - Switch my phone off
  - Change my mobile network
  - Rearrange the icons on my home screen
  - Swap between two phone calls
sourceReferences:
  - http://www.tapsmart.com/tips-and-tricks/multitasking-switching-apps-ios-12-guide/
  - https://macdailynews.com/2021/04/15/switching-apps-and-using-background-app-refresh-on-your-iphone-and-ipad/
  - https://www.sammobile.com/news/how-do-i-switch-between-open-apps-on-my-phone
steps:
  - text: Slide up from the bottom edge and hold. With a round Home button, press it twice instead. Tap Tapalong’s picture to come back.
    altText: Move slowly, stop halfway up, count to one and let go. Your apps appear as large cards. If you reach the home screen instead, tap Tapalong there and try again.
    imageAlt: An open app. A marked arrow runs upwards from the bottom edge of the screen.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.6848, w: 0.2769, h: 0.3056 }
  - text: Slide the pictures sideways until you see the app you want.
    altText: Each picture is an app you used lately, with its name above. Move them left or right, like turning pages. Do not slide one upwards, as that closes it.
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
