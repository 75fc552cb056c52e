formatVersion: 1
title: Email a photo
organisation: email
platform: any
section: Gmail
sortOrder: 11
icon: attach-outline
targetApp: gmail
minutes: 6
summary: Write a new email in Gmail and add a picture.
helpText: Ask someone you trust, or at your library, to send it with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - The Gmail app, signed in
  - Their email address
  - A photo that is already on your phone
completionText: The email has gone when you see your list of emails again. The photo also stays on your phone. If an email comes back saying that it was not delivered, check the address.
keywords:
  - email
  - Gmail
  - attach
  - attachment
  - picture
  - paperclip
  - compose
  - new email
exampleQueries:
  - email a photo
  - How do I attach a picture to an email
  - send an attachment
  - The insurance company want me to email a photo of the damage
  - add a photo in Gmail
  - I need to email a picture of my meter
  - My cousin is not on WhatsApp so I want to email the snaps
  - Where is the paperclip in my email
  - write a new email
  - How do I send an email
  - compose an email with a picture
  - They asked me to email a photo of the receipt
  - I have photographed a letter and need to email it
  - Can I put a photograph in an e-mail
  - The council asked for a photo by email
  - send picture by mail on my phone
  - I have an email address to send a picture to
  - How do I start a new email
  - The shop wants an emailed picture of the broken part
  - attach image Gmail
  - I want to email the wedding photos to my brother
  - My email went without the photo
  - The vet said to email a picture of the dog’s paw
  - How do I get a picture from my gallery into an email
  - email a snap to the parish magazine
  - What does attach mean
  - I need to send a copy of a form by email as a photo
  - Where do I put the email address
  - The letting agent wants photos sent to their email
  - send a screenshot by email
  - I want to email my friend a picture of the roses
  - What do I put in the subject of an email
  - enclose a photo with an email
  - email someone for the first time
  - The builder gave me his email for the pictures of the roof
  - photo attachment
  - Email a picture to my sister
counterexampleQueries:
  - open an attachment someone sent me
  - save a photo from an email
  - print an attachment
  - attach a Word document
  - change my Gmail picture
  - take back an email I sent
  - create an email account
  - post a photo on Facebook
  - order photo prints by post
  - delete photos
  - back up my photos
  - Make myself a new email address
sourceReferences:
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
  - https://github.com/DropTheOrg/facil-guide/blob/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en/send-photo-email.md
steps:
  - text: Go to your home screen and tap “Gmail”.
    altText: Look for a white picture with a colourful M, like an envelope. It may be in a group of apps named Google. Touch it once.
    imageAlt: A phone screen full of apps. The “Gmail” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Tap the button with a pencil, at the bottom right.
    altText: The pencil starts a new, empty email. If you cannot see it, touch the arrow at the top left to go back to your list of emails.
    imageAlt: The Gmail inbox. The button with a pencil is marked, at the bottom right.
    branch:
      label: It wants my forgotten password
      guide: google-reset-password
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.8, y: 0.8007, w: 0.1692, h: 0.0781 }
  - text: Type their email address beside “To”. Then tap “Subject” and type a few words about the photo.
    altText: Copy the address exactly, with its @ sign and no spaces. If their name appears underneath, touch it. You can write a longer note in “Compose email”.
    imageAlt: A new, empty email. The “To” and “Subject” lines are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1836, w: 0.9384, h: 0.1398 }
  - text: Tap the paperclip at the top. Keep away from the arrow beside it, which sends the email.
    altText: The paperclip fastens something to your email, as it would to a letter. Touching it opens a small menu. Nothing is sent yet.
    imageAlt: An email with its address and subject filled in. The paperclip is marked, at the top.
    branch:
      label: I have no photo
      stepIndex: 7
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.641, y: 0.0545, w: 0.123, h: 0.0568 }
  - text: Tap the choice for photos or files. It may say “Attach File” or “Photo Library”.
    altText: This opens the pictures kept on your phone. If asked, allow Gmail to see your photos. Nothing is sent yet.
    imageAlt: A small menu under the paperclip. “Attach File” is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.441, y: 0.1018, w: 0.5333, h: 0.0734 }
  - text: Tap the photo that you want to send. If a button to add it appears, tap that too.
    altText: Your photos are shown as small squares. Slide them up or down to see more. You then go back to your email, with the photo in it.
    imageAlt: A grid of photos. One of some tulips is marked as an example.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.3401, y: 0.1632, w: 0.3196, h: 0.1477 }
  - text: Check the address. Then tap the send arrow at the top right.
    altText: It is shaped like a paper aeroplane, beside the paperclip. The email goes when you touch it. A photo can take a minute to send.
    imageAlt: An email with a photo of tulips in it. The send arrow is marked, at the top right.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.7487, y: 0.0545, w: 0.123, h: 0.0568 }
