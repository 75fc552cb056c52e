formatVersion: 1
title: Find where to pay Council Tax
organisation: local-council
section: Your home
sortOrder: 11
icon: home-outline
platform: any
minutes: 10
summary: Reach your own council’s website to pay your bill.
warningText: Never pay from a link in a text or email. If you pay by Direct Debit, check first that you are not paying twice.
helpText: Ring the number on your Council Tax bill. Tell them if you are finding it hard to pay.
prerequisites:
  - Your postcode, in England, Scotland or Wales
  - Your Council Tax bill, for its account number
  - A debit or credit card
completionText: You have only paid if your council’s website says so. Write down any receipt number. If you are not sure, ring the number on your bill before paying again.
keywords:
  - Council Tax
  - council bill
  - rates
  - pay the council
  - poll tax
  - instalment
  - arrears
exampleQueries:
  - I need to pay my rates
  - The council has sent me a bill
  - How do I pay my council tax on my phone
  - I used to pay at the town hall
  - I have had a reminder letter from the council
  - Can I pay the council by card
  - I have missed this month’s council tax
  - Where do I pay the poll tax
  - The post office is too far to pay my council bill
  - I owe the council money for the house
  - pay council tax
  - council tax online
  - council tax bill
  - council tax payment
  - council tax arrears
  - pay rates
  - Where can I pay my council tax online
  - Can I pay council tax with a debit card
  - How do I make a council tax payment
  - Which council do I pay my council tax to
  - What is the website for paying council tax
  - How do I pay an overdue council tax instalment
  - Can I pay the whole year’s council tax at once
  - The new council tax bill has arrived and I want to settle it
  - I am behind with my council tax
  - The council has closed the cash office where I paid
  - I have had a final notice about the council tax
  - My late husband always paid the rates
  - My council tax is due and I can’t get out to pay it
  - I forgot to pay the council this time
  - I have a red letter saying I owe council tax
  - I usually take my council tax bill to the PayPoint shop
  - I can’t manage the council’s automated payment line
  - I want to clear the balance on my council tax account
  - The rates demand has come through the door
  - I need to pay the community charge on my bungalow
  - Pay the council tax on the internet
  - The bill has come from the town hall and I want to settle it
counterexampleQueries:
  - Pay my income tax
  - Tax my car
  - I can’t afford my council tax and need a reduction
  - Get the single person discount
  - My council tax band is wrong
  - Pay a parking fine
  - Pay my water bill
  - Pay my council rent
  - A text says I am due a council tax refund
  - What are the interest rates
  - Apply for a council flat
  - Get planning permission
  - Contact my councillor or MP
  - Tell the council I am moving house
  - Rent an allotment
  - Ask for a council tax rebate
  - Which council tax band is my house in
  - When does the council meet
  - Ask the council’s consent to fell a tree
sourceReferences:
  - https://www.gov.uk/pay-council-tax
  - https://github.com/alphagov/frontend/tree/f2f17e32f/app/views/local_transaction
  - https://github.com/alphagov/pay-frontend/blob/0c0bf897/locales/en.json
  - https://www.cumberland.gov.uk/council-tax-and-benefits/council-tax/pay-your-council-tax
steps:
  - text: Open the website and fill in “Enter a postcode”. Tap the green button that starts with “Find”.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. Touch the box and type your home postcode. The button just under it looks up your council.
    imageAlt: A page headed Pay your Council Tax. The postcode box and the green button under it are marked.
    linkUrl: https://www.gov.uk/pay-council-tax
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2064 }
  - text: Choose your address. Then tap “Continue” on the website.
    altText: You only see this when a postcode covers more than one council. You may need to touch a box to open the list.
    imageAlt: A list of example addresses. It is marked with the green “Continue” button.
    branch: { label: It already names my council, stepIndex: 3 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.314, w: 0.9384, h: 0.2488 }
  - text: Check that this is the council on your bill. Then tap the green button that starts with “Go to”.
    altText: The button has the council’s name on it. It opens that council’s own website, which will look different. Nothing is paid yet.
    imageAlt: A page naming an example council. The green button that goes to its website is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.339, w: 0.9384, h: 0.0687 }
  - text: Find and tap your council’s choice for paying online. When it asks, give the account number from your bill.
    altText: Every council’s website is different, so look for words about paying. It will ask for the account number on your bill. Only type details on their website, never here.
    imageAlt: An example council website. Its choice for paying online is marked. Yours will look different.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.0734 }
  - text: Type your card details on your council’s payment page.
    altText: You will need the long number, the expiry date and the security code. The code is usually three numbers on the back. Our picture is only an example.
    imageAlt: An example payment page. The boxes for card details are marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3131 }
  - text: Fill in any other boxes, then tap the website’s button to go on. On some websites, this takes your money.
    altText: Slide the page up to reach them. Give the address that your bank has for you. If the button speaks of paying, check the amount before you touch it.
    imageAlt: The lower part of an example payment page. The postcode and email boxes are marked, with the button below them.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3639, w: 0.9384, h: 0.2853 }
  - text: Check the amount, as this will take your money. If it is right, confirm the payment.
    altText: Compare the amount with your bill. The button may say “Confirm payment”. Touch it only once, then wait for a receipt.
    imageAlt: An example payment summary. The button that confirms the payment is marked.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5237, w: 0.9384, h: 0.0687 }
