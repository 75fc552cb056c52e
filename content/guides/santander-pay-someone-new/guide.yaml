formatVersion: 1
title: Pay someone new
organisation: santander
platform: any
section: Paying
sortOrder: 20
icon: cash-outline
targetApp: santander
minutes: 10
summary: Send money to a person or business for the first time.
warningText: Told to move money to keep it safe? That is always a scam. Do not pay. Hang up and ring 159.
helpText: Ring Santander on the number on the back of your card, or ask in a branch. If you suspect a scam, ring 159 before you pay. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Santander app, and your usual way to log on
  - The name, sort code and number of their UK account
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your payment has gone if Santander says that it is sent. If you are unsure, look at your recent payments before you try again. If it went to the wrong person, ring the bank at once.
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
  - Pay a new person with Santander
  - Santander send money
  - The gardener doesn’t take cash or cheques any more
  - How do I pay my cleaner on the phone app
  - transfer fifty pounds to my sister
  - I have to pay the holiday cottage by transfer
  - I need to send the coach trip money to the organiser
  - I promised my nephew some Christmas money
counterexampleQueries:
  - Transfer my photos to a new phone
  - Put money in my ISA
  - What is that in old money
sourceReferences:
  - https://santander.co.uk/mobiledemo/making-a-payment-and-adding-a-new-payee
  - https://www.santander.co.uk/personal/support/ways-to-bank/payments-and-transfers
  - https://www.santander.co.uk/mobiledemo/making-a-payment-and-adding-a-new-payee
steps:
  - text: Open the Santander app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Santander app. If you have never used it, ask Santander to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Pay & transfer”.
    altText: Look on the first screen after you log on. In some versions it just says “Pay”, at the bottom. Touching it does not send any money.
    imageAlt: The Santander home screen. “Pay & transfer” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2592, y: 0.8991, w: 0.2675, h: 0.0724 }
  - text: Tap “Pay”.
    altText: This is the choice for sending money to someone else. Some versions show “From” and “To” boxes instead. Use “From” to choose your account, then touch “To”.
    imageAlt: The Pay & transfer screen. The first row, “Pay”, is marked.
    branch: { label: I see “From” and “To”, stepIndex: 4 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0734 }
  - text: Tap the account that the money should come from. If you see a “To” box, tap that next.
    altText: Most people pay from their current account. Check that it holds enough, then touch it once. In some versions, touch the “From” box to see your accounts.
    imageAlt: A choice of two accounts. The first, a current account, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Stop if an unexpected call or message asked for this, even from family. Otherwise, tap “Add a new payee” or the plus sign.
    altText: Criminals pretend to be relatives, traders or the bank. If in doubt, ring the person on a number that you already know. A payee is the person or business that you are paying.
    imageAlt: A list of people paid before. “Add a new payee” is marked, above the list.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2085, w: 0.9384, h: 0.0734 }
  - text: Type their full name. Choose whether they are a person or a business.
    altText: Touch the name box to bring up the keys. Use the name on their bank account, not a nickname. A trader may have either kind of account, so ask them.
    imageAlt: A form with example details. The name box and the choice of personal or business are marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1628 }
  - text: Type their account number and sort code.
    altText: Touch each box to bring up the keys. An account number has eight numbers and a sort code has six. Check every number twice.
    imageAlt: A form with example details. The account number and sort code boxes are marked.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3144, w: 0.9384, h: 0.0964 }
  - text: Type a reference. Then go to the bank’s next screen.
    altText: The reference is a short note, such as an invoice number, that tells them who paid. Touch the box to bring up the keys. Nothing is sent yet.
    imageAlt: A form with example details. The reference box is marked, with a button below it.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4228, w: 0.9384, h: 0.177 }
  - text: Look for a tick beside the name. If there is none, stop and ring the person on a number you already know.
    altText: The bank checks that the account belongs to the name you typed. If it does not, that may be a mistake or a scam. Do not use a phone number from the message that asked for money.
    imageAlt: A payment form. The name is marked, with a tick to show that it matches the account.
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0879 }
  - text: Type the amount, and choose to pay now. Then go to the bank’s next screen.
    altText: Touch the amount box to bring up the number keys. Put a dot between the pounds and the pence. Nothing is sent yet.
    imageAlt: A payment form. The amount, when to pay and a button are marked.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.177 }
  - text: Choose your true reason for paying. Stop if anyone told you what to say.
    altText: The bank asks this to protect you, and its words may differ from the picture. Anyone who tells you what to answer is a criminal, so stop and ring 159.
    imageAlt: An example question about what the payment is for. It is marked, with its three answers.
    passwordWarning: true
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3192, w: 0.9384, h: 0.2177 }
  - text: Read the advice about scams. Stop if it sounds like your payment.
    altText: Santander uses your reason to warn you about likely scams, so its words may differ from the picture. Take your time. If you are unsure, ring 159 before you pay.
    imageAlt: Example reasons for a payment. The scam warning below them is marked.
    passwordWarning: true
    branch: { label: It might be a scam, guide: any-bank-call-159 }
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5488, w: 0.9384, h: 0.1234 }
  - text: Check the name and amount, as you cannot undo this. Tap “Authorise”.
    altText: Read every line, and look at where the dot is in the amount. Go back if anything is wrong, or if anyone is hurrying you. Authorise means that you agree to pay.
    imageAlt: A summary of the payment, ending with the name and amount. They are marked, with “Authorise” below them.
    passwordWarning: true
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
  - text: To send the money, prove that it is you with your fingerprint, face or log-on details.
    altText: Santander checks who you are before it pays someone new. Do it only in the Santander app. Then wait until it says that the payment is sent.
    imageAlt: An example of a security check, with a shield. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-14.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
