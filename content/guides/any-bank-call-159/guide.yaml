formatVersion: 1
title: Ring your bank safely on 159
organisation: any-bank
platform: any
section: Scams
sortOrder: 10
icon: shield-checkmark-outline
minutes: 5
summary: Reach your real bank after a call about your money, or a possible scam.
warningText: Has money gone, or have you given out details? Ring 159 now. A call that says it is from 159 is always a scam.
helpText: Ring 159 and name your bank. Call charges apply. If it does not connect, ring the number on the back of your card, or go to a branch.
helpPhoneNumber: '159'
prerequisites:
  - The name of your bank. Most large UK banks take part
  - Another phone, if you have one. The call may cost money
prerequisiteGuides:
  - iphone-make-call
  - android-make-call
  - samsung-make-call
completionText: Your bank will tell you whether the call was real, and what to do next. If 159 did not connect, ring the number on the back of your card. If the caller rings again, hang up.
keywords:
  - '159'
  - bank scam
  - bank fraud
  - scam call
  - safe account
  - ring my bank
  - scammed
  - fraud department
exampleQueries:
  - Someone rang saying they were from my bank
  - A man told me to move my money to a safe account
  - I think I have been scammed
  - How do I know if it is really the bank calling
  - I gave my card details to a caller
  - There are payments on my card that I don’t recognise
  - I think my card has been cloned
  - What is 159
  - call 159
  - bank fraud line
  - The fraud department phoned and I am not sure about them
  - A policeman on the phone wants me to draw out cash
  - They say a courier is coming to collect my card
  - A caller asked me for my PIN
  - I read out a code from my bank to a stranger
  - Money has been taken from my account without my say-so
  - I have been tricked into sending money
  - A caller told me to approve a payment
  - How do I speak to my bank about a scam
  - They said my account has been hacked and I must act now
  - I had a funny phone call about my savings
  - Is there a safe number to ring the bank on
  - I have been conned out of money
  - A recorded message said a big payment is leaving my account
  - I told someone my online banking password
  - Somebody is pressuring me to transfer money
  - I typed my bank details into a fake website
  - I paid someone pretending to be my daughter
  - Who do I ring about fraud on my account
  - The caller said not to tell the bank staff
  - I let a man on the phone into my banking app
  - My savings have disappeared
  - suspicious call about my bank account
  - A woman rang about a refund and wanted my card number
  - I want to check with my bank before I pay a stranger
  - Someone has been in my bank account
  - Check that a caller was really from my bank
  - Was that truly the bank that phoned me
  - Speak to the real bank safely
  - Someone has taken money from my account
  - I gave a caller my bank details
  - What is the short number that puts you through to your bank
  - There is a three digit number for when you are worried about fraud
  - Check whether it was really my bank that rang
counterexampleQueries:
  - What time does my bank open
  - Find my nearest bank branch
  - Make a complaint about my bank
  - Book an appointment at the bank
  - I want to talk to someone about a mortgage
  - What is the number for the police when it is not an emergency
  - Stop sales calls about double glazing
  - Find out who just rang me
  - Where is my nearest food bank
  - When is the next bank holiday
  - What time is the 159 bus
  - Report someone for benefit fraud
  - Is my local branch closing
  - Tell the bank that someone has died
  - Tell the bank I am going abroad
  - Register a power of attorney with the bank
  - When does the travelling bank visit our town
  - Find a banking hub
  - Set up telephone banking
  - Arrange to see someone at the branch
  - Take a complaint to the ombudsman
sourceReferences:
  - https://online.flippingbook.com/view/304164899/9
  - https://coneyhallvillagera.org/2025/06/29/stop-bank-scams-dial-159
  - https://quidsinmagazine.com/2022/01/27/new-number-to-stop-scams/
steps:
  - text: Hang up, even if the caller says they are your bank or the police. Do not move any money. Wait a moment.
    altText: Touch the round red button with a picture of a telephone. You do not need to explain or be polite. Only a criminal would try to stop you ringing 159.
    imageAlt: A call in progress. The red button that ends it is marked, at the bottom.
    branch: { label: I’m not on a call, stepIndex: 2 }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.7993, w: 0.2461, h: 0.1367 }
  - text: Use another phone if you can, as a criminal may stay on the line. Open the Phone app, and tap the keypad button.
    altText: The Phone app has a picture of a telephone, and this phone will do if you have no other. The keypad button looks like rows of small dots. On a home phone, just use its number keys.
    imageAlt: The Phone app, with a list of recent calls. The keypad button is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5938, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap 1, then 5, then 9.
    altText: The three keys make a slanting line, from the top left down to the right. There is no area code. Check that the screen shows just 159.
    imageAlt: The phone’s keypad. The keys from 1 to 9 are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.123, y: 0.4287, w: 0.7538, h: 0.2582 }
  - text: Read the next two steps first. The call may cost money. To ring, tap the green button with the telephone on it.
    altText: The button is under the number keys, and starts the call. Your phone company sets the price. If it does not connect, ring the number on the back of your card.
    imageAlt: The keypad, with 159 typed above it. The green call button is marked, below the keys.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.4051, y: 0.7794, w: 0.1897, h: 0.0876 }
  - text: Listen to the recorded voice. Say the name of your bank when it asks.
    altText: Hold the phone to your ear, and speak clearly. You may be asked to press a number for your bank instead. The keypad button brings the numbers back.
    imageAlt: A call to 159 in progress. The number at the top is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.3516, y: 0.1208, w: 0.2966, h: 0.1144 }
  - text: Answer your bank’s usual security questions, but never give your card’s PIN. Then tell them what happened.
    altText: Say who contacted you, what they asked for, and anything you told them or paid. You have nothing to be ashamed of. Your real bank will never tell you to move money to keep it safe.
    imageAlt: The same call, two minutes in. The number 159 at the top is marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.3516, y: 0.1208, w: 0.2966, h: 0.1144 }
