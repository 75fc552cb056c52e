formatVersion: 1
title: Freeze a lost card
organisation: co-operative-bank
platform: any
section: Your card
sortOrder: 30
icon: snow-outline
targetApp: co-operative-bank
minutes: 3
summary: Pause your card while you look for it.
warningText: Card stolen, or payments you did not make? Ring the Co-operative Bank now on 0345 600 6000. A freeze is not enough.
helpText: Ring the Co-operative Bank about a lost card, day or night. Call charges apply. A branch can help too.
helpPhoneNumber: '0345 600 6000'
prerequisites:
  - The Co-op Bank app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your card is frozen while the switch is on. If you find it, turn the switch off. If it stays lost, ring the bank on 0345 600 6000 to report it.
keywords:
  - lost card
  - missing card
  - block card
  - lock card
  - debit card
  - bank card
  - mislaid
  - unfreeze
exampleQueries:
  - I want to lock my Co-op bank card for now
  - freeze Co-operative Bank card
  - I found my card again and want to switch it back on
  - I got home from shopping and my card was gone
  - I left my card on the bus
  - I don’t want to cancel my card, only pause it
  - Make my card safe while I search for it
  - I last had my card at the supermarket till
  - Switch my card off until I find it
counterexampleQueries:
  - My card was declined in the shop
  - Add my bank card to my phone’s wallet
  - Change my contactless limit
  - Ask for an accessible card with large print or raised dots
  - My bank card has expired
sourceReferences:
  - https://www.co-operativebank.co.uk/help-and-support/card-support/lost-stolen-damaged/
steps:
  - text: Open the Co-op Bank app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Co-op Bank app. If you have never used it, ask the Co-operative Bank to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Card”.
    altText: Look on the first screen after you log in, and try the row along the bottom edge. Touch the word once. This changes nothing yet.
    imageAlt: The Co-operative Bank home screen. “Card” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5653, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap the card that is missing.
    altText: Each card has its own picture. Check the last four numbers against any cards you still have. Touch the one you cannot find.
    imageAlt: A screen with two bank cards. The top one, a debit card, is marked.
    branch: { label: My card is already showing, stepIndex: 4 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0794, y: 0.1892, w: 0.841, h: 0.2417 }
  - text: Tap the freeze switch to turn it on. If it is already on, leave it.
    altText: The switch is a small oval with a circle inside. One touch slides the circle across and pauses your card. You can undo this later.
    imageAlt: A debit card above two choices. The row with the freeze switch is marked. The switch is off.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
