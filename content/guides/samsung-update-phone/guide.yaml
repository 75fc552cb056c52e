formatVersion: 1
title: Update your phone
organisation: samsung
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
  - A Samsung phone
  - Wi-Fi, and the charger or a battery at least half full
prerequisiteGuides:
  - samsung-join-wifi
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
  - Samsung software update
  - Get the latest One UI
  - How do I get the latest version
  - The bank app says my phone’s software is too old
  - There is a red number on my Settings
  - I have not updated it since I bought it
  - How do I upgrade the software
  - Where do I find updates for the phone itself
  - How long does a phone update take
  - The NHS App says my version is no longer supported
  - bring my phone up to date
  - download the new system
  - There is a red 1 on Settings
counterexampleQueries:
  - Update my phone number at the surgery
  - Stop automatic updates
  - Get an update on my prescription
  - Back up my photos
  - My phone is running slowly
  - Update my will
  - What is the latest news
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Slide a finger up your home screen to see all your apps. Tap “Settings”.
    altText: Start from the middle of the screen, not its edge. Then look for a white cog, like a wheel with teeth. Slide sideways if it is on another page.
    imageAlt: The Samsung Apps screen. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.2596, w: 0.2384, h: 0.1198 }
  - text: Move to the end of the list and tap “Software update”.
    altText: Rest a finger on the list and slide it upwards to see more. Keep going until it stops. The row is just above “About phone”.
    imageAlt: The end of the Settings list. “Software update” is marked, above About phone.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.6801, w: 0.9487, h: 0.0879 }
  - text: Tap “Download and install”. Stay on Wi-Fi, as mobile data can cost money.
    altText: Your phone looks for an update and fetches it. This can take several minutes. You can use the phone while you wait.
    imageAlt: The Software update screen. “Download and install” is marked, at the top.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.1208, w: 0.9487, h: 0.0879 }
  - text: This cannot be undone, and the phone will go dark for a while. Wait for “Install now”, then tap it.
    altText: Choose a time when you are not waiting for a call, and plug in the charger. Your photos, messages and apps should stay as they are. “Schedule install” lets you pick a later time.
    imageAlt: A screen headed Update ready to install. The blue “Install now” button at the bottom is marked.
    branch:
      label: Mine is up to date
      stepIndex: 6
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8554, w: 0.9384, h: 0.0687 }
  - text: Wait until your usual lock screen comes back. The phone may restart more than once.
    altText: The screen goes dark, and a bar slowly fills. Do not press any buttons. Tapalong keeps your place until you come back.
    imageAlt: A black screen during the update. The progress bar is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.1076, y: 0.5282, w: 0.7846, h: 0.0545 }
  - text: Check by tapping “Download and install” again. Look for the words “Your software is up to date.”
    altText: Go to “Settings” and follow the same rows as before. If it says up to date, there is nothing more to do. If it offers another update, install that the same way.
    imageAlt: The Software update screen. The message that the software is up to date is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.1872, w: 0.9487, h: 0.1187 }
