formatVersion: 1
title: See your balance
organisation: santander
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: santander
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring Santander at once, on the number on your card.
helpText: Ring Santander on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The Santander app, and your usual way to log on
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring Santander on the number on your card.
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
  - Check my Santander account
  - What is my balance at Santander
  - Have I got enough to pay the gas bill
  - Can I see my money on my phone
  - What does pending mean on my account
  - The branch has closed and I need to know my balance
  - My daughter says she sent me fifty pounds and I want to check
  - I want to check my account before I go shopping
counterexampleQueries:
  - How much data have I got left
  - What do I owe on my mortgage
  - I can’t sign in to internet banking
  - Download a copy of last year’s statements
sourceReferences:
  - https://www.santander.co.uk/personal/support/payment-support/unrecognised-transactions
steps:
  - text: Open the Santander app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Santander app. If you have never used it, ask Santander to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that you want to look at.
    altText: Each account has its own box. Your everyday money is usually in your current account. Touch anywhere in that box to open it.
    imageAlt: The Santander home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Read your balance. It is how much money is in this account.
    altText: Look for a large amount with a £ sign, usually near the top. A minus sign in front of it means that you are overdrawn.
    imageAlt: An account, with its balance above a list of payments. The balance is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1522 }
  - text: Read the list of money in and out. Pending payments are still going through.
    altText: A pending payment is one that you have made, but that the bank is still dealing with. Each row has a name and an amount. Put a finger on the list and move it up to see older ones.
    imageAlt: A list of payments under the balance. The two pending payments at the top are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3039, w: 0.9384, h: 0.217 }
