formatVersion: 1
title: Cancel a Direct Debit
organisation: nationwide
platform: any
section: Paying
sortOrder: 22
icon: close-circle-outline
targetApp: nationwide
minutes: 4
summary: Stop a company taking regular payments from your account.
warningText: Tell the company first. You may still owe them money, and cancelling can end a service or your insurance.
helpText: Ring Nationwide on the number on the back of your card, or ask in a branch. They can also help with a regular card payment that is not listed.
prerequisites:
  - The Nationwide app, and your usual way to log in
  - The name of the company, and which account pays it
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Look at your Direct Debits again to check that it has stopped. A payment that is nearly due may still be taken. Tell the company, if you have not yet.
keywords:
  - Direct Debit
  - cancel payment
  - stop payment
  - regular payment
  - monthly payment
  - subscription
  - membership
  - stop paying
exampleQueries:
  - Cancel a direct debit with Nationwide
  - Stop a company collecting from my Nationwide account
  - How do I stop a monthly payment
  - I changed insurer and the old one is still being paid
  - stop regular payment
  - Can I stop a direct debit myself
  - Can I cancel a recurring payment from my bank
  - I am still being charged for Sky after leaving them
  - I want to cancel my monthly lottery payment
  - I want to cancel before they take the next payment
counterexampleQueries:
  - Cancel a standing order
  - Cancel my debit card
  - Cancel a transfer that I have just sent
  - Start paying by direct debit
  - Arrange a direct debit
  - Move my direct debits to a new bank
sourceReferences:
  - https://www.nationwide.co.uk/help/payments/regular-payments/direct-debit-cancel
steps:
  - text: Open the Nationwide app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Nationwide app. If you have never used it, ask Nationwide to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that the Direct Debit is paid from.
    altText: Each account has its own box showing a balance. Direct Debits usually come from your current account. Touch anywhere in that box.
    imageAlt: The Nationwide home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “More” at the bottom of the screen.
    altText: A row of small pictures runs along the bottom edge, each with a word. “More” opens a list of choices for this account. In newer versions, try “Payments” instead.
    imageAlt: An account with its payments. “More” is marked, at the right of the bar along the bottom.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.7596, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap “View and cancel payments”.
    altText: Touch those words once to see the payments that go out regularly. Nothing is cancelled yet.
    imageAlt: A list of choices for the account. The row “View and cancel payments” is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3678, w: 0.9384, h: 0.0734 }
  - text: Find the company, and tap it if you see no cancel button. Not listed? It may be paid by card, so ring the company or Nationwide.
    altText: Each row is one company, and you can slide the list up to see more. Touching its name shows the details, and cancels nothing yet.
    imageAlt: A list of Direct Debits with amounts. One company is marked as an example.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2677, w: 0.9384, h: 0.0891 }
  - text: Check the name, as you may not be able to undo this. You may still owe them money. To go ahead, tap “Cancel this Direct Debit”.
    altText: Touch the words once, and say yes if you are asked whether you are sure. To start paying again, you would need to contact the company.
    imageAlt: The details of one Direct Debit. The company’s name is marked, with “Cancel this Direct Debit” below it.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
