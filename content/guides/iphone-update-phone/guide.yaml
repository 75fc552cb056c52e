formatVersion: 1
title: Update your phone
organisation: iphone
platform: ios
section: Apps and updates
sortOrder: 63
icon: refresh-circle-outline
targetApp: iphone-settings
minutes: 30
summary: Install the latest software, which helps to keep your phone safe.
warningText: You cannot ring anyone, even 999, while it installs. Only update in Settings, never from a link or a pop-up.
helpText: Staff at your mobile network’s shop can help you back up and update the phone. Or ask someone you trust to sit with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
  - Wi-Fi, and the charger or a battery at least half full
  - Your passcode, and a recent backup
prerequisiteGuides:
  - iphone-join-wifi
completionText: Your phone has the latest software when it says that it is up to date. A few screens may look a little different. Check again every month or two.
keywords:
  - software update
  - system update
  - upgrade
  - latest version
  - out of date
  - security update
  - iOS
  - operating system
exampleQueries:
  - Update my iPhone
  - Get the new iOS
  - My phone says it needs an update
  - Is my phone up to date
  - install the system update
  - check for updates
  - The news said everyone should update their phones
  - A message says an update is ready to install
  - It said it would update overnight but it didn’t
  - Do I need to plug it in to update
  - What is the safe way to update my mobile
  - New software is available
  - Get the newest software
counterexampleQueries:
  - Upgrade to a new handset
  - Update WhatsApp
  - Update my card details
  - Install a new app
  - Wipe my old phone before I sell it
  - Get my phone repaired
  - Update the apps on my phone
  - Trade in or recycle my old mobile
sourceReferences:
  - https://www.findarticles.com/ios-26-release-when-you-can-download-it
  - https://www.technobezz.com/how-to-update-iphone-16
steps:
  - text: Go to your home screen and tap “Settings”.
    altText: The home screen is where all your apps are. Slide a finger up from the bottom edge, or press the round Home button. Then touch the grey square with a cog on it.
    imageAlt: An iPhone home screen full of apps. The grey “Settings” icon with a cog is marked.
    branch:
      label: I can’t find it
      guide: iphone-find-app
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.3321, w: 0.2384, h: 0.1198 }
  - text: Move down the list and tap “General”.
    altText: Rest a finger on the list and slide it upwards to see more. Look for a small grey cog, and touch that row once.
    imageAlt: The Settings list. The “General” row is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5622, w: 0.9384, h: 0.0663 }
  - text: Tap “Software Update”.
    altText: It is near the top. Your iPhone then looks for an update, which can take a minute. Nothing is installed yet.
    imageAlt: The General screen. “Software Update” is marked, near the top.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1966, w: 0.9384, h: 0.0663 }
  - text: This cannot be undone, and the phone will go dark for a while. Tap “Update Now” or “Download and Install”.
    altText: Choose a time when you are not waiting for a call, and plug in the charger. Your photos, messages and apps should stay as they are.
    imageAlt: The Software Update screen, offering an update. The “Update Now” button is marked.
    branch:
      label: Mine is up to date
      stepIndex: 7
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4771, w: 0.9384, h: 0.0687 }
  - text: Type your iPhone’s passcode, if it asks.
    altText: This is the number that you use to unlock the phone. It is not your bank PIN or your Apple password. You may also be asked to agree to Apple’s terms.
    imageAlt: An example passcode screen. The row of empty circles is marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3339, w: 0.9384, h: 0.0947 }
  - text: Wait while your iPhone updates. It switches off and on by itself, so leave it on the charger.
    altText: The screen goes dark, and a thin bar slowly fills. Do not press any buttons. Tapalong keeps your place until you come back.
    imageAlt: A black screen during the update. The thin progress bar is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.1076, y: 0.5424, w: 0.7846, h: 0.0545 }
  - text: Look at “Software Update” again. Check that it says your iPhone is up to date.
    altText: Go to “Settings” and follow the same rows as before. If it says up to date, there is nothing more to do. If it offers another update, install that the same way.
    imageAlt: The Software Update screen. An example message that the phone is up to date is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2867, w: 0.9384, h: 0.1452 }
