formatVersion: 1
title: Install an app
organisation: android-phones
platform: android
section: Apps and updates
sortOrder: 62
icon: download-outline
targetApp: android-play-store
minutes: 6
summary: Put a new app on your phone from its app shop.
warningText: If a caller told you to get an app, hang up. Criminals use apps to see your screen and take your money.
helpText: If a caller had you install an app, ring the number on your bank card from another phone. Otherwise, ask someone you trust to sit with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone, such as a Samsung
  - The name of the app that you want
  - A Google account on the phone, and an internet connection
completionText: The app is now on your phone. Look for its picture on your home screen. If it is not there, slide a finger up to see all your apps.
keywords:
  - download
  - App Store
  - Play Store
  - Google Play
  - new app
  - get an app
  - application
  - reinstall
exampleQueries:
  - How do I get the NHS App on my Samsung
  - What is the Play Store
  - How do I add something new to my Google phone
  - Android app install
  - The poster says get it on Google Play
  - The bus company has an app and I would like it
  - Put Spotify on my mobile
  - How can I tell if an app is free before I get it
  - My surgery wants us all to download their app
  - Someone on the phone asked me to install an app
  - How do I get apps
  - Get WhatsApp put on my phone
  - I was told I need an app that I do not have yet
  - Add Zoom to my phone
  - Get my bank’s app
  - Use the Play shop
  - Where do new apps come from
  - Load a new program
  - Get the BBC app on here
  - Download the NHS App
  - Download WhatsApp
  - Apple’s app shop
  - WhatsApp is not on my phone and I would like it
  - Put the Zoom app onto my phone
  - Add an app
  - I haven’t got the app
  - I haven’t got WhatsApp and would like to have it
  - Get Zoom put on my phone
  - How do I get the BBC app onto my mobile
  - I was told to get the parking app but it isn’t on my phone
  - Put the bank’s app on my new phone
  - Get a solitaire game from the shop on the phone
  - Get the NHS App onto my phone
  - My phone did not come with the app that everyone uses
  - Download a new app
  - Install a new app
counterexampleQueries:
  - Uninstall a game
  - Get a refund for an app I bought
  - Install the latest phone update
  - My phone has run out of storage
  - Have a smart meter installed
  - Go back to the app I was in
  - Watch catch-up television
  - Download an audiobook
  - Borrow an e-book
  - I can’t get into my bank’s app any more
  - Stop apps installing by themselves
  - Have a new boiler installed
  - Delete the NHS App from my phone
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
  - text: Tap “Search” at the bottom, unless there is already a search box at the top.
    altText: Look along the bottom edge for a magnifying glass, and touch it once. You can ignore the apps shown on the first page.
    imageAlt: The Play Store. “Search” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.525, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap the box at the top and type the app’s name.
    altText: The keyboard appears when you touch the long box. Capital letters do not matter. The key with a cross rubs out a mistake.
    imageAlt: The search screen. The box at the top is marked, with an example name typed in.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0639 }
  - text: Tap the magnifying glass on the keyboard.
    altText: It is usually the bottom right key. It starts the search, and a list of apps appears. Nothing is put on your phone yet.
    imageAlt: The search screen. The magnifying glass key is marked, at the bottom right of the keyboard.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.8384, y: 0.8898, w: 0.1461, h: 0.0604 }
  - text: Check each name and who made it, as the first may be an advert. Then tap your app.
    altText: The first result is not always the right one. Those marked “Sponsored” or “Ad” have paid to be there. The maker’s name is under each app’s name.
    imageAlt: A list of example apps. The right one is marked, below a sponsored one.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2182, w: 0.9384, h: 0.0891 }
  - text: If the button shows a price, the app costs money. If it says “Install”, tap it.
    altText: Install means put it on your phone. Touch the wide button once and wait. You can remove the app later if you do not like it.
    imageAlt: An example app’s page. The wide “Install” button is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2301, w: 0.9384, h: 0.0687 }
  - text: Wait for the button to say “Open”, then tap it.
    altText: The app can take a few minutes to arrive. There is no need to press anything while you wait. When the word appears, one touch starts it.
    imageAlt: The app’s page. The button is marked and now says “Open”.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2301, w: 0.9384, h: 0.0687 }
