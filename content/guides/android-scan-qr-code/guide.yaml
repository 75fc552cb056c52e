formatVersion: 1
title: Scan a QR code
organisation: android-phones
platform: android
section: Camera
sortOrder: 41
icon: qr-code-outline
targetApp: android-camera
minutes: 3
summary: Use the camera to open the web page behind a square code.
warningText: Criminals stick false codes over real ones. Never pay through a code on a sticker, above all in a car park.
helpText: Ask the staff for a paper copy, or another way to order or pay. If you paid through a code that you now doubt, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - An Android phone that is not a Samsung
  - A camera that reads codes. Some older phones cannot
completionText: The web page should now be open. Check that it belongs to the place you expected before you type anything into it.
keywords:
  - QR
  - scan
  - square code
  - barcode
  - scanner
  - menu code
  - black and white square
  - code reader
exampleQueries:
  - Android QR code
  - Can my Pixel read square codes
  - What do I do with the black and white square
  - It says scan me
  - Do I need a special app to read these codes
  - What is a QR code
  - Point my camera at a code
  - The television says scan the code on screen
  - scan code
  - My hospital letter says scan with your smartphone
  - Where is the QR scanner
  - Is it safe to scan the code on this sign
  - The pub wants me to order from a square pattern on the table
  - The poster has a square pattern that you point the phone at
counterexampleQueries:
  - Make my own QR code
  - Scan my phone for viruses
  - Use the self scan at the supermarket
  - Take a picture of the family
  - Create a QR code for a poster
sourceReferences:
  - https://www.linked.codes/blog/how-to-scan-qr-code-iphone-android
  - https://ez-qr.com/blog/how-to-scan-qr-codes-2026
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
  - text: Point the back of the phone at the code, with all four corners in view. Do not tap anything yet.
    altText: A QR code is a square of black and white dots. Start with the phone about a hand’s length away. If the code looks blurred, move further back.
    imageAlt: The camera, pointed at a cafe’s menu card. The square black and white code is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2743, y: 0.3483, w: 0.4512, h: 0.2085 }
  - text: Keep the code in view until a web address appears. Tap it only if it is the address you expect. If nothing appears, search the web instead.
    altText: The address tells you whose website will open. It should match the name on the sign or letter. If it looks odd or is misspelt, leave it alone.
    imageAlt: The camera, pointed at the code. A label with an example web address is marked, below the code.
    branch:
      label: Nothing appears
      guide: android-search-web
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.2723, y: 0.5616, w: 0.4553, h: 0.0573 }
