formatVersion: 1
title: See your card’s PIN
organisation: natwest
platform: any
section: Your card
sortOrder: 32
icon: keypad-outline
targetApp: natwest
minutes: 3
summary: Get a private reminder of your debit card’s four numbers.
warningText: Has someone asked for your PIN? That is a scam, even if they say they are the bank or police. Hang up and ring 159.
helpText: Ring NatWest on the number on the back of your card, or go to a branch. Ask for a PIN reminder.
prerequisites:
  - The NatWest app, and your usual way to log in
  - A NatWest debit card. Credit cards have different steps
  - A place where nobody can see your screen
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have seen your PIN, and it has not changed. Close the NatWest app now. Never tell anyone your PIN, even if they say they are the bank or police.
keywords:
  - PIN
  - forgotten PIN
  - PIN number
  - PIN reminder
  - four digits
  - cash machine
  - chip and PIN
  - secret number
exampleQueries:
  - I have forgotten my PIN
  - I can’t remember the four numbers for my card
  - What is my NatWest PIN number
  - My mind went blank at the till
  - The cash machine says my number is wrong
  - I lost the letter with my PIN on it
  - Can the app remind me of my PIN
  - I only ever tap my card and now it wants the number
  - What do I type in at the hole in the wall
  - Where can I look up the code for my debit card
  - forgot PIN
  - NatWest PIN reminder
  - view card PIN
  - debit card PIN
  - show my PIN
  - chip and PIN
  - How do I find out my card’s PIN
  - Can I see my PIN in the NatWest app
  - What do I do if I forget my PIN
  - How do I get a PIN reminder
  - Can I check my PIN without going to the branch
  - Where is the PIN for my bank card shown
  - How can I retrieve my PIN
  - I haven’t used my card for ages and the PIN has gone out of my head
  - I typed the wrong PIN twice and daren’t try again
  - I muddle up the PINs for my cards
  - I can’t draw cash out because I don’t know my number
  - The checkout asked for my PIN and I couldn’t think of it
  - I had my PIN written down and threw the paper away
  - I have a new NatWest card and am not sure of the PIN
  - My memory is bad and I forget the secret number for my card
  - The card reader in the shop said incorrect PIN
  - I don’t want to wait for my PIN to come by post
  - I know the digits for my card but not the order
  - Contactless was refused and I can’t recall the code
  - I need reminding of the number I key in to pay
  - Find out what my PIN is
  - Where can I look up the PIN for my new card
counterexampleQueries:
  - I have forgotten the PIN to unlock my phone
  - My SIM card wants a PUK code
  - What is my voicemail PIN
  - I want to change my PIN to a new number
  - Drop a pin on the map
  - I have pins and needles in my arm
  - I forgot the passcode for my banking app
  - A caller asked me for my PIN
  - What is the code for my key safe
  - Where are the three numbers on the back of my card
sourceReferences:
  - https://supportcentre.natwest.com/Help-with-your-card/PIN/913231512/How-do-I-change-the-PIN-for-my-debit-card.htm
  - https://www.natwestinternational.com/global/fraud-and-security/freeze-debit-card.html
steps:
  - text: Open the NatWest app. Log in the way you usually do.
    altText: The app checks that it is you, with secret numbers or letters, your fingerprint or your face. Give these only in the NatWest app. If you have never used it, ask NatWest to help you set it up.
    imageAlt: A bank log-in screen with a padlock and number keys. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Tap the account that your card belongs to.
    altText: Each account has its own box showing a balance. Your card usually belongs to your everyday current account. Touch anywhere in that box.
    imageAlt: The NatWest home screen with two accounts. The first, a current account, is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.1522 }
  - text: Tap “Manage my card”.
    altText: Look down the list of choices for this account. The words may go on to mention Apple Pay or Google Pay. Touching them changes nothing.
    imageAlt: An account with a list of choices below it. The row “Manage my card” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4318, w: 0.9384, h: 0.0734 }
  - text: Stop if anyone has asked for your PIN, because that is a scam. Otherwise, tap “See PIN”.
    altText: First make sure nobody can look over your shoulder. Then touch those words once. This only shows your PIN and does not change it.
    imageAlt: A debit card above a list of choices. The row “See PIN” is marked.
    branch: { label: Someone asked for my PIN, guide: any-bank-call-159 }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5213, w: 0.9384, h: 0.0734 }
  - text: Do what the NatWest app asks, to prove it is you.
    altText: The bank checks who you are before it shows your PIN. Read its screen and take your time. Only answer in the NatWest app, never here.
    imageAlt: An example of a security check, with a shield. The passcode space in the middle is marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4292, w: 0.9384, h: 0.0947 }
  - text: Read your PIN to yourself. Never tell it to anyone.
    altText: The four numbers in the NatWest app are the ones for shops and cash machines. Do not keep them written down with your card. Your bank will never ask for them.
    imageAlt: The PIN screen. The place where your four numbers appear is marked, shown here as dots.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4428, w: 0.9384, h: 0.0947 }
