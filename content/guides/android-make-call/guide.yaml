formatVersion: 1
title: Make a call
organisation: android-phones
platform: android
section: Calls
sortOrder: 11
icon: keypad-outline
targetApp: android-phone
minutes: 4
summary: Dial a number, use the loudspeaker and hang up.
warningText: In an emergency, ring 999 straight away. For other calls, read all the steps first, as they are hard to read during a call.
helpText: Ask someone you trust to let you ring their phone for practice. If no call will connect, ask at your mobile network’s shop. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone. Samsung phones have their own guide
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
  - I want to phone my daughter
  - Where are the numbers to dial
  - How do I telephone my friend from this mobile
  - I want to talk without holding the phone to my ear
  - How do I hang up
  - I have typed the number in so what do I press now
  - I need to give my son a ring
  - How do I ring out
  - hands free call
  - Which picture do I press to phone somebody
  - The letter gives a number to ring and I don’t know how on here
  - Dial a number on Android
  - How do I phone someone on my Pixel
  - Ring up the garage
  - How do I phone people
  - Call someone in my contacts
  - Telephone the shop
  - Where are the numbers to press to ring out
  - Call Graham
  - How do I call Pauline
counterexampleQueries:
  - ring someone on WhatsApp
  - record a phone call
  - top up my calling credit
  - connect a Bluetooth speaker
  - Set up speed dial
  - Ask Siri a question
  - How many minutes have I got left
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/tree/802a6bafee7f61dc06089a2a2eb7942087c9d61a/src/content/guides/en
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Go to your home screen and tap “Phone”, the picture of a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: An Android home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8009, w: 0.2384, h: 0.0924 }
  - text: Tap “Keypad” at the bottom. On some phones it is a round button with a grid of dots.
    altText: The dots stand for the buttons of a telephone. Touch them once, and large number buttons appear. If they are already there, go on to the next step.
    imageAlt: The Phone app. “Keypad” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.4047, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap the numbers one at a time to dial. For a landline, start with the area code.
    altText: A mobile needs the whole number, even for a neighbour. What you type appears above the buttons. To rub out a mistake, touch the small arrow with a cross in it.
    imageAlt: The keypad, with an example number above it. The number buttons are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4571, w: 0.8512, h: 0.3151 }
  - text: Tap the green telephone under the 0, then hold the phone to your ear. The red button hangs up.
    altText: This starts the call straight away, so read the number through first. You will hear it ringing. The screen goes dark against your face, which is normal.
    imageAlt: The keypad, with a number typed. The green telephone button below the 0 is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.4051, y: 0.7794, w: 0.1897, h: 0.0876 }
  - text: If you want the loudspeaker, take the phone from your ear and tap “Speaker”.
    altText: The voice becomes loud enough to hear with the phone on a table. Touch the same button again to turn it off.
    imageAlt: A call in progress. The “Speaker” button is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.6692, y: 0.6789, w: 0.2461, h: 0.1367 }
  - text: Tap the round red telephone button to hang up.
    altText: Take the phone from your ear, and the screen lights up again. The button is near the bottom, and shows a telephone lying flat. If the other end hangs up first, the call ends by itself.
    imageAlt: A call in progress. The round red button with a telephone is marked, near the bottom.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.8298, w: 0.2461, h: 0.1061 }
