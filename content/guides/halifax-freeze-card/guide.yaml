formatVersion: 1
title: Freeze a lost card
organisation: halifax
platform: any
section: Your card
sortOrder: 30
icon: snow-outline
targetApp: halifax
minutes: 4
summary: Pause your card while you look for it.
warningText: Card stolen, or payments you did not make? Ring Halifax now, on the number on your statement. A freeze is not enough.
helpText: Ring Halifax on the number on your statement, or go to a branch. If you suspect a scam, ring 159 and ask for Halifax. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Halifax app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Those payments are frozen while the switches are on. If you find your card, turn them off. If it stays lost, ring Halifax on the number on your statement to report it.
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
  - Stop my Halifax card being used
  - I am with the Halifax and have mislaid my card
  - Can I put my card on hold until it turns up
  - How do I unfreeze my card
  - I can’t think where I put my bank card
  - It is probably in my other coat but I want the card stopped for now
  - My credit card isn’t where I usually keep it
  - cant find debit card
  - Put a temporary stop on my card until it turns up
counterexampleQueries:
  - The bank has frozen my account
  - My pipes have frozen
  - Pay my credit card bill
  - The card reader from the bank has stopped working
  - I have lost my railcard
sourceReferences:
  - https://www.halifax.co.uk/aboutonline/download-apps/card-freezes.html
  - https://www.halifax.co.uk/aboutonline/download-apps/card-freezes/?WT.ac=common/promotion/r2pr/serv/ban/s/rl/HxCrdCntlB
steps:
  - text: Open the Halifax app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Halifax app. If you have never used it, ask Halifax to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Manage card” at the bottom right.
    altText: A row of small pictures runs along the bottom edge, each with words. Touch the last one. In older versions, touch “More”, then “Card Management”.
    imageAlt: The Halifax home screen. “Manage card” is marked, at the right of the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.701, y: 0.8991, w: 0.2543, h: 0.0724 }
  - text: Tap “Card Freezes”. A frozen debit card may still work at UK cash machines. Ring Halifax if anyone might know your PIN.
    altText: Look down the list for the row about freezes, which may mention limits too. A freeze pauses some kinds of payment. You can undo it later.
    imageAlt: A debit card above a list of choices. The row “Card Freezes” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
  - text: Find the card that is missing. Check its last four numbers.
    altText: If you have several cards, slide your finger across or up the screen to see the others. Compare their numbers with the cards you still have. Stop at the one you cannot find.
    imageAlt: A screen with two bank cards. The top one, a debit card, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0794, y: 0.1892, w: 0.841, h: 0.2417 }
  - text: Turn on “Abroad”, “Online and remote”, “In person” and contactless. Leave gambling alone. It takes days to undo.
    altText: Each switch is a small oval, and one touch freezes that kind of payment. Leave any that is already on. A credit card also has one switch that freezes the whole card.
    imageAlt: The freezes screen, with every switch off. Four rows are marked, from “Abroad” down to contactless.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.2654 }
