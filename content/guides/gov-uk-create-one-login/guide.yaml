formatVersion: 1
title: Create a GOV.UK One Login
organisation: gov-uk
section: Signing in
sortOrder: 30
icon: key-outline
platform: any
minutes: 15
summary: Make the account that government websites ask you to sign in with.
warningText: Never tell anyone your password or security code. Creating this account is free, and needs no bank details.
helpText: Ring GOV.UK One Login on 0300 373 9020. They ask for a reference code, which you get at home.account.gov.uk/contact-gov-uk-one-login.
helpPhoneNumber: '0300 373 9020'
prerequisites:
  - An email address that you can check
  - A UK mobile number
prerequisiteGuides:
  - gmail-read-and-reply
completionText: Your account is ready if the website said “You’ve created your GOV.UK One Login”. Keep the password somewhere safe. Some services will also ask you to prove who you are.
keywords:
  - One Login
  - government account
  - GOV.UK account
  - create account
  - register
  - government sign in
exampleQueries:
  - create a GOV.UK One Login
  - The government website wants me to sign in and I have no account
  - What is One Login
  - set up a government account
  - I need a gov uk login to see my pension forecast
  - Register for GOV.UK
  - It says create your One Login or sign in
  - How do I make an account for government services
  - A letter says I need a One Login
  - gov.uk sign up
  - The DWP page is asking me to create a login
  - I have never signed in to a government site
  - new government login
  - Where do I put the six digit code from GOV.UK
  - It asks how I want to get security codes
  - Do I need an authenticator app for the government website
  - Make a password for gov uk
  - The tax people say I need an online account
  - one log in
  - Companies House told me to get a One Login
  - Is One Login the same as Government Gateway
  - I can’t get past the account page on GOV.UK
  - Open an online account with the government
  - My wife needs her own government sign in
  - What do I need to get a One Login
  - GOV.UK has emailed me a code to set up my account
  - first time on gov.uk sign in
  - Help me enrol for government services online
  - They have changed the government log in and I must make a new one
  - I want an account so I can look at my National Insurance record
  - OneLogin registration
  - The form won’t start until I have a GOV.UK account
  - Join GOV.UK
  - Get a single sign in for government websites
  - It wants my email and mobile for a government account
  - start a gov account
  - I have been told that I need a One Login
  - Get a One Login
counterexampleQueries:
  - I have forgotten my One Login password
  - Create an NHS login
  - Make a Google account
  - I have lost my Government Gateway user ID
  - Delete my GOV.UK account
  - Open a bank account
  - Register to vote
  - Fill in my tax return
  - Set up an account with my council
  - Create an Apple account
  - Sign up to Facebook
  - Order a birth certificate
  - Make a will
  - Claim a tax refund from HMRC
  - Delete my One Login
  - Close a One Login that I no longer want
  - Change the phone number on my One Login
  - Reset my GOV.UK password
sourceReferences:
  - https://home.account.gov.uk/
  - https://github.com/govuk-one-login/authentication-frontend/blob/8b190151/src/locales/en/translation.json
steps:
  - text: Open the website, unless it is already asking you to sign in. Tap “Create your GOV.UK One Login”.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. There are two buttons. The other one, “Sign in”, is for people who already have an account.
    imageAlt: A page with two buttons. The first, “Create your GOV.UK One Login”, is marked.
    linkUrl: https://home.account.gov.uk/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3761, w: 0.9384, h: 0.0687 }
  - text: Type your email address. Then tap “Continue” on the website.
    altText: Touch the box to bring up the keyboard. Check each letter, as a code will be sent there. Then touch the website’s green button.
    imageAlt: A page headed Enter your email address. The box and the “Continue” button are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1445 }
  - text: Find the code in your email from GOV.UK. Type it into “Enter the 6 digit code”, then tap “Continue” on the website.
    altText: Open your email and write down the six numbers. They work for one hour. If nothing has come, look in your junk folder, or touch “Problems with the code?”
    imageAlt: A page headed Check your email. The code box and the “Continue” button are marked.
    passwordWarning: true
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.339, w: 0.9384, h: 0.177 }
  - text: Make up a password of 8 or more characters, with letters and numbers. Type it into “Enter a password”.
    altText: Touch the first box to bring up the keyboard. Choose a password that you do not use elsewhere. It shows as dots, to keep it private.
    imageAlt: Two password boxes. The first, “Enter a password”, is marked.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.0964 }
  - text: Type it again into “Re-type password”. Then tap “Continue” on the website.
    altText: Both boxes must match exactly, including capital letters. Going on means that you accept the website’s terms.
    imageAlt: Two password boxes. The second is marked, with the “Continue” button.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3729, w: 0.9384, h: 0.177 }
  - text: Choose the answer that starts “Text message”. Then tap “Continue” on the website.
    altText: The website will send a code when you sign in, to check that it is you. Touch the first circle. The other choice needs an extra app.
    imageAlt: Two ways to get security codes, with the first chosen. They are marked with the “Continue” button.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Type your mobile number. Then tap “Continue” on the website.
    altText: Use a phone that you will keep, as you need it to sign in. Touch the box and type the number, starting with 07.
    imageAlt: A page headed Enter your mobile phone number. The box and the “Continue” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1445 }
  - text: Find the code in your text from GOV.UK. Type it into “Enter the 6 digit code”, then tap “Continue” on the website.
    altText: This is a new code, and it works for 15 minutes. The emailed one, or one from Tapalong, will not do. For another, touch “Problems with the code?”
    imageAlt: A page headed Check your phone. The code box and the “Continue” button are marked.
    passwordWarning: true
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.339, w: 0.9384, h: 0.177 }
  - text: Look for “You’ve created your GOV.UK One Login”, and tap “Continue” under it. If a passkey is offered, tap “Skip for now”.
    altText: These words mean that your account is ready. The green button takes you on to the service that you wanted. A passkey is another way to sign in, which you do not need.
    imageAlt: A message saying “You’ve created your GOV.UK One Login” is marked, with the “Continue” button.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.2121 }
