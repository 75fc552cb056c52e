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
  - Raise my daily payment limit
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
  - text: Stop if an unexpected call or message asked for this, even from family. Otherwise, pick your account and tap “Pay someone new”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. The money will come from the account that you choose here.
    imageAlt: The Pay & Transfer screen. The account box and the row “Pay someone new” are marked.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1817 }
  - text: Type the full name of the person or business that you are paying.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname.
    imageAlt: A form with example details. The name box is marked, at the top.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0964 }
  - text: Type their account number and sort code.
    altText: Touch each box to bring up the keys. An account number has eight numbers and a sort code has six. Check every number twice.
    imageAlt: A form with example details. The account number and sort code boxes are marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2481, w: 0.9384, h: 0.0964 }
  - text: Tick “Pay a business” only if you are paying one. Then tap “Verify payee”.
    altText: Leave the small square empty for a person’s own account. The button asks the bank to check what you typed. Nothing is sent yet.
    imageAlt: A form with example details. The “Pay a business” tick box and the “Verify payee” button are marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3564, w: 0.9384, h: 0.135 }
  - text: Check that the bank says the name matches. If not, stop and ring the person on a number you already know.
    altText: The bank checks that the account belongs to the name you typed. If it does not, that may be a mistake or a scam. Do not use a phone number from the message that asked for money.
    imageAlt: A payment form. The name is marked, with a tick to show that it matches the account.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0879 }
  - text: Type the amount. Then tap “Continue”.
    altText: Touch the amount box to bring up the number keys. Put a dot between the pounds and the pence. Nothing is sent yet.
    imageAlt: A payment form. The amount box is marked, with “Continue” below it.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.177 }
  - text: Answer each question truthfully, and tap “Continue”. Stop if anyone told you what to say.
    altText: The bank asks this to protect you, and its words may differ from the picture. Anyone who tells you what to answer is a criminal, so stop and ring 159.
    imageAlt: An example question about what the payment is for. It is marked, with its three answers.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2177 }
  - text: Read the scam warning, and confirm that you have. Then tap “Continue”.
    altText: Take your time, as the warning describes real tricks. If it sounds like your payment, stop and ring 159. If not, look under it for a box to tick or a button.
    imageAlt: An example scam warning. It is marked, with a tick box and “Continue” below it.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3693, w: 0.9384, h: 0.2969 }
  - text: Check the name and amount, as you cannot undo this. Tap “Confirm & pay”.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Then touch the button once and wait.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Confirm & pay” below them.
    passwordWarning: true
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
  - text: To send the money, prove that it is you with your fingerprint, face or passnumber.
    altText: The passnumber is the six numbers that you log in with, not your card’s PIN. Give it only in the bank’s app. Then wait until it says that the payment is sent.
    imageAlt: An example of a security check, with a shield. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
