formatVersion: 1
title: Report a lost or stolen card
organisation: hsbc-uk
platform: any
section: Your card
sortOrder: 31
icon: alert-circle-outline
targetApp: hsbc-uk
minutes: 5
summary: Tell your bank that your card has gone, so that it is cancelled.
warningText: Has someone used your card? Ring HSBC now on 0800 085 2401. These steps cancel the card for good.
helpText: Ring the HSBC lost card line, day or night. A branch can help too.
helpPhoneNumber: '0800 085 2401'
prerequisites:
  - The HSBC UK app, and your usual way to log on
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your card is cancelled, and HSBC will post a new one. Look through your recent payments, and ring HSBC about any that you did not make.
keywords:
  - stolen card
  - lost card
  - cancel card
  - replace card
  - debit card
  - bank card
  - purse
  - wallet
exampleQueries:
  - My purse was stolen and I am with HSBC
  - Tell HSBC my card is gone
  - The cash machine kept my card
  - A pickpocket has had my wallet
  - Someone may have taken my credit card
  - My card never turned up so I want a new one sent
  - report card stolen
  - A thief has got my contactless card
  - Who do I tell that my bank card is lost
  - Somebody took my bank card
  - I left my debit card on the train and want it cancelled
counterexampleQueries:
  - My passport was stolen
  - My new card has not come in the post
  - Close my bank account
  - Activate the card that came today
  - Start using the new debit card they sent
  - My passport has been stolen
sourceReferences:
  - https://servicing.hsbc.co.uk/help/card-support/lost-or-stolen
steps:
  - text: Open the HSBC UK app. Log on the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the HSBC UK app. If you have never used it, ask HSBC to help you set it up.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Cards” at the top of the screen.
    altText: Look above your list of accounts and touch the word once. If it is missing, touch your account, then “View more”, then “Manage cards”.
    imageAlt: The HSBC home screen. “Cards” is marked, at the top above the accounts.
    branch: { label: My card is already showing, stepIndex: 4 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3572, y: 0.154, w: 0.2854, h: 0.1095 }
  - text: Slide the cards sideways until you see the missing one. Tap it.
    altText: Put a finger on the card picture and move it left, like turning a page. Each slide shows another card. Stop at the one you cannot find and touch it.
    imageAlt: A debit card, with the edge of a second card to its right. The card and an arrow pointing left are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1892, w: 0.9384, h: 0.3163 }
  - text: Tap “More”.
    altText: Look near the picture of your card, beside “Freeze card”. Touching “More” opens a longer list of choices. Nothing is cancelled yet.
    imageAlt: A debit card with round buttons below it. “More” is marked, on the right.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.6529, y: 0.4075, w: 0.2854, h: 0.1095 }
  - text: Tap “Report a card issue”.
    altText: An issue means a problem, such as a card that is lost or stolen. Find those words in the list that has opened, and touch them once.
    imageAlt: A list of choices over the card. The row “Report a card issue” is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8199, w: 0.9384, h: 0.0734 }
  - text: Answer HSBC’s questions about what happened to your card.
    altText: The questions may differ from the picture. Touch the answer that fits best, and move on. If you think that somebody took the card, say that it was stolen.
    imageAlt: An example question about what happened to the card. Its three answers are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.298, w: 0.9384, h: 0.1682 }
  - text: Check your address, and ring HSBC if it is wrong. To cancel your card for good, tap “Confirm”.
    altText: HSBC posts your new card to the address on this screen. The old card stops at once. It will not work again, even if you find it.
    imageAlt: A summary with the card and a home address. The “Confirm” button below it is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4573, w: 0.9384, h: 0.0687 }
