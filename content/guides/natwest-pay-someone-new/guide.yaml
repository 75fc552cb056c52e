formatVersion: 1
title: Pay someone new
organisation: natwest
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: natwest
minutes: 10
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring NatWest on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The NatWest app, and your usual way to log in
  - The name, sort code and number of their UK account
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if NatWest says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - Send money with the NatWest app
  - NatWest bank transfer
  - The plumber gave me his sort code and account number
  - Can I pay a person without writing a cheque
  - wire money to family
  - The hairdresser says I can do it by online banking
  - The electrician is waiting to be paid
  - How do I put a new person on my banking
  - send money to someone
counterexampleQueries:
  - I sent money to the wrong account
  - Pay my TV licence
  - Pay the telephone or broadband bill
sourceReferences:
  - https://supportcentre.natwest.com/Searchable/913207902/Can-I-make-a-payment-in-the-mobile-app-using-just-an-account-number-and-sort-code.htm
  - https://supportcentre.natwestinternational.com/Searchable/988082132/Can-I-make-a-payment-in-the-mobile-app-using-just-an-account-number-and-sort-code.htm
  - https://personal.rbs.co.uk/personal/ways-to-bank/paying-someone-new/paying-somone-new-mobile.html
  - https://www.natwest.com/support-centre/banking-from-home/make-payments/how-do-i-send-a-payment-on-pay-your-contacts.html
steps:
  - text: Open the NatWest app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the NatWest app. If you have never used it, ask NatWest to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Payments” at the bottom of the screen.
    altText: A row of small pictures runs along the bottom edge, each with a word. Touch the one for payments. This does not pay anyone.
    imageAlt: The NatWest home screen. “Payments” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2778, y: 0.8991, w: 0.2041, h: 0.0724 }
  - text: Check that the right account is shown. Then tap “Move Money”, which may say “Send money”.
    altText: The money will come from the account named here. If it is the wrong one, look for words like “Change account” first. No money moves yet.
    imageAlt: The Payments screen with an account at the top. The row “Move Money” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.0734 }
  - text: Tap “Make a payment”.
    altText: This is the choice for paying into someone else’s bank account. It opens a short form. Touching it does not send any money.
    imageAlt: An account above a list of ways to move money. The first row, “Make a payment”, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3039, w: 0.9384, h: 0.0734 }
  - text: Tap “Choose who to pay”.
    altText: This form says where the money comes from and who gets it. Touch the part about who gets it. A list of people you have paid before then opens.
    imageAlt: A payment form, with your account at the top. “Choose who to pay” is marked, below it.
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
  - text: Prove that it is you, with your face, fingerprint or app passcode.
    altText: NatWest may check who you are before it pays someone new. The passcode is the one that you log in with, not your card’s PIN. Give it only in the NatWest app.
    imageAlt: An example of a security check, with a shield. The passcode space in the middle is marked.
    passwordWarning: true
    branch: { label: I was not asked this, stepIndex: 12 }
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Check the name and amount, as you cannot undo this. Tap “Make payment”.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Then touch the button once and wait.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Make payment” below them.
    passwordWarning: true
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
