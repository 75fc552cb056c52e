formatVersion: 1
title: Pay in a cheque
organisation: halifax
platform: any
section: Your money
sortOrder: 11
icon: camera-outline
targetApp: halifax
minutes: 7
summary: Photograph a cheque to pay it in from home.
warningText: Asked to pay in a cheque and send some money back? That is a scam. Do not pay it in. Ring 159.
helpText: Take the cheque and your card to a Halifax branch. Or ring the number on the back of your card, and ask where else you can pay it in.
prerequisites:
  - The Halifax app, and your usual way to log in
  - A cheque in pounds, made out to you
  - A flat, dark surface, such as a table or tray
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your cheque should now be listed in “Deposit History”. Keep the paper cheque until it says “Funds available” there.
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
  - I have a cheque to go into the Halifax
  - The Halifax in our town has closed and I have a cheque
  - How do I deposit a cheque with Halifax
  - I used to take cheques to the Halifax counter
  - Has my Halifax cheque cleared yet
  - Put a check in my Halifax account
  - My sister gave me a cheque for my birthday
  - I can’t get to the bank to cash a cheque
  - scan a cheque
  - mobile check deposit
  - Where can I pay in a cheque now the branch has closed
  - I have received a cheque and the nearest branch is miles away
  - I hear you can photograph a cheque to pay it in
  - They have shut our bank and I still get cheques
  - I have a couple of cheques to go in my current account
  - A cheque came in the post and I can’t get out
  - How do I bank a cheque on my phone
  - I am housebound and need to put a cheque in
counterexampleQueries:
  - Stop a cheque that I wrote
  - Pay in a cheque in dollars
  - Cash a postal order
  - Scan a letter with my phone
  - Where is the closest branch
  - Close an account at the bank
  - I have lost a cheque
  - Put down a deposit on a holiday
sourceReferences:
  - https://www.halifax.co.uk/aboutonline/download-apps/cheque-deposits.html
  - https://www.halifax.co.uk/aboutonline/download-apps/cheque-deposits/faqs/default.asp
steps:
  - text: Open the Halifax app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Halifax app. If you have never used it, ask Halifax to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the three dots on the account that the money should go into.
    altText: Each account has its own box, with three small dots in it. The dots are a button. Touch them to open a list of choices.
    imageAlt: Two accounts with their balances. The three dots at the right of the first account are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.8205, y: 0.21, w: 0.123, h: 0.0568 }
  - text: Tap “Deposit cheque & view deposit history”.
    altText: Deposit means pay in. Look down the list that has opened for words starting “Deposit cheque”. Touch them once to open a short form.
    imageAlt: A menu over the accounts. The row “Deposit cheque & view deposit history” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.801, w: 0.9384, h: 0.0922 }
  - text: Type the exact amount written on the cheque.
    altText: Touch the amount box to bring up the number keys. Copy the pounds and pence from the cheque. You can leave the reference box empty.
    imageAlt: The cheque form. The amount box near the top is marked, with an example amount in it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.212, w: 0.9384, h: 0.0964 }
  - text: Tap “Front of cheque”. If your phone asks to use the camera, tap “OK”.
    altText: First lay the cheque on a dark surface, with the writing facing up. This button opens your camera. The first time, your phone may ask you to allow that.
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
  - text: Check the amount, as you cannot change it afterwards. To send the cheque to the bank, tap “Confirm”.
    altText: If you see a button to review your deposit, touch that first. Compare the screen with your paper cheque. Only confirm when they match.
    imageAlt: A summary of the account and amount. The “Confirm” button below it is marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4573, w: 0.9384, h: 0.0687 }
  - text: Tap “Deposit History” to see when the money will arrive.
    altText: This shows the cheques you have paid in and how far each has got. It is only for looking. Your cheque has already been sent.
    imageAlt: A screen saying the cheque has been sent. The “Deposit History” tab is marked, at the top right.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.4897, y: 0.1398, w: 0.4794, h: 0.0592 }
