formatVersion: 1
title: Report a lost or stolen card
organisation: natwest
platform: any
section: Your card
sortOrder: 31
icon: alert-circle-outline
targetApp: natwest
minutes: 5
summary: Tell your bank that your card has gone, so that it is cancelled.
warningText: Stolen, or might someone know your PIN? Ring NatWest now on 0370 600 0459 instead. These steps cancel a lost card for good.
helpText: For a debit card, ring NatWest’s lost card line. For a credit card, ring the number on your statement. A branch can help too.
helpPhoneNumber: '0370 600 0459'
prerequisites:
  - The NatWest app, and your usual way to log in
  - A debit card. Credit cards have different steps
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: The app should say that your card is reported. If it does not, ring NatWest now. When the new card comes, give its details to any company that you pay regularly by card.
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
  - I need NatWest to replace my lost card
  - NatWest debit card stolen
  - My handbag was taken and my cards were inside
  - Do I need to cancel my card if I have lost it
  - I think a stranger took my card at the till
  - I need a replacement for the card I lost
  - We were burgled and my bank cards are missing
  - Stop my debit card for good
  - order a new debit card
  - My wallet was stolen on the train
  - My debit card has been stolen
counterexampleQueries:
  - Report a stolen car
  - Cancel a card payment I made by mistake
  - Replace my SIM card
  - When will the bank send my next card
  - My store card is missing
sourceReferences:
  - https://personal.natwest.com/support-centre/help-with-your-card/card-functionality/how-do-i-report-a-lost-stolen-or-damaged-debit-card-and-order-a-replacement.html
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
    branch: { label: My card is already showing, stepIndex: 4 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “Manage my card”.
    altText: Look down the list of choices for this account. The words may go on to mention Apple Pay or Google Pay. Touching them changes nothing.
    imageAlt: An account with a list of choices below it. The row “Manage my card” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4318, w: 0.9384, h: 0.0734 }
  - text: Tap “Report lost or damaged”.
    altText: Look down the choices near the picture of your card. Touch the row that starts with “Report”. NatWest then asks what has happened.
    imageAlt: A debit card above a list of choices. The row “Report lost or damaged” is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4573, w: 0.9384, h: 0.0734 }
  - text: Ring 0370 600 0459 instead if the card was stolen, or someone may know your PIN. Otherwise, tap “Lost”.
    altText: The app is only for a card that is lost or damaged. That number is for debit cards. Touching “Lost” opens a short form.
    imageAlt: A question about what happened, with two answers. The first, “Lost”, is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4428, w: 0.9384, h: 0.0734 }
  - text: Fill in the form and check it, as you cannot undo this. Then tap the button that sends it.
    altText: The questions and the button may differ from the picture. Keep going until NatWest says that the card is reported. The old card will not work again, even if you find it.
    imageAlt: An example form about the lost card. Its question, and the button below it, are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3777, w: 0.9384, h: 0.177 }
