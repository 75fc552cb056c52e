formatVersion: 1
title: Report a lost or stolen card
organisation: santander
platform: any
section: Your card
sortOrder: 31
icon: alert-circle-outline
targetApp: santander
minutes: 5
summary: Tell your bank that your card has gone, so that it is cancelled.
warningText: Has someone used your card? Ring Santander now, on the number on your statement. These steps cancel the card for good.
helpText: Ring Santander on the number on your statement, or go to a branch. If you suspect a scam, ring 159 and ask for Santander. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Santander app, and your usual way to log on
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your card is stopped, and Santander will post a new one. Look through your recent payments, and ring Santander about any that you did not make.
keywords:
  - stolen card
  - lost card
  - cancel card
  - replace card
  - debit card
  - bank card
  - purse
  - wallet
exampleQueries:
  - I have lost my Santander card
  - Someone has stolen my Santander debit card
  - stolen bank card
  - I am frightened somebody is using my debit card
  - My card was taken while I was out
  - How do I tell the bank my card has gone
  - My purse has been nicked
  - I have lost my card for good and need another
  - I have been robbed of my cards
  - My card is gone for good and I need it stopped and replaced
  - Someone has taken my card
counterexampleQueries:
  - I need to replace my lost bus pass
  - I want to apply for a credit card
  - Send a birthday card
  - My bank card is cracked and worn out
  - Change the name on my card
sourceReferences:
  - https://www.santander.co.uk/mobiledemo/report-lost-or-stolen-cards
  - https://www.santander.co.uk/business/support/ways-to-bank/mobile-banking/mobiledemo/report-lost-stolen-or-damaged-cards/
steps:
  - text: Open the Santander app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Santander app. If you have never used it, ask Santander to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “More” at the bottom right.
    altText: A row of small pictures runs along the bottom edge, each with a word. Touch the last one. If that row has “Cards”, touch that instead.
    imageAlt: The Santander home screen. “More” is marked, at the right of the bar along the bottom.
    branch: { label: I see “Cards” there, stepIndex: 3 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.7699, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap “Cards”.
    altText: Look down the list for the word and touch it once. In some versions it is in the row along the bottom edge. Your cards then appear.
    imageAlt: A menu of choices. The row “Cards” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2037, w: 0.9384, h: 0.0734 }
  - text: Find the missing card. Tap “Report as lost, stolen or damaged”.
    altText: Check the last four numbers against any cards you still have. Use the words that belong to the one you cannot find. Some versions say “Report card”.
    imageAlt: A debit card above a list of choices. The row “Report as lost, stolen or damaged” is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.091 }
  - text: Choose “I’ve lost this card” or “This card has been stolen”. Then tap “Continue”.
    altText: Touch the answer that fits what happened. If you think that somebody took the card, choose stolen. The button under the answers takes you on.
    imageAlt: Three answers about what happened to the card. They are marked, with the “Continue” button below them.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.298, w: 0.9384, h: 0.2488 }
  - text: Choose whether to keep your PIN or have a new one. Ask for a new one if anyone might know it.
    altText: Your PIN is the four numbers that you use in shops and at cash machines. If it was written down near the card, have a new one. Never tell it to anyone.
    imageAlt: An example question about the PIN for the new card. Its two answers are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.298, w: 0.9384, h: 0.1113 }
  - text: Check your address, and ring Santander if it is wrong. To stop your card for good, tap “Yes”.
    altText: Santander posts your new card to the address on this screen. The button that agrees may have other words. The old card will not work again, even if you find it.
    imageAlt: A home address, with a question asking if it is right. The “Yes” button below it is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3978, w: 0.9384, h: 0.0687 }
