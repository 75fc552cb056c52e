formatVersion: 1
title: Take a photo
organisation: android-phones
platform: android
section: Camera
sortOrder: 40
icon: camera-outline
targetApp: android-camera
minutes: 3
summary: Take a photo with your phone and look at it.
helpText: Ask someone you trust to take a few practice photos with you. Many libraries also run free sessions on using a phone. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone that is not a Samsung
completionText: If you can see your photo, it is saved with the others on your phone. If it is blurred, wipe the lenses on the back and take another.
keywords:
  - camera
  - picture
  - photograph
  - snap
  - snapshot
  - shutter
  - pic
  - lens
exampleQueries:
  - Android camera
  - How do I take photos on a Motorola
  - use the camera
  - I would like a snap of the garden
  - The doctor asked me to take a photo of my rash
  - How do I get the camera to focus
  - The insurance people want me to photograph the damage
  - I keep getting a video when I want a photo
  - Take a photo of a letter so I have a copy
  - How do I work the camera
  - My friend asked me to take her picture
  - photograph a receipt
  - Work the camera
  - Photograph my meter
  - I want to photograph the dog with the phone
counterexampleQueries:
  - Delete old photos
  - Record a video
  - Copy my photos to the computer
  - Get back a photo I deleted
  - Make a photo album
  - Use a photo as my background
  - Turn the camera flash off
  - See my pictures on the television
sourceReferences:
  - https://github.com/cleoinitiative/website_backup/tree/1b85cb3faf62ce4523fe1ed6d87d43d231b4a7ef/rag/corpus/gcfglobal
  - https://dev2.groovytek.com/tekfun/photo-taking-basics
steps:
  - text: Find “Camera” among your apps and tap it.
    altText: Its picture is a small camera, often in the bottom row of the home screen. If it is not there, slide a finger up to show all your apps.
    imageAlt: An Android home screen. The “Camera” icon is marked, in the bottom row.
    branch:
      label: I can’t find it
      guide: android-find-app
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.8009, w: 0.2384, h: 0.0924 }
  - text: Point the back of the phone at your subject. If it looks blurred, tap it on the screen.
    altText: Hold the phone in both hands, with your fingers clear of the lenses on the back. Touching the subject makes it sharp. No photo is taken yet.
    imageAlt: The camera, pointed at tulips in a garden. The middle tulip is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3282, y: 0.3459, w: 0.3435, h: 0.2345 }
  - text: Hold the phone still and tap the large white circle.
    altText: Tuck your elbows in to keep steady, and use one short, light touch. Holding it down may start a video. You can take as many photos as you like.
    imageAlt: The camera. The large white circle below the picture is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.3923, y: 0.8033, w: 0.2153, h: 0.0995 }
  - text: Tap the small picture in the bottom corner to see your photo.
    altText: It is a tiny copy of the photo that you just took. Touch it once and it fills the screen. The photo is already saved.
    imageAlt: The camera. A small copy of the photo is marked, at the bottom left.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0769, y: 0.8175, w: 0.1538, h: 0.071 }
