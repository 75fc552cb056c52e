formatVersion: 1
title: Approve an online payment
organisation: tsb
platform: any
section: Paying
sortOrder: 21
icon: cart-outline
targetApp: tsb
minutes: 4
summary: Tell your bank that a card payment on a website is really yours.
warningText: Approve only what you are buying yourself. If anyone asks you to approve a payment or share a code, hang up and ring 159.
helpText: Ring TSB on the number on the back of your card, and ask for another way to approve payments. If you suspect a scam, ring 159. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The TSB app, and your usual way to log in
  - Something to pay for online. Read the steps first, as the shop will not wait long
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
  - iphone-switch-apps
  - android-switch-apps
  - samsung-switch-apps
completionText: The shop should now say that your order is placed. If it does not, look for its email and check your recent payments before you pay again.
keywords:
  - approve payment
  - online shopping
  - confirm purchase
  - verify payment
  - authorise
  - checkout
  - Visa Secure
  - card payment
exampleQueries:
  - Confirm an online purchase with TSB
  - TSB says I have a payment to approve
  - How do I confirm it is me when I buy something online
  - approve card payment
  - I am stuck at the checkout on a security check
  - My bank wants me to verify a purchase
  - Where do I find the payment waiting for approval
  - authenticate online purchase
  - How do I say yes to a payment
  - A message popped up asking if this purchase is mine
  - 3D Secure check
  - I can never finish buying things because of the bank check
  - I am buying tickets and it says check your phone
  - Why do I have to okay my own card payments
  - Amazon says my bank needs me to approve the payment
  - I ordered a present and it says awaiting authorisation
  - The checkout asks how I want to be verified
  - My supermarket delivery needs the payment confirming
  - The website says open your banking app to confirm
counterexampleQueries:
  - How do I order my shopping online
  - Return something I bought online
  - Verify my email address
  - Get my money back for an order that never came
  - Confirm my hospital appointment
  - Pay with contactless in a shop
sourceReferences:
  - https://www.tsb.co.uk/help-and-support/how-to/approve-an-online-payment.html
steps:
  - text: Leave the shop’s page open, and open the TSB app. Log in if it asks you to.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the TSB app. If you have never used it, ask TSB to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Payments to approve”.
    altText: Look for those words on the app’s first screen. They may appear before you log in. Touching them only shows the payment that is waiting.
    imageAlt: The TSB app, with an account below one waiting payment. The row “Payments to approve” is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0879 }
  - text: Check the shop and amount. Only go on if you are buying this yourself.
    altText: Compare the screen with what you are buying. Approving lets money leave your account, and is never needed for a refund. If you do not recognise it, stop and ring 159.
    imageAlt: A card payment waiting for approval. The shop and amount are marked.
    passwordWarning: true
    branch: { label: This is not my payment, guide: any-bank-call-159 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6923, w: 0.9384, h: 0.1688 }
  - text: To pay, tap “Approve payment”. You cannot undo this.
    altText: This button lets the shop take the money from your account. Touch it once and wait. Never touch it because a caller or a message told you to.
    imageAlt: A card payment waiting for approval. “Approve payment” is marked, below the amount.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9004, w: 0.9384, h: 0.0687 }
  - text: Prove that it is you, with your face, fingerprint or password.
    altText: TSB checks who you are before it lets the payment through. Use your TSB password, not your card’s PIN. Give it only in the TSB app.
    imageAlt: An example of a security check, with a shield. The password box in the middle is marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0964 }
  - text: Go back to the shop’s page, and tap “Continue” there.
    altText: The shop’s page is still open where you left it. Your order is not finished until you touch its button. Touch it once and wait.
    imageAlt: A security check on a shop’s website. The “Continue” button is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6181, w: 0.9384, h: 0.0687 }
