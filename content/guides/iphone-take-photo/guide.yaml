formatVersion: 1
title: Take a photo
organisation: iphone
platform: ios
section: Camera
sortOrder: 40
icon: camera-outline
targetApp: iphone-camera
minutes: 3
summary: Take a photo with your phone and look at it.
helpText: Ask someone you trust to take a few practice photos with you. Many libraries also run free sessions on using a phone. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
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
  - Take a picture with my iPhone
  - iPhone camera
  - How do I take a picture
  - Which button takes the photo
  - take a pic
  - My pictures always come out blurry
  - Can my mobile take photographs
  - What is the big white circle for
  - I’d like to get a shot of the birds on the feeder
  - camera basics
  - Do I need to save a photo after taking it
  - I press the button and don’t know if it took
  - Get a picture of the garden
  - Which button takes the picture
  - Get a picture of the new baby with my mobile
counterexampleQueries:
  - Send a photo to my daughter
  - Take a screenshot
  - Find a photo from last year
  - Pay a speed camera fine
  - Film my grandchild’s concert
  - Touch up or edit a picture
  - Scan my old photographs and slides
sourceReferences:
  - https://github.com/316140221/Hugo/tree/6f0b4374b35783fac5e125aca7d553bb95bd7b0e/content/en/tech
  - https://jonbrown.org/blog/the-hidden-controls-in-the-iphone-s-camera-app
  - https://dev2.groovytek.com/tekfun/photo-taking-basics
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
  - text: Check that “Photo” is chosen, near the bottom. If it is not, tap it.
    altText: The chosen word is in the middle, in a different colour from the rest. With “Video” chosen, you would make a film instead.
    imageAlt: The camera, pointed at tulips in a garden. The word “Photo” is marked, beside Video.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3717, y: 0.8033, w: 0.2564, h: 0.0545 }
  - text: Point the back of the phone at your subject. Hold it still and tap the large white circle.
    altText: Tuck your elbows in to keep steady, and use one short, light touch. Holding it down may start a video. You can take as many photos as you like.
    imageAlt: The camera. The large white circle below the picture is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.3923, y: 0.8696, w: 0.2153, h: 0.0995 }
  - text: Tap the small picture in the bottom corner to see your photo.
    altText: It is a tiny copy of the photo that you just took. Touch it once and it fills the screen. The photo is already saved.
    imageAlt: The camera. A small copy of the photo is marked, at the bottom left.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0769, y: 0.8838, w: 0.1538, h: 0.071 }
