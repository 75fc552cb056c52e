formatVersion: 1
title: See your balance
organisation: hsbc-uk
platform: any
section: Your money
sortOrder: 10
icon: wallet-outline
targetApp: hsbc-uk
minutes: 3
summary: See how much is in your account, and what has gone in and out.
warningText: See a payment you did not make? Ring HSBC at once, on the number on your card.
helpText: Ring HSBC on the number on the back of your card, or ask in a branch. A cash machine can also show your balance.
prerequisites:
  - The HSBC UK app, and your usual way to log on
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your balance, and nothing has changed. Some shops are listed under another name. If you are unsure about a payment, ring HSBC on the number on your card.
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
  - Look at my HSBC account
  - HSBC transactions
  - Am I overdrawn
  - Has the rent gone out
  - I need to know what I can afford to spend
  - Has my benefit been paid this month
  - Check that nothing odd has left my account
  - bank ballance
  - Has the money arrived in my account
counterexampleQueries:
  - I want a bigger overdraft
  - Go back to paper statements
  - How many Clubcard points have I got
  - What interest does my ISA pay
sourceReferences:
  - https://www.hsbc.co.uk/ways-to-bank/mobile/balance-after-bills/
  - http://www.hsbc.co.uk/1/2/mobileapp
  - https://saas.hsbc.co.uk/financial-fitness/everyday-budgeting/understanding-your-balance/
steps:
  - text: Open the HSBC UK app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the HSBC UK app. If you have never used it, ask HSBC to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that you want to look at.
    altText: Each account has its own box. Your everyday money is usually in your current account. Touch anywhere in that box to open it.
    imageAlt: The HSBC UK home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3391, w: 0.9384, h: 0.1522 }
  - text: Read your balance. It is how much money is in this account.
    altText: Look for a large amount with a £ sign, usually near the top. The available balance allows for card payments that are still going through. Neither figure includes an overdraft.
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
