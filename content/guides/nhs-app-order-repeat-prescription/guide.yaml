formatVersion: 1
title: Order a repeat prescription
organisation: nhs-app
section: Prescriptions
sortOrder: 20
icon: medkit-outline
platform: any
targetApp: nhs-app
minutes: 6
summary: Ask your surgery for more of your regular medicine.
warningText: If you have run out or nearly have, ask your pharmacy or ring 111 now. An order can take a week or more.
helpText: Ask your surgery or pharmacy to order it for you. If you have run out and they cannot help, ring 111.
helpPhoneNumber: '111'
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
  - Medicine on repeat, and a chosen pharmacy
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: Your request has gone if the app says “Your medicines have been requested”. Your surgery must approve it, and the pharmacy may then need 3 to 5 working days. If you run out before then, ask your pharmacy or ring 111.
keywords:
  - repeat prescription
  - medicine
  - tablets
  - pills
  - medication
  - reorder
  - inhaler
  - refill
exampleQueries:
  - I am running out of my tablets
  - I need more of my blood pressure pills
  - How do I order my medicine
  - The surgery won’t take prescriptions over the phone now
  - I only have a week of tablets left
  - Get my usual medication sent to the chemist
  - I need another inhaler
  - Can I put my repeat in without going down there
  - My eye drops are nearly finished
  - Reorder my statins
  - I used to drop the paper slip in the box
  - It is time for next month’s pills
  - repeat prescription
  - order medication
  - prescription refill
  - repeat script
  - renew prescription
  - more tablets
  - How do I order a repeat prescription on the NHS App
  - Can I request my medication online
  - How do I reorder my tablets
  - Can my repeat prescription go to the pharmacy
  - Where do I ask the GP for another prescription
  - How can I get a further supply of my medicine
  - I am down to my last strip of water tablets
  - My heart pills need ordering
  - The chemist says I must order my own repeats now
  - I need enough warfarin to last while I am away
  - My prescription for ramipril and amlodipine is due
  - I have used up the cream the doctor prescribes
  - I want to top up my regular painkillers
  - I need another box of omeprazole
  - I get atorvastatin and bisoprolol on repeat and need some more
  - My metformin needs reordering for next month
  - I order my levothyroxine every eight weeks
  - I like to have a spare asthma puffer in
  - I need a new inhaler
  - I have a week of tablets left
  - Get my next lot of pills
  - My medicine is running low
  - Request my usual medication
  - My tablets are running low
  - I will be running out of pills next week
  - Order more of my tablets
  - Order next month’s tablets
  - Order some more tablets
counterexampleQueries:
  - I have no tablets left for tonight
  - I am nearly out of insulin
  - Is my prescription ready to pick up
  - Send my prescriptions to a different chemist
  - What are the side effects of my tablets
  - I have taken too many pills
  - I want to stop one of my medicines
  - order new glasses
  - Buy a prescription prepayment certificate
  - order hearing aid batteries
  - Repeat my supermarket order
  - The dog needs more tablets
  - Have my pills put in a dosette box or weekly tray
  - Set a reminder to take my tablets
  - Do I get free prescriptions
  - Can I drink alcohol with my medicine
  - Dispose of unwanted tablets
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
  - https://github.com/nhsuk/nhsapp-prototype/tree/0683c61/app/views/pages
  - https://www.england.nhs.uk/long-read/nhs-app/
steps:
  - text: Open the NHS App and tap “Prescriptions”.
    altText: The NHS App’s first screen has a list, with “Prescriptions” at the top. Touch that word once. If you see another page, touch “Home” at the bottom first.
    imageAlt: The NHS App home screen. “Prescriptions”, first in the list, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.0687 }
  - text: Tap “Request a repeat prescription”. If you have run out, use “Request an emergency prescription” instead.
    altText: Look under the heading “GP surgery” for the first white row. Touch it once. You will choose your medicines before anything is sent.
    imageAlt: The Prescriptions screen. The first row, “Request a repeat prescription”, is marked.
    branch: { label: I have run out, guide: nhs-111-get-emergency-medicine }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2358, w: 0.9384, h: 0.0687 }
  - text: Check that this is your pharmacy. Then tap “Continue” in the NHS App.
    altText: This is the chemist that will get your medicine ready. If it is wrong, touch “Change your chosen pharmacy”. If it is right, touch the NHS App’s green button.
    imageAlt: A pharmacy’s name and address. The green “Continue” button below them is marked.
    branch: { label: I need another pharmacy, guide: nhs-app-choose-pharmacy }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4498, w: 0.9384, h: 0.0687 }
  - text: Tick each medicine that you need, then tap “Continue” in the NHS App. If one is missing, ask your surgery.
    altText: Touch the square beside a medicine and a tick appears. Touch it again to take the tick away. The green button is below the list.
    imageAlt: A list of medicines with tick boxes. The list and the green “Continue” button are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2729, w: 0.9384, h: 0.2488 }
  - text: Add a note if you want to. Then tap “Continue” in the NHS App.
    altText: You can usually leave the box empty, but some surgeries ask for a reason. In some versions this page comes later. Touch the green button to move on.
    imageAlt: An empty box for notes to your surgery. The green “Continue” button below it is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4017, w: 0.9384, h: 0.0687 }
  - text: Check your list. To send it, tap the green button that starts with “Request”.
    altText: The button is at the very bottom, so slide the page up. It may say “Request prescription” or “Request medicines”. If the list is wrong, touch “Change” first.
    imageAlt: A summary of the medicines and pharmacy is marked, with the green request button below it.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2234, w: 0.9384, h: 0.3278 }
  - text: Look for “Your medicines have been requested”.
    altText: A green box at the top means your surgery has the request. The writing below says what happens next. You do not need to send it again.
    imageAlt: A green box saying “Your medicines have been requested” is marked. Below it is a section called What happens next.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1279, w: 0.9384, h: 0.1402 }
