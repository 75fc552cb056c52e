formatVersion: 1
title: Cancel a GP appointment
organisation: nhs-app
section: Appointments
sortOrder: 12
icon: close-circle-outline
platform: any
targetApp: nhs-app
minutes: 3
summary: Tell your surgery that you cannot come.
warningText: Moving your appointment? Check that another time is free first, as cancelling cannot be undone.
helpText: Ring or visit your surgery. They can cancel it, or move it to another time.
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
  - An appointment that shows in the NHS App
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: Check that it has gone from “Upcoming appointments”. If the app will not let you cancel, ring your surgery. To change the time, book a new appointment.
keywords:
  - cancel appointment
  - cannot attend
  - call off
  - change appointment
  - rearrange
  - reschedule
  - postpone
  - upcoming appointments
exampleQueries:
  - I can’t make it to the doctor on Tuesday
  - I feel better and don’t need my appointment
  - How do I tell the surgery I am not coming
  - I need to change the day I see the nurse
  - My lift has fallen through for the doctor’s
  - I booked the wrong time at the GP
  - Call off my doctor’s visit
  - Let someone else have my slot
  - I will be away when my check-up is due
  - When is my next appointment at the surgery
  - cancel GP appointment
  - cancel doctor’s
  - reschedule appointment
  - cancel nurse appointment
  - appointment cancellation
  - change GP booking
  - How do I cancel an appointment on the NHS App
  - Can I cancel my doctor’s appointment without ringing
  - How do I move my GP appointment to another date
  - What do I do if I am unable to attend my appointment
  - Can I postpone seeing the doctor
  - How do I cancel a blood test at the surgery
  - Is it too late to cancel my appointment
  - Something has come up and I can’t keep my appointment
  - My appointment clashes with a funeral
  - It has cleared up so I no longer need to see the doctor
  - I have booked two appointments by mistake
  - I won’t be able to get to the surgery and don’t want to waste their time
  - I need to put off my appointment with the nurse
  - We are on holiday then so the doctor’s will have to be rearranged
  - I want to cancel the telephone consultation
  - It is too icy to go out so I must cancel the GP
  - I had my flu jab elsewhere and should cancel the booking
  - The time they gave me at the doctor’s doesn’t suit any more
  - I am going to miss my appointment and ought to let them know
  - I would like to cancel my review and rebook for later
  - Let the doctor know that I shall not be there
  - I no longer need my slot at the surgery
  - I can’t get to the doctor’s that day after all
  - Give up the slot I booked so that someone else can have it
  - Take my name off Tuesday’s list at the surgery
  - I feel better and no longer need to see the doctor
  - Undo a booking with the nurse
  - Let the surgery know I won’t be coming
  - Cancel my appointment with the GP
  - I can’t come to my GP appointment
counterexampleQueries:
  - Cancel my hospital appointment
  - I can’t get to the dentist on Friday
  - Cancel a Direct Debit
  - Cancel my eye test
  - Make a new appointment with the doctor
  - Cancel my prescription order
  - The hospital has cancelled my operation
  - Cancel a train ticket
  - Put off the hairdresser
  - Cancel a subscription
  - Book a time to see the doctor
  - Book an appointment at the doctor’s
  - Cancel a holiday or hotel reservation
  - Cancel my booking at a restaurant
  - Cancel a flight or a coach booking
  - Cancel the flu jab that I booked
  - Change or cancel a vaccination booking
sourceReferences:
  - https://www.nhs.uk/nhs-app/help/appointments/managing-gp-appointments
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
steps:
  - text: Open the NHS App and tap “Appointments”.
    altText: The NHS App’s first screen has a list, with “Appointments” near the top. Touch that word once. If you see another page, touch “Home” at the bottom first.
    imageAlt: The NHS App home screen. “Appointments”, second in the list, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2456, w: 0.9384, h: 0.0687 }
  - text: Tap “Manage GP appointments”.
    altText: Look under the heading “GP surgery” for the second white row. It shows what you have booked. Nothing is cancelled yet.
    imageAlt: The Appointments screen. The second row, “Manage GP appointments”, is marked.
    branch: { label: Find another time first, guide: nhs-app-book-gp-appointment }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.295, w: 0.9384, h: 0.0687 }
  - text: Tap the appointment that you want to cancel. If it is not listed, ring your surgery.
    altText: Look under “Upcoming appointments” for the right day and time. Touch that row once. This only opens it.
    imageAlt: Lists of upcoming and past appointments. The upcoming one is marked as an example.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2358, w: 0.9384, h: 0.1114 }
  - text: Check the date, as you cannot undo this. Then tap “Cancel this appointment”.
    altText: Cancelling frees your time for someone else. If the button is missing, it may be too late to cancel in the app. Ring your surgery instead.
    imageAlt: The details of one appointment are marked, with “Cancel this appointment” below them.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.3278 }
  - text: Give a reason or confirm, if the app asks. It is only cancelled when the app says so.
    altText: Keep answering until you see a message that it is cancelled. Its words may differ from our picture. If none comes, ring your surgery.
    imageAlt: An example message saying that the appointment is cancelled is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1279, w: 0.9384, h: 0.1402 }
