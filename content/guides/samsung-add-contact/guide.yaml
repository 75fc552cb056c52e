formatVersion: 1
title: Add a contact
organisation: samsung
platform: android
section: Calls
sortOrder: 13
icon: person-add-outline
targetApp: samsung-contacts
minutes: 4
summary: Save someone’s name and number in your phone.
helpText: Write the name and number on paper. Ask someone you trust, or your mobile network’s shop, to save it with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone. These steps are not for other makes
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
  - new contact
  - My neighbour gave me her number and I want to keep it
  - I want the name to come up when my son rings
  - I have numbers on scraps of paper that I want in the phone
  - Can the phone remember a number for me
  - My grandson is not in my list of people
  - I need to add my carer’s number
  - add a person to my phone
  - Save a landline number under a name
  - I keep forgetting my brother’s number and want it stored
  - make a new phonebook entry
  - Add a contact on my Samsung
  - Store a number on my Galaxy
  - Keep the plumber’s number for next time
  - Can it show who is ringing and not only their number
  - Get the phone to say who it is when the surgery rings
  - Save Trevor’s number
counterexampleQueries:
  - move my contacts to a new phone
  - order contact lenses
  - keep my number when I change network
  - save a photo
  - Put a photo on a contact
  - Remove somebody who has died from my contacts
  - Copy my numbers off the old SIM card
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
steps:
  - text: Slide a finger up your home screen to see all your apps. Tap “Contacts”, the orange square with a person.
    altText: Put a finger in the middle of the home screen and slide it upwards. Slide sideways for more apps. This one is your phone’s address book.
    imageAlt: The Samsung Apps screen. The orange “Contacts” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.2596, w: 0.2384, h: 0.1198 }
  - text: Tap the plus sign, “+”.
    altText: The plus starts a form for one new person. If somebody’s details fill the screen, touch the arrow at the top left first.
    imageAlt: A list of contacts. The plus sign above the list is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.641, y: 0.0545, w: 0.123, h: 0.0568 }
  - text: Your phone may ask where to keep the contact. Tap one of the choices.
    altText: Any of them will work. One with your email address also keeps a copy in that account, which helps if you change phones.
    imageAlt: An example list of places to keep the contact. The choices are marked.
    branch: { label: It does not ask this, stepIndex: 4 }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0564, y: 0.6748, w: 0.8871, h: 0.2375 }
  - text: Tap the box for the name, and type it.
    altText: The letters appear when you touch the box. Use any name that you will recognise, such as Doctor. To rub out a mistake, touch the key with a cross on it.
    imageAlt: An empty contact form. The name box is marked, at the top.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.258, w: 0.9384, h: 0.0781 }
  - text: Tap the box for the phone number, and type it.
    altText: Slide the form upwards if the keyboard hides this box. For a landline, include the area code. The other boxes can stay empty.
    imageAlt: The contact form, with a name filled in. The phone number box is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3268, w: 0.9384, h: 0.0781 }
  - text: Tap “Save”.
    altText: This keeps the name and number, and does not ring anyone. You can change the details later.
    imageAlt: The contact form, with a name and number filled in. “Save” is marked, above the keyboard on the right.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.6612, y: 0.6061, w: 0.1729, h: 0.055 }
