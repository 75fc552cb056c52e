formatVersion: 1
title: Make a call
organisation: iphone
platform: ios
section: Calls
sortOrder: 11
icon: keypad-outline
targetApp: iphone-phone
minutes: 4
summary: Dial a number, use the loudspeaker and hang up.
warningText: In an emergency, ring 999 straight away. For other calls, read all the steps first, as they are hard to read during a call.
helpText: Ask someone you trust to let you ring their phone for practice. If no call will connect, ask at your mobile network’s shop. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone. These steps are not for Android phones
  - The phone number, with its area code
completionText: When the call screen closes, you have hung up. If you often ring this number, save it with the guide “Add a contact”.
keywords:
  - ring someone
  - dial
  - phone call
  - keypad
  - telephone
  - loudspeaker
  - speakerphone
  - hang up
exampleQueries:
  - How do I ring someone
  - dial a number
  - I can’t find the keypad
  - turn on speakerphone
  - My husband wants to listen to the call as well
  - I never know whether I have put the phone down properly
  - How do I ring a landline from my mobile
  - I want to call a taxi firm and I have their number
  - I pressed a wrong digit while dialling
  - I would like to speak to my sister on the phone
  - I want to give my neighbour a bell
  - Show me how to dial
  - Make a call on my iPhone
  - Where is the iPhone dial pad
  - Call a number from a letter
  - Phone my son
  - Phone a friend
  - I need to telephone the gas people from this thing
  - Phone Audrey
counterexampleQueries:
  - make a video call
  - withhold my number when I ring
  - I have no signal and calls keep dropping
  - what is my own mobile number
  - Clear my call history
  - Cancel my phone contract
  - Report a fault on my telephone line
sourceReferences:
  - https://github.com/cleoinitiative/website_backup/tree/1b85cb3faf62ce4523fe1ed6d87d43d231b4a7ef/rag/corpus/gcfglobal
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
steps:
  - text: Go to your home screen and tap “Phone”, the green square with a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: An iPhone home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.041, y: 0.8649, w: 0.2333, h: 0.0924 }
  - text: Tap “Keypad” at the bottom.
    altText: Look along the bottom edge for a small grid of dots. Touch it once, and large number buttons appear. If they are already there, go on to the next step.
    imageAlt: The Phone app. “Keypad” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.5946, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap the numbers one at a time to dial. For a landline, start with the area code.
    altText: A mobile needs the whole number, even for a neighbour. What you type appears above the buttons. To rub out a mistake, touch the small arrow with a cross in it.
    imageAlt: The keypad, with an example number above it. The number buttons are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4287, w: 0.8512, h: 0.3436 }
  - text: Tap the green telephone under the 0, then hold the phone to your ear. The red button hangs up.
    altText: This starts the call straight away, so read the number through first. You will hear it ringing. The screen goes dark against your face, which is normal.
    imageAlt: The keypad, with a number typed. The green telephone button below the 0 is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.4051, y: 0.7794, w: 0.1897, h: 0.0876 }
  - text: If you want the loudspeaker, take the phone from your ear and tap “Speaker”. It may say “Audio”.
    altText: 'The voice becomes loud enough to hear with the phone on a table. Touch the same button again to turn it off. With hearing aids or headphones connected it says “Audio”: touch that, then choose the speaker.'
    imageAlt: A call in progress. The “Speaker” button is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0846, y: 0.6483, w: 0.2461, h: 0.1367 }
  - text: Tap the round red telephone button to hang up.
    altText: Take the phone from your ear, and the screen lights up again. The button is near the bottom, and shows a telephone lying flat. If the other end hangs up first, the call ends by itself.
    imageAlt: A call in progress. The round red button with a telephone is marked, near the bottom.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.7993, w: 0.2461, h: 0.1367 }
