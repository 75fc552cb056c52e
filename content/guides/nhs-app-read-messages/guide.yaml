formatVersion: 1
title: Read your messages
organisation: nhs-app
section: Your records
sortOrder: 31
icon: mail-outline
platform: any
targetApp: nhs-app
minutes: 3
summary: Open a message from your surgery or hospital.
warningText: Open the NHS App yourself, not from a link in a text. If you feel worse while waiting for a reply, ring 111.
helpText: Ring or visit your surgery, and ask them to read the message to you. For a hospital’s message, ring the number on its letters.
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: The message stays in the NHS App, so you can read it again. If it asks you to do something, make a note. Ring the sender if it is not clear.
keywords:
  - NHS message
  - surgery message
  - hospital letter
  - inbox
  - unread
  - doctor’s reply
  - NHS notification
  - GP message
exampleQueries:
  - It says I have a new message from the NHS
  - The surgery said they would write to me on the app
  - Where is the letter from the hospital
  - Has the doctor replied to me
  - There is a red dot on my NHS App
  - Something popped up from the NHS and then vanished
  - How do I see what my GP sent me
  - I want to read that note from the surgery again
  - Has the consultant been in touch
  - Where is my NHS inbox
  - NHS App messages
  - read GP message
  - NHS inbox
  - view hospital letters
  - unread NHS message
  - NHS notification
  - How do I read my messages in the NHS App
  - Have I got any messages from the doctor
  - Where do I open a letter from the NHS
  - Can I see old messages from my surgery
  - How do I check for a reply from my GP
  - Has the hospital sent me a message
  - What is this notification from the NHS App
  - An email says there is a message waiting in my NHS App
  - The receptionist said they had sent me a message
  - The hospital doesn’t post letters now and puts them on the app
  - My phone pinged with something from the surgery
  - I asked the practice a question and want to see their answer
  - I am expecting the specialist to write to me
  - There is a little envelope showing on the NHS App
  - The clinic has messaged me and I can’t open it
  - I was told a letter about my referral is in the app
  - The nurse sent some instructions for me to read
  - I keep being reminded about an unread NHS message
  - I may have missed a message from the health centre
  - I would like to look through my correspondence from the doctor
  - Has the surgery written to me
  - Open a letter from my GP
  - The doctor has sent me something to read
  - There is a message waiting for me in the NHS App
  - The surgery has sent me a note through the app
  - read a message from my GP in the NHS App
counterexampleQueries:
  - Send a message to my doctor
  - Read a text from my son
  - Listen to my voicemail
  - Read my emails
  - Is this text from the NHS a scam
  - Read a WhatsApp message
  - The bank has sent me a message
  - Stop the NHS App sending notifications
  - I need a letter from my doctor for the insurance
  - Delete all my texts
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/NHSDigital/nhsuk-prototype-kit-app/tree/e510eec/app/views
steps:
  - text: Open the NHS App and tap “Messages” at the bottom.
    altText: A blue bar runs along the bottom of the NHS App. Touch the word in the middle of it. A red dot there means something new has arrived.
    imageAlt: The NHS App home screen. “Messages” is marked, in the middle of the blue bar at the bottom.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.3949, y: 0.8991, w: 0.2101, h: 0.0724 }
  - text: Tap “Your NHS healthcare services”. For a hospital’s message, also try “Your hospital and specialist doctors”.
    altText: Some people’s messages are sorted into groups. If one does not have your message, touch “Back” and try the next. Answers to a form may be in “Replies to your GP requests”.
    imageAlt: The Messages screen with three groups. The first two are marked.
    branch: { label: I already see my messages, stepIndex: 3 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.1492 }
  - text: Tap the message that you want to read.
    altText: The newest is at the top. Each row shows who sent it and its first few words. Touch anywhere on the row to see it all.
    imageAlt: A list of messages. The newest, at the top, has an unread dot and is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1863, w: 0.9384, h: 0.0879 }
  - text: Read your message. When you have finished, tap “Back” in the NHS App.
    altText: Slide the page up if the message is long. The small word at the top left returns you to your list. It does not delete anything.
    imageAlt: An open message from a surgery. “Back” is marked, at the top left.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0205, y: 0.0687, w: 0.1971, h: 0.0521 }
