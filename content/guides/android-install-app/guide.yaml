formatVersion: 1
title: Install an app
organisation: android-phones
platform: android
minutes: 6
summary: Put a new app on your Android phone from the Play Store.
prerequisites:
  - An Android phone. There is a separate guide for iPhones
  - The name of the app that you want
  - A Google account on the phone, and an internet connection
completionText: The app is now on your phone. Look for its picture on your home screen. If it is not there, slide a finger up to see all your apps.
keywords:
  - install
  - download
  - Play Store
  - Google Play
  - new app
  - get an app
  - add an app
  - application
  - put on phone
  - reinstall
  - program
  - Samsung
exampleQueries:
  - I have been told to download an app
  - How do I get the NHS App on my Samsung
  - Where do apps come from
  - I want to put WhatsApp on my Android
  - The bank says I need their app
  - What is the Play Store
  - I would like a crossword game on my phone
  - I deleted an app by mistake and want it back
  - How do I add something new to my Google phone
  - I haven’t got the parking app yet
  - install app
  - download apps
  - Play Store download
  - Android app install
  - reinstall an app
  - free games apps
  - How do I install an app on my Android
  - Where can I download a banking app
  - How do I search for an app in the Play Store
  - Can you help me get BBC iPlayer on my phone
  - How do I add a new application
  - Does it cost anything to download an app
  - How can I install Zoom
  - Everyone says get the app and I don’t know how
  - My niece wants me to install Facebook
  - The supermarket offers are only on an app that I haven’t got
  - I would like to download something for listening to the radio
  - I have a new Android and none of my apps are on it
  - The leaflet says it is available from the Play Store
  - I fancy having solitaire or sudoku to play
  - I need to load the app that goes with my hearing aids
  - I have never downloaded anything before
  - I want to add a weather app
  - The library has an app for books and I want it installed
  - I was told to remove the app and install it again
  - I don’t have WhatsApp yet and would like to get it
sourceReferences:
  - https://phonearena.com/news/google-play-store-search-gets-a-new-location-on-android-tablets-and-foldables_id163371
  - https://www.androidpolice.com/google-testing-search-tab-in-play-store/
  - https://github.com/DropTheOrg/facil-guide/blob/40295b11908577a2265f4fcb5574857ead198a8f/src/content/guides/en/install-app-android.md
steps:
  - text: Go to your home screen and tap “Play Store”.
    altText: Look for a coloured triangle. It is Google’s shop for all apps, not just games. Opening it costs nothing.
    imageAlt: An Android screen full of apps. The “Play Store” icon, a triangle, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.6446, w: 0.2384, h: 0.1198 }
  - text: Tap “Search” at the bottom.
    altText: Look along the bottom edge for a magnifying glass, and touch it once. If there is already a search box at the top, go to the next step.
    imageAlt: The Play Store. “Search” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.525, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap the box at the top and type the app’s name. Then tap the keyboard’s magnifying glass.
    altText: The keyboard appears when you touch the long box. The magnifying glass is usually its bottom right key. It starts the search.
    imageAlt: The search screen. The box at the top is marked, with an example name typed in.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0639 }
  - text: Tap the app that you want. Check its name and who made it.
    altText: The first result is not always the right one. Those marked “Sponsored” or “Ad” have paid to be there. The maker’s name is under each app’s name.
    imageAlt: A list of example apps. The right one is marked, below a sponsored one.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2182, w: 0.9384, h: 0.0891 }
  - text: Tap “Install”. If the button shows a price instead, the app costs money.
    altText: Install means put it on your phone. Touch the wide button once and wait. You can remove the app later if you do not like it.
    imageAlt: An example app’s page. The wide “Install” button is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2301, w: 0.9384, h: 0.0687 }
  - text: Wait for the button to say “Open”, then tap it.
    altText: The app can take a few minutes to arrive. There is no need to press anything while you wait. When the word appears, one touch starts it.
    imageAlt: The app’s page. The button is marked and now says “Open”.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2301, w: 0.9384, h: 0.0687 }
