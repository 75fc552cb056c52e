formatVersion: 1
title: Make a FaceTime call
organisation: iphone
platform: ios
section: Calls
sortOrder: 15
icon: videocam-outline
targetApp: iphone-facetime
minutes: 4
summary: See and talk to someone who has an iPhone or iPad.
warningText: Read all the steps before you ring. Away from Wi-Fi, a video call uses your mobile data, which may cost money.
helpText: Ring the person in the usual way, and ask them to FaceTime you instead. Then you only need to answer. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone. These steps are not for Android phones
  - Someone with an iPhone, iPad or Mac, saved in your contacts
  - Wi-Fi or mobile data
prerequisiteGuides:
  - iphone-add-contact
  - iphone-join-wifi
completionText: When their picture goes, the call has ended and they cannot see or hear you. Their name stays in FaceTime’s list for next time.
keywords:
  - FaceTime
  - face time
  - video call
  - video chat
  - see family
  - grandchildren
  - iPad
  - face to face
exampleQueries:
  - How do I FaceTime someone
  - FaceTime my daughter
  - face time
  - make a FaceTime call
  - video call on my iPhone
  - I want to see my grandchildren while I talk to them on my iPhone
  - My son told me to FaceTime him
  - How do I do the Apple video call
  - Ring my sister’s iPad so that I can see her
  - What is the green app with the video camera for
  - start a FaceTime
  - I want to talk face to face with my family in Australia
  - Can I video call without WhatsApp
  - My granddaughter always FaceTimes me and I want to ring her for a change
  - How do I ring someone with the picture on
  - I would like to see the new baby on FaceTime
  - iPhone video chat
  - Where do I put the name in FaceTime
  - How do I end a FaceTime call
  - Show me how facetiming works
  - We both have iPhones and want to see each other
  - I have never used FaceTime before
  - call with the camera on from an iPhone
  - How do I see the person I am phoning
  - I want to wish my grandson happy birthday on FaceTime
  - My friend says we can see each other on our Apple phones
  - Which button starts FaceTime
  - facetime a contact
  - I can’t visit so I would like to see their faces on the phone
  - Help me make a face call
  - Can I use my iPhone as a videophone
  - I want to show my daughter the garden while we talk on FaceTime
  - What does New FaceTime mean
  - Video ring my brother’s iPhone
  - How do I get my family up on the screen with FaceTime
  - FaceTime someone abroad over Wi-Fi
counterexampleQueries:
  - set up Face ID
  - my phone does not recognise my face
  - log in to Facebook
  - change the time on my phone
  - make a WhatsApp video call
  - join a Zoom meeting
  - record a video
  - book a video appointment with my GP
  - turn FaceTime off
  - the FaceTime picture keeps freezing
  - check my screen time
  - share my screen with a caller
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Go to your home screen and tap “FaceTime”, the green square with a video camera.
    altText: Phone and Messages are green too, so look for the camera shape. Opening it does not ring anyone. You may see your own face, but nobody else can yet.
    imageAlt: An iPhone home screen. The green “FaceTime” icon is marked.
    branch: { label: I can’t find it, guide: iphone-find-app }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0781, w: 0.2384, h: 0.1198 }
  - text: Keep away from the names, which may start a call. Tap “New FaceTime”. On newer iPhones, the new call button may be at the bottom.
    altText: This button lets you choose whom to ring, and does not ring anyone yet. It shows a video camera. The names in the list are your earlier calls.
    imageAlt: The FaceTime app. The green “New FaceTime” button is marked, at the top right.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5051, y: 0.2064, w: 0.4641, h: 0.0929 }
  - text: Type their name beside “To:”. Then tap the right person underneath.
    altText: The first few letters are usually enough. Only people saved in your contacts appear. To rub out a mistake, touch the key with a cross on it.
    imageAlt: A new FaceTime call. The “To:” box and the matching person below it are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1732 }
  - text: Tap the green “FaceTime” button, then hold the phone in front of your face. A red button will appear, for hanging up.
    altText: This rings them straight away. When they answer, they fill the screen and you appear in a small box. Speak normally, without putting the phone to your ear.
    imageAlt: A new FaceTime call to Susan. The green “FaceTime” button is marked, above the keyboard.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.609, w: 0.9384, h: 0.0687 }
  - text: Tap the round red button with a cross or telephone to hang up. If the buttons have gone, tap the picture first.
    altText: The buttons hide while you talk, and one touch brings them back. They can see and hear you until the call ends. If they hang up first, it ends by itself.
    imageAlt: A FaceTime call in progress. The round red button with a cross is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.7646, y: 0.1492, w: 0.1641, h: 0.0758 }
