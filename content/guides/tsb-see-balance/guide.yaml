formatVersion: 1
title: See your balance
organisation: tsb
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: tsb
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring TSB at once, on the number on your card.
helpText: Ring TSB on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The TSB app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring TSB on the number on your card.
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
  - TSB balance
  - See what has gone into my TSB account
  - show my recent transactions
  - What was that payment yesterday
  - I don’t want to wait for the paper statement to know where I stand
  - How much did the electric take this month
  - When did I last take cash out
  - Did the interest go into my savings
counterexampleQueries:
  - Apply for a loan
  - Close my account at the bank
  - My bank’s app is not working
  - How much is my electricity bill
sourceReferences:
  - https://www.tsb.co.uk/help/mobile-banking-app/faqs/
steps:
  - text: Open the TSB app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the TSB app. If you have never used it, ask TSB to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Read the balance shown with your account’s name. Then tap the account to see its payments.
    altText: The amount in each account’s box is its balance. You may also see this month’s totals in and out. Touch the account’s name to open it.
    imageAlt: The TSB home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1522 }
  - text: Read the list of money in and out. Slide it up to see older payments.
    altText: Each row is one payment, with a name and an amount. A minus sign usually means that money went out. Put a finger on the list and move it up to see more.
    imageAlt: A list of payments under the balance. The three newest are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3533, w: 0.9384, h: 0.2472 }
