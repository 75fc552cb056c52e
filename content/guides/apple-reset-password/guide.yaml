formatVersion: 1
title: Reset your Apple password
organisation: iphone
platform: ios
section: Apps and updates
sortOrder: 64
icon: key-outline
targetApp: iphone-settings
minutes: 5
summary: Choose a new Apple Account password if you have forgotten yours.
warningText: Did a caller or a message tell you to do this? Stop. Never tell anyone your password or a security code.
helpText: Take your iPhone to an Apple Store, and type the password yourself. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - An iPhone that shows your name in Settings
  - The passcode that unlocks it
completionText: It has worked when the password boxes close. Use the new password whenever Apple asks, such as in the App Store. Keep a note of it somewhere safe, away from your phone. Your passcode has not changed.
keywords:
  - forgotten password
  - Apple ID
  - Apple Account
  - iCloud
  - App Store password
  - change password
exampleQueries:
  - forgot my Apple password
  - reset Apple ID
  - I cannot remember my Apple ID password
  - The App Store keeps asking for a password I do not know
  - change iCloud password
  - My iPhone wants a password before it will get an app
  - It says my Apple password is wrong
  - new Apple Account password
  - I lost the bit of paper with my Apple password
  - My grandson set up the iPhone and I never knew the password
  - iCloud keeps asking me to sign in and I have forgotten it
  - How do I change my Apple password
  - forgotten iTunes password
  - What is my Apple ID password
  - I know the six numbers but not the Apple password
  - I cannot download anything because of the Apple password
  - Someone else knows my Apple password
  - recover Apple password
  - A box keeps popping up for my Apple Account password
  - I have tried every password for iCloud
  - My iPhone password for buying apps does not work
  - I want an Apple password that I can remember
  - apple id help
  - Can I get a new Apple password without the old one
  - The password for my iCloud email has gone out of my head
  - I need my Apple password to set up an iPad
  - Where in Settings do I change the account password
  - lost App Store password
  - It will not accept my Apple ID password
  - I think my Apple password needs changing
  - My late wife chose my Apple password and I do not know it
  - icloud password reset
  - The phone shop needs me to know my Apple password
  - update my Apple sign in
  - I have forgotten the password that goes with my iPhone account
  - Apple keeps saying incorrect password
counterexampleQueries:
  - forgot the passcode that unlocks my iPhone
  - my iPhone is disabled
  - change my lock screen code
  - create an Apple Account
  - delete my Apple Account
  - forgot my online banking password
  - forgot my Facebook password
  - what is my Wi-Fi password
  - iCloud storage is full
  - cancel an Apple subscription
  - set up Apple Pay
  - Face ID is not working
sourceReferences:
  - https://support.apple.com/en-us/101567
  - https://www.macobserver.com/tips/how-to/change-apple-id-apple-account-and-password-on-iphone/
  - https://support.apple.com/en-sg/120340
  - https://service-play.ru/have-forgotten-iphone-password
steps:
  - text: Away from home, your iPhone may make you wait an hour. Go to your home screen and tap “Settings”.
    altText: Look for a grey picture of a cog, and touch it once. The wait away from home is there to stop a thief changing your password.
    imageAlt: An iPhone home screen. The grey “Settings” icon is marked.
    branch: { label: I can’t find it, guide: iphone-find-app }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.3321, w: 0.2384, h: 0.1198 }
  - text: Tap your name, at the top of the list.
    altText: Slide the list down until you reach its very top. If it asks you to sign in instead, these steps will not work. An Apple Store can help.
    imageAlt: The Settings list. An example name is marked, at the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2135, w: 0.9384, h: 0.0879 }
  - text: Tap “Sign-In & Security”.
    altText: It is in the first group under your name. An older iPhone calls it “Password & Security”. Nothing changes yet.
    imageAlt: The Apple Account page. “Sign-In & Security” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0663 }
  - text: Tap “Change Password”.
    altText: You do not need the old password for this. If your iPhone says that you must wait, come back to this step in an hour.
    imageAlt: The security settings. “Change Password” is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.318, w: 0.9384, h: 0.0663 }
  - text: Type your iPhone’s passcode.
    altText: This is the number that you type to unlock your iPhone, usually six digits. It is not the password that you have forgotten.
    imageAlt: A request for the iPhone’s passcode. Six empty circles are marked, above a keypad.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3296, w: 0.9384, h: 0.0947 }
  - text: Type a new password in both boxes. Then tap “Change” or “Change Password”.
    altText: Three unrelated words with a number make a strong password. The letters may show as dots, so type slowly. Include a capital letter. Both boxes must match.
    imageAlt: Two boxes for the new password. They are marked with the “Change Password” button.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2609, w: 0.9384, h: 0.2853 }
