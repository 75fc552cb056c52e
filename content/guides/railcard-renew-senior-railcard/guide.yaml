formatVersion: 1
title: Renew a Senior Railcard
organisation: railcard
section: Railcards
sortOrder: 10
icon: ticket-outline
platform: any
minutes: 10
summary: Keep your money off train fares when your card runs out.
warningText: Renewing costs money. Use the website in this guide, not a link in an email or advert.
helpText: Ask at a station ticket office. Take your old Railcard, and a passport or driving licence to show your age.
prerequisites:
  - A Senior Railcard that has run out, or will within 30 days
  - Your Railcard account log-in. A card bought at a station cannot be renewed this way
  - A debit or credit card
completionText: Look for a message confirming your order. A plastic Railcard comes by post. For a digital one, you get an email with a code for the Railcard app.
keywords:
  - Senior Railcard
  - railcard
  - renew
  - train discount
  - rail pass
  - expired railcard
  - a third off
  - over 60
exampleQueries:
  - My railcard has run out
  - I need a new card for cheap train tickets
  - How do I keep my third off the trains
  - The guard said my rail card is out of date
  - My senior train pass expires next week
  - Can I renew my railcard without going to the station
  - I had an email saying my railcard is ending
  - I want another three years on my railway card
  - Pensioner discount on the train
  - Get a new plastic railcard sent to me
  - renew Senior Railcard
  - railcard renewal
  - railcard expired
  - over 60s railcard
  - senior rail discount
  - digital railcard renewal
  - How do I renew my Senior Railcard online
  - How much is it to renew a railcard
  - Can I renew my railcard before it expires
  - Where do I extend my train discount card
  - Can I have my renewed railcard on my phone
  - What do I need to renew my railcard
  - Can I renew my rail pass for one year or three
  - My old person’s railcard is nearly up
  - The ticket office said my railcard needs renewing
  - I paid full fare on the train because my card had lapsed
  - I have a train trip coming and my railcard is no longer valid
  - I had a reminder that my Senior Railcard is due
  - The card that gets me cheaper rail fares has run out
  - I want to carry on getting money off train tickets
  - I bought my railcard online last time and need another
  - The conductor wouldn’t accept my old railcard
  - My pensioner’s train card needs updating
  - I forgot to renew my railcard
  - I went to book train seats and noticed my discount card had expired
  - I still travel by rail and want to keep my senior concession
counterexampleQueries:
  - What time is the train to York
  - Buy a train ticket
  - Claim for a delayed train
  - I have lost my railcard
  - Get a student railcard
  - Renew my bus pass with the council
  - My bank card has expired
  - Book assistance at the station
  - Renew my TV licence
  - Get a National Express coachcard
  - Cancel a railcard and get a refund
sourceReferences:
  - https://www.railcard.co.uk/faqs/
  - https://railcard.co.uk/managing-your-digital-railcard
  - https://help.livechatdirectory.co.uk/railcard/guide-to-railcard-renewals/
  - http://www.senior-railcard.co.uk/using-your-card/railcard-terms-conditions/
steps:
  - text: Open the website and tap “Renew my Railcard”.
    altText: Touch “Open the website” here in Tapalong to reach senior-railcard.co.uk. If its button is worded differently, look for anything about renewing.
    imageAlt: A Senior Railcard web page. The “Renew my Railcard” button is marked.
    linkUrl: https://www.senior-railcard.co.uk/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5192, w: 0.9384, h: 0.0687 }
  - text: Log in to your Railcard account on the website.
    altText: Use the details that you chose when you bought your Railcard. Touch each box to type. If you have forgotten them, look for a link about passwords.
    imageAlt: An example log-in page. The boxes for your details are marked, with the button below them.
    passwordWarning: true
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2853 }
  - text: Find your Senior Railcard and tap “Renew”.
    altText: Your account lists your Railcard and its end date. The button is beside it. If it is missing, it may be too early to renew.
    imageAlt: An account page showing a Senior Railcard. The “Renew” button beside it is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.6641, y: 0.3328, w: 0.2743, h: 0.0502 }
  - text: Choose “Digital” or “Plastic”. Then go on to the website’s next page.
    altText: A digital Railcard is kept in an app on your phone. A plastic one comes by post and goes in your purse or wallet. Touch the kind you prefer.
    imageAlt: A choice of Railcard types. “Digital” and “Plastic” are marked, with the button below them.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Check that your details are right. Then go on to the website’s payment page.
    altText: Read your name and address slowly. If anything has changed, use the button for editing. You have not paid yet.
    imageAlt: An example page of personal details. They are marked with the button below them.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3278 }
  - text: Check the price, and how many years you are paying for.
    altText: Go by the website’s price, as ours is only an example. If the length is wrong, go back and change it before you pay.
    imageAlt: An example payment page. The Railcard and its price are marked, above the card boxes.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1163 }
  - text: Type your card details on the website, then tap its button to pay. This will take your money.
    altText: You need the long number, the expiry date and the three numbers on the back. Touch the pay button only once. Your bank may ask you to approve it.
    imageAlt: An example payment page. The card boxes and the pay button are marked.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3927, w: 0.9384, h: 0.2853 }
