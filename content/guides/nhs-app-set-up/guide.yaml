formatVersion: 1
title: Set up the NHS App
organisation: nhs-app
section: Getting started
sortOrder: 40
icon: person-add-outline
platform: any
targetApp: nhs-app
minutes: 20
summary: Make an NHS login, to use the app for the first time.
warningText: Never tell anyone your password or security code. The NHS App is free, and setting it up needs no bank details.
helpText: Ask at your surgery, who can also book appointments and take orders for medicine. NHS login has a help form at help.login.nhs.uk/contact.
prerequisites:
  - The NHS App on your phone
  - A GP surgery in England or the Isle of Man
  - An email address that you can check
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
  - gmail-read-and-reply
completionText: Your NHS login is ready when the app shows “Home”. Keep your password somewhere safe. Some parts stay locked until the NHS has checked who you are.
keywords:
  - set up
  - register
  - sign up
  - NHS account
  - first time
  - create login
  - new user
exampleQueries:
  - I have never used the NHS App before
  - How do I register for the NHS App
  - create NHS login
  - sign up for NHS App
  - The surgery keeps telling me to get the NHS App
  - I have downloaded the health app and don’t know what comes next
  - I haven’t got an NHS account
  - make an NHS account
  - NHS App first time
  - How do I get started with the doctor’s app
  - It says I need an NHS login and I don’t have one
  - Join the NHS App
  - What do I need to open an account with the NHS
  - The NHS App wants me to create a password
  - It is asking me to prove who I am for the NHS
  - Do I need a passport to set up the NHS App
  - I want to start using the GP’s online services
  - Help me put my details into the NHS App
  - My wife needs her own NHS login
  - NHS App registration
  - Everyone says I should be on the NHS App
  - The chemist said it would be easier if I had the app
  - Can I set up the NHS App without my NHS number
  - I am a complete beginner with the health app
  - new NHS App user
  - Get me going on the NHS App
  - How do I link the app to my surgery
  - activate the NHS App
  - I’d like to enrol for online access at the doctor’s
  - A leaflet came about signing up to the NHS App
  - My grandson put the NHS App on but we never finished it
  - Where do I start with the blue NHS thing
  - I need an account so I can see my health record
  - verify my identity for NHS login
  - Setting up the medical app from scratch
  - Is it hard to get an NHS login
  - Sign up to use my doctor’s services on my phone
  - Create an NHS login
  - I have never had an NHS account
  - I have never had an NHS login
counterexampleQueries:
  - I have forgotten my NHS password
  - The NHS App has logged me out
  - Register with a GP surgery
  - Delete my NHS account
  - Set up online banking
  - Create a GOV.UK account
  - Set up my new phone
  - Make an email address
  - Sign up as an organ donor
  - Register with an NHS dentist
  - Set up Patient Access
  - Delete the NHS App from my phone
  - Join the priority register with my energy company
  - Can I get a wheelchair or a hearing aid on the NHS
  - Opt out of sharing my NHS data
  - Volunteer for the NHS
  - Set up proxy access for a relative
  - set up WhatsApp for the first time
sourceReferences:
  - https://github.com/NHSDigital/nhs-login-prototype-registration/tree/5d15e96/app/views
  - https://github.com/NHSDigital/nhs-login-help-centre/blob/2f3e411/src/setupnhslogin.md
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
steps:
  - text: Open the NHS App and tap its “Continue” button.
    altText: Touch the main button on the NHS App’s first screen. It may talk about logging in, but new people start here too.
    imageAlt: A page headed Access your NHS services. The green “Continue” button is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3614, w: 0.9384, h: 0.0687 }
  - text: Fill in “Email address”, then tap “Continue” in the NHS App. If it wants a password too, look for words about a new login.
    altText: Touch the box to bring up the keyboard. Use an email address of your own, as a code will be sent there. You do not have a password yet.
    imageAlt: A page headed Enter your email address. The “Email address” box and the “Continue” button are marked.
    branch: { label: I already have a login, guide: nhs-app-log-in }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2727, w: 0.9384, h: 0.177 }
  - text: Look for “Set up a new NHS login”. Tap “Continue” underneath.
    altText: This page means that the NHS has no login for your email yet. If you think you have one, go back and check how you typed the address.
    imageAlt: A page headed Set up a new NHS login. The green “Continue” button is marked.
    branch: { label: It already knows my email, guide: nhs-app-reset-password }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3343, w: 0.9384, h: 0.0687 }
  - text: Make up a password. Type it into “Create a password” in the NHS App.
    altText: Touch the first box to bring up the keyboard. Choose a password that you do not use elsewhere. Touch “Show” to see what you typed.
    imageAlt: Two password boxes. The first, “Create a password”, is marked.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0964 }
  - text: Type it again into “Confirm password”. Then tap “Continue” in the NHS App.
    altText: Both boxes must match exactly, including capital letters. Going on means that you accept the terms of NHS login.
    imageAlt: Two password boxes. The second is marked, with the green “Continue” button.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3065, w: 0.9384, h: 0.177 }
  - text: Type the code that the NHS emailed you. Then tap “Continue” in the NHS App.
    altText: Open your email and write down the numbers in the newest message from the NHS. They go into “Security code”. If none has come, look in your junk folder.
    imageAlt: A page headed Check your email. The “Security code” box and the “Continue” button are marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2461, w: 0.9384, h: 0.177 }
  - text: Fill in “UK mobile number”. Then tap “Continue” in the NHS App.
    altText: Give the mobile number that your surgery has for you, if you can. That can make it easier to prove who you are.
    imageAlt: A page headed Enter your mobile number. The “UK mobile number” box and the “Continue” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2461, w: 0.9384, h: 0.177 }
  - text: Type the code that the NHS texted you. Then tap “Continue” in the NHS App.
    altText: This is a new code, in your text messages. The emailed one, or one from Tapalong, will not work. If none comes, touch “Not received your security code?”
    imageAlt: A page headed Check your mobile phone. The “Security code” box and the “Continue” button are marked.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3206, w: 0.9384, h: 0.177 }
  - text: Answer whether you know your NHS number. Then tap “Continue” in the NHS App.
    altText: It has 10 digits, and is on NHS letters and prescriptions. You do not need it. The other answer lets you give your name instead.
    imageAlt: The question Do you know your NHS number? Both answers and the “Continue” button are marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2832, w: 0.9384, h: 0.1919 }
  - text: Give your name or NHS number, then your date of birth and postcode. Tap “Continue” in the NHS App after each.
    altText: There is one page for each. Give the details that your surgery has, so that the NHS can find your record.
    imageAlt: A page headed Enter your date of birth. The three boxes and the “Continue” button are marked.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.177 }
  - text: Read what will be shared with the NHS App. If you are happy, tap “I agree”.
    altText: The app needs these details to know who you are. Slide the page up to reach the button. This page may come earlier.
    imageAlt: A page headed Agree to share your NHS login information. The “I agree” button is marked.
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3985, w: 0.9384, h: 0.0687 }
  - text: Look for “Prove who you are to get full access”. If it is there, follow what it asks. You may need photo ID.
    altText: This check unlocks your health record. A mobile number that your surgery has may be enough. If you have no passport or driving licence, ask your surgery.
    imageAlt: The NHS App home screen. A box saying “Prove who you are to get full access” is marked.
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.1429 }
