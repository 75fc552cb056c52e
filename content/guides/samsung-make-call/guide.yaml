formatVersion: 1
title: Make a call
organisation: samsung
platform: android
section: Calls
sortOrder: 11
icon: keypad-outline
targetApp: samsung-phone
minutes: 4
summary: Dial a number, use the loudspeaker and hang up.
warningText: In an emergency, ring 999 straight away. For other calls, read all the steps first, as they are hard to read during a call.
helpText: Ask someone you trust to let you ring their phone for practice. If no call will connect, ask at your mobile network’s shop. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone. These steps are not for other makes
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
  - make a phone call
  - I have a number written down and want to ring it
  - How do I put a call on loudspeaker
  - I can’t hear the other person well when I hold it to my ear
  - end a call
  - Do I need the area code to ring from a mobile
  - There are no number buttons on this phone
  - I have never made a call on a smartphone
  - How do I use this thing as an ordinary telephone
  - call someone
  - How do I ring off when we have finished talking
  - Ring someone from my Samsung
  - Where is the speaker button on a Galaxy call
  - Give my sister a ring
  - Ring out on this mobile
  - Make an outgoing call
  - Give my neighbour a ring on the mobile
  - Ring Sheila
  - I want to ring Derek on this
counterexampleQueries:
  - set up a conference call
  - how much does it cost to ring abroad
  - find the phone number of a plumber
  - see my phone bill
  - Pay my mobile phone bill
  - Ring abroad with the country code
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Go to your home screen and tap “Phone”, the green square with a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: A Samsung home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8317, w: 0.2384, h: 0.0924 }
  - text: Tap “Keypad” at the bottom left.
    altText: It is the first of three words along the bottom edge. Touch it once, and large numbers appear. If they are already there, go on to the next step.
    imageAlt: The Phone app. “Keypad” is marked, at the left of the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0565, y: 0.8691, w: 0.2463, h: 0.0644 }
  - text: Tap the numbers one at a time to dial. For a landline, start with the area code.
    altText: A mobile needs the whole number, even for a neighbour. What you type appears above the buttons. To rub out a mistake, touch the small arrow with a cross in it.
    imageAlt: The keypad, with an example number above it. The number buttons are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4283, w: 0.8512, h: 0.3151 }
  - text: Tap the green telephone under the 0, then hold the phone to your ear. The red button hangs up.
    altText: This starts the call straight away, so read the number through first. You will hear it ringing. The screen goes dark against your face, which is normal.
    imageAlt: The keypad, with a number typed. The green telephone button below the 0 is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.4051, y: 0.7506, w: 0.1897, h: 0.0876 }
  - text: If you want the loudspeaker, take the phone from your ear and tap “Speaker”.
    altText: The voice becomes loud enough to hear with the phone on a table. Touch the same button again to turn it off.
    imageAlt: A call in progress. The “Speaker” button is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0846, y: 0.6339, w: 0.2461, h: 0.1367 }
  - text: Tap the round red telephone button to hang up.
    altText: Take the phone from your ear, and the screen lights up again. The button is near the bottom, and shows a telephone lying flat. If the other end hangs up first, the call ends by itself.
    imageAlt: A call in progress. The round red button with a telephone is marked, near the bottom.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.3769, y: 0.7848, w: 0.2461, h: 0.1061 }
