formatVersion: 1
title: Pay someone new
organisation: nationwide
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: nationwide
minutes: 12
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring Nationwide on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Nationwide app, and your usual way to log in
  - The name, sort code and number of their UK account
  - Your card reader, debit card and PIN, in case they are needed
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if Nationwide says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - Send money from Nationwide
  - Do I need my Nationwide card reader to pay someone
  - add a new payee
  - The builder wants his deposit paid into his account
  - Pay the man who fixed my boiler
  - move money from my account to someone else’s
  - My landlord wants this month’s rent sent to his bank
  - Can I pay the garage from my banking app
  - Put some birthday money in my grandson’s account
counterexampleQueries:
  - How can someone pay me
  - Order foreign currency
  - Cancel a transfer at my bank
  - Pay off my mortgage early
sourceReferences:
  - https://www.nationwide.co.uk/support/payments-and-transfers/payment-to-someone-elses-account
  - https://nationwide.co.uk/help/payments/send-money-to-another-account
steps:
  - text: Open the Nationwide app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Nationwide app. If you have never used it, ask Nationwide to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the menu at the top right. If you have “Payments” at the bottom instead, tap that.
    altText: The menu is a small button in the top corner, which opens a list of choices. Newer versions have a row of buttons along the bottom edge. No money moves yet.
    imageAlt: The Nationwide home screen. The menu button, three lines at the top right, is marked.
    branch: { label: I tapped “Payments”, stepIndex: 4 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.8564, y: 0.0663, w: 0.123, h: 0.0568 }
  - text: Tap “Payments & Transfers”.
    altText: Look down the list that has opened for the row about payments. Touching it does not send any money.
    imageAlt: A menu of choices. The row “Payments & Transfers” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2037, w: 0.9384, h: 0.0734 }
  - text: Tap “Pay or move money”.
    altText: This starts a new payment, but sends nothing yet. If the words differ, choose the row about paying someone.
    imageAlt: A list of payment choices. The first row, “Pay or move money”, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0734 }
  - text: Tap the account that the money should come from.
    altText: Each account has its own box, with its balance. Most people pay from their current account. Check that it holds enough, then touch it once.
    imageAlt: A choice of two accounts. The first, a current account, is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Stop if an unexpected call or message asked for this money, even one from family. Otherwise, tap “A new person or company”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. This choice is for anyone you have not paid before.
    imageAlt: A question about who to pay. The row “A new person or company” is marked.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.298, w: 0.9384, h: 0.0734 }
  - text: Type their full name. Choose whether they are a person or a business.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname. A trader may have either kind of account, so ask them.
    imageAlt: A form with example details. The name box and the choice of personal or business are marked.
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
  - text: Type the amount and a reference. Then go to the bank’s next screen.
    altText: Touch each box to bring up the keys. The reference is a short note, such as an invoice number, that tells them who paid. The screens may come in another order.
    imageAlt: A payment form. The amount and reference boxes are marked, with a button below them.
    passwordWarning: true
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.177 }
  - text: Answer truthfully if the bank asks why you are paying. Stop if anyone told you what to say.
    altText: Not everyone is asked, and the words may differ from the picture. Touch your answer, then the bank’s button to go on. Anyone who tells you what to answer is a criminal, so ring 159.
    imageAlt: An example question about what the payment is for. It is marked, with its three answers.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2177 }
  - text: Check the name and amount, as you cannot undo this. Then confirm the payment.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. The button’s words may differ from the picture.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with the button below them.
    passwordWarning: true
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
  - text: Use your card reader if the app asks for it. Type your PIN only into the reader.
    altText: The reader looks like a small calculator, with a slot for your debit card. Follow the app’s instructions, as this approves the payment. If the app says that the payment is sent, you have finished.
    imageAlt: An example card reader check. Its instructions are marked.
    passwordWarning: true
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3339, w: 0.9384, h: 0.1429 }
  - text: If you used the reader, type its code into the app. Never tell anyone that code.
    altText: Copy the numbers from the reader’s small screen into the Nationwide app. This approves the payment. Then wait until the app says that it is sent.
    imageAlt: An example card reader check. The box for the reader’s code is marked.
    passwordWarning: true
    image: step-14.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4886, w: 0.9384, h: 0.0964 }
