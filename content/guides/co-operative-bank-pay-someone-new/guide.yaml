formatVersion: 1
title: Pay someone new
organisation: co-operative-bank
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: co-operative-bank
minutes: 10
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring the Co-operative Bank on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Co-op Bank app, and your usual way to log in
  - The name, sort code and number of their UK account
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if the Co-operative Bank says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - Transfer money from my Co-op bank account
  - Co-operative Bank new payee
  - I have an invoice with bank details on it
  - Set up somebody I have never paid before
  - How can I get money to my niece today
  - one-off payment to a company’s bank account
  - Help my grandchild out with some cash at university
  - Pay the decorator what I owe him
  - Pay back a friend
counterexampleQueries:
  - Top up my phone credit
  - What are my own sort code and account number
  - Get back a payment I sent
sourceReferences:
  - https://www.co-operativebank.co.uk/help-and-support/ways-to-bank/mobile-banking/how-to-make-a-payment-to-someone-new-in-the-app/
  - https://www.co-operativebank.co.uk/help-and-support/payments/money-transfer
  - https://www.co-operativebank.co.uk/help-and-support/ways-to-bank/home-banking/
steps:
  - text: Open the Co-op Bank app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Co-op Bank app. If you have never used it, ask the Co-operative Bank to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Pay & Transfer”.
    altText: Look on the first screen after you log in, and try the row along the bottom edge. Touching it does not send any money.
    imageAlt: The Co-op Bank home screen. “Pay & Transfer” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.266, y: 0.8991, w: 0.2761, h: 0.0724 }
  - text: Stop if an unexpected call or message asked for this money, even one from family. Otherwise, choose your account and tap “Pay someone new”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. The money will come from the account that you choose here.
    imageAlt: The Pay & Transfer screen. The account box and the row “Pay someone new” are marked.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1817 }
  - text: Type the name, account number and sort code of the person you are paying. For a company, tick “Pay a business”. Then tap “Verify payee”.
    altText: Touch each box to bring up the keys, and use the full name on their account. A sort code has six numbers and an account number has eight. The button asks the bank to check them.
    imageAlt: A form with example details. Three boxes, the “Pay a business” tick box and the “Verify payee” button are marked.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.3517 }
  - text: Stop if the bank says that the name does not match. Otherwise, type the amount and tap “Continue”.
    altText: The bank checks the name against the account, and a mismatch may be a mistake or a scam. Touch the amount box to bring up the number keys. Nothing is sent yet.
    imageAlt: A tick shows that the name matches. It is marked, with the amount box and the “Continue” button.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2768 }
  - text: Answer each question about scams, and confirm that you have read the advice. Tap “Continue” after each one.
    altText: These questions protect you, and may differ from the picture. Answer them truthfully. Anyone who tells you what to answer is a criminal, so stop and ring 159.
    imageAlt: A scam warning above an example question. The answers, a tick box and “Continue” are marked.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3511, w: 0.9384, h: 0.3151 }
  - text: Check the name and amount, as you cannot cancel a payment once it is sent. Then tap “Confirm & pay”.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Then touch the button once and wait.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Confirm & pay” below them.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6898, w: 0.9384, h: 0.2793 }
  - text: To send the money, prove that it is you with your fingerprint, face or passnumber.
    altText: The passnumber is the six numbers that you log in with, not your card’s PIN. Give it only in the bank’s app. Then wait until it says that the payment is sent.
    imageAlt: An example of a security check, with a shield. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
