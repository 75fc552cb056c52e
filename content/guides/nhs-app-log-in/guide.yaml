formatVersion: 1
title: Log in to the NHS App
organisation: nhs-app
section: Getting started
sortOrder: 41
icon: log-in-outline
platform: any
targetApp: nhs-app
minutes: 6
summary: Get into the NHS App with your email, password and a texted code.
warningText: Never tell anyone your password or security code. If you need medical help that cannot wait, ring 111.
helpText: NHS login has a help form at help.login.nhs.uk/contact. Until you are back in, ring or visit your surgery for appointments and medicine.
prerequisites:
  - The NHS App on your phone, already set up
  - A GP surgery in England or the Isle of Man
  - Your email address and NHS password
prerequisiteGuides:
  - nhs-app-set-up
completionText: You are logged in when the NHS App shows “Home”. You can now use our other NHS App guides. Never tell anyone your password or a security code.
keywords:
  - NHS login
  - log in
  - sign in
  - log on
  - security code
  - NHS account
  - logged out
  - passkey
exampleQueries:
  - I can’t get into the NHS App
  - The NHS App is asking for my email and password
  - How do I sign in to the health app
  - It has logged me out of the NHS
  - Where do I put the code the NHS texted me
  - My daughter set up the NHS App and now it wants me to log on
  - What is a security code for the NHS
  - The doctor’s app won’t let me in
  - It keeps asking about a passkey
  - I have a new phone and need my NHS account on it
  - NHS login
  - NHS App sign in
  - NHS App password
  - NHS security code
  - access NHS account
  - NHS login problem
  - How do I log in to the NHS App
  - Why can’t I sign in to my NHS account
  - Where do I enter my NHS password
  - How do I get the verification code for NHS login
  - Which email do I use for the NHS App
  - How do I access the NHS App
  - Can I log in to the NHS App without a passkey
  - The NHS App has signed me out and I can’t get back in
  - I am stuck on the first screen of the NHS App
  - The health app wants a six digit code
  - It used to open with my fingerprint and now the NHS wants a password
  - I have my NHS login details but don’t know where they go
  - I haven’t opened the NHS App for ages and forget how to log in
  - The surgery told me to log on to my NHS account
  - I go round in circles signing in to the NHS
  - The NHS App doesn’t recognise my face any more
  - Since the update the NHS App wants me to log in again
  - I am having trouble logging in to the doctor’s app
  - The NHS App asks whether to trust this device when I sign in
  - The NHS App sent me a security code
  - The NHS App was set up for me and now I want to get into it
counterexampleQueries:
  - I have forgotten my NHS password
  - I have never had an NHS account
  - Log in to my bank
  - Sign in to my email
  - Log out of the NHS App
  - Delete my NHS login
  - Sign in to GOV.UK
  - I can’t unlock my phone
  - Log in to Patient Access
  - Facebook has logged me out
  - Let my son use the NHS App on my behalf
  - Manage my wife’s NHS account for her
  - Change the email address on my NHS login
  - I can’t get into my bank’s app any more
  - I can’t get into the bank’s app
  - My banking app will not let me in
sourceReferences:
  - https://github.com/NHSDigital/vaccinations-app/blob/3dd0630c/e2e/auth.ts
  - https://github.com/NHSDigital/nhs-login-prototype-registration/tree/5d15e96/app/views
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
steps:
  - text: Open the NHS App and tap its “Continue” button.
    altText: Touch the main button on the NHS App’s first screen. If you already see “Home”, you are logged in.
    imageAlt: A page headed Access your NHS services. The green “Continue” button is marked.
    branch: { label: I already see “Home”, stepIndex: 9 }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3614, w: 0.9384, h: 0.0687 }
  - text: Choose “Log in using my password instead”. Then tap “Continue” in the NHS App.
    altText: This page only appears when a quicker way of logging in has not worked. Nothing is wrong. Touch the circle, then the green button.
    imageAlt: A choice to log in using a password. It is marked with the green “Continue” button.
    branch: { label: I don’t see this, stepIndex: 3 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2461, w: 0.9384, h: 0.135 }
  - text: Fill in “Email address” in the NHS App.
    altText: Touch the box to bring up the keyboard. Use the address that your NHS login was set up with. If there is no password box, touch the green button to reach it.
    imageAlt: Boxes for an email address and a password. The first, “Email address”, is marked.
    passwordWarning: true
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0964 }
  - text: Fill in “Password”. Then tap “Continue” in the NHS App.
    altText: Touch the box to bring up the keyboard. Your password shows as dots to keep it private. Capital letters matter.
    imageAlt: Boxes for an email address and a password. “Password” is marked, with the green “Continue” button.
    passwordWarning: true
    branch: { label: I’ve forgotten my password, guide: nhs-app-reset-password }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3065, w: 0.9384, h: 0.177 }
  - text: Choose to get a code by text message. Then tap “Continue” in the NHS App.
    altText: The NHS sends a code to check that it is really you. Touch the circle beside the text message choice. Not everyone sees this page.
    imageAlt: An example choice of how to get a code. The text message choice and the “Continue” button are marked.
    branch: { label: I wasn’t asked this, stepIndex: 6 }
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2922, w: 0.9384, h: 0.135 }
  - text: Type the code that the NHS texted you. Then tap “Continue” in the NHS App.
    altText: Open your text messages and write down the six numbers from the NHS. They go into “Security code”, in the NHS App only. A code from Tapalong is different and will not work there.
    imageAlt: A page headed Check your mobile phone. The “Security code” box and the “Continue” button are marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3206, w: 0.9384, h: 0.177 }
  - text: Choose whether the NHS should trust this phone. Then tap “Continue” in the NHS App.
    altText: Trusting a phone can make logging in quicker next time. Only agree if the phone is your own. Either answer lets you carry on.
    imageAlt: An example question about trusting this phone. The answers and the “Continue” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1919 }
  - text: Tap “Skip passkey setup and continue to NHS App”.
    altText: A passkey is another way to log in, and you do not need one today. Touch the underlined words to go past it.
    imageAlt: A page about passkeys. The link “Skip passkey setup and continue to NHS App” is marked.
    branch: { label: I don’t see this, stepIndex: 9 }
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4144, w: 0.9303, h: 0.036 }
  - text: Look for “Home”, with a list that starts with “Prescriptions”. It means you are logged in.
    altText: You may first see a page of news, or terms to agree to. Read it and use the NHS App’s “Continue” button. There is nothing to touch on the list yet.
    imageAlt: The NHS App home screen. “Prescriptions” is marked, first in the list under the heading Home.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.0687 }
