formatVersion: 1
title: Approve an online payment
organisation: nationwide
platform: any
section: Paying
sortOrder: 21
icon: cart-outline
targetApp: nationwide
minutes: 4
summary: Tell your bank that a card payment on a website is really yours.
warningText: Approve only what you are buying yourself. If anyone asks you to approve a payment or share a code, hang up and ring 159.
helpText: Ring Nationwide on the number on the back of your card, and ask for another way to approve payments. If you suspect a scam, ring 159. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The Nationwide app, and your usual way to log in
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
  - Approve a purchase in the Nationwide app
  - Nationwide wants to check my online payment
  - The website says to approve the payment in my banking app
  - My online order is waiting for the bank
  - It says open your bank app to finish paying
  - What is Visa Secure asking me to do
  - I tried to order groceries and it asked me to authorise it
  - The shop’s page has a timer and wants me to go to my bank
  - I put my card in on a website and now it wants the app
  - I am booking a holiday and the bank needs to check it
  - My internet shopping won’t go through until I confirm it
  - How do I get back to the shop after approving
  - confirm transaction in app
  - The payment timed out before I could approve it
  - It wants extra verification for my order
  - Tell the bank that it really is me buying this
  - payments to approve
  - Allow a debit card purchase on the internet
  - Approve a payment in my bank’s app
counterexampleQueries:
  - A caller told me to approve a payment
  - Where is my parcel
  - Has my loan been approved
  - Prove who I am for the NHS App
  - Set up an Amazon account
  - Save my card on a website
  - I can’t get into the bank’s app
sourceReferences:
  - https://nationwidedemo.co.uk/en/course/start/online-shopping-authentication/video-online-shopping-authentication/video
  - https://www.nationwide.co.uk/help/fraud-and-security/online-shopping-security-checks
steps:
  - text: Choose the Nationwide app when the shop’s page asks how to check that it is you. Then tap that page’s button to go on.
    altText: After you give your card details, a Visa Secure box appears on the shop’s page. Touch the choice about the app. Leave that page open.
    imageAlt: An example security check on a shop’s website. The choice of the banking app is marked, with the button below.
    branch: { label: I was not asked this, stepIndex: 2 }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6072, w: 0.9384, h: 0.135 }
  - text: Tap the message from Nationwide at the top of your screen. If it has gone, open the Nationwide app.
    altText: The message slides in for a few seconds. To find it again, put a finger on the very top of the screen and slide down. Touching it opens the Nationwide app.
    imageAlt: A message from Nationwide over the top of the shop’s page. The message is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.0616, w: 0.9487, h: 0.1239 }
  - text: Check the shop and amount. Only go on if you are buying this yourself.
    altText: Compare the screen with what you are buying. Approving lets money leave your account, and is never needed for a refund. If you do not recognise it, stop and ring 159.
    imageAlt: A card payment waiting for approval. The shop and amount are marked.
    passwordWarning: true
    branch: { label: This is not my payment, guide: any-bank-call-159 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6923, w: 0.9384, h: 0.1688 }
  - text: To pay, tap “Yes, it’s me”. You cannot undo this.
    altText: This button lets the shop take the money from your account. Touch it once and wait. Never touch it because a caller or a message told you to.
    imageAlt: A card payment waiting for approval. “Yes, it’s me” is marked, below the amount.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9004, w: 0.9384, h: 0.0687 }
  - text: Prove that it is you, with your fingerprint, face or passnumber.
    altText: The passnumber is the one that you log in with, not your card’s PIN. Give it only in the Nationwide app. A message then says that you have approved the payment.
    imageAlt: An example of a security check, with a shield. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Close Nationwide’s message, and go back to the shop’s page. Check that it says your order is placed.
    altText: The shop’s page is still open where you left it. Give it a moment to change. Do not pay again while you wait.
    imageAlt: The shop’s website. A message saying that the order is placed is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.1706 }
