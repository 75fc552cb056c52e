formatVersion: 1
title: Cancel a Direct Debit
organisation: tsb
platform: any
section: Paying
sortOrder: 22
icon: close-circle-outline
targetApp: tsb
minutes: 4
summary: Stop a company taking regular payments from your account.
warningText: Tell the company first. You may still owe them money, and cancelling can end a service or your insurance.
helpText: Ring TSB on the number on the back of your card, or ask in a branch. They can also help with a regular card payment that is not listed.
prerequisites:
  - The TSB app, and your TSB password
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
  - TSB cancel direct debit
  - Stop a regular payment in the TSB app
  - Money goes out every month for something I don’t use
  - Where can I see what comes out of my bank regularly
  - cancel subscription payment
  - How do I stop a company taking payments from my account
  - How do I stop paying a monthly membership
  - There is a direct debit on my statement that I don’t want
  - They put the price up so I want the direct debit stopped
  - The breakdown people take money automatically and I want it to end
counterexampleQueries:
  - Cancel an order I placed online
  - Stop junk mail coming through the door
  - Cancel a train ticket
  - Restart a direct debit that was stopped
  - Get a refund under the Direct Debit Guarantee
sourceReferences:
  - https://www.tsb.co.uk/help/mobile-app/faqs/
  - https://www.tsb.co.uk/help/mobile-app/cancel-direct-debit/
steps:
  - text: Open the TSB app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the TSB app. If you have never used it, ask TSB to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Find the account that the Direct Debit is paid from. Tap the three dots on its right.
    altText: Direct Debits usually come from your current account. The three small blue dots are a button. Touch them to open a list of choices.
    imageAlt: The TSB home screen. The three dots at the right of the first account are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.8205, y: 0.1516, w: 0.123, h: 0.0568 }
  - text: Tap “Direct Debits”.
    altText: Touch those words once to see the companies that collect money from you. If they are missing, open the account and slide its payments to the left. Nothing is cancelled yet.
    imageAlt: A menu over the accounts. The row “Direct Debits” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8199, w: 0.9384, h: 0.0734 }
  - text: Tap the company that you want to stop paying. Not listed? It may be paid by card, so ring the company or TSB.
    altText: Each row is one company, and you can slide the list up to see more. A new Direct Debit may only appear after its first payment. Touching a row cancels nothing yet.
    imageAlt: A list of Direct Debits with amounts. One company is marked as an example.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2677, w: 0.9384, h: 0.0891 }
  - text: Check that this is the right company. You may still owe them money. To go ahead, tap “Cancel Direct Debit”.
    altText: If it is the wrong one, go back to the list. TSB asks for your password on the next screen, before it cancels anything.
    imageAlt: The details of one Direct Debit. The company’s name is marked, with “Cancel Direct Debit” below it.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
  - text: You may not be able to undo this. Type your TSB password and tap “Confirm”.
    altText: Touch the password box to bring up the keys. Type it only in the TSB app. To start paying again, you would need to contact the company.
    imageAlt: An empty password box and the “Confirm” button are marked, under the company’s name.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.298, w: 0.9384, h: 0.177 }
