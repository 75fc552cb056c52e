formatVersion: 1
title: Pay in a cheque
organisation: lloyds-bank
platform: any
section: Your money
sortOrder: 11
icon: camera-outline
targetApp: lloyds-bank
minutes: 7
summary: Photograph a cheque to pay it in from home.
warningText: Asked to pay in a cheque and send some money back? That is a scam. Do not pay it in. Ring 159.
helpText: Take the cheque and your card to a Lloyds branch. Or ring the number on the back of your card, and ask where else you can pay it in.
prerequisites:
  - The Lloyds app, and your usual way to log on
  - A cheque in your name, less than 6 months old
  - A flat, dark surface, such as a table or tray
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Look in “Deposit History” to see how your cheque is getting on. Keep the paper cheque until the money is in your account.
keywords:
  - cheque
  - pay in
  - deposit
  - bank a cheque
  - cash a cheque
  - scan cheque
  - paying-in slip
  - branch closed
exampleQueries:
  - I have a cheque for my Lloyds account
  - There is no Lloyds near me any more and I have a cheque
  - Can Lloyds take a photo of a cheque
  - Do I have to go to Lloyds to cash a cheque
  - Deposit a check at Lloyds
  - How long until my Lloyds cheque goes through
  - I want to bank a cheque from home
  - How do I get the money from a cheque into my account
  - cheque imaging
  - Can I pay a cheque in from home
  - Can I deposit a cheque without a paying-in slip
  - My Premium Bonds prize came as a cheque
  - A friend paid me back by cheque
  - I was given a cheque as a present
  - There is a cheque made out to me that I haven’t cashed
  - The gas company sent me a cheque
  - My son wrote me a cheque
  - Put a cheque in without going to town
counterexampleQueries:
  - How do I write a cheque
  - My cheque has bounced
  - Get my rent deposit back
  - What time does the bank open
  - Change old banknotes
  - Shut the account of someone who has died
  - How long does a cheque take to clear
  - Have a cheque stopped
sourceReferences:
  - https://lloydsbank.com/online-banking/mobile-banking/cheque-deposits/faqs.html
  - https://www.lloydsbank.com/online-banking/payments-and-transfers/pay-in-a-cheque.html
  - https://www.lloydsbank.com/business/help-and-support/online-banking/deposit-cheques-in-business-mobile-banking-app.html
steps:
  - text: Open the Lloyds app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Lloyds app. If you have never used it, ask Lloyds to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Find the account that the money should go into. Tap its three dots.
    altText: The three small dots are a button that opens a list of choices. If you cannot see them, touch the account’s name first.
    imageAlt: Two accounts with their balances. The three dots at the right of the first account are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.8205, y: 0.21, w: 0.123, h: 0.0568 }
  - text: Tap “Deposit cheque”.
    altText: Deposit means pay in. In some versions the row says “Deposit cheque & view deposit history”. Touch it once to open a short form.
    imageAlt: A menu over the accounts. The row “Deposit cheque” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8199, w: 0.9384, h: 0.0734 }
  - text: Type the exact amount written on the cheque.
    altText: Touch the amount box to bring up the number keys. Copy the pounds and pence from the cheque. You can leave the reference box empty.
    imageAlt: The cheque form. The amount box near the top is marked, with an example amount in it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.212, w: 0.9384, h: 0.0964 }
  - text: Tap “Front of cheque”. If your phone asks to use the camera, allow it.
    altText: First lay the cheque on a dark surface, with the writing facing up. This button opens your camera. Nothing is sent to the bank yet.
    imageAlt: The cheque form with two camera buttons. The upper one, “Front of cheque”, is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4287, w: 0.9384, h: 0.1184 }
  - text: Hold your phone level and still above the cheque. It takes the photo by itself.
    altText: Fit the whole cheque on the screen and wait for a green border. Resting your elbows on the table helps. There is no button to press.
    imageAlt: The camera shows a cheque on a dark table. The green border around it is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.041, y: 0.3696, w: 0.9179, h: 0.2274 }
  - text: Turn the cheque over and tap “Back of cheque”. Hold your phone still again.
    altText: The bank needs a photo of the back, even when it is blank. The camera works just as it did for the front.
    imageAlt: The cheque form, with a tick for the front. The “Back of cheque” button is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.559, w: 0.9384, h: 0.1184 }
  - text: Tap “Review your deposit”.
    altText: Look below your two photos, and slide the screen up if you need to. This button lets you check everything before it is sent.
    imageAlt: The cheque form with both photos ticked. The “Review your deposit” button below them is marked.
    branch: { label: I already see a summary, stepIndex: 9 }
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6894, w: 0.9384, h: 0.0687 }
  - text: Check the amount, as you cannot change it afterwards. To send the cheque to the bank, tap the button that confirms it.
    altText: Compare the screen with your paper cheque, and go back if anything is wrong. The button may say “Confirm”. Touch it once and wait.
    imageAlt: A summary of the account and amount. The button below it, which confirms the deposit, is marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4573, w: 0.9384, h: 0.0687 }
