formatVersion: 1
title: Find your NHS number
organisation: nhs-app
section: Your records
sortOrder: 32
icon: id-card-outline
platform: any
targetApp: nhs-app
minutes: 2
summary: Look up the number that hospitals and forms ask for.
warningText: You do not need this number to get care. If you need help that cannot wait, ring 111.
helpText: Look at a prescription or a letter from the NHS, or ask your surgery.
prerequisites:
  - The NHS App on your phone, logged in as yourself
  - A GP surgery in England or the Isle of Man
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: Your NHS number has 10 digits. Keep it somewhere safe for forms and phone calls. You can always find it again under “Profile”.
keywords:
  - NHS number
  - patient number
  - health number
  - medical number
  - ten digits
  - medical card
  - NHS ID
exampleQueries:
  - What is my NHS number
  - The hospital asked for my health number
  - A form wants a ten digit NHS number
  - I have lost my medical card
  - Where is my patient number written
  - The optician needs my national health number
  - I don’t have any letters with my NHS number on
  - The clinic wants a number to find my records
  - Look up my medical number
  - I need my NHS number to book a jab
  - find NHS number
  - NHS number lookup
  - forgotten NHS number
  - patient ID
  - national health number
  - my NHS no
  - Where can I find my NHS number
  - Is my NHS number shown in the NHS App
  - How do I get my NHS number without ringing the GP
  - Can I look up my NHS number online
  - What is my 10 digit health service number
  - How do I check my NHS number is right
  - Can you show me my NHS ID
  - The receptionist wanted my NHS number and I didn’t know it
  - I am filling in a form with a box for my NHS number
  - The pharmacist asked for my NHS number
  - I wrote my NHS number down and have lost it
  - I am registering at a new practice and they need my number from the NHS
  - The dentist wants my patient number
  - My old medical card has a different sort of number on it
  - I have to quote my NHS number before my operation
  - The travel insurance people are asking for my health service number
  - I need my NHS number to apply for a GHIC
  - I know my National Insurance but not my NHS number
  - The private physio needs my NHS reference number
  - I have never known what my national health number is
  - The form asks for the number that the health service knows me by
  - I have forgotten my NHS number
counterexampleQueries:
  - What is my National Insurance number
  - What is my own mobile number
  - What is the phone number of my surgery
  - Find my bank account number
  - What number do I ring for the NHS
  - Where is my passport number
  - Find my driving licence number
  - What is my blood group
  - My NHS pension reference
  - Find my Council Tax account number
  - Get private health insurance
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/NHSDigital/nhsuk-prototype-kit-app/tree/e510eec/app/views
steps:
  - text: Open the NHS App and tap “Profile” at the bottom right.
    altText: A blue bar runs along the bottom of the NHS App. Touch the last word on it. Profile means the page about you.
    imageAlt: The NHS App home screen. “Profile” is marked, at the right of the blue bar at the bottom.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7247, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Find “NHS number:” under your name. Write down the 10 digits.
    altText: Look in the pale blue box near the top, by your date of birth. Copy the number from the NHS App. The one in our picture is made up.
    imageAlt: The Profile screen. A pale blue box shows a name and date of birth. The “NHS number:” line is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0717, y: 0.2885, w: 0.8564, h: 0.036 }
