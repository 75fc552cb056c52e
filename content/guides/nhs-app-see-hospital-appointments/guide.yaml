formatVersion: 1
title: See your hospital appointments
organisation: nhs-app
section: Appointments
sortOrder: 13
icon: business-outline
platform: any
targetApp: nhs-app
minutes: 4
summary: Check when and where the hospital will see you.
warningText: Not every appointment shows in the app. If a letter gives one that is missing here, it still stands.
helpText: Ring the number on the hospital’s letter. If you have no letter, ask your surgery which hospital to ring.
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: Put the day, time and place on your calendar. If you ask to move or cancel it, wait for the hospital to agree. Ring the number on their letter if you are unsure.
keywords:
  - hospital appointment
  - outpatients
  - consultant
  - specialist
  - clinic
  - operation date
  - scan date
exampleQueries:
  - When is my hospital appointment
  - I have lost the letter from outpatients
  - What time am I seeing the consultant
  - hospital appointments
  - Which day is the eye clinic
  - I can’t remember when my scan is
  - Has the hospital given me a date yet
  - Where do I go for my cardiology appointment
  - see my outpatient bookings
  - Check the date of my pre-op
  - What department is my appointment in
  - I need to tell my driver what time the clinic is
  - Is my specialist appointment this week or next
  - Can I see hospital dates in the NHS App
  - I want to ask the hospital to move my appointment
  - Cancel my outpatient appointment
  - I can’t make the date the consultant sent
  - When is my cataract operation
  - The hospital texted about an appointment and I deleted it
  - List all my clinic visits
  - Have I got anything coming up at the infirmary
  - What date is my MRI
  - I have two letters with different times from the hospital
  - Find my follow-up with the surgeon
  - audiology appointment time
  - Who am I seeing at the hospital
  - Which hospital is my appointment at
  - I think I have physio at the General soon
  - When do I go back to the fracture clinic
  - The GP referred me and I want to see if it is booked
  - upcoming specialist appointments
  - My calendar just says hospital and I don’t know the time
  - Rearrange my appointment with the knee specialist
  - Look up my endoscopy date
  - When is my next oncology visit
  - Did I miss a hospital appointment
  - Check on my referral
  - When am I due at cardiology
  - Has the hospital given me a date after my referral
  - Check my booking at the eye clinic
  - When is my scan appointment
counterexampleQueries:
  - Book an appointment with my GP
  - What are the hospital visiting hours
  - Pay for the hospital car park
  - Which bus goes to the infirmary
  - Book hospital transport
  - What did my scan show
  - When is my dental appointment
  - Which ward is my husband on
  - Should I go to A and E
  - When am I seeing the practice nurse
  - Complain about the hospital
  - Visit a friend in hospital
  - Pay for the television on the ward
  - Borrow a hospital bed
  - Send a message to my hospital consultant
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
  - https://github.com/nhsuk/nhsapp-prototype/tree/0683c61/app/views/pages
steps:
  - text: Open the NHS App and tap “Appointments”.
    altText: The NHS App’s first screen has a list, with “Appointments” near the top. Touch that word once. If you see another page, touch “Home” at the bottom first.
    imageAlt: The NHS App home screen. “Appointments”, second in the list, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2456, w: 0.9384, h: 0.0687 }
  - text: Tap “Hospital and specialist appointments”.
    altText: Go past the rows about your GP surgery, to the heading “Hospital”. It is the first white row there. You may need to slide the page up.
    imageAlt: The Appointments screen. “Hospital and specialist appointments” is marked, first under Hospital.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5671, w: 0.9384, h: 0.0687 }
  - text: Tap the appointment that you want to see. If it is missing, ring the number on the hospital’s letter.
    altText: Each row names a hospital department, with a day, time and place. Touching one only opens it. It does not change your booking.
    imageAlt: Two example hospital appointments. The first is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2234, w: 0.9384, h: 0.1114 }
  - text: Read who provides the service. Then tap “Continue” in the NHS App.
    altText: Hospitals use other companies to show their bookings, so you may not know the name. That is normal. Touch the green button below it.
    imageAlt: A page naming the company that provides the service. The green “Continue” button is marked.
    branch: { label: I don’t see this, stepIndex: 5 }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3411, w: 0.9384, h: 0.0687 }
  - text: Write down the date, time and place. If you cannot go, look below them for how to move or cancel it.
    altText: Each hospital’s page is a little different, and our details are made up. If you cannot go, look for “Ask to reschedule appointment” or “Ask to cancel appointment”.
    imageAlt: An example appointment. Its date, time and location are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2234, w: 0.9384, h: 0.2472 }
