formatVersion: 1
title: Add a contact
organisation: android-phones
platform: android
section: Calls
sortOrder: 13
icon: person-add-outline
targetApp: android-phone
minutes: 4
summary: Save someone’s name and number in your phone.
helpText: Write the name and number on paper. Ask someone you trust, or your mobile network’s shop, to save it with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone. Samsung phones have their own guide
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
  - add a contact
  - How do I add someone to my address book
  - I am tired of typing the same number every time
  - Where do I keep people’s telephone numbers
  - save my friend’s mobile number
  - create a contact
  - I met a lady at the club and want to save her details
  - It only shows a number when my sister calls and not her name
  - I want to keep the plumber’s number for next time
  - Where is the plus sign to add somebody
  - I was told to save this number in my phone
  - Save a number on Android
  - Add a friend’s number to my Pixel
  - Enter a number so I need not dial it each time
  - My friend gave me her number on a scrap of paper
  - I want her name to appear instead of the digits
  - Jot the hairdresser’s number down in my mobile
counterexampleQueries:
  - all my contacts have disappeared
  - contact the council
  - add an emergency contact to the lock screen
  - add someone to a WhatsApp group
  - Share a contact with someone
  - Find someone’s postal address
  - Correct the spelling of a name in my contacts
  - Put my contacts in alphabetical order
sourceReferences:
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Go to your home screen and tap “Phone”, the picture of a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: An Android home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8009, w: 0.2384, h: 0.0924 }
  - text: Tap “Keypad” at the bottom. On some phones it is a round button with a grid of dots.
    altText: The dots stand for the buttons of a telephone. Touch them once, and large number buttons appear. If they are already there, go on to the next step.
    imageAlt: The Phone app. “Keypad” is marked, in the bar along the bottom.
    branch: { label: My phone is a Samsung, guide: samsung-add-contact }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.4047, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Type their number. Do not tap the green telephone, which would ring them.
    altText: For a landline, start with the area code. What you type appears above the buttons. To rub out a mistake, touch the small arrow with a cross in it.
    imageAlt: The keypad, with an example number above it. The number buttons are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4571, w: 0.8512, h: 0.3151 }
  - text: Tap “Create new contact” at the top.
    altText: This choice appears once you have typed a number. It opens a form with that number already in it. If a name appears instead, the number is already saved.
    imageAlt: The keypad, with three choices above it. “Create new contact” is marked, at the top.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0853 }
  - text: Tap each name box in turn, and type their first name and surname.
    altText: The letters appear when you touch a box. Use any name that you will recognise, such as Doctor. One name is enough.
    imageAlt: A contact form with the number filled in. Two empty name boxes are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3244, w: 0.9384, h: 0.2048 }
  - text: Tap “SAVE” at the top right.
    altText: The word may be in small letters. It keeps the name and number, and does not ring anyone. You can change the details later.
    imageAlt: The contact form, with a name and number filled in. “SAVE” is marked, at the top right.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.7953, y: 0.0554, w: 0.1841, h: 0.055 }
