formatVersion: 1
title: Freeze a lost card
organisation: lloyds-bank
platform: any
section: Your card
sortOrder: 30
icon: snow-outline
targetApp: lloyds-bank
minutes: 4
summary: Pause your card while you look for it.
warningText: Card stolen, or payments you did not make? Ring Lloyds now on 0800 096 9779. A freeze is not enough.
helpText: Ring the Lloyds lost card line, day or night. A branch can help too.
helpPhoneNumber: '0800 096 9779'
prerequisites:
  - The Lloyds app, and your usual way to log on
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: The freeze lasts while the switches are on. If you find your card, turn them off. If it stays lost, ring Lloyds on 0800 096 9779 to report it.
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
  - How do I freeze my Lloyds card
  - Lloyds card missing
  - I dropped my card somewhere in town
  - How do I put a stop on a lost card
  - The machine swallowed my card and I want it made safe
  - I have misplaced my wallet
  - I’ve lost my card
  - The restaurant rang to say I left my card behind
counterexampleQueries:
  - My railcard has gone missing
  - How do I activate my new bank card
  - Raise my credit limit
  - Contactless has stopped working on my card
sourceReferences:
  - https://lloydsbank.com/online-banking/card-and-pin-services/card-freezes.html?WT.ac=common%252Fpromotion%252Fr1pr%252Fnwft%252Ftil%252Fs%252Frl%252Fcardfreeze
  - https://www.lloydsbank.com/online-banking/card-and-pin-services/card-freezes.html?WT.ac=hub/guides/freeze-cards
  - https://lloydsbank.com/online-banking/benefits-online-banking/card-and-pin-services/card-freezes.html
steps:
  - text: Open the Lloyds app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Lloyds app. If you have never used it, ask Lloyds to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Manage Card” at the bottom right.
    altText: A row of small pictures runs along the bottom edge, each with words. Touch the last one, which is about your card. This changes nothing yet.
    imageAlt: The Lloyds home screen. “Manage Card” is marked, at the right of the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.6967, y: 0.8991, w: 0.2592, h: 0.0724 }
  - text: Tap “Card freezes and limits”.
    altText: Look down the list for the row about freezes, and touch it once. A freeze pauses your card. You can undo it later.
    imageAlt: A debit card above a list of choices. The row “Card freezes and limits” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
  - text: Find the card that is missing. Check its last four numbers.
    altText: If you have several cards, slide your finger across or up the screen to see the others. Compare their numbers with the cards you still have. Stop at the one you cannot find.
    imageAlt: A screen with two bank cards. The top one, a debit card, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0794, y: 0.1892, w: 0.841, h: 0.2417 }
  - text: Turn on “Freeze card”, if you have that switch. Leave the gambling switch alone, as it takes two days to undo.
    altText: This one switch pauses the whole card, but not every card has it. It is a small oval with a circle inside. Touch it once, unless it is already on.
    imageAlt: The freezes screen. The row “Freeze card”, under the card, is marked. Its switch is off.
    branch: { label: I turned it on, stepIndex: 7 }
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
  - text: No “Freeze card”? Turn on “Abroad”, “Online and remote”, “In person” and “Contactless” instead.
    altText: Each switch is a small oval with a circle inside. One touch slides the circle across and freezes that kind of payment. Leave any that is already on.
    imageAlt: The freezes screen, with every switch off. Four rows are marked, from “Abroad” down to “Contactless”.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.2654 }
  - text: Check that the freeze is on. Without “Freeze card”, your card still works at UK cash machines, so ring Lloyds.
    altText: A switch is on when its circle is on the right. There is nothing more to touch. The Lloyds lost card line is 0800 096 9779.
    imageAlt: The freezes screen. The row “Freeze card” is marked, and its switch is now on.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
