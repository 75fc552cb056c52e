formatVersion: 1
title: Pay someone new
organisation: lloyds-bank
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: lloyds-bank
minutes: 10
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring Lloyds on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Lloyds app, and your usual way to log on
  - The name, sort code and number of their UK account
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if Lloyds says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - How do I make a transfer with Lloyds
  - Pay a person from my Lloyds account
  - How do I pay the window cleaner from my bank
  - pay someone
  - I’d like to give my son some money
  - faster payment
  - I have never sent money with my phone before
  - Give a donation to the church by bank transfer
  - The gardener has given me his sort code and account number
counterexampleQueries:
  - Set up a standing order
  - Set up a new direct debit
  - The banking app won’t open
  - Give to a charity appeal online
sourceReferences:
  - https://www.lloydsbank.com/help-guidance/everyday-banking/payments-and-transfers/pay-someone-new.html?WT.ac=hub/guides/pay-new
  - https://www.lloydsbank.com/online-banking/payments-and-transfers/pay-someone-new.html
steps:
  - text: Open the Lloyds app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Lloyds app. If you have never used it, ask Lloyds to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Payments”.
    altText: Older versions say “Pay & transfer”. If you see neither, touch your account first. This does not send any money.
    imageAlt: The Lloyds home screen. “Payments” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.255, y: 0.8991, w: 0.2041, h: 0.0724 }
  - text: Check which account the money will come from. Then tap “Choose who to pay”.
    altText: This form says where the money comes from and who gets it. Touch the part about who gets it. A list of people you have paid before then opens.
    imageAlt: A payment form, with your account at the top. “Choose who to pay” is marked, below it.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3385, w: 0.9384, h: 0.0734 }
  - text: Stop if an unexpected call or message asked for this money, even one from family. Otherwise, tap “Pay new”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. The button is at the top, above the people you have paid before.
    imageAlt: A list of people paid before. “Pay new” is marked, above the list.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2085, w: 0.9384, h: 0.0734 }
  - text: Tap “Pay a person or company”.
    altText: This is the choice for anyone who has given you a sort code and account number. Touch it once, and a form opens for their details.
    imageAlt: A list of kinds of payment. The first row, “Pay a person or company”, is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0734 }
  - text: Type the full name of the person or business that you are paying.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname.
    imageAlt: A form with example details. The name box is marked, at the top.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0964 }
  - text: Type their account number and sort code. Then tap “Continue”.
    altText: Touch each box to bring up the keys. An account number has eight numbers and a sort code has six. Check every number twice.
    imageAlt: A form with example details. The account number and sort code boxes are marked, with “Continue” below them.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3065, w: 0.9384, h: 0.177 }
  - text: Check that the bank says the name matches. If not, stop and ring the person on a number you already know.
    altText: The bank checks that the account belongs to the name you typed. If it does not, that may be a mistake or a scam. Do not use a phone number from the message that asked for money.
    imageAlt: A payment form. The name is marked, with a tick to show that it matches the account.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0879 }
  - text: Type the amount and a reference. Then tap “Continue”.
    altText: Touch each box to bring up the keys. The reference is a short note, such as an invoice number, that tells them who paid. Nothing is sent yet.
    imageAlt: A payment form. The amount and reference boxes are marked, with “Continue” below them.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.177 }
  - text: Check the name and amount, as you cannot undo this. Tap “Confirm”.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Then touch the button once and wait.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Confirm” below them.
    passwordWarning: true
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
  - text: Answer truthfully if the bank asks why you are paying. Stop if anyone told you what to say.
    altText: Not everyone is asked, and the words may differ from the picture. Touch your answer, then the bank’s button to go on. Anyone who tells you what to answer is a criminal, so ring 159.
    imageAlt: An example question about what the payment is for. It is marked, with its three answers.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2177 }
  - text: To send the money, prove that it is you with your password, fingerprint or face.
    altText: Lloyds checks who you are before it pays someone new. Do it only in the Lloyds app. Then wait until it says that the payment is sent.
    imageAlt: An example of a security check, with a shield. The password box in the middle is marked.
    passwordWarning: true
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0964 }
