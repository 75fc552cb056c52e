formatVersion: 1
title: Pay someone new
organisation: barclays
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: barclays
minutes: 12
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring Barclays on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Barclays app, and your usual way to log in
  - The name, sort code and number of their UK account
  - Your own Barclays debit card
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if Barclays says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - Send money from my Barclays account
  - Barclays new payee
  - I want to send money to my grandson
  - How do I transfer money to my daughter
  - My club wants the subs by bank transfer
  - I want to chip in for a present and she sent her account details
  - Lend my brother some money through the bank
  - What do I do with an account number to pay a bill
  - The window cleaner wants it paid into his account
counterexampleQueries:
  - Send money abroad
  - Switch to a different bank
  - Pay my gas and electricity
  - Move money between my own accounts
sourceReferences:
  - https://www.barclays.co.uk/videos/barclays-app-how-to-make-a-payment/
  - https://support.truelayer.com/hc/en-us/articles/4908423283473-How-can-I-add-a-new-payee-in-Barclays-
steps:
  - text: Open the Barclays app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Barclays app. If you have never used it, ask Barclays to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Pay & Transfer”.
    altText: Look along the bottom edge of the first screen. In newer versions, look near your balance for “Transfer” or a button about paying. Touching it does not send any money.
    imageAlt: The Barclays home screen. “Pay & Transfer” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.4697, y: 0.8991, w: 0.2761, h: 0.0724 }
  - text: Tap “Pay a recent or new payee”.
    altText: A payee is the person or business that you are paying. Find that row in the list and touch it once. A short form opens.
    imageAlt: A list of ways to move money. The first row, “Pay a recent or new payee”, is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3039, w: 0.9384, h: 0.0734 }
  - text: Choose the account to pay from. Then tap “Add / select payee”.
    altText: Most people pay from their current account. The next part of the form is for who gets the money. In some versions it just says “To”.
    imageAlt: A payment form. Your account and the row “Add / select payee” are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1892, w: 0.9384, h: 0.2227 }
  - text: Stop if an unexpected call or message asked for this money, even one from family. Otherwise, tap “Add new payee”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. The button is at the top, above the people you have paid before.
    imageAlt: A list of people paid before. “Add new payee” is marked, above the list.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2085, w: 0.9384, h: 0.0734 }
  - text: Tap “Enter bank details”.
    altText: Bank details means the sort code and account number of the person you are paying. Have them in front of you, then touch those words once.
    imageAlt: Ways to add a payee. The first row, “Enter bank details”, is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0734 }
  - text: Choose whether you are paying a person or business. Type their full name.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname. For a company, choose “Business”.
    imageAlt: A form with example details. The choice of person or business and the name box are marked.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1687 }
  - text: Type their account number and sort code. Then go to the bank’s next screen.
    altText: Touch each box to bring up the keys. An account number has eight numbers and a sort code has six. Check every number twice.
    imageAlt: A form with example details. The account number and sort code boxes are marked, with a button below them.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3204, w: 0.9384, h: 0.177 }
  - text: Tap “Continue” only if the bank says the name matches. If not, ring the person on a number you already know.
    altText: The bank checks that the account belongs to the name you typed. If it does not, that may be a mistake or a scam. Do not use a phone number from the message that asked for money.
    imageAlt: A tick shows that the name matches the account. It is marked, with the “Continue” button below it.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3723, w: 0.9384, h: 0.1685 }
  - text: Type the amount and a reference, and choose a one-off payment. Then tap “Review payment”.
    altText: The reference is a short note, such as an invoice number, that tells them who paid. One-off means just this once, but a standing order repeats. Nothing is sent yet.
    imageAlt: The payment form. The amount, the reference, the choice of one-off and the “Review payment” button are marked.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.3002 }
  - text: Choose your true reason for paying. Stop if anyone told you what to say.
    altText: The bank asks this to protect you, and its words may differ from the picture. Anyone who tells you what to answer is a criminal, so stop and ring 159.
    imageAlt: An example question about what the payment is for. It is marked, with its three answers.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2177 }
  - text: Read the scam warning, and confirm that you have. Then tap “Continue”.
    altText: Take your time, as the warning describes real tricks. If it sounds like your payment, stop and ring 159. If not, look under it for a box to tick or a button.
    imageAlt: An example scam warning. It is marked, with a tick box and “Continue” below it.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3693, w: 0.9384, h: 0.2969 }
  - text: Type the details that the Barclays app asks for from your own debit card.
    altText: This proves that it is you who is paying someone new. Copy them from the card itself. Give them only in the Barclays app, and never to a caller.
    imageAlt: An example security check, under a debit card. Its empty boxes and its button are marked.
    passwordWarning: true
    branch: { label: I was not asked this, stepIndex: 14 }
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.177 }
  - text: Check the name and amount, as you cannot undo this. Tap “Confirm payment”.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Then touch the button once and wait.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Confirm payment” below them.
    passwordWarning: true
    image: step-14.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
