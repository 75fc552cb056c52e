formatVersion: 1
title: Make a video call
organisation: whatsapp
platform: any
section: Calls
sortOrder: 21
icon: videocam-outline
targetApp: whatsapp
minutes: 3
summary: See your family or friends while you talk to them.
warningText: Read all the steps before you ring. Away from Wi-Fi, a video call uses your mobile data, which may cost money.
helpText: Ring them in the usual way and ask them to video call you instead. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - WhatsApp on your phone and on theirs
  - A good internet connection, such as your home Wi-Fi
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
  - iphone-join-wifi
  - android-join-wifi
  - samsung-join-wifi
completionText: The call has ended when you can see your messages again. To call another time, open the same name and tap the video camera.
keywords:
  - video call
  - face to face
  - video chat
  - camera call
  - grandchildren
  - family abroad
  - WhatsApp call
  - see and talk
exampleQueries:
  - I want to see my grandchildren when I talk to them
  - How do I ring someone with the picture on
  - Can I see my son in Australia on the phone
  - I would like a face to face chat with my daughter
  - How do I do a video on WhatsApp
  - My family want me to call with the camera
  - Is there something like FaceTime I can use
  - I want to see the new baby live
  - How do I phone so they can see me
  - How do I end a video call
  - WhatsApp video call
  - video chat
  - video calling
  - start video call
  - video phone family
  - How do I make a video call on WhatsApp
  - Which button starts a video call
  - Can I see the person I am talking to
  - How do I video call someone abroad
  - Can I ring a friend on WhatsApp with the camera on
  - How do I have a video chat on my mobile
  - Can I call someone through WhatsApp
  - My family live far away and I miss seeing their faces
  - My brother in Canada asked me to video call him
  - I want to wave to the little ones and have a chat
  - They always video call me and I would like to ring them for once
  - I can’t get to the party so I want to join by video
  - We used to Skype but now they all call on WhatsApp
  - I would love to see my old friend while we speak
  - I want one of those calls where you see each other
  - My wife is in a care home and I want to talk face to face
  - I would like to read a bedtime story over video
  - My nephew has emigrated and I want to talk to him on the screen
  - I can do an ordinary call but not the sort with video
  - I promised to ring on the camera so we can have a natter
  - Can I see my sister on a call if we have different makes of phone
  - Ring my brother and see his face
  - See the grandchildren while we talk
  - Do the face to face call on the green app
counterexampleQueries:
  - record a video
  - send a video clip to my son
  - watch a video on YouTube
  - video appointment with the hospital
  - my video doorbell is not working
  - the picture keeps freezing on calls
  - delete my WhatsApp call history
  - stop someone video calling me
  - join a Teams meeting
  - play a video on the television
  - my front camera is broken
sourceReferences:
  - https://faq.whatsapp.com/en/android/26000026/
  - https://github.com/DropTheOrg/facil-guide/blob/40295b11908577a2265f4fcb5574857ead198a8f/src/content/guides/en/video-call-whatsapp.md
  - https://whatsapp-tips.com/qa/view/how-do-i-cancel-a-video-call-in-whatsapp
steps:
  - text: Go to your home screen and tap “WhatsApp”.
    altText: Look for a green picture with a white speech bubble, and touch it once. If a conversation opens, the arrow at the top left shows everyone.
    imageAlt: A phone screen full of apps. The green “WhatsApp” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.6446, w: 0.2384, h: 0.1198 }
  - text: Tap the name of the person that you want to call.
    altText: Slide the list up if you cannot see them. Touching a name only opens your messages with them. It does not ring them yet.
    imageAlt: A list of WhatsApp chats. The first name is marked as an example.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.0947 }
  - text: Tap the small video camera at the top right to ring them. If asked, allow the camera and microphone. The red button hangs up.
    altText: It looks like a box with a triangle on its side, near their name. Their phone rings at once. Hold your phone in front of your face.
    imageAlt: A WhatsApp chat. The video camera icon is marked, at the top right.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.641, y: 0.0545, w: 0.123, h: 0.0568 }
  - text: Tap the red button with a telephone on it when you have finished talking.
    altText: It is round and sits at the bottom of the screen. If the buttons have gone, touch the screen once to bring them back.
    imageAlt: A video call with a smiling woman. The red button with a telephone is marked, at the bottom.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.7589, y: 0.8767, w: 0.1641, h: 0.0758 }
