formatVersion: 1
title: Join a Zoom call
organisation: zoom
platform: any
section: Calls
sortOrder: 10
icon: people-outline
minutes: 6
summary: Join a meeting, class or family call from its invitation.
warningText: Only join a call that you expect. Never share your screen with someone who rang you out of the blue.
helpText: Ring the person who invited you. Ask them to talk you through it, or whether you can join by an ordinary phone call. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - The Zoom Workplace app
  - An invitation by email or text
  - Wi-Fi, as mobile data may cost money
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
  - iphone-join-wifi
  - android-join-wifi
  - samsung-join-wifi
completionText: You have left when you can no longer see the others. If you leave by mistake, tap the link in your invitation again.
keywords:
  - Zoom
  - meeting
  - join
  - invitation
  - link
  - online class
  - unmute
exampleQueries:
  - join Zoom
  - How do I get on a Zoom meeting
  - I have been sent a Zoom link
  - My exercise class has gone online
  - The church service is on Zoom
  - Our book club meets on the internet now
  - What do I do with this meeting invitation
  - The family quiz is on Zoom tonight
  - open a meeting link
  - I cannot hear anyone on Zoom
  - They keep telling me I am on mute
  - How do I unmute myself
  - How do I leave a Zoom meeting
  - It says wait for the host to let me in
  - The u3a talk is online and I want to attend
  - Do I need an account to join a Zoom
  - zoom call
  - Nobody can see me in the meeting
  - My choir is rehearsing over Zoom
  - I have an email that says join meeting
  - How do I take part in an online meeting
  - The residents association is holding its meeting by video
  - get into the virtual coffee morning
  - It is asking me about internet audio
  - My support group sent a link for Thursday
  - Can I do Zoom on my mobile
  - I have never used Zoom before
  - attend an online lecture
  - My French lesson is on Zoom and I am nervous
  - Where is the microphone button in the meeting
  - join a group video meeting from a link
  - The committee want me to dial in with the link
  - How do I turn my camera on in Zoom
  - My son set up a Zoom for my birthday
  - I am stuck in the waiting room on Zoom
  - go to a meeting on my phone
  - I have been sent a meeting ID and a passcode
counterexampleQueries:
  - zoom in on a photo
  - my screen is stuck zoomed in
  - zoom the camera
  - host my own Zoom meeting
  - send Zoom invitations
  - record a meeting
  - cancel my Zoom subscription
  - change my Zoom background
  - join a Teams meeting
  - forgot my Zoom password
  - join a gym
  - put a meeting in my calendar
  - Join a rambling group
  - Arrange a meeting at the bank
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/blob/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en/zoom-video-call.md
  - https://fix.masbear.com/2026/02/zoom-app-audio-not-working-when-joining.html
  - https://sfsbible.org/category/uncategorized/
steps:
  - text: Open your invitation a few minutes before the call. Tap the link with zoom.us in it.
    altText: The invitation is an email or text from the organiser. The link is a long, underlined address. Touching it opens Zoom.
    imageAlt: An email inviting you to a book club. Its zoom.us link is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3762, w: 0.646, h: 0.036 }
  - text: Type your name if Zoom asks for it, then tap the button to go on. If asked, allow the camera and microphone.
    altText: The others will see this name, so use one that they know. You may see your own face first. You do not usually need an account.
    imageAlt: Zoom asks for a name. The name box and the button below it are marked.
    branch:
      label: I can see the others
      stepIndex: 4
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3628, w: 0.9384, h: 0.177 }
  - text: Wait for the organiser to let you in. There is nothing to press.
    altText: This is called the waiting room. The screen changes by itself. If the start time has long passed, ring the person who invited you.
    imageAlt: Zoom’s waiting room. The message asking you to wait is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5263, w: 0.9384, h: 0.1163 }
  - text: Tap the choice that uses the internet for sound. It may say “Call Using Internet Audio”.
    altText: It may instead say “Join with Internet Audio” or “Call via Device Audio”, or mention Wi-Fi. If you hear nothing, touch the screen and then “Join Audio”.
    imageAlt: A Zoom call with a question about sound. “Call Using Internet Audio” is marked.
    branch:
      label: I can already hear them
      stepIndex: 5
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.7559, w: 0.9384, h: 0.0734 }
  - text: Look at the microphone and camera buttons. Tap any that is crossed out, so that people can hear and see you.
    altText: A line through the microphone means that you are muted. Touch it again whenever you want to be silent. If the buttons have gone, touch the screen once.
    imageAlt: A Zoom call with four people. The microphone and camera buttons are marked, at the bottom left. Both are crossed out.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0451, y: 0.8991, w: 0.4324, h: 0.0724 }
  - text: When you want to go, touch the screen and tap “Leave”. Then confirm that you want to leave.
    altText: “Leave” is at the top right or at the bottom. Zoom asks once more, in case you touched it by accident. The call carries on for the others.
    imageAlt: A Zoom call with four people. “Leave” is marked, at the top right.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.764, y: 0.0566, w: 0.2154, h: 0.0526 }
