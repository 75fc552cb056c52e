formatVersion: 1
title: Renew your passport
organisation: gov-uk
section: Driving and passports
sortOrder: 22
icon: airplane-outline
platform: any
minutes: 35
summary: Apply and pay for a new adult passport.
warningText: Do not book travel until your new passport arrives, as its number changes. Only use GOV.UK. Other websites may charge extra.
helpText: Ask at a Post Office for a paper passport form. Their Check and Send service goes through it with you, for a fee.
prerequisites:
  - Your old UK passport
  - A digital photo, or a photo code from a shop or booth
  - A debit or credit card
completionText: You have applied if the website says “Application Submitted”. Post your old passport as it tells you, or the application will wait. Book no travel until the new one comes.
keywords:
  - passport
  - renew
  - expired
  - Passport Office
  - travel abroad
  - passport photo
exampleQueries:
  - renew my passport
  - My passport has run out
  - I need a new passport for our cruise
  - passport renewal online
  - My passport expires in three months
  - How do I apply for a passport on my phone
  - The travel agent says my passport is too old
  - I still have the burgundy one and it is nearly up
  - Where do I put the code from the photo booth
  - expired passport
  - We are going to Spain and my passport is out of date
  - Can I renew my passport without going to the Post Office
  - What is the official passport website
  - My ten years are up on my passport
  - Update my passport
  - I want to visit my son in Australia but my passport has lapsed
  - HM Passport Office application
  - How do I send a photo for my passport
  - Get one of the new blue passports
  - My wife’s passport needs doing
  - How much is it to renew a passport
  - I haven’t been abroad for years and need my passport again
  - There isn’t enough time left on my passport for Europe
  - replace an old passport
  - Fill in the passport form
  - Do I have to send my old passport back
  - adult passport renewal
  - Extend my passport
  - I had a reminder that my passport is due
  - Order a passport
  - The airline says I need six months on my passport
  - Sort my passport out before the holiday
  - British passport renewal
  - Pay for a new passport
  - My travel document is no longer valid
  - Reapply for a UK passport
  - My passport ran out years ago and the family want to take me abroad
counterexampleQueries:
  - My passport has been stolen
  - Track my passport application
  - Get a first passport for my grandchild
  - Renew my driving licence
  - Apply for a visa
  - Renew an Irish passport
  - Get a GHIC card for Europe
  - Reset my password
  - Renew my bus pass
  - Book a flight
  - Buy travel insurance
  - I can’t find my passport
  - Renew my health card for travel
  - Cancel a passport
  - Change the name on my passport
  - Countersign a passport for a neighbour
  - Do I need a passport for Ireland
sourceReferences:
  - https://www.gov.uk/renew-adult-passport
  - https://github.com/UKHomeOffice/passports-prototype-v3/tree/d7908b1/app
steps:
  - text: Open the website and find “Renew online”. Tap the button under it to start.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. If it asks about cookies, either answer is fine. Slide the page up to find the green button.
    imageAlt: A page about renewing a passport. The heading “Renew online” and the green button under it are marked.
    linkUrl: https://www.gov.uk/renew-adult-passport/renew
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1926 }
  - text: Answer whether you live in the UK, then give your date of birth. Tap “Continue” on the website after each page.
    altText: Some pages only give you something to read. On each, touch the website’s green button, not the one here in Tapalong.
    imageAlt: The question Do you live in the UK? Both answers and the “Continue” button are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Choose how you will give your photo. Then tap “Continue” on the website.
    altText: A photo shop or booth can print a code with your photos, which is often easiest. Or someone can take your photo with this phone.
    imageAlt: Two ways to give a photo. They are marked with the “Continue” button.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Tap “Get your photo”, and pick or take your picture. If you have a code, type it into “Photo code” instead.
    altText: The website first explains what makes a good photo. Your phone then offers its camera or your saved pictures. A code is printed on the sheet from the shop.
    imageAlt: A page headed Upload your photo. The “Get your photo” button is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4586, w: 0.9384, h: 0.0687 }
  - text: Read what the website says about your photo, and choose whether to use it. Then tap “Continue” on the website.
    altText: A poor photo can delay your passport. The answer that starts with “No” lets you try another.
    imageAlt: The question Do you want to submit this photo? Both answers and the “Continue” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer each question about the passport that you have now. Tap “Continue” on the website after each.
    altText: They ask when it was issued, and if it is lost, stolen or damaged. The date is on the page with your photo. They also ask about other countries’ passports.
    imageAlt: The question Have you had a UK passport before? Both answers and the “Continue” button are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Copy the “Passport number” and “Expiry date” from your old passport. Then tap “Continue” on the website.
    altText: Both are on the page with your photo. The number is at its top right. Use numbers for the date, so May is 5.
    imageAlt: Boxes for the passport number and expiry date. They are marked with the “Continue” button.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2853 }
  - text: Type your name for the new passport, then answer each page about you. Tap “Continue” on the website after each.
    altText: Include your middle names. Later pages ask about other names, gender, birthplace, address, contact details and the size of passport.
    imageAlt: A page headed New passport details. The name boxes and the “Continue” button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2853 }
  - text: Answer whether you can sign your new passport. Then tap “Continue” on the website.
    altText: There is nothing to sign on your phone. You sign the passport with a pen when it comes. There is an answer for people who cannot.
    imageAlt: A page about signing a new passport. Both answers and the “Continue” button are marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2079 }
  - text: Say who the passport is for, then check every spelling and date. Tap “Continue” on the website after each page.
    altText: The passport is printed exactly as shown here. Slide the page up slowly, and correct anything wrong before you go on.
    imageAlt: A summary of example details. The “Continue” button below it is marked.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.444, w: 0.9384, h: 0.0687 }
  - text: Read what to send, then choose a delivery. Tap “Continue” on the website after each page.
    altText: These pages say what to post, and ask how it should come back to you. A safer delivery may cost a little more.
    imageAlt: A page headed What you need to send. The “Continue” button is marked.
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4193, w: 0.9384, h: 0.0687 }
  - text: Check the cost. Then tap “Continue” on the website.
    altText: Go by the website’s total, as ours is made up. You have not paid yet.
    imageAlt: A page headed Cost, with an example total. The “Continue” button below it is marked.
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.444, w: 0.9384, h: 0.0687 }
  - text: Read the declaration, and tick “I agree” if it is true. Then tap “Continue to payment”.
    altText: A declaration is your promise that the answers are honest. Touch the small square and a tick appears. The button is under it.
    imageAlt: A page headed Declaration. The “I agree” tick box and the “Continue to payment” button are marked.
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.9384, h: 0.135 }
  - text: Type your card details on the website, and confirm the payment. This will take your money.
    altText: You need the long number, the expiry date and the three numbers on the back. Touch the pay button only once. Your bank may ask you to approve it.
    imageAlt: An example payment page. The card boxes and the button below them are marked.
    passwordWarning: true
    image: step-14.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2853 }
  - text: Look for “Application Submitted”. Write down any reference number, and read how to send your old passport.
    altText: These words mean that the Passport Office has your form. They may not start until your old passport reaches them. Look in your email too.
    imageAlt: A green box saying “Application Submitted” is marked.
    image: step-15.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.1033 }
