formatVersion: 1
title: Cancel a Direct Debit
organisation: royal-bank-of-scotland
platform: any
section: Paying
sortOrder: 22
icon: close-circle-outline
targetApp: royal-bank-of-scotland
minutes: 4
summary: Stop a company taking regular payments from your account.
warningText: Tell the company first. You may still owe them money, and cancelling can end a service or your insurance.
helpText: Ring the Royal Bank on the number on the back of your card, or ask in a branch. They can also help with a regular card payment that is not listed.
prerequisites:
  - The Royal Bank app, and your usual way to log in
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
  - Stop an RBS direct debit
  - End a monthly payment from my Royal Bank of Scotland account
  - I want to stop paying for a magazine
  - I no longer want to give to this charity each month
  - cancel direct debit
  - stop automatic payments
  - How do I delete an old direct debit
  - I have switched energy supplier and need to cancel the old direct debit
  - I am paying every month for a warranty on something I no longer own
  - I can’t keep up the donation that goes out of my bank
counterexampleQueries:
  - Change the date of my direct debit
  - Get a refund from a shop
  - My direct debit bounced
  - Create a direct debit
  - Change the amount of my direct debit
  - Cancel my television package
sourceReferences:
  - https://personal.rbs.co.uk/personal/ways-to-bank/viewing-and-cancelling-a-direct-debit/viewing-and-cancelling-a-direct-debit-mobile.html
steps:
  - text: Open the Royal Bank app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Royal Bank app. If you have never used it, ask the Royal Bank to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that the Direct Debit is paid from.
    altText: Each account has its own box showing a balance. Direct Debits usually come from your current account. Touch anywhere in that box.
    imageAlt: The Royal Bank home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “Direct Debits”.
    altText: Touch those words once to see the companies that collect money from you. Nothing is cancelled yet.
    imageAlt: An account with a list of choices below it. The row “Direct Debits” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4958, w: 0.9384, h: 0.0734 }
  - text: Tap the company that you want to stop paying. Not listed? It may be paid by card, so ring the company or the Royal Bank.
    altText: Each row is one company, and you can slide the list up to see more. A new Direct Debit may only appear after its first payment. Touching a row cancels nothing yet.
    imageAlt: A list of Direct Debits with amounts. One company is marked as an example.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2677, w: 0.9384, h: 0.0891 }
  - text: Check the name, as you may not be able to undo this. You may still owe them money. To go ahead, tap the cancel button at the bottom.
    altText: The button may say “Cancel Direct debit”, and you may be asked if you are sure. To start paying again, you would need to contact the company.
    imageAlt: The details of one Direct Debit. The company’s name is marked, with the button that cancels it at the bottom.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
