formatVersion: 1
title: Make the ringer louder
organisation: samsung
platform: android
section: Seeing and hearing
sortOrder: 31
icon: volume-high-outline
targetApp: android-settings
minutes: 3
summary: Hear your phone when somebody rings.
helpText: Ask someone you trust to turn the ringer up with you, then ring you as a test. Your mobile network’s shop can also help. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone. These steps are not for other makes
completionText: Ask someone to ring you as a test. If there is still no sound, follow the guide “Turn off silent mode”.
keywords:
  - ringer
  - louder
  - volume
  - ringtone
  - cannot hear
  - missed calls
  - too quiet
  - hard of hearing
exampleQueries:
  - Samsung ringtone volume
  - My Galaxy has a very quiet ring
  - I miss calls when I am upstairs because the ring is so low
  - My wife hears my mobile ring before I do
  - raise the ring level
  - Somebody has turned my ringer down
  - I am waiting for the hospital to phone and must not miss the ring
  - It rings but only very gently
  - Can I have a louder ring for calls
  - The ring is not loud enough to wake me
  - I am a bit deaf and miss it ringing
  - More noise when someone telephones
  - I can’t hear it from the next room
  - I want it to ring good and loud
counterexampleQueries:
  - the caller’s voice is too quiet during a call
  - turn up the sound on a video
  - I have ringing in my ears
  - my doorbell is too quiet
  - Turn down the beeps when I type
  - How do I turn the ringer down
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Slide a finger up your home screen to see all your apps. Tap “Settings”.
    altText: Put a finger in the middle of the home screen and slide it upwards. Slide sideways for more apps. Look for a white cog on a blue-grey square.
    imageAlt: The Samsung Apps screen. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.2596, w: 0.2384, h: 0.1198 }
  - text: Tap “Sounds and vibration”.
    altText: It is near the top of the list, beside a small loudspeaker picture. Touch that row once. Nothing changes yet.
    imageAlt: The Settings list. The row “Sounds and vibration” is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.4737, w: 0.9487, h: 0.0891 }
  - text: Tap “Volume”. Leave the “Ringtone” row, which only chooses the tune.
    altText: Volume means how loud it is. Slide the page upwards if you cannot see that row. At the top, “Sound” must be chosen for the phone to ring aloud.
    imageAlt: The Sounds and vibration page. The row “Volume” is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.5148, w: 0.9487, h: 0.0781 }
  - text: Find the ringtone slider. Drag its round handle to the right to make it louder.
    altText: Each kind of sound has its own line, and the ringtone is for calls. Keep your finger on the glass as you move the handle. The phone may ring so that you can hear it.
    imageAlt: The Volume page, with four sliders. The ringtone slider is marked, at the top.
    branch: { label: It will not go louder, guide: samsung-check-silent-mode }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.1208, w: 0.9487, h: 0.1166 }
