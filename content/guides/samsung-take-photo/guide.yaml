formatVersion: 1
title: Take a photo
organisation: samsung
platform: android
section: Camera
sortOrder: 40
icon: camera-outline
targetApp: samsung-camera
minutes: 3
summary: Take a photo with your phone and look at it.
helpText: Ask someone you trust to take a few practice photos with you. Many libraries also run free sessions on using a phone. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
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
  - Use the camera on my Samsung
  - Galaxy take a photograph
  - I want to photograph my grandchildren
  - Where is the camera on this phone
  - I need a picture of the meter reading
  - I have never used the camera
  - I want some holiday snaps
  - How do I see the picture I just took
  - There is a wedding on Saturday and I want to take some pictures
  - I want a nice picture of my dog
  - Show me how to point and shoot
  - Capture the view from my window
  - Take a picture of myself
  - Photograph my roses
  - The insurers want me to photograph the damage
counterexampleQueries:
  - Print my photos
  - Scan a QR code with the camera
  - Get a passport photo
  - Turn my camera on in Zoom
  - Free up space on my phone
  - My photos come out blurred
  - Have a picture framed
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
steps:
  - text: Go to your home screen and tap “Camera”.
    altText: Look for a white camera on red, often in the bottom row. If it is not there, slide a finger up to show all your apps.
    imageAlt: A Samsung home screen. The red “Camera” icon is marked, in the bottom row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.8317, w: 0.2384, h: 0.0924 }
  - text: Point the back of the phone at your subject. If it looks blurred, tap it on the screen.
    altText: Hold the phone in both hands, with your fingers clear of the lenses on the back. Touching the subject makes it sharp. No photo is taken yet.
    imageAlt: The camera, pointed at tulips in a garden. The middle tulip is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3282, y: 0.3234, w: 0.3435, h: 0.2345 }
  - text: Hold the phone still and tap the large white circle.
    altText: Tuck your elbows in to keep steady, and use one short, light touch. Holding it down may start a video. You can take as many photos as you like.
    imageAlt: The camera. The large white circle below the picture is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.3923, y: 0.7582, w: 0.2153, h: 0.0995 }
  - text: Tap the small picture to the left of the circle to see your photo.
    altText: It is a tiny copy of the photo that you just took. Touch it once and it fills the screen. The photo is already saved.
    imageAlt: The camera. A small round copy of the photo is marked, to the left of the white circle.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0769, y: 0.7725, w: 0.1538, h: 0.071 }
