formatVersion: 1
title: Freeze a lost card
organisation: barclays
platform: any
section: Your card
sortOrder: 30
icon: snow-outline
targetApp: barclays
minutes: 3
summary: Pause your card while you look for it.
warningText: Card stolen, or payments you did not make? Ring Barclays now, on the number on your statement. A freeze is not enough.
helpText: Ring Barclays on the number on your statement, or go to a branch. If you suspect a scam, ring 159 and ask for Barclays. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Barclays app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your card is frozen while the switch says “On”. If you find it, turn the switch off. If it stays lost, go back one screen and tap “Report damaged, lost or stolen”.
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
  - I have lost my Barclays card
  - Can I pause my card in the Barclays app
  - I can’t find my bank card
  - lost debit card
  - I have lost my purse with all my bank cards
  - Can I block my card until I find it
  - turn my bank card off
  - I may have left my bank card at my daughter’s
  - Put a temporary stop on my card
counterexampleQueries:
  - My phone screen has frozen
  - My PIN is blocked after three tries
  - I have lost my supermarket loyalty card
  - Pay off what I owe on a credit card
  - My phone is lost
sourceReferences:
  - https://barclays.co.uk/help/contact-us/lost-and-stolen-debit-card
  - https://www.barclays.co.uk/help/cards/debit-card/lost-stolen/
  - https://www.barclays.co.uk/current-accounts/debit-cards/card-management/
  - https://www.barclays.co.uk/security/fraud-prevention-features/
steps:
  - text: Open the Barclays app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Barclays app. If you have never used it, ask Barclays to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Your cards”.
    altText: Look on the first screen after you log in, near your balance. It may just say “Cards”, or be under “Quick links”. Touch it once to see your cards.
    imageAlt: The Barclays home screen. “Your cards” is marked, on the right below the balance.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.6529, y: 0.3181, w: 0.2854, h: 0.1095 }
  - text: Tap the card that is missing.
    altText: Each card has its own picture. Check the last four numbers against any cards you still have. Touch the one you cannot find.
    imageAlt: A screen with two bank cards. The top one, a debit card, is marked.
    branch: { label: I have only one card, stepIndex: 4 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0794, y: 0.1892, w: 0.841, h: 0.2417 }
  - text: Tap “Temporary freeze”. You can undo this later.
    altText: Look for the words “Temporary freeze” and touch them once, lightly. A freeze pauses your card. It does not cancel it.
    imageAlt: A debit card above three choices. The row “Temporary freeze” is marked.
    branch: { label: My card was stolen, guide: barclays-report-lost-card }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
  - text: Tap the switch so that it changes from “Off” to “On”. If it already says “On”, leave it.
    altText: The switch is a small oval with a circle inside. “On” means that the freeze is on. Your card then stops working in shops, online and at cash machines.
    imageAlt: The freeze screen, with the card above a switch. The row with the switch is marked, and says “Off”.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
