formatVersion: 1
title: See if your prescription is ready
organisation: nhs-app
section: Prescriptions
sortOrder: 21
icon: bag-check-outline
platform: any
targetApp: nhs-app
minutes: 3
summary: Check on medicine that you have already ordered.
warningText: If you have run out or nearly have, ask your pharmacy or ring 111 now. Do not wait for the app to change.
helpText: Ring your pharmacy and ask if it is ready. If they have not had it, ask your surgery. If you have run out and neither can help, ring 111.
helpPhoneNumber: '111'
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: “Ready to collect” means that your pharmacy has it waiting. If it is not listed, look in “Requested medicines”, as your surgery may not have approved it yet. If you are running out, ask your pharmacy or ring 111.
keywords:
  - prescription ready
  - collect
  - track prescription
  - progress
  - approved
  - prescription status
  - pick up
exampleQueries:
  - Is my prescription ready
  - Can I collect my tablets yet
  - track my prescription
  - Has the doctor signed off my repeat
  - I ordered my pills on Monday and have heard nothing
  - I don’t want a wasted trip to the chemist
  - prescription status
  - Where has my prescription got to
  - Has the pharmacy made up my medicine
  - Did my repeat request go through
  - What does approved by GP mean
  - The chemist says they haven’t had my prescription
  - Check whether my medication is waiting for me
  - Has the surgery sent my script over
  - How much longer will my prescription be
  - I can’t remember if I already ordered my tablets
  - ready to collect
  - My order still says requested
  - Is my inhaler in at the pharmacy
  - Chase up my repeat
  - When can my neighbour pick up my medicines
  - It says the pharmacy does not provide tracking
  - I never got a text to say my tablets were done
  - See the progress of my prescription
  - Has my medicine been dispensed
  - Was my prescription request turned down
  - What has happened to the drops I asked for
  - Are my pills ready for picking up
  - I put my repeat in last week so is it there now
  - My prescription is late
  - Find out if the GP has approved my medication
  - The doctor said he would send antibiotics to the chemist so have they arrived
  - Follow my medicine order
  - Has my prescription been issued
  - Do I need to ring the chemist to see if it’s done
  - still waiting for my repeat
  - Has the pharmacy got my order ready
counterexampleQueries:
  - Order some more tablets
  - I have none of my medicine left
  - Track my parcel
  - Are my new glasses ready
  - Are my test results back
  - Change which chemist I use
  - Where has my passport application got to
  - How much does a prescription cost
  - What time does the pharmacy shut
  - Get my medicines delivered
  - How many tablets should I take
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
steps:
  - text: Open the NHS App and tap “Prescriptions”.
    altText: The NHS App’s first screen has a list, with “Prescriptions” at the top. Touch that word once. If you see another page, touch “Home” at the bottom first.
    imageAlt: The NHS App home screen. “Prescriptions”, first in the list, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.0687 }
  - text: Tap “Check the progress of prescriptions”.
    altText: It is the second white row under the heading “GP surgery”. It only shows your orders, and does not make a new one.
    imageAlt: The Prescriptions screen. The second row, “Check the progress of prescriptions”, is marked.
    branch: { label: I have run out, guide: nhs-111-get-emergency-medicine }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.295, w: 0.9384, h: 0.0687 }
  - text: Tap “Your approved prescriptions”.
    altText: This second row has what your surgery has agreed to. Orders that are still waiting for a doctor are in “Requested medicines”, above it.
    imageAlt: A page with two rows. The second, “Your approved prescriptions”, is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3019, w: 0.9384, h: 0.0891 }
  - text: Look for “Ready to collect” above your medicine. If it says anything else or is missing, ring your pharmacy before you go.
    altText: The words are on a small green label. “Pharmacy does not provide tracking” means that the app cannot tell. The medicine may still be ready.
    imageAlt: Two example prescriptions. The first, with a green “Ready to collect” label above its medicine, is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.1366 }
