formatVersion: 1
title: Cancel a Direct Debit
organisation: natwest
platform: any
minutes: 4
summary: Stop a company taking regular payments from your account.
prerequisites:
  - The NatWest app, and your usual way to log in
  - The name of the company you pay
  - Which of your accounts the money comes from
completionText: Look at your Direct Debits again to check that it has stopped. Tell the company too, as you may still owe them money. A payment due today may still be taken.
keywords:
  - Direct Debit
  - cancel payment
  - stop payment
  - regular payment
  - monthly payment
  - subscription
  - membership
  - money going out
  - stop paying
  - instalments
  - automatic payment
exampleQueries:
  - A company keeps taking money out of my account
  - I want to stop paying for a magazine
  - How do I stop a monthly payment
  - Money goes out every month for something I don’t use
  - I have left the club but they still charge me
  - Stop my NatWest direct debit
  - I no longer want to give to this charity each month
  - I changed insurer and the old one is still being paid
  - Where can I see what comes out of my bank regularly
  - End a subscription that comes from my bank
  - cancel direct debit
  - NatWest direct debits
  - stop regular payment
  - cancel subscription payment
  - remove direct debit mandate
  - stop automatic payments
  - How do I cancel a direct debit in the NatWest app
  - Can I stop a direct debit myself
  - How do I stop a company taking payments from my account
  - Where do I manage my direct debits
  - How do I delete an old direct debit
  - Can I cancel a recurring payment from my bank
  - How do I stop paying a monthly membership
  - I gave up the gym but the money is still coming out
  - I have switched energy supplier and need to cancel the old direct debit
  - I am still being charged for Sky after leaving them
  - There is a direct debit on my statement that I don’t want
  - I signed up for boiler cover and want to stop the payments
  - I am paying every month for a warranty on something I no longer own
  - I want to cancel my monthly lottery payment
  - They put the price up so I want the direct debit stopped
  - My subscription has ended but they keep debiting my NatWest account
  - I need to cut out some regular outgoings
  - I can’t keep up the donation that goes out of my bank
  - I want to cancel before they take the next payment
  - The breakdown people take money automatically and I want it to end
sourceReferences:
  - https://supportcentre.natwest.com/Help-with-your-product/Current-Accounts/913230362/How-can-I-set-up-and-view-or-cancel-a-direct-debit.htm
  - https://www.natwestinternational.com/support-centre/help-with-your-product/current-accounts/how-can-i-set-up-and-view-or-cancel-a-direct-debit.html
  - https://ulsterbank.co.uk/support-centre/help-with-your-product/current-accounts/how-do-i-cancel-a-direct-debit.html
  - https://personal.natwest.com/personal/current-accounts/direct-debits/direct-debit-lightbox.html
steps:
  - text: Open the NatWest app. Log in the way you usually do.
    altText: Leave Tapalong for a moment and find NatWest among your apps. Touch it once and log in there. Then come back here, where your place is kept.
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
    highlight: { x: 0.0307, y: 0.4158, w: 0.9384, h: 0.0734 }
  - text: Tap “Direct Debits”.
    altText: Touch those words once to see the companies that collect money from you. Nothing is cancelled yet.
    imageAlt: The Regular payments screen. The row “Direct Debits” is marked, at the top.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1892, w: 0.9384, h: 0.0879 }
  - text: Tap the company that you want to stop paying.
    altText: Each row is one company. Slide the list up to see more. A new Direct Debit may only appear after its first payment.
    imageAlt: A list of Direct Debits with amounts. One company is marked as an example.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2677, w: 0.9384, h: 0.0891 }
  - text: Check the name, as you may not be able to undo this. Tap the cancel button at the bottom.
    altText: The button may say “Cancel Direct debit”, and you may be asked if you are sure. To start paying again, you would need to contact the company.
    imageAlt: The details of one Direct Debit. The button that cancels it is marked, at the bottom.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9004, w: 0.9384, h: 0.0687 }
