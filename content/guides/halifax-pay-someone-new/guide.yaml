formatVersion: 1
title: Pay someone new
organisation: halifax
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
minutes: 10
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring Halifax on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - Your sign-in for the Halifax website. These steps are not for the app
  - The name, sort code and number of their UK account
  - A pen, and a phone that Halifax can ring
prerequisiteGuides:
  - iphone-search-web
  - android-search-web
  - samsung-search-web
completionText: Your payment has gone if Halifax says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - Transfer money to someone from the Halifax
  - Halifax pay a new person
  - make a bank transfer
  - They have asked me to pay by BACS
  - Where do I type in a sort code
  - Settle up with my carer from my current account
  - tranfer mony
  - The vet’s bill says to pay by transfer with a reference
  - Give my grandson some money through the bank
counterexampleQueries:
  - Move money from my savings to my current account
  - Buy Bitcoin
  - Find my IBAN
sourceReferences:
  - https://www.halifax.co.uk/bankaccounts/help-guidance/online-banking-help/payment-types/pay-someone-new.html
steps:
  - text: Open your web browser, such as Safari or Chrome. Type halifax.co.uk in its address bar, and go to that page.
    altText: The address bar is the long box at the top or bottom of the screen. Type the address yourself, then touch the keyboard’s bottom right key. Never reach your bank from a link in a text or email.
    imageAlt: A bank’s home page in a web browser. The address bar is marked, and reads halifax.co.uk.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0616, w: 0.9384, h: 0.0568 }
  - text: Sign in to Online Banking the way you usually do.
    altText: Look near the top of the page for the way to sign in. Halifax then asks for your own details. Type them only on the Halifax website.
    imageAlt: An example sign-in page in a web browser. The username and password boxes and the button are marked.
    passwordWarning: true
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2853 }
  - text: Tap “Payments & transfers” beside the account that the money should come from.
    altText: Each account has its own box, with these words beside it. Most people pay from their current account. Touching the words does not send any money.
    imageAlt: A web page with two accounts. “Payments & transfers” is marked, under the first.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.3678, w: 0.4486, h: 0.036 }
  - text: Stop if an unexpected call or message asked for this money, even one from family. Otherwise, tap “Pay someone new”.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. The button is in the part of the form headed “To”.
    imageAlt: A payment form, with your account at the top. “Pay someone new” is marked, under “To”.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4812, w: 0.9384, h: 0.0687 }
  - text: Type the name, account number and sort code of the person you are paying. Then tap “Continue”.
    altText: Touch each box to bring up the keys, and use the full name on their account. A sort code has six numbers and an account number has eight. Check every number twice.
    imageAlt: A form with example details. The name, account number and sort code boxes are marked, with “Continue” below them.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2853 }
  - text: Stop if the bank says that the name does not match. Otherwise, type the amount and a reference. Then tap “Continue”.
    altText: The bank checks the name against the account, and a mismatch may be a mistake or a scam. The reference is a short note, such as an invoice number, that tells them who paid. Nothing is sent yet.
    imageAlt: A tick shows that the name matches. It is marked, with the amount and reference boxes and the button below them.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.2768 }
  - text: Check the name and amount, as you cannot cancel a payment once it is sent. Then tap “Make a payment”. Answer any questions truthfully.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Then touch the button once and wait.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Make a payment” below them.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4227, w: 0.9384, h: 0.2493 }
  - text: Read the next step first, as Halifax is about to ring you. Then choose the number of a phone that you can answer now.
    altText: Halifax shows you a code, then rings to check that it is you. Have a pen ready, because a call to this phone will hide the code. A home phone is easier, if it is listed.
    imageAlt: A web page asking which number to ring. A home number and a mobile number are marked, with the button below them.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.9384, h: 0.1919 }
  - text: Write down the 4-digit code on the Halifax page, then answer the call. To send the money, type that code on the phone’s keypad.
    altText: On a mobile, touch the keypad button during the call to bring up the numbers. Use only the code on your own screen. If someone else gave you a code, hang up and ring 159.
    imageAlt: A web page saying that Halifax is calling. The place where your code appears is marked, shown here as dots.
    passwordWarning: true
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4387, w: 0.9384, h: 0.0947 }
