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
  - text: Type the name, account number and sort code of the person you are paying. Then tap “Check payee details”.
    altText: Touch each box to bring up the keys, and use the full name on their account. A sort code has six numbers and an account number has eight. Check every number twice.
    imageAlt: A form with example details. The name, account number and sort code boxes are marked, with “Check payee details” below them.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.2853 }
  - text: Stop if the bank says that the name does not match. Otherwise, type the amount and a reference. Go to the bank’s next screen, and answer any questions truthfully.
    altText: The bank checks the name against the account, and a mismatch may be a mistake or a scam. The reference is a short note, such as an invoice number, that tells them who paid. The screens may come in another order.
    imageAlt: An example form, where a tick shows that the name matches. It is marked, with the amount, reference and button.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2768 }
  - text: Check the name and amount, as you cannot cancel a payment once it is sent. Then tap the button that sends it.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. The button’s words may differ from the picture.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with the button below them.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6898, w: 0.9384, h: 0.2793 }
