formatVersion: 1
title: See your balance
organisation: barclays
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: barclays
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring Barclays at once, on the number on your card.
helpText: Ring Barclays on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The Barclays app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring Barclays on the number on your card.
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
  - How much is in my Barclays account
  - Barclays balance
  - How much is in my account
  - Did my son’s money arrive
  - Have my wages been paid in
  - Did the payment to the plumber go through
  - Who has paid money into my account
  - latest payments in and out
  - Have I gone overdrawn
counterexampleQueries:
  - How much credit is left on my phone
  - What is the best savings rate
  - Register for internet banking
  - How much do I still owe on my loan or mortgage
  - Check the value of my shares
sourceReferences:
  - https://www.barclays.co.uk/help/cards/debit-card/visa-debit-card-problem/
  - https://www.barclays.co.uk/help/payments/payment-information/unrecognised-transaction/faq/
steps:
  - text: Open the Barclays app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Barclays app. If you have never used it, ask Barclays to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Read the balance shown with your account’s name. Then tap the account to see its payments.
    altText: Each account has its own box. The amount in it is your balance, which is how much money is there. Touch the account’s name to see what has gone in and out.
    imageAlt: The Barclays home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1522 }
  - text: Read the list of money in and out. Tap any payment to see more about it.
    altText: Each row is one payment, and one marked as pending is still going through. Slide the list up to see older ones. Touching a row does not pay it again.
    imageAlt: A list of payments under the balance. The newest is marked as an example.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3533, w: 0.9384, h: 0.0879 }
  - text: Read the details. If anything looks wrong, tap “Help with this transaction”.
    altText: A transaction is a payment. If it is one that you know, there is nothing more to do. If you suspect fraud, touch “Help” in the app, then “Direct call”.
    imageAlt: One payment, with its amount, time and place. The details are marked, with “Help with this transaction” below them.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3723, w: 0.9384, h: 0.3325 }
