formatVersion: 1
title: Answer a WhatsApp call
organisation: whatsapp
platform: any
section: Calls
sortOrder: 20
icon: call-outline
minutes: 3
summary: Learn what to do before the next WhatsApp call comes.
warningText: Learn these steps before anyone rings. Your phone will only look like the pictures during a call.
helpText: Ask someone you trust to sit with you and make a practice call. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: 0800 678 1602
prerequisites:
  - WhatsApp on your phone
  - An internet connection
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Now ask someone to ring you on WhatsApp, so that you can practise. A video caller cannot see you until you answer. If you miss a call, you can ring them back.
keywords:
  - answer
  - pick up
  - incoming call
  - accept
  - video call
  - ringing
  - whats app
exampleQueries:
  - answer WhatsApp call
  - How do I pick up a WhatsApp call
  - accept a video call
  - My daughter rings on WhatsApp and I can never answer
  - WhatsApp is ringing and I do not know what to press
  - I keep missing video calls from my son
  - I tap the green button on WhatsApp and nothing happens
  - Which way do I slide for a WhatsApp call
  - receive a video call
  - The grandchildren are going to video call me on Sunday
  - What do I do when someone calls on the green app
  - I always cut off my sister when she WhatsApps me
  - Can they see me before I answer a video call
  - incoming WhatsApp call
  - How do I take a video call
  - My brother will ring from Australia on WhatsApp tonight
  - Her picture comes up and it rings but I cannot get the video call to start
  - pick up video chat
  - How do I decline a WhatsApp call
  - I can answer ordinary calls but not WhatsApp ones
  - It says WhatsApp voice call and keeps ringing
  - How do I hang up on WhatsApp
  - put a WhatsApp call on loudspeaker
  - I want to practise answering video calls
  - The family say I never pick up on WhatsApp
  - answering whats app
  - Somebody is trying to video me
  - A little box comes up at the top when WhatsApp rings
  - How do I answer WhatsApp when the phone is locked
  - It always says missed video call
  - My friend abroad calls over the internet and I cannot answer
  - Do I press or swipe to accept on WhatsApp
  - I panic when a video call comes in
  - take a watsap call
  - My niece is going to show me the baby by video and I need to answer
  - Is it the red or the green one for a WhatsApp call
counterexampleQueries:
  - stop WhatsApp calls from strangers
  - block a number on WhatsApp
  - change the WhatsApp ringtone
  - record a WhatsApp call
  - WhatsApp calls keep dropping
  - delete missed calls
  - set up an answering machine
  - answer my video doorbell
  - how much does a WhatsApp call cost
  - add another person to a call
  - install WhatsApp on my computer
sourceReferences:
  - https://faq.whatsapp.com/android/voice-and-video-calls/how-to-make-a-voice-call
  - https://whatsapp-tips.com/qa/view/how-are-incoming-and-outgoing-calls-denoted-in-whatsapp
  - https://www.smlessons.com/can-someone-see-you-before-you-answer-whatsapp-video-call/
  - https://github.com/DropTheOrg/facil-guide/blob/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en/use-whatsapp-call.md
steps:
  - text: Read these steps before anyone rings. When a call comes, look at the caller’s name first.
    altText: There is nothing to press now. A call covers whatever is on your screen, so learn the steps first. You can let a stranger’s call ring out.
    imageAlt: An incoming WhatsApp call. The caller’s name is marked, near the top.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.1986, y: 0.1066, w: 0.6026, h: 0.1144 }
  - text: If the call fills the screen, slide the answer button the way that the screen shows. A tap is not enough.
    altText: This happens when your phone is locked. Rest a finger on the button with the green telephone or camera. Keep it on the glass as you move it along.
    imageAlt: An incoming call fills the screen. The green answer button is marked, with the arrows above it.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.571, y: 0.7137, w: 0.2604, h: 0.2127 }
  - text: If the call is a small box at the top, tap its green answer button once.
    altText: This happens when you are using your phone. There is no need to slide. The red button beside it turns the call away.
    imageAlt: A box at the top of the home screen shows who is calling. Its green answer button is marked, on the right.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.5109, y: 0.1492, w: 0.4094, h: 0.0663 }
  - text: Say hello. To hear without holding the phone to your ear, tap the loudspeaker button.
    altText: It looks like a cone with sound coming out. Touch it again to make the call quiet. On a video call, just hold the phone in front of your face.
    imageAlt: A WhatsApp call in progress. The loudspeaker button is marked, at the bottom.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.3042, y: 0.8767, w: 0.1641, h: 0.0758 }
  - text: Tap the red button with a telephone on it when you have finished talking.
    altText: It is round and sits at the bottom of the screen. If the buttons have gone, touch the screen once to bring them back.
    imageAlt: A WhatsApp call in progress. The red button with a telephone is marked, at the bottom right.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.7589, y: 0.8767, w: 0.1641, h: 0.0758 }
