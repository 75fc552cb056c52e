formatVersion: 1
title: Block a nuisance caller
organisation: samsung
platform: android
section: Calls
sortOrder: 14
icon: ban-outline
targetApp: samsung-phone
minutes: 4
summary: Stop a number from ringing your phone again.
warningText: Do not ring the number back. If you gave a caller money or bank details, ring 159 now to reach your bank.
helpText: Ask your mobile network for help with nuisance calls. If a caller asked for money or bank details, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - A Samsung phone. These steps are not for other makes
  - A recent call from the number that you want to block
completionText: That number can no longer make your phone ring. It may still show in “Recents”, or leave a voicemail. If a caller asks about your bank, hang up and ring 159.
keywords:
  - block number
  - nuisance calls
  - cold caller
  - unwanted calls
  - scam call
  - keeps ringing
  - bar a number
  - spam calls
exampleQueries:
  - Block a caller on my Samsung
  - Stop junk calls on my Galaxy
  - Put a number on the blocked list
  - Survey people keep phoning me
  - I never want to hear from that caller again
  - Someone wakes me by ringing in the night and I want them stopped
  - A robot keeps ringing about my broadband
  - Shut out a number that is harassing me
  - I am sick of calls about a washing machine warranty
  - Ban a phone number
  - Stop this number getting through
  - The same firm rings every teatime
  - stop a number from ringing me
counterexampleQueries:
  - my card has been blocked
  - hide my number when I ring someone
  - stop adverts popping up
  - find out who owns a phone number
  - Stop salesmen knocking at the door
  - Register with the Telephone Preference Service
  - Stop the marketing texts from a shop
sourceReferences:
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
steps:
  - text: Go to your home screen and tap “Phone”, the green square with a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: A Samsung home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8317, w: 0.2384, h: 0.0924 }
  - text: Tap “Recents” at the bottom, in the middle.
    altText: It is the second of three words along the bottom edge. It opens the list of people who have rung you. Opening the list does not ring anyone.
    imageAlt: The Phone app. “Recents” is marked, in the middle of the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3592, y: 0.8691, w: 0.2568, h: 0.0644 }
  - text: Tap the nuisance number once.
    altText: Use the time of the call to find the right row. Touch it lightly, without sliding your finger. A few small buttons then appear.
    imageAlt: A list of recent calls. The top number is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1735, w: 0.9384, h: 0.0781 }
  - text: Do not tap the telephone, which rings the caller. Tap “Call history”, which may be a small picture without words.
    altText: You want the button that shows more about this caller, perhaps a clock or a letter i. It opens a page listing their calls. If you ring them by mistake, touch the red button.
    imageAlt: Small buttons under the number. “Call history” is marked, on the right.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.6529, y: 0.2778, w: 0.2854, h: 0.1095 }
  - text: Tap “Block”. It may be a small picture without words, or inside a menu.
    altText: It may look like a circle with a line through it. If there is none, touch the three dots to see more choices. You can undo this later.
    imageAlt: The calls from one number. “Block” is marked, in the bar along the bottom.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.7205, y: 0.8611, w: 0.1846, h: 0.0724 }
  - text: Your phone asks if you are sure. Check the number, then tap the button that agrees to block it.
    altText: The words may differ from the picture. To undo it later, touch the three dots in the Phone app. Then choose “Settings” and “Block numbers”.
    imageAlt: An example question about blocking the number. The button that agrees is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.7574, y: 0.8573, w: 0.186, h: 0.055 }
