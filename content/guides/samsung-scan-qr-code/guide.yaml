formatVersion: 1
title: Scan a QR code
organisation: samsung
platform: android
section: Camera
sortOrder: 41
icon: qr-code-outline
targetApp: samsung-camera
minutes: 3
summary: Use the camera to open the web page behind a square code.
warningText: Criminals stick false codes over real ones. Never pay through a code on a sticker, above all in a car park.
helpText: Ask the staff for a paper copy, or another way to order or pay. If you paid through a code that you now doubt, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - A Samsung phone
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
  - Samsung scan QR
  - Read a square code on my Galaxy
  - The restaurant says scan for the menu
  - qr reader
  - The pub wants me to order from a code on the table
  - The museum has codes beside the paintings
  - The leaflet says scan here for more information
  - open the link in a QR code
  - Everything is QR codes these days and I can’t do them
  - How do I read the thing that looks like a little crossword
  - They told me to hold my phone over the square
  - use a Q R code
  - Open the link in a square barcode
  - The pub has no menus, only a squiggly square on the table
counterexampleQueries:
  - My security code has not arrived
  - Find my sort code
  - Look up a postcode
  - Show my ticket’s barcode at the gate
sourceReferences:
  - https://www.androidpolice.com/how-to-scan-qr-code-samsung-galaxy-phone/
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://ez-qr.com/blog/how-to-scan-qr-codes-2026
steps:
  - text: Go to your home screen and tap “Camera”.
    altText: Look for a white camera on red, often in the bottom row. If it is not there, slide a finger up to show all your apps.
    imageAlt: A Samsung home screen. The red “Camera” icon is marked, in the bottom row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.8317, w: 0.2384, h: 0.0924 }
  - text: Point the back of the phone at the code, with all four corners in view. Do not tap anything yet.
    altText: A QR code is a square of black and white dots. If it looks blurred, move further back. In the camera’s own settings, “Scan QR codes” must be on.
    imageAlt: The camera, pointed at a cafe’s menu card. The square black and white code is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2743, y: 0.3258, w: 0.4512, h: 0.2085 }
  - text: Keep the code in view until a card shows a web address. Tap it only if it is the address you expect. If nothing appears, search the web instead.
    altText: The address tells you whose website will open. It should match the name on the sign or letter. If it looks odd or is misspelt, leave it alone.
    imageAlt: The camera, pointed at the code. A card with an example web address is marked, below the code.
    branch:
      label: Nothing appears
      guide: samsung-search-web
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0666, y: 0.539, w: 0.8666, h: 0.0787 }
