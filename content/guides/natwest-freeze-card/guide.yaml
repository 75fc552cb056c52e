formatVersion: 1
title: Freeze a lost card
organisation: natwest
platform: any
section: Your card
sortOrder: 30
icon: snow-outline
targetApp: natwest
minutes: 3
summary: Pause your card while you look for it.
warningText: Card stolen, or payments you did not make? Ring NatWest now, on 0370 600 0459 for a debit card. A freeze is not enough.
helpText: For a debit card, ring NatWest’s lost card line. For a credit card, ring the number on your statement. A branch can help too.
helpPhoneNumber: '0370 600 0459'
prerequisites:
  - The NatWest app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: The screen should now show that your card is frozen. If you find it, undo the freeze in the same place. If it stays lost, tap “Report lost or damaged”.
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
  - freeze NatWest card
  - I have hunted high and low for my NatWest card
  - I think I left my debit card in the shop
  - temporary card lock
  - I walked off and left my card in the cashpoint
  - Put a hold on my card for now
  - My card has turned up so how do I unlock it
  - Where is the freeze button for my card
counterexampleQueries:
  - I can’t find my library card
  - My SIM card is locked
  - I have lost my glasses
  - I have lost my hearing aid
sourceReferences:
  - https://personal.natwest.com/support-centre/help-with-your-card/card-functionality/how-do-i-report-a-lost-stolen-or-damaged-debit-card-and-order-a-replacement.html
  - https://ulsterbank.co.uk/support-centre/banking-from-home/how-to-use-the-mobile-app/what-are-the-different-types-of-debit-card-transactions-i-can-controlfreeze-using-my-app.html
steps:
  - text: Open the NatWest app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the NatWest app. If you have never used it, ask NatWest to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that your card belongs to.
    altText: Each account has its own box showing a balance. Your card usually belongs to your everyday current account. Touch anywhere in that box.
    imageAlt: The NatWest home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “Manage my card”.
    altText: Look down the list of choices for this account. The words may go on to mention Apple Pay or Google Pay. Touching them changes nothing.
    imageAlt: An account with a list of choices below it. The row “Manage my card” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4318, w: 0.9384, h: 0.0734 }
  - text: Tap “Freeze Card”. You can undo this later.
    altText: It may say “Lock Card” instead, or have a switch to turn on. Touch it once. This pauses your card straight away, and does not cancel it.
    imageAlt: A debit card above a list of choices. The first row, “Freeze Card”, is marked.
    branch: { label: It is gone for good, guide: natwest-report-lost-card }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
