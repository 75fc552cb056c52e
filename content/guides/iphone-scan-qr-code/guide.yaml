formatVersion: 1
title: Scan a QR code
organisation: iphone
platform: ios
section: Camera
sortOrder: 41
icon: qr-code-outline
targetApp: iphone-camera
minutes: 3
summary: Use the camera to open the web page behind a square code.
warningText: Criminals stick false codes over real ones. Never pay through a code on a sticker, above all in a car park.
helpText: Ask the staff for a paper copy, or another way to order or pay. If you paid through a code that you now doubt, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - An iPhone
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
  - Scan a code with my iPhone
  - iPhone QR scanner
  - How do I scan a QR code
  - There is a funny square pattern on the poster
  - The letter has a square barcode on it
  - How do I use one of those squiggly boxes
  - I took a photo of the code and nothing happened
  - There is a square of dots at the bus stop
  - The instructions for my kettle are behind a code on the box
  - The parish newsletter has a chequered square to scan
  - The cafe has no paper menus, only a code
  - The waiting room has a code to scan
  - Read the speckled square on a leaflet
  - A box of black dots on the leaflet is meant to open a website
counterexampleQueries:
  - Scan a document to send by email
  - Get the results of my hospital scan
  - Scan a cheque into my bank
  - I have forgotten my phone’s passcode
  - Scan a letter with my phone
sourceReferences:
  - https://www.linked.codes/blog/how-to-scan-qr-code-iphone-android
  - https://www.frogfactoryblog.com/how-to-scan-a-qr-code-on-android-and-ios-digital-trends/
  - https://ez-qr.com/blog/how-to-scan-qr-codes-2026
steps:
  - text: Go to your home screen and tap “Camera”.
    altText: Look for a grey square with a black camera on it. The screen then shows whatever is behind the phone. No photo is taken yet.
    imageAlt: An iPhone home screen full of apps. The grey “Camera” icon is marked.
    branch:
      label: I can’t find it
      guide: iphone-find-app
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.0781, w: 0.2384, h: 0.1198 }
  - text: Point the back of the phone at the code, with all four corners in view. Do not tap anything yet.
    altText: A QR code is a square of black and white dots. Start with the phone about a hand’s length away. If the code looks blurred, move further back.
    imageAlt: The camera, pointed at a cafe’s menu card. The square black and white code is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2743, y: 0.353, w: 0.4512, h: 0.2085 }
  - text: Keep the code in view until a web address appears. Tap it only if it is the address you expect. If nothing appears, search the web instead.
    altText: The address is on a yellow label, and tells you whose website will open. It should match the name on the sign or letter. If it looks odd or is misspelt, leave it alone.
    imageAlt: The camera, pointed at the code. A yellow label with an example web address is marked, below the code.
    branch:
      label: Nothing appears
      guide: iphone-search-web
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.2723, y: 0.5663, w: 0.4553, h: 0.0573 }
