formatVersion: 1
title: Freeze a lost card
organisation: hsbc-uk
platform: any
section: Your card
sortOrder: 30
icon: snow-outline
targetApp: hsbc-uk
minutes: 3
summary: Pause your card while you look for it.
warningText: Card stolen, or payments you did not make? Ring HSBC now on 0800 085 2401. A freeze is not enough.
helpText: Ring the HSBC lost card line, day or night. A branch can help too.
helpPhoneNumber: '0800 085 2401'
prerequisites:
  - The HSBC UK app, and your usual way to log on
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your card is frozen if the app now offers “Unfreeze card”. Tap that if you find it. If it stays lost, tap “More”, then “Report a card issue”.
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
  - My HSBC credit card is not in my wallet
  - How do I unblock my HSBC card now it has turned up
  - My purse has gone missing with my card in it
  - block my card
  - My Visa card must have fallen out of my pocket
  - I have mislaid my debit card
  - I left my handbag at the cafe with my cards in it
  - stop my card working for a bit
  - I can’t lay my hands on my debit card
counterexampleQueries:
  - I have lost my bus pass
  - I have lost my driving licence
  - Use my card on holiday abroad
  - I have mislaid my mobile
sourceReferences:
  - https://servicing.hsbc.co.uk/help/card-support/lost-or-stolen
  - https://www.hsbc.co.uk/help/card-support/block-unblock/
steps:
  - text: Open the HSBC UK app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the HSBC UK app. If you have never used it, ask HSBC to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Cards” at the top of the screen.
    altText: Look above your list of accounts and touch the word once. If it is missing, touch your account, then “View more”, then “Manage cards”.
    imageAlt: The HSBC home screen. “Cards” is marked, at the top above the accounts.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3572, y: 0.154, w: 0.2854, h: 0.1095 }
  - text: Slide the cards sideways until you see the missing one. Tap it.
    altText: Put a finger on the card picture and move it left, like turning a page. Each slide shows another card. Stop at the one you cannot find and touch it.
    imageAlt: A debit card, with the edge of a second card to its right. The card and an arrow pointing left are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1892, w: 0.9384, h: 0.3163 }
  - text: Tap “Freeze card”. You can undo this later.
    altText: Look near the picture of your card and touch the words once. Some versions show a switch instead. Freezing pauses the card and does not cancel it.
    imageAlt: A debit card with round buttons below it. “Freeze card” is marked, on the left.
    branch: { label: My card was stolen, guide: hsbc-report-lost-card }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0615, y: 0.4075, w: 0.2854, h: 0.1095 }
