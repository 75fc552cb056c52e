formatVersion: 1
title: Pay someone new
organisation: hsbc-uk
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: hsbc-uk
minutes: 10
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring HSBC on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The HSBC UK app, and your usual way to log on
  - The name, sort code and number of their UK account
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if HSBC says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - Make a payment from HSBC
  - Add someone to pay on my HSBC app
  - Put some birthday money in my granddaughter’s account
  - Send money to another person’s bank
  - I can’t get to the branch to make a payment
  - How do I pay a tradesman
  - How do I reimburse a friend
  - The dog walker wants paying straight into her bank
  - Pay a tradesman by BACS
counterexampleQueries:
  - Send money with PayPal
  - Delete an old payee
  - Where do I find my sort code
  - Buy Premium Bonds
sourceReferences:
  - https://hsbc.co.uk/help/banking-made-easy/making-payments
  - https://www.hsbc.co.uk/help/banking-made-easy/making-payments/
steps:
  - text: Open the HSBC UK app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the HSBC UK app. If you have never used it, ask HSBC to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Pay”.
    altText: Look on the first screen after you log on. Older versions say “Move Money”. Touching it does not send any money.
    imageAlt: The HSBC home screen. “Pay” is marked, at the top left above the accounts.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0615, y: 0.154, w: 0.2854, h: 0.1095 }
  - text: Look under “Send Money”. Tap the choice for paying someone in the UK.
    altText: The choices may have other words than the picture. You want the one for another person or a company. It is not the one for your own accounts, or for abroad.
    imageAlt: Example choices under the heading “Send Money”. The one for paying someone in the UK is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1892, w: 0.9384, h: 0.0734 }
  - text: Tap the account that the money should come from.
    altText: Each account has its own box, with its balance. Most people pay from their current account. Check that it holds enough, then touch it once.
    imageAlt: A choice of two accounts. The first, a current account, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Stop if an unexpected call or message asked for this money, even one from family. Otherwise, tap “Add a new payee”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. A payee is the person or business that you are paying.
    imageAlt: A list of people paid before. “Add a new payee” is marked, above the list.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2085, w: 0.9384, h: 0.0734 }
  - text: Type the full name of the person or business that you are paying.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname.
    imageAlt: A form with example details. The name box is marked, at the top.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0964 }
  - text: Type their account number and sort code. Then tap “Check payee details”.
    altText: Touch each box to bring up the keys. An account number has eight numbers and a sort code has six. Check every number twice.
    imageAlt: A form with example details. The account number and sort code boxes are marked, with “Check payee details” below them.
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
  - text: Type the amount and a reference. Then go to the bank’s next screen.
    altText: Touch each box to bring up the keys. The reference is a short note, such as an invoice number, that tells them who paid. The screens may come in another order.
    imageAlt: A payment form. The amount and reference boxes are marked, with a button below them.
    passwordWarning: true
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.177 }
  - text: Answer truthfully if the bank asks why you are paying. Stop if anyone told you what to say.
    altText: Not everyone is asked, and the words may differ from the picture. Touch your answer, then the bank’s button to go on. Anyone who tells you what to answer is a criminal, so ring 159.
    imageAlt: An example question about what the payment is for. It is marked, with its three answers.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2177 }
  - text: Check the name and amount, as you cannot undo this. Then confirm the payment.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. The button’s words may differ from the picture.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with the button below them.
    passwordWarning: true
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
