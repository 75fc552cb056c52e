formatVersion: 1
title: Reset your Microsoft password
organisation: email
platform: any
section: Forgotten passwords
sortOrder: 21
icon: lock-open-outline
minutes: 8
summary: Get back into Outlook, Hotmail or Live email.
warningText: Did a caller or a message tell you to do this? Stop. Never tell anyone your password or a security code.
helpText: Ask someone you trust to sit with you, and type the password yourself. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - Your email address
  - The phone or other email address that you gave Microsoft
completionText: It has worked when Microsoft says that your password has changed. Your email app and computer may ask for the new one. Keep a note of it somewhere safe, away from your phone.
keywords:
  - forgotten password
  - Outlook
  - Hotmail
  - Live
  - email password
  - locked out
  - Microsoft account
exampleQueries:
  - forgot my Hotmail password
  - reset Outlook password
  - I cannot get into my Hotmail
  - locked out of Outlook
  - Microsoft says my password is incorrect
  - recover Microsoft account
  - My live.co.uk email will not let me in
  - I have had the same Hotmail for years and now it wants a password
  - change my Outlook password
  - What is my Microsoft password
  - new password for Hotmail
  - Outlook keeps asking me to sign in and I do not know the password
  - I cannot remember the password for my email account
  - My son made me an Outlook address and the password is lost
  - msn email password forgotten
  - Can Microsoft send me a code to get back in
  - hot mail log in not working
  - I got a new mobile and my Hotmail needs the password
  - The computer wants my Microsoft account password
  - I typed my Outlook password wrong too many times
  - email password reset
  - I need my Microsoft password for OneDrive
  - My emails stopped coming and it says enter your password
  - Someone might know my Hotmail password
  - The card with my Outlook password has gone missing
  - How do I get back into my old Hotmail
  - microsoft password help
  - I am shut out of my emails
  - None of my passwords work for Outlook
  - I want to choose another Microsoft password
  - Word is asking for my Microsoft password
  - outlook sign in trouble
  - It says my account or password is incorrect on Hotmail
  - forgotten Windows Live password
  - My mind has gone blank on my Hotmail password
  - get a fresh password for my Outlook mail
counterexampleQueries:
  - Microsoft rang to say my computer has a virus
  - forgot my laptop PIN
  - reset my work email password
  - create an Outlook account
  - close my Hotmail account
  - cancel Microsoft 365
  - reset my computer
  - forgot my Sky email password
  - forgot my Netflix password
  - forgot my PayPal password
  - reset my router
  - too much junk in my Hotmail
  - Reset the password for my BT or TalkTalk email
  - Windows will not start on my computer
sourceReferences:
  - https://wehelp.dlsl.edu.ph/support/solutions/articles/69000857989-password-reset
  - https://support.exabytes.co.id/en/support/solutions/articles/14000146930-how-to-reset-forgotten-microsoft-account-password
  - https://github.com/Pnwcomputers/IT-Manual/blob/e4b85c6ad2c065e4d047c7a8b7aed0e8a486e471/accounts/Microsoft-Account-Issues.md
steps:
  - text: Open the website and type your email address. Then tap “Next”.
    altText: Touch “Open the website” here in Tapalong to reach Microsoft’s own page. Type the address whose password you have forgotten, with no spaces.
    imageAlt: Microsoft’s account recovery page. The box for an email address is marked with “Next”.
    linkUrl: https://account.live.com/password/reset
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3248, w: 0.9384, h: 0.177 }
  - text: Choose where Microsoft should send a code. Then tap “Next”.
    altText: Touch the circle beside a phone number or address that you still use. Stars hide most of it, so check the part that you can see.
    imageAlt: Two ways to receive a code. They are marked with “Next”.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3248, w: 0.9384, h: 0.1919 }
  - text: Type the last four digits of your phone number, or the first part of your other email address. Then tap “Get code”.
    altText: The page says which it wants. This shows that the number or address is yours. The first part of an address is everything before the @ sign.
    imageAlt: A box for the last four digits of a phone number. It is marked with “Get code”.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3248, w: 0.9384, h: 0.177 }
  - text: Open the new text or email from Microsoft, and write down the code. Tell it to nobody.
    altText: The code is a short number, and may take a minute to come. Leave the Microsoft page open while you look. It will wait for you.
    imageAlt: A text message with an example code from Microsoft. The message is marked.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1735, w: 0.7384, h: 0.0863 }
  - text: Go back to Microsoft’s page and type the code. Then tap “Next”.
    altText: The page is still open in your internet app. Touch the box and copy the numbers that you wrote down. If the code is refused, ask for a new one.
    imageAlt: A box with an example code. It is marked with “Next”.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2982, w: 0.9384, h: 0.177 }
  - text: Type a new password, and again if there is a second box. Then tap “Next”.
    altText: Three unrelated words with a number make a strong password. The letters may show as dots, so type slowly. Choose one that you use nowhere else.
    imageAlt: A box for the new password. It is marked with “Next”.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2982, w: 0.9384, h: 0.177 }
