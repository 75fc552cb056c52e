formatVersion: 1
title: Reset your Google password
organisation: email
platform: any
section: Forgotten passwords
sortOrder: 20
icon: key-outline
minutes: 8
summary: Get back into Gmail and your Google account.
warningText: Did a caller or a message tell you to do this? Stop. Never tell anyone your password or a security code.
helpText: Ask someone you trust to sit with you, and type the password yourself. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - Your Gmail address
  - The phone or other email address that you gave Google
completionText: It has worked when Google shows your account. Gmail and the Play Store may ask for the new password once. Keep a note of it somewhere safe, away from your phone.
keywords:
  - forgotten password
  - Gmail
  - Google account
  - email password
  - locked out
  - recover
  - Play Store password
exampleQueries:
  - forgot my Gmail password
  - reset Google password
  - I cannot get into my email
  - I have forgotten my email password
  - locked out of Gmail
  - Google says wrong password
  - recover my Google account
  - The Play Store wants a password I do not know
  - My daughter set up my Gmail and I never knew the password
  - I lost the notebook with my Google password
  - How do I get a new password for Gmail
  - My email has signed me out and I cannot get back in
  - It keeps asking me to sign in to Google
  - change my Gmail password
  - What is my Google password
  - I have a new phone and it wants my Google password
  - google mail password not working
  - I have forgotten the password for my emails
  - I tried all my passwords and Gmail will not open
  - Can Google text me a code to get back in
  - My Android phone is asking for the account password
  - The password for my emails has gone clean out of my head
  - gmail log in trouble
  - I need my Google password for YouTube
  - Somebody may know my Gmail password
  - new Google password
  - I cannot read my emails because it wants a password
  - Google account recovery
  - My tablet wants my Gmail password and I do not remember it
  - It will not accept my email password any more
  - I never wrote down my Google password
  - help me back into my gmail
  - password for Google Photos forgotten
  - Can I reset my email password without the old one
  - lost email password
  - Google does not recognise my password
counterexampleQueries:
  - forgot the PIN that unlocks my phone
  - forgot my online banking password
  - forgot my Facebook password
  - reset my Amazon password
  - forgot my BT email password
  - forgot my Yahoo password
  - create a Google account
  - delete my Google account
  - reset my phone to factory settings
  - find the Wi-Fi password
  - see my saved passwords
  - forgot my Government Gateway password
  - Shut down my Gmail account permanently
  - Make a Google account
  - change my Gmail picture
  - forgot my Sky email password
  - reset my work email password
sourceReferences:
  - https://smartupworld.com/how-to-reset-and-change-your-gmail-password-if-youve-forgotten-it/
  - https://popwave.ai/technical-expert-baba/blog/recover-gmail-password
  - https://www.lidinterior.com/interioworld/general-discussions/accounts-google-com-signin-recovery
steps:
  - text: Open the website and type your Gmail address. Then tap “Next”.
    altText: Touch “Open the website” here in Tapalong to reach Google’s own page. Your address may be there already. If it asks for your password, touch “Forgot password?”.
    imageAlt: Google’s account recovery page. The box for an email address is marked with “Next”.
    linkUrl: https://accounts.google.com/signin/recovery
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3024, w: 0.9384, h: 0.177 }
  - text: Choose to get a code by text or email. If you cannot do what Google asks, look for another way.
    altText: Google is checking that the account is yours, and its questions differ for each person. It hides most of your number, so check the last digits.
    imageAlt: Google offers ways to check who you are. The choice to get a code by text is marked.
    branch:
      label: It wants a new password
      stepIndex: 5
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3687, w: 0.9384, h: 0.0879 }
  - text: Open the new text or email from Google, and write down the code. Tell it to nobody.
    altText: The code is a short number, and may take a minute to come. Leave the Google page open while you look. It will wait for you.
    imageAlt: A text message with an example code from Google. The message is marked.
    passwordWarning: true
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1735, w: 0.7384, h: 0.0863 }
  - text: Go back to Google’s page and type the code. Then tap the button under it.
    altText: The page is still open in your internet app. Touch the box and type only the numbers. If the code is refused, ask for a new one.
    imageAlt: A box with an example code. It is marked with the button under it.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3687, w: 0.9384, h: 0.177 }
  - text: Type a new password in both boxes. Then tap the button under them.
    altText: Three unrelated words with a number make a strong password. The letters may show as dots, so type slowly, because both boxes must match. The button may say “Change Password”.
    imageAlt: Two boxes for the new password. They are marked with the “Change Password” button.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3208, w: 0.9384, h: 0.2853 }
