formatVersion: 1
title: Make the ringer louder
organisation: iphone
platform: ios
section: Seeing and hearing
sortOrder: 31
icon: volume-high-outline
targetApp: iphone-settings
minutes: 3
summary: Hear your phone when somebody rings.
helpText: Ask someone you trust to turn the ringer up with you, then ring you as a test. Your mobile network’s shop can also help. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone. These steps are not for Android phones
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
  - I can’t hear my phone ring
  - I keep missing calls
  - My iPhone has gone quiet
  - How do I turn the ring up
  - My family say I never answer
  - I am a bit deaf and need it louder
  - I don’t hear it from the kitchen
  - The ringing is too soft
  - ringer volume
  - louder ringtone
  - ring too quiet
  - increase ring volume
  - How do I make my iPhone ring louder
  - Where is the ringtone volume setting
  - Can I turn the ringer up to maximum
  - Why can’t I hear incoming calls
  - I see missed calls but never heard it ring
  - The ring is so faint I can’t hear it in my bag
  - Without my hearing aids I don’t hear the phone go
  - I must have knocked the volume down with the side buttons
  - I can’t hear the ringtone over the television
  - My hearing is poor and I want a good loud ring
  - People get the answerphone because I don’t hear them ringing
  - It used to ring loudly and now it is barely a whisper
  - The ringer keeps getting quieter by itself
  - The bell is set too low for me to hear
counterexampleQueries:
  - choose a different ringtone tune
  - people cannot hear me when I speak
  - connect my hearing aids to the phone
  - make it ring for longer before voicemail
  - Make the ringer quieter
  - Turn the ringing down
sourceReferences:
  - https://arekore.app/en/tips/ios/fix-iphone-ringtone-not-ringing
  - https://everydaytech.org/devices-hardware/device-settings-management/how-to-adjust-sound-on-iphone
steps:
  - text: Go to your home screen and tap “Settings”.
    altText: The home screen is where all your apps are. Slide a finger up from the bottom edge, or press the round Home button. Then touch the grey square with a cog on it.
    imageAlt: An iPhone home screen full of apps. The grey “Settings” icon with a cog is marked.
    branch: { label: I can’t find it, guide: iphone-find-app }
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.3321, w: 0.2384, h: 0.1198 }
  - text: Tap “Sounds & Haptics”.
    altText: Slide the list up until you see a small loudspeaker picture. Touch that row once. Haptics just means the buzzing that you can feel.
    imageAlt: The Settings list. The row “Sounds & Haptics” is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.811, w: 0.9384, h: 0.0663 }
  - text: Drag the slider’s round handle to the right to make it louder.
    altText: Rest your finger on the white circle and keep it on the glass. Move it towards the loudspeaker with curved lines. The phone may ring so that you can hear it.
    imageAlt: The sound settings. A slider with a loudspeaker at each end is marked.
    branch: { label: It will not go louder, guide: iphone-check-silent-mode }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.183, w: 0.9384, h: 0.09 }
  - text: If the “Change with Buttons” switch is on and green, tap it. It should then be off and grey, so the side buttons cannot lower the ringer.
    altText: It is easy to squeeze the side buttons by accident. The switch is off when its white circle is on the left, so leave it if it is there already. You can turn it back on later.
    imageAlt: The sound settings. The “Change with Buttons” row is marked, with its switch still on.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2849, w: 0.9384, h: 0.0663 }
