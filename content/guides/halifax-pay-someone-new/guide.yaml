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
  - Change the amount of a standing order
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
  - text: Type the full name of the person or business that you are paying.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname.
    imageAlt: A form with example details. The name box is marked, at the top.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.0964 }
  - text: Type their account number and sort code. Then tap “Continue”.
    altText: Touch each box to bring up the keys. An account number has eight numbers and a sort code has six. Check every number twice.
    imageAlt: A form with example details. The account number and sort code boxes are marked, with “Continue” below them.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3729, w: 0.9384, h: 0.177 }
  - text: Check that the bank says the name matches. If not, stop and ring the person on a number you already know.
    altText: The bank checks that the account belongs to the name you typed. If it does not, that may be a mistake or a scam. Do not use a phone number from the message that asked for money.
    imageAlt: A payment form. The name is marked, with a tick to show that it matches the account.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.0879 }
  - text: Type the amount and a reference. Then tap “Continue”.
    altText: Touch each box to bring up the keys. The reference is a short note, such as an invoice number, that tells them who paid. Nothing is sent yet.
    imageAlt: A payment form. The amount and reference boxes are marked, with “Continue” below them.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3059, w: 0.9384, h: 0.177 }
  - text: Check the name and amount, as you cannot undo this. Tap “Make a payment”.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Then touch the button once and wait.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Make a payment” below them.
    passwordWarning: true
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5023, w: 0.9384, h: 0.1697 }
  - text: Answer truthfully if the bank asks why you are paying. Stop if anyone told you what to say.
    altText: Not everyone is asked, and the words may differ from the picture. Touch your answer, then the bank’s button to go on. Anyone who tells you what to answer is a criminal, so ring 159.
    imageAlt: An example question about what the payment is for. It is marked, with its three answers.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.2177 }
  - text: Read the next step first, as Halifax is about to ring you. Then choose a phone that you can answer now.
    altText: Halifax shows you a code, then rings to check that it is you. Have a pen ready, because a call to this phone will hide the code. A home phone is easier, if it is listed.
    imageAlt: A web page asking which number to ring. A home number and a mobile number are marked, with the button below them.
    passwordWarning: true
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.9384, h: 0.1919 }
  - text: Write down the 4-digit code, then answer the call. To send the money, type that code on the phone’s keypad.
    altText: The code is on the Halifax page. On a mobile, touch the keypad button during the call to bring up the numbers. If someone else gave you a code, hang up and ring 159.
    imageAlt: A web page saying that Halifax is calling. The place where your code appears is marked, shown here as dots.
    passwordWarning: true
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4387, w: 0.9384, h: 0.0947 }
