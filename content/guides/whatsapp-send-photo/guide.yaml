formatVersion: 1
title: Send a photo
organisation: whatsapp
platform: any
section: Messages
sortOrder: 11
icon: image-outline
targetApp: whatsapp
minutes: 4
summary: Share a picture from your phone with someone you know.
helpText: Ask someone you trust to send the first photo with you. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - WhatsApp on your phone and on theirs
  - A photo that is already on your phone
  - An internet connection
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your photo now appears among your messages with that person. It also stays on your phone. You can send another in the same way.
keywords:
  - send photo
  - picture
  - share photo
  - photograph
  - snap
  - attach
  - gallery
  - image
exampleQueries:
  - I want to show my daughter a picture of the garden
  - How do I send a snap to my friend
  - My son asked me to WhatsApp him a photo
  - I took a picture and want to pass it on
  - Can I share my holiday photographs with the family
  - How do I put a picture in a message
  - Send a photo of the cat to my granddaughter
  - The plumber wants a picture of the leak
  - How do I attach an image
  - I want to post a photo in the family group
  - send a photo
  - WhatsApp picture
  - share photos
  - attach a picture
  - send image
  - picture message
  - How do I send a photo on WhatsApp
  - Can I send a picture from my gallery
  - How do I share a photo with a contact
  - Which button attaches a photo to a chat
  - How can I send several pictures to someone
  - How do I add a photo to a WhatsApp group
  - Can I send a screenshot on WhatsApp
  - I have some lovely wedding photos to send to my cousin
  - I have taken a photo and don’t know how to send it
  - Everyone sends me pictures and I would like to send one back
  - I want my friend to see a photo of my knitting
  - The landlord asked me to send a picture of the damp
  - There is a snap in my camera roll that I want to share
  - I would like to text a picture of the dog to my neighbour
  - I was told to press the paperclip to send a photo
  - I want to forward a picture from my album
  - I need to get a photo from my phone over to my brother
  - I took a selfie and want to WhatsApp it
  - The choir want my pictures from the outing
  - I baked a cake and want to show them a photo
  - Put a picture on WhatsApp for the family
  - Send Colin a picture
  - forward a photo to a friend
counterexampleQueries:
  - delete a photo I sent by mistake
  - save a picture that someone sent me
  - print my photos
  - change my WhatsApp profile picture
  - my photos have disappeared
  - get a passport photo
  - crop a picture
  - move my photos to the computer
  - photos are filling up my phone
  - the picture they sent will not open
  - put a photo on my home screen
  - Put a photo on a contact
sourceReferences:
  - https://tinygrab.com/how-to-send-many-pictures-on-whatsapp
  - https://thedroidguy.com/how-to-send-multiple-photos-on-whatsapp-1262211
  - https://github.com/DropTheOrg/facil-guide/blob/40295b11908577a2265f4fcb5574857ead198a8f/src/content/guides/en/send-photo-whatsapp.md
steps:
  - text: Go to your home screen and tap “WhatsApp”.
    altText: Look for a green picture with a white speech bubble, and touch it once. If a conversation opens, the arrow at the top left shows everyone.
    imageAlt: A phone screen full of apps. The green “WhatsApp” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.6446, w: 0.2384, h: 0.1198 }
  - text: Tap the name of the person who should get the photo.
    altText: Slide the list up if you cannot see them. Touching a name opens your messages with them. Nothing is sent yet.
    imageAlt: A list of WhatsApp chats. The first name is marked as an example.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.0947 }
  - text: Tap the paperclip or plus sign at the bottom.
    altText: It is beside the box where you type messages. On an iPhone it is a “+” at the bottom left. It opens a menu of things to send.
    imageAlt: A WhatsApp chat. The paperclip is marked, in the message box at the bottom.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.5794, y: 0.9087, w: 0.123, h: 0.0568 }
  - text: Tap “Gallery”. On an iPhone, tap the choice for photos. If asked, allow WhatsApp to see your photos.
    altText: Gallery means the photos kept on your phone. An iPhone may say “Photos & Videos” or “Photo & Video Library”. Nothing is sent yet.
    imageAlt: A menu of things to send. “Gallery” is marked, first in the menu.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0615, y: 0.7192, w: 0.2854, h: 0.1095 }
  - text: Tap the photo that you want to send.
    altText: Your photos are shown as small squares. Slide them up or down to see more. Touch one, and you can check it before it goes.
    imageAlt: A grid of photos. One of some tulips is marked as an example.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.3401, y: 0.1797, w: 0.3196, h: 0.1477 }
  - text: Check the photo. Then tap the send button, shaped like a paper aeroplane.
    altText: The button is round and at the bottom right. On an iPhone it looks like an arrow. The photo goes as soon as you touch it.
    imageAlt: The chosen photo fills the screen. The round send button is marked, at the bottom right.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.8307, y: 0.9052, w: 0.1384, h: 0.0639 }
