formatVersion: 1
title: See or change your pharmacy
organisation: nhs-app
section: Prescriptions
sortOrder: 22
icon: storefront-outline
platform: any
targetApp: nhs-app
minutes: 5
summary: Choose the chemist that your prescriptions are sent to.
warningText: Medicine that you have already ordered may still go to your old pharmacy. Ask them before you go to collect it.
helpText: Ask your surgery or the new pharmacy to change it, before your next order. For an online-only pharmacy, contact that pharmacy.
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: New orders go to the pharmacy named under “Your chosen pharmacy”. Earlier orders may still be at the old one. You can change it again at any time.
keywords:
  - change pharmacy
  - nominated pharmacy
  - chosen pharmacy
  - switch chemist
  - nominate
  - different chemist
exampleQueries:
  - change my pharmacy
  - nominate a pharmacy
  - My chemist has closed down and my prescriptions need to go elsewhere
  - I want my tablets sent to a different chemist
  - Which pharmacy do my prescriptions go to
  - switch chemist
  - We have moved and the old pharmacy is too far
  - How do I change my nominated pharmacy
  - The app has the wrong chemist for me
  - Can I collect my medicine from Boots instead
  - I am fed up with the queues at my chemist and want another
  - set my usual pharmacy
  - It says I have not chosen a pharmacy
  - Where does the doctor send my prescription
  - I would rather pick my pills up at the supermarket
  - Move my repeats to the chemist next to the surgery
  - My prescription keeps going to the wrong place
  - update pharmacy in NHS App
  - What is a nominated pharmacy
  - Transfer my prescriptions to another branch
  - I can’t get up the hill to my present chemist any more
  - Pick which chemist gets my repeat
  - I can’t remember which pharmacy I am signed up with
  - The surgery asked me to name a pharmacy
  - preferred pharmacy
  - Swap to the village chemist
  - I am staying with my son for a few months and want my medicine sent near him
  - Stop my prescriptions going to the old shop
  - How do I tell the GP I use a new chemist
  - chosen pharmacy
  - I want to go back to my previous pharmacy
  - A new chemist has opened and I would like to use it for my repeats
  - Alter where I fetch my medication from
  - Check the app has the right pharmacy
  - Redirect my electronic prescriptions
  - Can I have my scripts go to Tesco
  - Change where my prescriptions are sent
  - Change which chemist I use
  - Send my prescriptions to a different chemist
counterexampleQueries:
  - Which chemist is open now
  - Order more of my tablets
  - Change my GP surgery
  - Change the dose of my medicine
  - Has the pharmacy got my order ready
  - I want to change my dentist
  - Complain about a pharmacist
  - Book a flu jab at the chemist
  - Choose which hospital I go to
  - Switch my gas supplier
  - The chemist gave me the wrong tablets
  - Move to a different surgery near my new home
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
  - https://nhs-digital.zendesk.com/hc/en-gb/articles/4420414745745-Registering-with-an-online-only-pharmacy
steps:
  - text: Open the NHS App’s “Home” page and tap “Prescriptions”.
    altText: If you see another page, touch “Home” at the bottom left. “Prescriptions” is at the top of its list. Touch that word once.
    imageAlt: The NHS App home screen. “Prescriptions”, first in the list, is marked.
    branch: { label: It shows my pharmacy already, stepIndex: 3 }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.0687 }
  - text: Tap “Choose a pharmacy”. It may say “Your chosen pharmacy” instead.
    altText: It is the last white row under the heading “GP surgery”. Touching it only shows your pharmacy. Nothing changes yet.
    imageAlt: The Prescriptions screen. “Choose a pharmacy” is marked, last under GP surgery.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4728, w: 0.9384, h: 0.0687 }
  - text: Read which pharmacy you have now. To pick another, tap “Change your chosen pharmacy”.
    altText: Your surgery sends your prescriptions to the chemist named here. The way to change it is below the address. If none is named, follow the words about choosing one.
    imageAlt: A pharmacy’s name and address. The “Change your chosen pharmacy” button below them is marked.
    branch: { label: I’ll keep this one, stepIndex: 6 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3914, w: 0.9384, h: 0.0687 }
  - text: Follow the app’s questions to search for your new pharmacy. Have your postcode ready.
    altText: Our picture is only an example. If you see a box, touch it and type your postcode, then touch the button under it. Online-only pharmacies must be asked directly.
    imageAlt: An example pharmacy search. The postcode box and the button under it are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.177 }
  - text: Check the address, then tap the pharmacy that you want. Confirm your choice if the app asks.
    altText: One firm can have several shops in a town, so read the street name. Slide the page up to see more. You can change your mind later.
    imageAlt: An example list of pharmacies with their addresses. The first is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.0879 }
  - text: Check that the app names the pharmacy that you want.
    altText: Read the name in the NHS App, as ours is made up. If it still shows the old one, the change has not been saved. Your pharmacy can do it for you.
    imageAlt: A page headed Your chosen pharmacy. The pharmacy’s name and address are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.1452 }
