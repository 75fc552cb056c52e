formatVersion: 1
title: Send a WhatsApp message
organisation: whatsapp
platform: any
section: Messages
sortOrder: 10
icon: chatbubble-outline
targetApp: whatsapp
minutes: 3
summary: Write to someone, or reply to their message.
warningText: Asked for money from a new number? It may not be your family. Ring their usual number first.
helpText: Ring the person instead, or ask someone you trust to show you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - WhatsApp on your phone and on theirs
  - An internet connection
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Their reply will appear under your message. If you see a small clock instead of a tick, the message is waiting for an internet connection.
keywords:
  - message
  - reply
  - chat
  - write
  - group
  - ticks
  - whats app
exampleQueries:
  - How do I send a WhatsApp
  - send WhatsApp message
  - reply on WhatsApp
  - whats app my daughter
  - write in the family group
  - My son says to WhatsApp him when I get home
  - How do I answer a message in the green app
  - I want to write back to my granddaughter on WhatsApp
  - Where do I type on WhatsApp
  - The bowls club has a group chat and I want to say I am coming
  - How do I message my sister abroad for free
  - I can read the group but do not know how to join in
  - Which button sends my WhatsApp
  - I have typed my WhatsApp but it is still sitting there
  - What do the two blue ticks mean
  - How can I tell if she has read my WhatsApp
  - There is only one grey tick by my message
  - start a new WhatsApp chat
  - I want to wish my nephew happy birthday on WhatsApp
  - My neighbour sent me a WhatsApp and I want to thank her
  - Everyone in the family uses WhatsApp and I feel left out
  - How do I put something on the group chat
  - message someone on watsap
  - read my WhatsApp messages
  - I have been sent a WhatsApp and cannot find it
  - Can I drop my friend in Spain a line over the internet
  - The carer asked me to let her know by WhatsApp
  - How do I use WhatsApp
  - text on WhatsApp
  - I want to say good morning to the family group
  - How do I write to someone who is not in my chats
  - respond to the street WhatsApp
  - Did my WhatsApp go through
  - The church group sends messages and I would like to reply
  - send a few words to my grandson on WhatsApp
  - chat with my friends on the green speech bubble one
  - WhatsApp Pamela
counterexampleQueries:
  - delete a WhatsApp message
  - leave a WhatsApp group
  - set up WhatsApp for the first time
  - block someone on WhatsApp
  - send a voice note
  - create a new group
  - mute the family group
  - move WhatsApp to my new phone
  - my WhatsApp has been hacked
  - turn off the blue ticks
  - get back deleted chats
  - change my WhatsApp number
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/blob/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en/set-up-whatsapp.md
  - https://whatsapp-tips.com/qa/view/how-to-send-a-message-in-whatsapp-to-a-number-thats-not-in-your-contacts
  - https://whatsapp-tips.com/qa/view/how-many-check-marks-are-there-in-whatsapp
steps:
  - text: Go to your home screen and tap “WhatsApp”.
    altText: Look for a green picture with a white speech bubble, and touch it once. If a conversation opens, the arrow at the top left shows everyone.
    imageAlt: A phone screen full of apps. The green “WhatsApp” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.6446, w: 0.2384, h: 0.1198 }
  - text: Tap the name of the person or group. For someone not listed, tap the new chat button first, then their name.
    altText: Slide the list up to see more names. The new chat button is in a corner, and may show a plus, a speech bubble or a pencil. Nothing is sent yet.
    imageAlt: A list of WhatsApp chats. The first name is marked as an example.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.0947 }
  - text: Tap the long box at the bottom. Then type your message.
    altText: Their newest message is the lowest one. Touching the box brings up the keyboard. The key with a cross on it rubs out a mistake.
    imageAlt: A WhatsApp chat. The long message box is marked, at the bottom.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9052, w: 0.8051, h: 0.0639 }
  - text: Check your words. Then tap the send button, shaped like an arrow or a paper aeroplane.
    altText: It is the round button to the right of your words, and appears once you have typed something. The message goes as soon as you touch it.
    imageAlt: A typed message above the keyboard. The round send button is marked, on its right.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.8307, y: 0.6137, w: 0.1384, h: 0.0639 }
  - text: Look for ticks on your message. One means sent, two mean delivered, and blue ticks mean read.
    altText: The ticks are tiny, at the bottom right of your words. One tick can mean that their phone is off. You do not need to send it again.
    imageAlt: A WhatsApp chat. The new message is marked, with two ticks in its corner.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.5155, y: 0.2451, w: 0.4536, h: 0.0751 }
