formatVersion: 1
title: Cancel a Direct Debit
organisation: natwest
platform: any
section: Paying
sortOrder: 22
icon: close-circle-outline
targetApp: natwest
minutes: 4
summary: Stop a company taking regular payments from your account.
warningText: Tell the company first. You may still owe them money, and cancelling can end a service or your insurance.
helpText: Ring NatWest on the number on the back of your card, or ask in a branch. They can also help with a regular card payment that is not listed.
prerequisites:
  - The NatWest app, and your usual way to log in
  - The name of the company, and which account pays it
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Look at your Direct Debits again to check that it has stopped. A payment that is nearly due may still be taken. Tell the company, if you have not yet.
keywords:
  - Direct Debit
  - cancel payment
  - stop payment
  - regular payment
  - monthly payment
  - subscription
  - membership
  - stop paying
exampleQueries:
  - Stop my NatWest direct debit
  - NatWest direct debits
  - How do I cancel a direct debit in the NatWest app
  - My subscription has ended but they keep debiting my NatWest account
  - A company keeps taking money out of my account
  - I have left the club but they still charge me
  - End a subscription that comes from my bank
  - remove direct debit mandate
  - Where do I manage my direct debits
  - I gave up the gym but the money is still coming out
  - I signed up for boiler cover and want to stop the payments
  - I need to cut out some regular outgoings
counterexampleQueries:
  - Set up a direct debit
  - Cancel my hospital appointment
  - Unsubscribe from emails
  - Start a new direct debit
  - Reinstate a direct debit that I cancelled by mistake
  - Cancel my Netflix or Prime
sourceReferences:
  - https://supportcentre.natwest.com/Help-with-your-product/Current-Accounts/913230362/How-can-I-set-up-and-view-or-cancel-a-direct-debit.htm
  - https://www.natwestinternational.com/support-centre/help-with-your-product/current-accounts/how-can-i-set-up-and-view-or-cancel-a-direct-debit.html
  - https://ulsterbank.co.uk/support-centre/help-with-your-product/current-accounts/how-do-i-cancel-a-direct-debit.html
  - https://personal.natwest.com/personal/current-accounts/direct-debits/direct-debit-lightbox.html
steps:
  - text: Open the NatWest app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the NatWest app. If you have never used it, ask NatWest to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Payments” at the bottom of the screen.
    altText: A row of small pictures runs along the bottom edge, each with a word. Touch the one for payments. This does not pay anyone.
    imageAlt: The NatWest home screen. “Payments” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2778, y: 0.8991, w: 0.2041, h: 0.0724 }
  - text: Check that the right account is shown. Then tap “Regular payments”.
    altText: Regular payments are those that go out again and again. If the wrong account is shown, look for words like “Change account” first.
    imageAlt: The Payments screen with an account at the top. The row “Regular payments” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3035, w: 0.9384, h: 0.0734 }
  - text: Tap “Direct Debits”.
    altText: Touch those words once to see the companies that collect money from you. Nothing is cancelled yet.
    imageAlt: The Regular payments screen. The row “Direct Debits” is marked, at the top.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1892, w: 0.9384, h: 0.0879 }
  - text: Tap the company that you want to stop paying. Not listed? It may be paid by card, so ring the company or NatWest.
    altText: Each row is one company, and you can slide the list up to see more. A new Direct Debit may only appear after its first payment. Touching a row cancels nothing yet.
    imageAlt: A list of Direct Debits with amounts. One company is marked as an example.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2677, w: 0.9384, h: 0.0891 }
  - text: Check the name, as you may not be able to undo this. You may still owe them money. To go ahead, tap the cancel button at the bottom.
    altText: The button may say “Cancel Direct debit”, and you may be asked if you are sure. To start paying again, you would need to contact the company.
    imageAlt: The details of one Direct Debit. The company’s name is marked, with the button that cancels it at the bottom.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7694, w: 0.9384, h: 0.1997 }
