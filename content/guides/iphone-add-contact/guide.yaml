formatVersion: 1
title: Add a contact
organisation: iphone
platform: ios
section: Calls
sortOrder: 13
icon: person-add-outline
targetApp: iphone-contacts
minutes: 4
summary: Save someone’s name and number in your phone.
helpText: Write the name and number on paper. Ask someone you trust, or your mobile network’s shop, to save it with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone. These steps are not for Android phones
  - The person’s name and phone number
completionText: The name is now in “Contacts”, in alphabetical order. When this person rings or texts from that number, your phone shows their name.
keywords:
  - contact
  - save number
  - address book
  - phone book
  - new number
  - store
  - name
  - add person
exampleQueries:
  - How do I save a phone number
  - I want to put my daughter’s number in my phone
  - store a number
  - Put the doctor’s number in my mobile
  - How do I put a new name in the phone book
  - I want to copy my little address book into my mobile
  - How do I enter someone’s name and number
  - How do I program a number into this phone
  - My contacts list is empty and I want to fill it in
  - How do I get my family’s numbers on here
  - Put someone in my contacts
  - How can I list the chemist with my other numbers
  - Add a number to my iPhone
  - iPhone new contact
  - Put somebody in my list of names
  - Keep the number of the person who just rang
  - Put Hilda in my phone
counterexampleQueries:
  - delete a contact
  - add a new payee at the bank
  - pay by contactless
  - change my phone number at the surgery
  - I have the same contact twice
  - Think of a name for a pet
  - Look up a number in the telephone directory
  - Change my name by deed poll
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://everydaytech.org/devices-hardware/device-settings-management/how-to-add-a-contact-iphone
steps:
  - text: Go to your home screen and tap “Contacts”, the picture of a head and shoulders.
    altText: This app is your phone’s address book. It may be on another page, so slide the home screen to the left to look. Touch it once.
    imageAlt: An iPhone home screen. The “Contacts” icon is marked.
    branch: { label: I can’t find it, guide: iphone-find-app }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3321, w: 0.2384, h: 0.1198 }
  - text: Tap the plus sign, “+”. It is at the top right, or at the bottom on some newer iPhones.
    altText: The plus opens an empty form for one person. If somebody’s details fill the screen, touch the arrow at the top left first.
    imageAlt: A list of contacts. The plus sign is marked, at the top right.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.8564, y: 0.0663, w: 0.123, h: 0.0568 }
  - text: Tap “First name” and type it. Then do the same for “Last name”.
    altText: The letters appear when you touch a box. Use any name that you will recognise, such as Doctor. You can leave “Company” empty.
    imageAlt: An empty contact form. The “First name” and “Last name” boxes are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3339, w: 0.9384, h: 0.1232 }
  - text: Tap “add phone”, then type their number.
    altText: Slide the form upwards if the keyboard hides this row. For a landline, include the area code. To rub out a mistake, touch the key with a cross on it.
    imageAlt: The contact form, with a name filled in. The “add phone” row is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5258, w: 0.9384, h: 0.0663 }
  - text: Tap “Done” at the top right. Newer iPhones may show a tick there instead.
    altText: This saves the name and number, and does not ring anyone. The other boxes can stay empty. You can change the details later.
    imageAlt: The contact form, with a name and number filled in. “Done” is marked, at the top right.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.7993, y: 0.0672, w: 0.1801, h: 0.055 }
