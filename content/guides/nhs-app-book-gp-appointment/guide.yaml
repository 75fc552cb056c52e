formatVersion: 1
title: Book a GP appointment
organisation: nhs-app
section: Appointments
sortOrder: 10
icon: calendar-outline
platform: any
targetApp: nhs-app
minutes: 8
summary: Choose a time to see your doctor or nurse.
warningText: If it cannot wait, ring 111. In an emergency, ring 999.
helpText: Ring or visit your surgery. If it cannot wait, ring 111.
helpPhoneNumber: '111'
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: You are booked if the NHS App says “Appointment confirmed”. Write down the day and time. If you feel worse before then, ring your surgery or 111.
keywords:
  - book appointment
  - GP
  - doctor
  - surgery
  - nurse
  - see a doctor
  - check-up
  - health centre
exampleQueries:
  - I want to see a doctor
  - I can never get through to the surgery on the phone
  - How do I get an appointment with my GP
  - I need the nurse to look at my leg next week
  - The doctor told me to come back in a month
  - Can I arrange a check-up without ringing at eight
  - I need to book a blood test
  - I would like the doctor to ring me
  - Get me in at the health centre
  - My knee has been bad for weeks and I want it looked at
  - The receptionist said to book on the app
  - When is the doctor free to see me
  - book GP appointment
  - doctor’s appointment
  - see the nurse
  - GP telephone consultation
  - book health check
  - online GP booking
  - How do I book a doctor’s appointment on the NHS App
  - Can I make an appointment with the practice nurse
  - Are there any GP appointments available
  - How can I speak to a doctor
  - Can I book a face to face appointment
  - How do I book my flu jab at the surgery
  - Can I schedule a routine visit to the GP
  - I am always in a long queue when I ring for an appointment
  - I am due my diabetes review and need to book
  - I have a mole I would like the doctor to look at
  - I need to see someone about my arthritis
  - The chemist said I ought to see my GP
  - I want an appointment to have my blood pressure checked
  - The surgery asked me to book a medication review
  - I need booking in to have my bloods taken
  - I would like to talk to a lady doctor
  - My ears need syringing so I must see the nurse
  - All the appointments are gone by the time reception answers
  - I have to arrange for the nurse to take my stitches out
  - I have been invited to make an appointment for the shingles vaccine
  - Get a slot at the surgery without phoning
  - I can’t get through to reception in the morning
  - Arrange to see the GP
  - Make an appointment using the NHS App
  - Get a slot with the doctor next week
  - Pick a time with the doctor on the app instead of queuing on the phone
  - Book a routine check-up
  - Book a time to see the doctor
  - Book an appointment at the doctor’s
  - Book an appointment with my GP
  - Make a new appointment with the doctor
counterexampleQueries:
  - book a dentist appointment
  - I need an eye test at the optician
  - Make an appointment with the vet
  - I can’t come to my GP appointment
  - When is my hospital appointment
  - register with a new doctor
  - I want to complain about my GP
  - book a hair appointment
  - I need an appointment at the bank
  - How do I see a private consultant
  - I need a lift to the surgery
  - Book a physiotherapist
  - Book a table at a restaurant
  - Sign on with another practice after moving
  - Give blood
  - Write a review of my GP practice
  - Thank the doctors and nurses for their care
  - What are the surgery’s opening hours
  - Ask for a district nurse to call
  - Have my ears syringed
  - Get my feet seen to
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/nhsuk/nhsapp-prototype/tree/0683c61/app/views/pages
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
  - https://nhsdigital.github.io/design-history-nhsapp/gp-services/2025/10/appointment-booking-guidance
  - https://www.england.nhs.uk/long-read/nhs-app/
steps:
  - text: Open the NHS App and tap “Appointments”.
    altText: The NHS App’s first screen has a list, with “Appointments” near the top. Touch that word once. If you see another page, touch “Home” at the bottom first.
    imageAlt: The NHS App home screen. “Appointments”, second in the list, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2456, w: 0.9384, h: 0.0687 }
  - text: Tap “Book an appointment”.
    altText: Look under the heading “GP surgery” for the first white row. Touching it only shows your choices. Nothing is booked yet.
    imageAlt: The Appointments screen. “Book an appointment” is marked, first under GP surgery.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2358, w: 0.9384, h: 0.0687 }
  - text: Tap “Check for available GP appointments”.
    altText: This row shows the times that are free. Only some surgeries offer it. If yours does not, you can send them a form instead.
    imageAlt: The Book an appointment screen with two choices. The second, “Check for available GP appointments”, is marked.
    branch: { label: I don’t see this, guide: nhs-app-ask-gp-online }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2648, w: 0.9384, h: 0.0891 }
  - text: Tap “Start now”.
    altText: It is the wide green button below the writing. Touch it once to begin. Nothing is booked until you confirm at the end.
    imageAlt: A page about booking. The green “Start now” button is marked, below a link to tips from your GP.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3724, w: 0.9384, h: 0.0687 }
  - text: Choose the type of appointment you need. Then tap “Continue” in the NHS App.
    altText: Each type has a circle beside it. Touch one and a dot fills it. Then touch the NHS App’s green button underneath, not the one here in Tapalong.
    imageAlt: A list of appointment types with round buttons. The list and the green “Continue” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.2488 }
  - text: Tap a time that suits you. If you cannot wait that long, ring your surgery or 111.
    altText: Free times are listed under each date. Slide your finger up the screen to see later days. If there are none, you can send your surgery a form instead.
    imageAlt: Appointment times grouped by date. The first time is marked as an example.
    branch: { label: No times are free, guide: nhs-app-ask-gp-online }
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2837, w: 0.9384, h: 0.0879 }
  - text: Type why you need the appointment. Then tap “Continue” in the NHS App.
    altText: Touch inside the big box and the keyboard appears. A few words are enough. If the keyboard hides the green button, slide the page up.
    imageAlt: A large box with a short reason typed in. The box and the green “Continue” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.2037 }
  - text: Choose your phone number. Then tap “Continue” in the NHS App.
    altText: You only see this when the doctor will ring you. Touch the circle beside the number that ends like yours.
    imageAlt: Two phone number choices with round buttons. They are marked with the green “Continue” button.
    branch: { label: I wasn’t asked this, stepIndex: 9 }
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2234, w: 0.9384, h: 0.1919 }
  - text: Check the day and time, then tap “Confirm appointment”. This books it.
    altText: Read the details slowly, and touch “Change” beside anything wrong. The green button at the bottom makes the booking. You may need to slide the page up to see it.
    imageAlt: A summary of the appointment. The green “Confirm appointment” button below it is marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4826, w: 0.9384, h: 0.0687 }
  - text: Look for “Appointment confirmed”. Write down the day and time.
    altText: A green box at the top means the surgery has your booking. Below it you can read when and where to go. There is nothing more to press.
    imageAlt: A green box at the top, saying “Appointment confirmed”, is marked. The time, place and doctor are below it.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1279, w: 0.9384, h: 0.2031 }
