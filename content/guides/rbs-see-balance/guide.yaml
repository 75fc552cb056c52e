formatVersion: 1
title: See your balance
organisation: royal-bank-of-scotland
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: royal-bank-of-scotland
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring the Royal Bank at once, on the number on your card.
helpText: Ring the Royal Bank on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The Royal Bank app, and your usual way to log in
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring the Royal Bank on the number on your card.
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
  - RBS balance
  - How much have I got in the Royal Bank of Scotland
  - What have I spent this week
  - How much have I got in savings
  - Was I charged twice at the supermarket
  - I want to tick my receipts off against the bank
  - I have lost track of what is in the bank
  - How near am I to my overdraft
counterexampleQueries:
  - Open a new bank account
  - Where is the nearest cash machine
  - I am locked out of my bank’s app
  - Sign up for mobile banking
sourceReferences:
  - https://www.supportcentre-rbs.co.uk/Searchable/1013835172/What-is-the-difference-between-Balance-and-Available-in-the-mobile-app.htm
  - https://supportcentre.natwest.com/Help-with-your-card/Transactions/Pending-Transactions/1289310342/Pending-Transactions.htm
steps:
  - text: Open the Royal Bank app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Royal Bank app. If you have never used it, ask the Royal Bank to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that you want to look at.
    altText: Each account has its own box. Your everyday money is usually in your current account. Touch anywhere in that box to open it.
    imageAlt: The Royal Bank home screen with two accounts. The first, a current account, is marked.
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
    altText: Look for a large amount with a £ sign, usually near the top. A second figure may include your overdraft, which is borrowed money.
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
