formatVersion: 1
title: Update your phone
organisation: android-phones
platform: android
section: Apps and updates
sortOrder: 63
icon: refresh-circle-outline
targetApp: android-settings
minutes: 30
summary: Install the latest software, which helps to keep your phone safe.
warningText: You cannot ring anyone, even 999, while it installs. Only update in Settings, never from a link or a pop-up.
helpText: Staff at your mobile network’s shop can help you back up and update the phone. Or ask someone you trust to sit with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone that is not a Samsung
  - Wi-Fi, and the charger or a battery at least half full
prerequisiteGuides:
  - android-join-wifi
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
  - Update Android version
  - System update on my Motorola
  - software update
  - It keeps nagging me to update
  - Should I press update now
  - My son says I must do the security update
  - An app needs a newer operating system
  - I keep putting off the update
  - My software is out of date
  - get the newest security patch
  - It wants to restart to finish an update
  - I pressed later and now I can’t find the update
  - A message keeps asking me to install an update
  - Install the latest phone update
counterexampleQueries:
  - Update my address with the bank
  - Undo the last update
  - Update my computer
  - Renew my phone contract
  - My phone will not charge
  - Which phone should I buy
  - Make an iCloud backup
  - Update the maps on my sat nav
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://technextportal.com.br/news/como-saber-se-meu-celular-vai-receber-atualizacao-do-android-16
steps:
  - text: Find “Settings” among your apps and tap it.
    altText: Its picture is a cog, like a wheel with teeth. If it is not on your home screen, slide a finger up to show all your apps.
    imageAlt: An Android screen full of apps. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Move to the end of the list and tap “System”. If it is not there, tap “About phone”.
    altText: Rest a finger on the list and slide it upwards to see more. Different makes keep updates under different names. If one has no row about updates, try the other.
    imageAlt: The Settings list. “System” is marked, near the end.
    branch:
      label: My phone is a Samsung
      guide: samsung-update-phone
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7716, w: 0.9384, h: 0.0853 }
  - text: Tap “Software update” or “System update”, whichever you see.
    altText: Software is what makes the phone work. Touching this row only shows whether there is something new. Nothing is installed yet.
    imageAlt: The System screen. The “Software update” row is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5134, w: 0.9384, h: 0.0853 }
  - text: Tap “Check for updates”.
    altText: Your phone asks its maker whether there is anything new. This can take a minute, and there is no need to press again.
    imageAlt: The update screen. The “Check for updates” button is marked.
    branch:
      label: Mine says “Restart now”
      stepIndex: 6
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5358, w: 0.9384, h: 0.0687 }
  - text: An update cannot be undone. When you are ready, tap “Download and install”.
    altText: Plug in the charger and stay near your Wi-Fi. You can use the phone while the update arrives. Your photos, messages and apps should stay as they are.
    imageAlt: The update screen, offering an update. “Download and install” is marked.
    branch:
      label: Mine is up to date
      stepIndex: 7
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4815, w: 0.9384, h: 0.0687 }
  - text: Wait for “Restart now”, then tap it. The screen will go dark for a while, so leave the phone alone.
    altText: The screen goes dark for a while, which is normal. Do not switch the phone off. Unlock it as usual afterwards, and Tapalong will have kept your place.
    imageAlt: The update screen, with a full progress bar. “Restart now” is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0687 }
  - text: Look at the update screen again. Check that it says your phone is up to date.
    altText: Go to “Settings” and follow the same rows as before. If it says up to date, there is nothing more to do. If it offers another update, install that the same way.
    imageAlt: The update screen. An example message that the phone is up to date is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3244, w: 0.9384, h: 0.1187 }
