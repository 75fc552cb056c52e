formatVersion: 1
title: Freeze a lost card
organisation: hsbc-uk
platform: any
minutes: 3
summary: Pause your HSBC card so that nobody can spend with it.
prerequisites:
  - The HSBC UK Mobile Banking app on your phone
  - Your usual way to log on to it
completionText: Your card is frozen if the app now offers “Unfreeze card”. Tap that if you find it. If it stays lost, tap “More”, then “Report a card issue”.
keywords:
  - freeze card
  - lost card
  - missing card
  - stolen card
  - block card
  - stop card
  - debit card
  - credit card
  - mislaid
  - purse
  - wallet
  - unfreeze
exampleQueries:
  - I have lost my HSBC card
  - My HSBC credit card is not in my wallet
  - I can’t think where I put my bank card
  - Stop my HSBC card being used
  - I left my card on the bus
  - Someone may have taken my credit card
  - Can I block my card until I find it
  - My purse was stolen and I am with HSBC
  - I have mislaid my debit card
  - How do I unblock my HSBC card now it has turned up
  - freeze HSBC card
  - lost debit card
  - stolen bank card
  - block my card
  - HSBC card missing
  - temporary card lock
  - How do I freeze my HSBC card
  - What should I do if my debit card is stolen
  - Can I temporarily block my bank card
  - How do I put a stop on a lost card
  - Do I need to cancel my card if I have lost it
  - How do I unfreeze my card
  - Can I pause my card in the HSBC app
  - I got home from shopping and my card was gone
  - I have hunted high and low for my HSBC card
  - A pickpocket has had my wallet
  - I am frightened somebody is using my debit card
  - I have lost my purse with all my bank cards
  - There are payments on my card that I don’t recognise
  - I gave my card details to a caller and want the card stopped
  - My Visa card must have fallen out of my pocket
  - I walked off and left my card in the cashpoint
  - My bag was snatched with my HSBC card in it
  - I think my card has been cloned
  - Whoever finds my contactless card could spend my money
  - The machine swallowed my card and I want it made safe
  - My card was taken while I was out
  - Put a hold on my card for now
sourceReferences:
  - https://servicing.hsbc.co.uk/help/card-support/lost-or-stolen
  - https://www.hsbc.co.uk/help/card-support/block-unblock/
steps:
  - text: Open the HSBC UK app. Log on the way you usually do.
    altText: Leave Tapalong for a moment and find HSBC among your apps. Touch it once and log on there. Then come back here, where your place is kept.
    imageAlt: A bank log-on screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Cards” at the top of the screen.
    altText: Look above your list of accounts and touch the word once. If it is missing, touch your account, then “View more”, then “Manage cards”.
    imageAlt: The HSBC home screen. “Cards” is marked, at the top above the accounts.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3572, y: 0.154, w: 0.2854, h: 0.1095 }
  - text: Slide the cards sideways until you see the missing one. Tap it.
    altText: Put a finger on the card picture and move it left, like turning a page. Each slide shows another card. Stop at the one you cannot find and touch it.
    imageAlt: The Cards screen. A debit card is marked, the first of two cards.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0794, y: 0.1892, w: 0.841, h: 0.2417 }
  - text: Tap “Freeze card”. You can undo this later.
    altText: Look near the picture of your card and touch the words once. Some versions show a switch instead. Freezing pauses the card and does not cancel it.
    imageAlt: A debit card with round buttons below it. “Freeze card” is marked, on the left.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0615, y: 0.4075, w: 0.2854, h: 0.1095 }
