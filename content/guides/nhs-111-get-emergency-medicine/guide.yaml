formatVersion: 1
title: Get medicine when you have run out
organisation: nhs-111-online
section: Urgent help
sortOrder: 11
icon: medkit-outline
platform: any
minutes: 15
summary: Ask for an emergency supply of a regular medicine.
warningText: Ring 111 now if you feel unwell, or a dose such as insulin cannot wait. In an emergency, ring 999.
helpText: Ring 111, which is free and open day and night. Or take your empty packet to a pharmacy and ask for help.
helpPhoneNumber: '111'
prerequisites:
  - You are in England, and know the postcode
  - A repeat medicine has run out. If some is left, ask your pharmacy
  - Not for new antibiotics or controlled drugs
completionText: Your request has gone when the website shows the pharmacy’s details. You still need to contact them to get the medicine. If they cannot help or you feel unwell, ring 111.
keywords:
  - emergency prescription
  - run out
  - no tablets left
  - urgent medicine
  - emergency supply
  - insulin
  - lost medication
exampleQueries:
  - I have run out of my tablets
  - emergency prescription
  - I am getting low on insulin
  - I took my last pill this morning and the surgery is shut
  - I have come away without my medication
  - No heart tablets left and it is the weekend
  - My inhaler is empty and I have no spare
  - urgent medicine supply
  - I forgot to order my repeat and now I have none
  - My blood thinners run out tomorrow
  - I need my medicine today
  - I have lost my tablets
  - It’s a bank holiday and my prescription has run out
  - The packet is empty and the doctor’s is closed until Monday
  - I have almost run out of levothyroxine for my thyroid
  - Can a chemist give me a few pills to tide me over
  - Left my warfarin at home and I am at my daughter’s
  - My repeat never came and I have nothing to take tonight
  - out of medication
  - How do I get an emergency supply through 111
  - I can’t wait five days for my prescription
  - My husband has none of his epilepsy medicine left
  - I dropped my last tablets down the sink
  - There is only one dose left
  - I’ve no eye drops for tonight
  - get pills out of hours
  - My suitcase went missing with all my medicines in it
  - completely out of blood pressure tablets
  - The delivery didn’t turn up and my pill box is empty
  - same day prescription for my usual medicine
  - My asthma puffer is nearly empty
  - I haven’t enough metformin to get through the weekend
  - What do I do if my medication has all gone
  - Request an emergency prescription
  - My insulin pen has finished
  - I need my regular tablets in a hurry
  - I am nearly out of insulin
  - I have no tablets left for tonight
  - I have none of my medicine left
counterexampleQueries:
  - Order next month’s tablets
  - I have taken an overdose
  - I need antibiotics for a new infection
  - I have run out of phone credit
  - We have run out of heating oil
  - Is my prescription ready yet
  - The cat has run out of her medicine
  - Can I take paracetamol with my tablets
  - How do I get rid of old medicines
  - I need an emergency dentist
  - My railcard has run out
sourceReferences:
  - https://github.com/NHS-DUEC/111-prototype-kit/tree/9b58ce8/app
  - https://111.nhs.uk/
