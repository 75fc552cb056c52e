formatVersion: 1
title: Freeze a lost card
organisation: royal-bank-of-scotland
platform: any
section: Your card
sortOrder: 30
icon: snow-outline
targetApp: royal-bank-of-scotland
minutes: 3
summary: Pause your card while you look for it.
warningText: Card stolen, or payments you did not make? Ring the Royal Bank now on 0370 600 0459. A freeze is not enough.
helpText: Ring the Royal Bank lost card line, day or night. A branch can help too.
helpPhoneNumber: '0370 600 0459'
prerequisites:
  - The Royal Bank app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: The screen should now show that your card is locked. If you find it, unlock it in the same place. If it stays lost, report it on that screen or ring 0370 600 0459.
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
  - lock my RBS card
  - My Royal Bank of Scotland card has gone astray
  - How do I stop someone spending on my card
  - Can I temporarily block my bank card
  - Whoever finds my contactless card could spend my money
  - My card is somewhere in the house but I can’t lay my hands on it
  - suspend my debit card for a day or two
  - I have turned the house upside down looking for my cash card
counterexampleQueries:
  - I have lost my phone
  - I have lost my house keys
  - My Nectar or Boots card has gone
  - Can I freeze leftovers
sourceReferences:
  - https://www.rbs.co.uk/banking-with-royal-bank-of-scotland/how-to/report-lost-and-stolen-cards.html
steps:
  - text: Open the Royal Bank app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Royal Bank app. If you have never used it, ask the Royal Bank to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that your card belongs to.
    altText: Each account has its own box showing a balance. Your card usually belongs to your everyday current account. Touch anywhere in that box.
    imageAlt: The Royal Bank home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “Manage my card”.
    altText: Look down the list of choices for this account. The words may go on to mention Apple Pay or Google Pay. Touching them changes nothing.
    imageAlt: An account with a list of choices below it. The row “Manage my card” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4318, w: 0.9384, h: 0.0734 }
  - text: Tap “Lock Card”. You can undo this later.
    altText: It may say “Freeze Card” instead, or have a switch to turn on. Touch it once. Locking pauses your card, and does not cancel it.
    imageAlt: A debit card above a list of choices. The first row, “Lock Card”, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
