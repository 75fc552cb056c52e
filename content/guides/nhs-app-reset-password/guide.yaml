formatVersion: 1
title: Reset your NHS App password
organisation: nhs-app
section: Getting started
sortOrder: 42
icon: key-outline
platform: any
targetApp: nhs-app
minutes: 10
summary: Choose a new password when you have forgotten yours.
warningText: Only use a reset email that you have just asked for. Never tell anyone your password or a security code.
helpText: NHS login has a help form at help.login.nhs.uk/contact. Until you are back in, ring or visit your surgery for appointments and medicine.
prerequisites:
  - The NHS App on your phone
  - The email that you use for it, ready to check
prerequisiteGuides:
  - gmail-read-and-reply
completionText: It has worked if the page says “You have reset your password for NHS login”. Log in to the NHS App with the new password, and keep it somewhere safe.
keywords:
  - NHS password
  - forgotten password
  - reset
  - locked out
  - new password
  - NHS login
exampleQueries:
  - I have forgotten my NHS App password
  - reset NHS password
  - The NHS App says my password is wrong
  - I can’t remember my NHS login password
  - I seem to be locked out of the NHS App
  - new password for NHS login
  - I have lost the bit of paper with my NHS password on
  - The health app won’t accept my password
  - forgot NHS login
  - My son chose the password for the doctor’s app and I don’t know it
  - How do I get a new password for the NHS
  - I have tried every password I know on the NHS App
  - recover my NHS account
  - NHS password not working
  - What is my password for the NHS App
  - The prescription app says incorrect password
  - I always used my thumb for the NHS App and never learnt the password
  - Send me a link to reset my NHS login
  - I want to change my NHS password
  - Someone else may know my NHS App password
  - The NHS emailed me about resetting and I don’t know what to press
  - My NHS details aren’t recognised when I type the password
  - I can’t order my tablets because I have forgotten the password
  - lost NHS password
  - The GP app password has gone clean out of my head
  - I typed the wrong password too many times in the NHS App
  - Can the NHS remind me of my password
  - Start again with a fresh password on the health app
  - NHS login reset email
  - I set the NHS App up during Covid and have no idea of the password
  - Where is the forgotten password link for the NHS
  - The link to reset my NHS password has expired
  - My husband can’t recall his NHS App password
  - Get back into my NHS account without the old password
  - The surgery app keeps rejecting my password
  - unlock NHS login
counterexampleQueries:
  - I have forgotten my email password
  - Reset my Apple password
  - I can’t remember my banking passcode
  - I have forgotten my NHS number
  - What is the Wi-Fi password
  - I have never had an NHS login
  - Reset my phone
  - Forgotten my Facebook password
  - I can’t get into Patient Access
  - Reset my GOV.UK password
  - I have forgotten the code that unlocks my phone
  - Change the email address on my NHS login
  - Choose a new password for my wifi
  - Delete my NHS login
  - I am locked out of my bank’s app
  - I have forgotten my One Login password
sourceReferences:
  - https://github.com/NHSDigital/nhs-login-prototype-registration/tree/5d15e96/app/views
  - https://github.com/NHSDigital/nhs-login-help-centre/tree/2f3e411/src/manage
steps:
  - text: Open the NHS App and tap its “Continue” button.
    altText: Start as if you were logging in. Touch the main button on the NHS App’s first screen. You will not need your old password.
    imageAlt: A page headed Access your NHS services. The green “Continue” button is marked.
    branch: { label: It’s asking for my password, stepIndex: 3 }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3614, w: 0.9384, h: 0.0687 }
  - text: Fill in “Email address”. Then tap “Continue” in the NHS App.
    altText: Touch the box to bring up the keyboard. Use the same address as when your NHS login was set up.
    imageAlt: A page headed Enter your email address. The “Email address” box and the “Continue” button are marked.
    branch: { label: It wants a password too, stepIndex: 3 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2727, w: 0.9384, h: 0.177 }
  - text: Tap “reset it here”, or similar words about a forgotten password.
    altText: Leave the password box empty, and look for underlined words close to it. They may say only “reset it”. If you are then asked for your email address, give it.
    imageAlt: A page headed Enter your password. The link “reset it here” is marked, under the empty box.
    passwordWarning: true
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3544, w: 0.2591, h: 0.036 }
  - text: Look for “Check your email”. Then open your email, and the newest message from the NHS.
    altText: The message can take a few minutes, and may be in your junk folder. Its link works for one hour. After that, ask for another.
    imageAlt: The heading “Check your email” is marked, above the address that the message went to.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0465 }
  - text: Tap “Reset your password” in the email.
    altText: The same words are the email’s heading, so look for the button lower down. It opens an NHS login page on the internet.
    imageAlt: An email from NHS login. The “Reset your password” button in it is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3635, w: 0.9384, h: 0.0687 }
  - text: Make up a password. Type it into “New password” on the NHS page.
    altText: Touch the first box to bring up the keyboard. Choose a password that you do not use elsewhere. It shows as dots, to keep it private.
    imageAlt: Two password boxes. The first, “New password”, is marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0964 }
  - text: Type it again into “Confirm password”. Then tap “Reset password”.
    altText: Both boxes must match exactly, including capital letters. Your old password then stops working.
    imageAlt: Two password boxes. The second is marked, with the “Reset password” button.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3065, w: 0.9384, h: 0.177 }
  - text: Look for “You have reset your password for NHS login”. Then open the NHS App and log in.
    altText: These words mean that your new password is saved. You are not logged in yet. The NHS App will ask for your email and the new password.
    imageAlt: A message saying “You have reset your password for NHS login” is marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1402 }
