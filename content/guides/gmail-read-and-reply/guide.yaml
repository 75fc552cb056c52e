formatVersion: 1
title: Read an email and reply
organisation: email
platform: any
section: Gmail
sortOrder: 10
icon: mail-open-outline
targetApp: gmail
minutes: 5
summary: Open an email in Gmail and write back.
warningText: Does an email ask for money or a password? Do not reply or tap its links.
helpText: Ring the sender on a number that you already have, or ask at your library. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - The Gmail app, signed in
completionText: Your reply now shows under their email. The arrow at the top left takes you back to your list of emails, where their answer will arrive.
keywords:
  - email
  - Gmail
  - inbox
  - reply
  - read
  - write back
  - mail
exampleQueries:
  - read my emails
  - How do I check my email
  - reply to an email
  - open Gmail
  - Where is my inbox
  - My niece says she has emailed me
  - I want to write back to an email
  - How do I answer an email
  - They said they would send it by email and I do not know where to look
  - check my mail on the phone
  - Have I got any new emails
  - The solicitor emailed and wants a reply
  - I can see the email but not how to respond
  - Which button is reply
  - How do I get into my emails on this phone
  - I need to confirm by return email
  - look at my e-mail
  - My friend in New Zealand writes by email and I would like to answer
  - The hotel sent a confirmation email and I want to read it
  - Where do emails go when they arrive
  - I have typed my reply but how do I send the email
  - answer Gmail
  - How do I use email
  - I was told to check my inbox
  - The club secretary emailed to ask if I am coming
  - I want to thank someone for their email
  - There is a number on the envelope picture
  - open an email
  - My husband always dealt with the emails
  - How do I see the rest of a long email
  - respond to the plumber’s email
  - I have not looked at my email for weeks
  - Can I read email on my mobile
  - email back
  - The school sent the newsletter to my email
  - see what is in my mailbox
  - Answer an email from my cousin
  - The club secretary has emailed and wants a reply
counterexampleQueries:
  - set up a new email address
  - delete old emails
  - stop junk mail
  - unsubscribe from a newsletter
  - print an email
  - change my email address
  - my mailbox is full
  - get back a deleted email
  - redirect my post
  - track a Royal Mail parcel
  - add Outlook to my phone
  - what is my email address
  - Get myself an email address
  - My emails have stopped arriving
  - Put my emails into folders
sourceReferences:
  - https://github.com/cleoinitiative/website_backup/tree/1b85cb3faf62ce4523fe1ed6d87d43d231b4a7ef/rag/corpus/gcfglobal
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
  - https://antyweb.pl/gmail-smartfon-okno-odpowiedzi
steps:
  - text: Go to your home screen and tap “Gmail”.
    altText: Look for a white picture with a colourful M, like an envelope. It may be in a group of apps named Google. Touch it once.
    imageAlt: A phone screen full of apps. The “Gmail” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Tap the email that you want to read. The newest is at the top.
    altText: Each row shows who wrote and what about. Slide the list up to see older ones. If an email is open already, the arrow at the top left shows the list.
    imageAlt: The Gmail inbox. The first email is marked as an example.
    branch:
      label: It wants my forgotten password
      guide: google-reset-password
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1616, w: 0.9384, h: 0.1114 }
  - text: Read the email, sliding it up to reach the end. Then tap the reply button, whose arrow bends to the left.
    altText: Replying writes back to the sender, so you need no address. Some phones have a reply box along the bottom instead. Nothing is sent yet.
    imageAlt: An open email. The reply button is marked, under the words on the left.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9028, w: 0.4692, h: 0.0663 }
  - text: Tap the empty space above the keyboard, and type your reply.
    altText: Their address is already filled in. The key with a cross on it rubs out a mistake. Take as long as you like.
    imageAlt: A reply being written. The space for your words is marked, above the keyboard.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2488, w: 0.9384, h: 0.1398 }
  - text: Check your words. Then tap the send arrow at the top right.
    altText: It is shaped like a paper aeroplane, beside the paperclip. If you typed in a box at the bottom, look beside that box. The email goes when you touch it.
    imageAlt: A finished reply. The send arrow is marked, at the top right.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.7487, y: 0.0545, w: 0.123, h: 0.0568 }
