formatVersion: 1
title: Freeze a lost card
organisation: barclays
platform: any
minutes: 3
summary: Stop anyone using your card while you look for it.
prerequisites:
  - The Barclays app on your phone
  - Your usual way to log in to it
completionText: Your card is frozen while the switch is on. If you find it, turn the switch off. If it stays lost or was stolen, you must also report it to Barclays.
keywords:
  - freeze card
  - lost card
  - missing card
  - stolen card
  - block card
  - stop card
  - debit card
  - bank card
  - mislaid
  - purse
  - wallet
  - unfreeze
exampleQueries:
  - I can’t find my bank card
  - I have lost my Barclays card
  - My purse has gone missing with my card in it
  - I think I left my debit card in the shop
  - How do I stop someone spending on my card
  - Somebody has pinched my wallet
  - I dropped my card somewhere in town
  - Can I put my card on hold until it turns up
  - My handbag was taken and my cards were inside
  - The cash machine kept my card
  - I want to lock my Barclays card for now
  - I found my card again and want to switch it back on
  - freeze Barclays card
  - lost debit card
  - stolen bank card
  - block my card
  - Barclays card missing
  - temporary card lock
  - How do I freeze my Barclays card
  - What should I do if my debit card is stolen
  - Can I temporarily block my bank card
  - How do I put a stop on a lost card
  - Do I need to cancel my card if I have lost it
  - How do I unfreeze my card
  - Can I pause my card in the Barclays app
  - I got home from shopping and my card was gone
  - I have hunted high and low for my Barclays card
  - A pickpocket has had my wallet
  - I am frightened somebody is using my debit card
  - I have lost my purse with all my bank cards
  - There are payments on my card that I don’t recognise
  - I gave my card details to a caller and want the card stopped
  - My Visa card must have fallen out of my pocket
  - I walked off and left my card in the cashpoint
  - My bag was snatched with my Barclays card in it
  - I think my card has been cloned
  - Whoever finds my contactless card could spend my money
  - The machine swallowed my card and I want it made safe
  - Somebody has taken my card from my bag
  - I think a stranger took my card at the till
sourceReferences:
  - https://barclays.co.uk/help/contact-us/lost-and-stolen-debit-card
  - https://www.barclays.co.uk/help/cards/debit-card/lost-stolen/
  - https://www.barclays.co.uk/current-accounts/debit-cards/card-management/
  - https://www.barclays.co.uk/security/fraud-prevention-features/
steps:
  - text: Open the Barclays app. Log in the way you usually do.
    altText: Leave Tapalong for a moment and find Barclays among your apps. Touch it once and log in there. Then come back here, where your place is kept.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap “Your cards”.
    altText: Look on the first screen after you log in, near your balance. It may just say “Cards”, or be under “Quick links”. Touch it once to see your cards.
    imageAlt: The Barclays home screen. “Your cards” is marked, on the right below the balance.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.6529, y: 0.3181, w: 0.2854, h: 0.1095 }
  - text: Tap the card that is missing. If you only have one card, skip this step.
    altText: Each card has its own picture. Check the last four numbers against any cards you still have. Touch the one you cannot find.
    imageAlt: A screen with two bank cards. The top one, a debit card, is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0794, y: 0.1892, w: 0.841, h: 0.2417 }
  - text: Tap “Temporary freeze”. You can undo this later.
    altText: Look for the words “Temporary freeze” and touch them once, lightly. A freeze pauses your card. It does not cancel it.
    imageAlt: A debit card above three choices. The row “Temporary freeze” is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3933, w: 0.9384, h: 0.0734 }
  - text: Tap the switch to turn the freeze on.
    altText: The switch is a small oval with a circle inside. One touch moves it from “Off” to “On”. Your card then stops working in shops, online and at cash machines.
    imageAlt: The freeze screen, with the card above a switch. The switch, on the right, is marked and turned on.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.7846, y: 0.4063, w: 0.1538, h: 0.0473 }
