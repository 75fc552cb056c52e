formatVersion: 1
title: See your balance
organisation: halifax
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: halifax
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring Halifax at once, on the number on your card.
helpText: Ring Halifax on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The Halifax app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring Halifax on the number on your card.
keywords:
  - bank balance
  - check balance
  - bank account
  - recent payments
  - transactions
  - how much money
  - money in and out
  - pending
exampleQueries:
  - What have I got in the Halifax
  - Halifax recent payments
  - How much money have I got
  - Has the refund come back to my account
  - What has come out of my bank lately
  - Where do I find my available funds
  - See what I bought with my card
  - I’d like to go through last month’s spending
  - What have I got left to spend
counterexampleQueries:
  - I keep losing my balance and falling
  - How much battery is left
  - Dispute a charge
  - Get a certificate of the interest on my savings
  - Find my bank account number
sourceReferences:
  - https://halifax.co.uk/bankaccounts/help-guidance/guides/understanding-your-balance.html
steps:
  - text: Open the Halifax app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Halifax app. If you have never used it, ask Halifax to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Read the balance shown with your account’s name. Then tap the account to see its payments.
    altText: The amount in each account’s box is its balance. A second figure, after pending, allows for card payments that are still going through. Touch the account’s name to open it.
    imageAlt: The Halifax home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Read the list of money in and out. Slide it up to see older payments.
    altText: Each row is one payment, with a name and an amount. A minus sign usually means that money went out. Put a finger on the list and move it up to see more.
    imageAlt: A list of payments under the balance. The three newest are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3533, w: 0.9384, h: 0.2472 }