steps:
  - text: Open the website and tap “a prescription or medicines information”.
    altText: Touch “Open the website” here in Tapalong to reach 111.nhs.uk. The words you need are underlined, near the end of its list.
    imageAlt: The 111 online home page with a list of links. The fifth, “a prescription or medicines information”, is marked.
    linkUrl: https://111.nhs.uk/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5057, w: 0.8069, h: 0.036 }
  - text: Choose “get an emergency supply of prescribed medicine”. Then tap “Next”.
    altText: Touch the second circle and a dot fills it. Then touch the green button under the list.
    imageAlt: Four choices with the second one chosen. It is marked with the “Next” button.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3214, w: 0.9384, h: 0.2808 }
  - text: Tap “Start now”. If you usually pay for prescriptions, you will pay for this too.
    altText: This page says which medicines the service can help with. Slide it up to find the green button. If yours is not covered, ring 111.
    imageAlt: A page headed Emergency prescriptions. The green “Start now” button is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.9384, h: 0.0687 }
  - text: Read the website’s emergency signs, and ring 999 if any apply. Otherwise, tap “I have none of these”.
    altText: Read every line on the website itself, as our picture does not show the list. If even one is true, ring 999 now. Only touch the button when none is true.
    imageAlt: A page headed Check it’s not an emergency. The place where the signs are listed is marked, above the button.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.15 }
  - text: Choose “Me” or “Someone else”. Then tap “Next”.
    altText: The website wants to know whose medicine has run out. Touch the circle beside your answer and a dot fills it. Then touch the green button.
    imageAlt: The question Who needs help? Both answers and the “Next” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Type where you are now into “Postcode”, even if it is not home. Then tap “Next”.
    altText: This is used to find a pharmacy nearby. If you do not know the postcode, touch “Use my current location”.
    imageAlt: The question Where are you now? The “Postcode” box and the “Next” button are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2249 }
  - text: Type the age of the person who takes the medicine. Then tap “Next”.
    altText: Touch the box to bring up the keys. Put the age in years, not a date of birth. Then touch the green button.
    imageAlt: The question What is your age? The box and the “Next” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1445 }
  - text: Choose their sex at birth, “Female” or “Male”. Then tap “Next”.
    altText: This is the sex that was recorded when the person was born. Touch one circle, then the green button.
    imageAlt: The question What was your sex at birth? Both answers and the “Next” button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Answer whether you have already asked your surgery for this medicine. Then tap “Next”.
    altText: Touch the circle that is true for you. Another question or a page of advice may follow. Read it, then use the website’s button to go on.
    imageAlt: A question about a repeat prescription request. Both answers and the “Next” button are marked.
    branch: { label: I wasn’t asked this, stepIndex: 10 }
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3387, w: 0.9384, h: 0.1919 }
  - text: Choose when your next dose is due. Then tap “Next”.
    altText: Count the hours from now until you would usually take it. There is an answer for when you are not sure.
    imageAlt: A question about when the medicine is next due. The four answers and the “Next” button are marked.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.3056 }
  - text: Tap “Start my request”. If the website gives you other advice, follow that instead.
    altText: These are underlined words, not a button. Touch them once to see the pharmacies that can help.
    imageAlt: A page headed Where to get help. The link “Start my request” is marked.
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.3678, w: 0.3532, h: 0.036 }
  - text: Find a pharmacy that you can reach while it is open. Tap “Choose this pharmacy” under its name.
    altText: Each pharmacy has its own box, so slide the page up to see them all. Your request goes only to the one that you choose.
    imageAlt: Two example pharmacies. “Choose this pharmacy” is marked under the first.
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.3678, w: 0.4717, h: 0.036 }
  - text: Answer each page about you, including your name, date of birth, address and phone number. Tap “Next” to move on.
    altText: Give the details of the person who takes the medicine. When addresses are listed, touch where you are now. Last, it offers to confirm by text or email.
    imageAlt: The question What is your name? The two name boxes and the “Next” button are marked.
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2853 }
  - text: Check your details. Then tap “Send details”, which sends your request to the pharmacy.
    altText: Make sure that the phone number is one you can answer today. Slide the page up to reach the button, and touch it once.
    imageAlt: A summary of the request. The green “Send details” button below it is marked.
    image: step-14.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.444, w: 0.9384, h: 0.0687 }
  - text: Do what “Before you go” says, as the medicine is not sent to you. Write down the pharmacy’s address and phone number.
    altText: Read this on the website, as our pharmacy is made up. Touch its phone number there to ring it. If they cannot help, ring 111.
    imageAlt: A page headed Go to the pharmacy. The section “Before you go” and the pharmacy’s details are marked.
    image: step-15.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2876 }
