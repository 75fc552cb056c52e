formatVersion: 1
title: Find a pharmacy
organisation: nhs-website
section: Near you
sortOrder: 10
icon: storefront-outline
platform: any
minutes: 3
summary: See the nearest chemists and how to reach them.
warningText: If you need help now and none is open, ring 111. In an emergency, ring 999.
helpText: If you need a pharmacy urgently or late at night, ring 111. Otherwise, your surgery can tell you which are nearby.
helpPhoneNumber: '111'
prerequisites:
  - A town or postcode in England
completionText: Ring the pharmacy before you set off, as hours can change on bank holidays. This has not changed where your prescriptions are sent.
keywords:
  - pharmacy
  - chemist
  - nearest
  - open now
  - late night
  - opening hours
  - pharmacist
exampleQueries:
  - Where is the nearest chemist
  - find a pharmacy
  - Is there a chemist open on Sunday
  - late night pharmacy
  - Which pharmacy is open now
  - What time does the chemist close
  - pharmacy near me
  - I need the phone number of my chemist
  - We are on holiday and need a pharmacy
  - Is any chemist open on Christmas Day
  - I want to speak to a pharmacist nearby
  - Find the closest chemist
  - chemist opening hours
  - My usual pharmacy is shut so where else can I go
  - duty chemist
  - What is the address of the pharmacy in town
  - I’m new here and don’t know where the chemists are
  - Is there a pharmacy within walking distance
  - 24 hour chemist
  - Where can I take this paper prescription
  - List the pharmacies round my postcode
  - Does the chemist shut for lunch
  - I need somewhere to buy cough mixture this evening
  - Bank holiday pharmacy rota
  - How far is the next pharmacy
  - Is Boots open on Saturday afternoon
  - The surgery told me to go and see a pharmacist
  - local chemists
  - Where can I get a prescription made up tonight
  - Is there a dispensing chemist in the village
  - Look up a pharmacy near my daughter’s house
  - How do I ring the pharmacy
  - When does the chemist open in the morning
  - Somewhere close by that sells medicines
  - Search the NHS website for a pharmacy
  - out of hours chemist
  - Is there a Boots or a Superdrug round here
counterexampleQueries:
  - Change where my prescriptions are sent
  - Order my repeat prescription
  - Is my prescription ready to collect
  - Find a dentist near me
  - Where is the nearest post office
  - Find a cash machine
  - What time does the supermarket close
  - Find a new GP
  - Buy medicine online
  - Find my lost phone
  - Where is the nearest optician
  - Are the shops open on Sunday
  - What time does the branch shut on Saturday
  - What are the surgery’s opening hours
sourceReferences:
  - https://www.nhs.uk/service-search/pharmacy/find-a-pharmacy/
  - https://github.com/nhsuk/connecting-to-services/tree/8f11f7c/app
  - https://github.com/NHSDigital/prevention-services-design-history/tree/93966042/app/book-a-vaccination/2025
steps:
  - text: Open the website and type your town or postcode. Then tap “Search”.
    altText: Touch “Open the website” here in Tapalong to reach nhs.uk. If it asks about cookies, either answer is fine. If you do not know the postcode, touch “Use your location”.
    imageAlt: A page headed Find a pharmacy. The box for a town or postcode and the “Search” button are marked.
    linkUrl: https://www.nhs.uk/service-search/pharmacy/find-a-pharmacy/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Tap the name of a pharmacy that you can get to.
    altText: Each one shows how far away it is. Slide the page up to see more. The name is underlined, and touching it opens that pharmacy’s page.
    imageAlt: A list of example pharmacies with distances and addresses. The first name is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3232, w: 0.4066, h: 0.0376 }
  - text: Write down the address and phone number. Look for today’s opening times, or ring to ask.
    altText: Copy them from the website, as ours are made up. You may need to slide the page up for the times. If it is shut, go back and try the next pharmacy.
    imageAlt: An example pharmacy’s page. Its address, phone number and opening times are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3001 }
