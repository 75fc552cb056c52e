formatVersion: 1
title: Ask your GP for help online
organisation: nhs-app
section: Appointments
sortOrder: 11
icon: create-outline
platform: any
targetApp: nhs-app
minutes: 10
summary: Send your surgery a form about a health problem.
warningText: If it cannot wait, ring 111. Your form may not be read today. In an emergency, ring 999.
helpText: Ring or visit your surgery, and ask them to fill in the form with you. If it cannot wait, ring 111.
helpPhoneNumber: '111'
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: Your form has only gone if the NHS App says so. Your surgery may ring, text or reply in “Messages”. If you hear nothing or feel worse, ring them or 111.
keywords:
  - contact GP
  - online form
  - eConsult
  - ask the doctor
  - Accurx
  - PATCHS
  - triage
  - surgery form
exampleQueries:
  - The receptionist told me to fill in the online form
  - How do I send a message to my doctor
  - eConsult
  - contact my GP online
  - online consultation form
  - The surgery says everything has to go through a form now
  - I want to ask the doctor a question without going in
  - Can I write to my GP about my bad back
  - Where is the Accurx form
  - They told me to do a PATCHS request
  - GP triage form
  - There are no appointments showing so how else do I reach the doctor
  - Ask about a health problem
  - I need advice from my own doctor but it isn’t urgent
  - Can I email the surgery about my rash
  - My new tablets don’t agree with me and I want to tell the GP
  - I am too deaf for the phone and want to type to the practice
  - The answering machine says to submit a request online
  - How do I describe my problem to the surgery on the app
  - send a note to the doctor
  - I want the GP to know the cream hasn’t worked
  - Our practice won’t book anything until you answer their questions online
  - Put in a medical request
  - I have a quick query for the practice nurse
  - Could the doctor refer me for physio if I write in
  - The app won’t let me pick a time to see anyone
  - message the surgery
  - I would like to ask whether my dose should be changed
  - How do I do an e-consult
  - Tell my doctor my hip is no better
  - get in touch with the health centre without phoning
  - The surgery sent me away to do a questionnaire
  - I want to ask my GP about my memory
  - What do I do when the app has no booking option
  - Write to my doctor for some advice
  - I’d like to run something past the GP
  - Write to my doctor
  - Request a fit note from the surgery
  - Put a question to the GP
  - Message the practice
  - Ask the doctor about a mole without ringing up
  - I have a question for the GP and can never get through on the phone
  - The receptionist told me to fill something in on the internet
  - Tell the surgery what is wrong without the eight o’clock queue
  - Write to the doctor instead of telephoning
  - send a message to my GP surgery
counterexampleQueries:
  - Has the doctor answered my form yet
  - Cancel my appointment with the GP
  - Fill in the form to join a new surgery
  - I want to make a complaint about the practice
  - Send a message to my hospital consultant
  - Send a text to my daughter
  - Ask the vet a question
  - Fill in my tax form online
  - I need a doctor tonight and the surgery is shut
  - Message my dentist
  - Tell the surgery my new address
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
  - https://support.accurx.com/en/articles/4246197-what-information-do-patients-submit
steps:
  - text: Open the NHS App’s “Home” page and tap “Appointments”.
    altText: If you see another page, touch “Home” at the bottom left. “Appointments” is near the top of its list. Touch that word once.
    imageAlt: The NHS App home screen. “Appointments”, second in the list, is marked.
    branch: { label: I’m at “Book an appointment”, stepIndex: 3 }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2456, w: 0.9384, h: 0.0687 }
  - text: Tap “Book an appointment”, even if you only want advice.
    altText: Look under the heading “GP surgery” for the first white row. Your surgery’s form is kept there. Touching it does not book anything.
    imageAlt: The Appointments screen. “Book an appointment” is marked, first under GP surgery.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2358, w: 0.9384, h: 0.0687 }
  - text: Tap “Ask about a health problem”. If it is missing, ring your surgery instead.
    altText: This row opens a form that staff at your surgery read. They decide who can best help you. Not every surgery has one.
    imageAlt: The Book an appointment screen with two choices. The first, “Ask about a health problem”, is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.0879 }
  - text: Tap “Start now”. Each surgery’s form is different, so our next pictures are examples.
    altText: It is the wide green button below the writing. In some versions it is white and says “Continue”. Nothing is sent yet.
    imageAlt: A page headed Ask your GP about a health problem. The green “Start now” button is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2979, w: 0.9384, h: 0.0687 }
  - text: Choose who the request is for. Then tap the form’s button to go on.
    altText: The form needs to know if you are the patient, or are helping someone else. Touch the circle beside your answer. The button is usually underneath.
    imageAlt: An example form asking who the request is for. The answers and the button below them are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2295, w: 0.9384, h: 0.1919 }
  - text: Read the form’s emergency signs, and ring 999 if any apply. Only go on if none do.
    altText: Read every line in the NHS App itself, as our picture does not show the list. If even one is true, do not use the form. Ring 999 now.
    imageAlt: An example page about emergencies. The place where the signs are listed is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2666, w: 0.9384, h: 0.15 }
  - text: Type what is wrong, in your own words. Answer each question that follows.
    altText: Touch a box and the keyboard appears. Say how long it has gone on, and what help you would like. Spelling does not matter.
    imageAlt: An example form with a large box for describing the problem. The box is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.1557 }
  - text: Check your answers and phone number. Then tap the button that sends the form.
    altText: The button is usually at the very bottom, so slide the page up. Touch it once and wait. You cannot change the form after it has gone.
    imageAlt: An example summary of the answers. The button that sends them is marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4455, w: 0.9384, h: 0.0687 }
  - text: Look for a message saying that your form has been sent. Read when to expect a reply.
    altText: The words differ between surgeries. If you still see questions, the form has not gone. Look for one that you have missed.
    imageAlt: An example green box saying that the request has been sent is marked, with the reply time below it.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1279, w: 0.9384, h: 0.2973 }
