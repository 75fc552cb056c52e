formatVersion: 1
title: See your balance
organisation: co-operative-bank
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: co-operative-bank
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring the Co-operative Bank at once, on the number on your card.
helpText: Ring the Co-operative Bank on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The Co-op Bank app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring the Co-operative Bank on the number on your card.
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
  - How much is in my Co-op bank account
  - Co-operative Bank balance
  - What is left in the bank until the end of the month
  - Am I in the red
  - whats my balance
  - I am worried that I am running short of money
  - How much is in my building society account
  - Tell me what I have in my current account
  - Can I afford it this week
counterexampleQueries:
  - I have forgotten my online banking password
  - Print out a statement
  - Add my wife to my account
  - Move some money across to my savings
  - Get a text alert when my balance is low
sourceReferences:
  - https://www.co-operativebank.co.uk/help-and-support/ways-to-bank/home-banking/
  - https://www.co-operativebank.co.uk/help-and-support/your-words-in-action/pending-transactions/
steps:
  - text: Open the Co-op Bank app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Co-op Bank app. If you have never used it, ask the Co-operative Bank to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that you want to look at.
    altText: Each account has its own box. Your everyday money is usually in your current account. Touch anywhere in that box to open it.
    imageAlt: The Co-op Bank home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Read your balance. It is how much money is in this account.
    altText: Look for a large amount with a £ sign, usually near the top. If two figures differ, the available one allows for card payments that are still going through.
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
