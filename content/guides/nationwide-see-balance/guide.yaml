formatVersion: 1
title: See your balance
organisation: nationwide
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: nationwide
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring Nationwide at once, on the number on your card.
helpText: Ring Nationwide on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The Nationwide app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring Nationwide on the number on your card.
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
  - How much is in my Nationwide account
  - Nationwide pending payments
  - I want to look at my bank account
  - I want to see my ins and outs
  - Has my winter fuel money arrived in the bank
  - list of my card payments
  - How do I look at my bank online
  - Where has all my money gone
  - Has the pension gone into my account
counterexampleQueries:
  - How much State Pension will I get
  - Open a savings account
  - Withdraw cash
  - Classes for strength and balance
sourceReferences:
  - https://www.nationwide.co.uk/support/payments-and-transfers/pending-transactions
  - https://www.nationwide.co.uk/current-accounts/help/current-account-statements
steps:
  - text: Open the Nationwide app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Nationwide app. If you have never used it, ask Nationwide to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that you want to look at.
    altText: Each account has its own box. Your everyday money is usually in your current account. Touch anywhere in that box to open it.
    imageAlt: The Nationwide home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Read your balance. It is how much money is in this account.
    altText: Look for a large amount with a £ sign, usually near the top. The available balance allows for card payments that are still going through.
    imageAlt: An account, with its balance above a list of payments. The balance is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1522 }
  - text: Read the list of money in and out. For your newest card payments, tap “View pending transactions”.
    altText: Slide the list up to see older payments. Pending transactions are card payments that are still going through. They have a list of their own.
    imageAlt: An account with its payments. “View pending transactions” is marked, with two payments below it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3039, w: 0.9384, h: 0.3023 }
  - text: Read the card payments that are still going through.
    altText: You have spent this money, but it has not left your account yet. An empty list means that nothing is waiting.
    imageAlt: The pending transactions screen. Its two payments are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1892, w: 0.9384, h: 0.1676 }
