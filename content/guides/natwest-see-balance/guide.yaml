formatVersion: 1
title: See your balance
organisation: natwest
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: natwest
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring NatWest at once, on the number on your card.
helpText: Ring NatWest on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The NatWest app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring NatWest on the number on your card.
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
  - See my NatWest balance
  - Has money come into my NatWest account
  - Has my pension gone in yet
  - current account balance
  - view my account
  - Is there any money in my account
  - Has the cheque I wrote been cashed
  - Find out if I have been paid
  - Has my pension been paid in
counterexampleQueries:
  - How much is on my gift card
  - What is the balance on my gas meter
  - My banking app will not let me in
  - Let my son manage my bank account
sourceReferences:
  - https://supportcentre.natwest.com/Help-with-your-card/Transactions/Pending-Transactions/1289310342/Pending-Transactions.htm
steps:
  - text: Open the NatWest app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the NatWest app. If you have never used it, ask NatWest to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that you want to look at.
    altText: Each account has its own box. Your everyday money is usually in your current account. Touch anywhere in that box to open it.
    imageAlt: The NatWest home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “View Transactions”.
    altText: Transactions are the payments into and out of your account. Look down the list for that word, and touch it once. It only shows them, and changes nothing.
    imageAlt: An account with a list of choices below it. The first row, “View Transactions”, is marked.
    branch: { label: I already see my payments, stepIndex: 4 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3039, w: 0.9384, h: 0.0734 }
  - text: Read your balance. It is how much money is in this account.
    altText: Look for a large amount with a £ sign, usually near the top. “Balance Including Pending Transactions” allows for your latest card payments. “Account Balance” usually catches up within two days.
    imageAlt: An account, with its balance above a list of payments. The balance is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1522 }
  - text: Read the list of money in and out. Pending payments are still going through.
    altText: A pending payment is one that you have made, but that the bank is still dealing with. Each row has a name and an amount. Put a finger on the list and move it up to see older ones.
    imageAlt: A list of payments under the balance. The two pending payments at the top are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3039, w: 0.9384, h: 0.217 }
