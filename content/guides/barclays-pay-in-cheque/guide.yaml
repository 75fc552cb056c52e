formatVersion: 1
title: Pay in a cheque
organisation: barclays
platform: any
section: Your money
sortOrder: 11
icon: camera-outline
targetApp: barclays
minutes: 6
summary: Photograph a cheque to pay it in from home.
warningText: Asked to pay in a cheque and send some money back? That is a scam. Do not pay it in. Ring 159.
helpText: Take the cheque and your card to a Barclays branch. Or ring the number on the back of your card, and ask where else you can pay it in.
prerequisites:
  - The Barclays app, and an account that is not an ISA or bond
  - A cheque in pounds, made out to you
  - A plain table or tray, darker than the cheque
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Write “paid in” on the back of the cheque. Keep it for at least 10 days. Look for the money in your account in two working days.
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
  - I have been sent a cheque and I bank with Barclays
  - My Barclays branch has shut and I have a cheque
  - Can I take a picture of a cheque for Barclays
  - Put a check into my Barclays account
  - How do I put a cheque in without going to town
  - What do I do with this refund cheque
  - pay in cheque
  - bank cheque online
  - How do I scan a cheque into my account
  - Is it possible to bank a cheque online
  - A dividend cheque has been sitting on the sideboard
  - I have a cheque from HMRC that needs banking
  - The insurance people sent a check for me to pay in
  - Can I bank a cheque with my phone camera
  - I want to cash a cheque without queuing
  - I got a tax rebate cheque and want it in the bank
  - I have been sent a cheque
  - What should I do with this cheque
counterexampleQueries:
  - Order a new cheque book
  - Pay cash into my account
  - Where can I change a jar of coins
  - Book a health check
  - Check for Premium Bond prizes
  - Pay in coins and notes at the Post Office
  - Cancel a cheque that I have posted
  - Pay cash in over the counter
sourceReferences:
  - https://www.barclays.co.uk/help/payments/cheques/pay-in-a-cheque-app-only/
  - https://barclays.co.uk/ways-to-bank/mobile-banking-services/mobile-cheque-imaging
  - https://www.barclays.co.uk/ways-to-bank/mobile-banking-services/paying-in-a-cheque/
steps:
  - text: Open the Barclays app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the Barclays app. If you have never used it, ask Barclays to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Transfer”.
    altText: Look on the first screen after you log in. It may say “Pay & Transfer” and be at the bottom. Touching it does not move any money.
    imageAlt: The Barclays home screen. “Transfer” is marked, in the middle below the balance.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3572, y: 0.3181, w: 0.2854, h: 0.1095 }
  - text: Tap “Pay in a cheque”.
    altText: You should see a list of ways to move money. Find the row about cheques and touch it once. A short form opens.
    imageAlt: A list of ways to move money. The row “Pay in a cheque” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3678, w: 0.9384, h: 0.0734 }
  - text: Choose your account, then type the amount written on the cheque.
    altText: Pick the account that the money should go into. Touch the amount box to bring up the number keys. Copy the pounds and pence exactly.
    imageAlt: A cheque form. The account box and the amount box are marked, at the top.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2048 }
  - text: Lay the cheque on a dark surface. Tap “Take photo”.
    altText: Smooth the cheque flat, with the writing facing up. The button under the form opens your camera. If the phone asks to use the camera, allow it.
    imageAlt: The filled-in cheque form. The “Take photo” button below it is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4648, w: 0.9384, h: 0.0687 }
  - text: Hold your phone still above the cheque. It takes the photo by itself. Do the back too, if asked.
    altText: Fit the whole cheque inside the frame and wait for the corners to turn green. Resting your elbows on the table helps. There is no button to press.
    imageAlt: The camera shows a cheque on a dark table. The frame around it, with green corners, is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.041, y: 0.3696, w: 0.9179, h: 0.2274 }
  - text: Check the amount, as you cannot change it afterwards. To send the cheque to the bank, tap “Pay in cheque”.
    altText: Compare the screen with your paper cheque. If anything is wrong, go back and change it. When it matches, touch the button under the details.
    imageAlt: A summary of the account and amount. The “Pay in cheque” button below it is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4573, w: 0.9384, h: 0.0687 }
