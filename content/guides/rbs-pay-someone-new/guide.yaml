formatVersion: 1
title: Pay someone new
organisation: royal-bank-of-scotland
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: royal-bank-of-scotland
minutes: 10
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring the Royal Bank on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Royal Bank app, and your usual way to log in
  - The name, sort code and number of their UK account
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if the Royal Bank says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
keywords:
  - send money
  - bank transfer
  - transfer money
  - make a payment
  - new payee
  - sort code
  - pay a bill
  - invoice
exampleQueries:
  - Pay someone from my RBS account
  - Royal Bank of Scotland transfer to a friend
  - I owe my neighbour twenty pounds for shopping
  - I need to pay my friend back for the theatre tickets
  - The chiropodist has sent a bill to be paid into her bank
  - Send a wedding gift straight to their bank
  - Pay into somebody else’s account
  - send funds to a UK account
counterexampleQueries:
  - Pay with my phone in a shop
  - I can’t afford to pay my bills
  - Pay my energy bill
sourceReferences:
  - https://personal.rbs.co.uk/personal/ways-to-bank/paying-someone-new/paying-somone-new-mobile.html
steps:
  - text: Open the Royal Bank app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Royal Bank app. If you have never used it, ask the Royal Bank to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that the money should come from.
    altText: Each account has its own box, with its balance. Most people pay from their current account. Check that it holds enough, then touch it once.
    imageAlt: The Royal Bank home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “Payments”.
    altText: Look down the list of choices for this account, and find the row about payments. Touching it does not send any money.
    imageAlt: An account with a list of choices below it. The row “Payments” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3678, w: 0.9384, h: 0.0734 }
  - text: Tap “Make a payment”.
    altText: This is the choice for paying into someone else’s bank account. It opens a short form. Touching it does not send any money.
    imageAlt: An account above a list of ways to move money. The first row, “Make a payment”, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3039, w: 0.9384, h: 0.0734 }
  - text: Tap “Select payee”, or “Choose payee” on Android.
    altText: A payee is the person or business that you are paying. Touch that part of the form. A list of people you have paid before then opens.
    imageAlt: A payment form, with your account at the top. “Select payee” is marked, below it.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3385, w: 0.9384, h: 0.0734 }
  - text: Stop if an unexpected call or message asked for this money, even one from family. Otherwise, tap “Pay someone new”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. The button is near the list of people you have paid before.
    imageAlt: A list of people paid before. “Pay someone new” is marked, above the list.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2085, w: 0.9384, h: 0.0734 }
  - text: Type their full name. Choose “Personal” or “Business”.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname. “Personal” is for a person’s own account.
    imageAlt: A form with example details. The name box and the choice of “Personal” or “Business” are marked.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1628 }
  - text: Type their account number and sort code. Then go to the bank’s next screen.
    altText: Touch each box to bring up the keys. An account number has eight numbers and a sort code has six. Check every number twice.
    imageAlt: A form with example details. The account number and sort code boxes are marked, with a button below them.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3144, w: 0.9384, h: 0.177 }
  - text: Check that the bank says the name matches. If not, stop and ring the person on a number you already know.
    altText: The bank checks that the account belongs to the name you typed. If it does not, that may be a mistake or a scam. Do not use a phone number from the message that asked for money.
    imageAlt: A payment form. The name is marked, with a tick to show that it matches the account.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0879 }
  - text: Type a reference and the exact amount, as you cannot cancel a payment. Then tap “Make payment”, or “Next” on Android.
    altText: Touch each box to bring up the keys. The reference is a short note, such as an invoice number, that tells them who paid. Check the amount before you touch the button.
    imageAlt: A payment form. The amount and reference boxes are marked, with “Make payment” below them.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.177 }
  - text: Tap “Next” under “Authentication required”. Then log in again.
    altText: Authentication means proving that it is you. Use the same details that you log in with, not your card’s PIN. Give them only in the Royal Bank app.
    imageAlt: A message headed “Authentication required”, over the payment form. Its “Next” button is marked.
    passwordWarning: true
    branch: { label: I was not asked this, stepIndex: 12 }
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.6981, y: 0.4178, w: 0.1685, h: 0.055 }
  - text: Check the name and amount. You cannot cancel a payment once it is sent.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you.
    imageAlt: A summary of the payment. Its last row, with the name and amount, is marked.
    passwordWarning: true
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.0891 }
  - text: Tap “Make payment”, or “Next” on Android. To send it, tap “Make payment” again.
    altText: The app asks twice before the money leaves your account. Touch each button once and wait. Stop tapping as soon as the app says that the payment is sent.
    imageAlt: A summary of the payment. “Make payment” is marked, at the bottom.
    passwordWarning: true
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9004, w: 0.9384, h: 0.0687 }
