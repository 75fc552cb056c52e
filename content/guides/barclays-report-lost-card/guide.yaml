formatVersion: 1
title: Report a lost or stolen card
organisation: barclays
platform: any
section: Your card
sortOrder: 31
icon: alert-circle-outline
targetApp: barclays
minutes: 5
summary: Tell your bank that your card has gone, so that it is cancelled.
warningText: Has someone used your card? Ring Barclays now, on the number on your statement. These steps cancel the card for good.
helpText: Ring Barclays on the number on your statement, or go to a branch. If you suspect a scam, ring 159 and ask for Barclays. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Barclays app, and your usual way to log in
  - Roughly where and when the card went missing
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: The app should say that your card is reported. If it does not, ring Barclays now. Look through your recent payments, and tell Barclays about any that you did not make.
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
  - My bag was snatched with my Barclays card in it
  - cancel Barclays debit card
  - Somebody has pinched my wallet
  - What should I do if my debit card is stolen
  - Somebody has taken my card from my bag
  - cancel my bank card
  - I was mugged and they got my purse
  - I froze my card last week and still haven’t found it
  - My card went down the drain and I can’t get it back
  - I think I threw my bank card out with the rubbish
  - A thief had my purse with my cards in it
  - report my bank card stolen
counterexampleQueries:
  - My phone has been stolen
  - Someone has taken my Blue Badge
  - Report a burglary to the police
  - My card is about to expire
  - My debit card runs out at the end of the month
  - My bin has been stolen
sourceReferences:
  - https://barclays.co.uk/help/contact-us/lost-and-stolen-debit-card
  - https://www.barclays.co.uk/help/cards/debit-card/lost-stolen/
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
    branch: { label: My card is already showing, stepIndex: 4 }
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
  - text: Tap “Report damaged, lost or stolen”.
    altText: Look down the choices near the picture of your card. Touch the row that starts with “Report”. Barclays then asks you some questions.
    imageAlt: A debit card above three choices. The row “Report damaged, lost or stolen” is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4573, w: 0.9384, h: 0.0734 }
  - text: Choose whether your card was lost or stolen.
    altText: Touch the answer that fits what happened. If you think that somebody took the card, choose stolen. You may need to touch a button to move on.
    imageAlt: An example question about what happened to the card. Its three answers are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.298, w: 0.9384, h: 0.1682 }
  - text: Answer the questions about where and when it went missing.
    altText: Barclays asks for the country, town, place, date and time. Touch each box to fill it in. Your best guess will do.
    imageAlt: An example form. Boxes for the town, date and time are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3065, w: 0.9384, h: 0.2048 }
  - text: Answer whether anyone else knows your PIN. Do not type the PIN itself.
    altText: Your PIN is the four numbers that you use in shops and at cash machines. Someone may know it if it was written down near the card. Then touch the button to go on.
    imageAlt: An example form. A question about the PIN is marked, with a button below it.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5232, w: 0.9384, h: 0.177 }
  - text: Check that it is the right card, as you cannot undo this. Then tap the button that sends your report.
    altText: The button’s words may differ from the picture. Read each screen and keep going until Barclays says that the card is reported. If you cannot get that far, ring Barclays now.
    imageAlt: An example summary of the report, naming the card. The button below it is marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4573, w: 0.9384, h: 0.0687 }
