formatVersion: 1
title: Install an app
organisation: iphone
platform: ios
section: Apps and updates
sortOrder: 62
icon: download-outline
targetApp: iphone-app-store
minutes: 6
summary: Put a new app on your phone from its app shop.
warningText: If a caller told you to get an app, hang up. Criminals use apps to see your screen and take your money.
helpText: If a caller had you install an app, ring the number on your bank card from another phone. Otherwise, ask someone you trust to sit with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
  - The name of the app that you want
  - Your Apple password, or Face ID or Touch ID
prerequisiteGuides:
  - apple-reset-password
completionText: The app is now on your iPhone. Look for its picture on your home screen. You may need to slide sideways to another page of apps.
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
  - I have been told to download an app
  - How do I get the NHS App on my iPhone
  - Where do apps come from
  - I want to put WhatsApp on my Apple phone
  - The bank says I need their app
  - What is the App Store
  - I would like a crossword game on my phone
  - I deleted an app by mistake and want it back
  - How do I add something new to my iPhone
  - I haven’t got the parking app yet
  - install app
  - download apps
  - App Store download
  - iPhone app install
  - reinstall an app
  - free games apps
  - How do I install an app on my iPhone
  - Where can I download a banking app
  - How do I search for an app in the App Store
  - Can you help me get BBC iPlayer on my phone
  - How do I add a new application
  - Does it cost anything to download an app
  - How can I install Zoom
  - Everyone says get the app and I don’t know how
  - My niece wants me to install Facebook
  - The supermarket offers are only on an app that I haven’t got
  - I would like to download something for listening to the radio
  - I have a new iPhone and none of my apps are on it
  - The leaflet says it is available from the App Store
  - I fancy having solitaire or sudoku to play
  - I need to load the app that goes with my hearing aids
  - I have never downloaded anything before
  - I want to add a weather app
  - The library has an app for books and I want it installed
  - I was told to remove the app and install it again
  - I don’t have WhatsApp yet and would like to get it
counterexampleQueries:
  - Delete an app I do not use
  - Where has my app gone
  - Cancel an app subscription
  - Download a photo from an email
  - An app keeps crashing
  - Download my bank statement
  - Play music on my phone
  - Install a printer
  - Listen to a podcast or the radio
  - Take an app off my phone
  - Put an app on the television
  - The app closes as soon as I open it
sourceReferences:
  - https://github.com/elocitytechnologies/elocityapp/blob/HEAD/docs/UserGuide/GettingStarted/Download.md
  - https://github.com/LunarEclipseCode/engrc-3500-team2/blob/ab3a67ea83d452cf80949d12ec79076220160f78/_sources/content/iPhone/tutorial1-downloading-apps-iphone.md
steps:
  - text: Go to your home screen and tap “App Store”.
    altText: Look for a blue square with a white letter A. It is Apple’s shop for apps, and many are free. Opening it costs nothing.
    imageAlt: An iPhone home screen full of apps. The blue “App Store” icon is marked.
    branch:
      label: I can’t find it
      guide: iphone-find-app
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.3321, w: 0.2384, h: 0.1198 }
  - text: Tap “Search” at the bottom.
    altText: Look along the bottom edge for a magnifying glass. Touch it once. You can ignore the apps shown on the first page.
    imageAlt: The App Store. “Search” is marked, at the right of the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.783, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap the search box and type the app’s name. Tap the name when it appears below.
    altText: Touch the long box with a magnifying glass and the keyboard appears. Suggestions are listed as you type. Touch the one you want.
    imageAlt: The search screen. The box at the top is marked, together with the same name suggested below it.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0781, w: 0.9384, h: 0.1421 }
  - text: Check the app’s name. A price beside it means that it costs money. If it says “Get”, tap that.
    altText: The first result may be an advert for a different app. Read the name and who made it. “Get” means it is free to download.
    imageAlt: A list of example apps. The “Get” button beside the right one is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.7474, y: 0.2454, w: 0.2064, h: 0.0502 }
  - text: Prove it is you, if asked. It may want your Apple password, or two presses of the side button.
    altText: Follow the words on the screen. It may check your face or fingerprint, or ask for your Apple password. Only type that in the App Store, never here.
    imageAlt: An example check at the bottom of the screen. Its password box is marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8608, w: 0.9384, h: 0.0964 }
  - text: Wait for the button to say “Open”, then tap it.
    altText: A small circle fills up while the app arrives. This can take a few minutes. When the word appears, one touch starts your new app.
    imageAlt: The list of apps. The button beside the new app is marked and now says “Open”.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.7084, y: 0.2454, w: 0.2454, h: 0.0502 }
