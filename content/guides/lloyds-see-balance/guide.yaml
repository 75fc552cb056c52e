formatVersion: 1
title: See your balance
organisation: lloyds-bank
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: lloyds-bank
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring Lloyds at once, on the number on your card.
helpText: Ring Lloyds on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The Lloyds app, and your usual way to log on
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring Lloyds on the number on your card.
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
  - Check my Lloyds balance
  - What has gone out of my Lloyds account
  - Check my bank balance
  - I used to get a mini statement from the cash machine
  - I can’t get to the cashpoint to see what I have
  - I like to keep an eye on my spending
  - balance enquiry
  - Will there be enough in there for my direct debits
  - What have I spent lately
counterexampleQueries:
  - Check my Oyster card balance
  - Change my address with the bank
  - Send a meter reading
  - Shut my late wife’s account
sourceReferences:
  - https://www.lloydsbank.com/online-banking/payments-and-transfers/cancel-direct-debit.html?WT.ac=hub/guides/cancel-dd
  - http://www.lloydsbank.com/online-banking/mobile-banking/mobile-app.asp
  - https://lloydsbank.com/help-guidance/everyday-banking/statements/unrecognised-transactions.html
steps:
  - text: Open the Lloyds app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Lloyds app. If you have never used it, ask Lloyds to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that you want to look at.
    altText: Each account has its own box. Your everyday money is usually in your current account. Touch its name, and not the three dots.
    imageAlt: The Lloyds home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Read your balance. It is how much money is in this account.
    altText: Look for a large amount with a £ sign, usually near the top. A minus sign in front of it means that you are overdrawn.
    imageAlt: An account, with its balance above a list of payments. The balance is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1522 }
  - text: Read the list of money in and out. Tap any payment to see more about it.
    altText: Each row is one payment, and one marked as pending is still going through. Slide the list up to see older ones. Touching a row does not pay it again.
    imageAlt: A list of payments under the balance. The newest is marked as an example.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3533, w: 0.9384, h: 0.0879 }
  - text: Read the details. If anything looks wrong, tap “Help with this transaction”.
    altText: A transaction is a payment. This screen shows where it was made, which may jog your memory. If it is one that you know, there is nothing more to do.
    imageAlt: One payment, with its amount, time and place. The details are marked, with “Help with this transaction” below them.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3723, w: 0.9384, h: 0.3325 }
