formatVersion: 1
title: Block a nuisance caller
organisation: android-phones
platform: android
section: Calls
sortOrder: 14
icon: ban-outline
targetApp: android-phone
minutes: 4
summary: Stop a number from ringing your phone again.
warningText: Do not ring the number back. If you gave a caller money or bank details, ring 159 now to reach your bank.
helpText: Ask your mobile network for help with nuisance calls. If a caller asked for money or bank details, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - An Android phone. Samsung phones have their own guide
  - A recent call from the number that you want to block
completionText: That number can no longer ring you. Nuisance callers may try other numbers, which you can block too. If a caller asks about your bank, hang up and ring 159.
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
  - Block a number on Android
  - Bar a caller on my Motorola
  - A woman rings every teatime about solar panels
  - How do I stop that number getting through
  - I dread the phone going because it is always the same pest
  - Report a number as spam and block it
  - They ring about my boiler cover three times a day
  - My ex will not stop phoning me
  - Can the phone refuse calls from one number
  - A charity keeps ringing for donations and I want it to stop
  - Salesmen phone me all day long
  - Put an end to calls about loft insulation
  - Stop sales calls about double glazing
  - stop scam phone calls
counterexampleQueries:
  - block my bank card
  - stop nuisance calls on my landline
  - block someone on WhatsApp
  - my SIM is blocked and wants a PUK code
  - See my list of blocked numbers
  - Stop charity letters coming in the post
  - I barred my sister by accident and she can’t get through
sourceReferences:
  - https://manuallib.ru/manual/smartfon_motorola_edge_50_pro_2_7_mb/page/161
steps:
  - text: Go to your home screen and tap “Phone”, the picture of a telephone.
    altText: It is the app you use to make calls, often in the bottom row with no name under it. Touch it once. Opening it does not ring anyone.
    imageAlt: An Android home screen. The “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8009, w: 0.2384, h: 0.0924 }
  - text: Tap the button for recent calls, unless they are already showing.
    altText: You want the page that shows who rang, and when. Its button differs between phones, so try each one in the bar along the edge. Keep away from names and numbers, which may start a call.
    imageAlt: The Phone app. An example button for recent calls, with a clock, is marked in the bottom bar.
    branch: { label: My phone is a Samsung, guide: samsung-block-caller }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0935, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Keep away from the telephone picture, which rings the caller. Press and hold the nuisance number until a menu appears.
    altText: Use the time of the call to find the right row. Rest your finger on the number and count to two. If you ring it by mistake, touch the red button.
    imageAlt: A list of recent calls. The top number is marked, but not the telephone beside it.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.2051, y: 0.154, w: 0.6256, h: 0.0595 }
  - text: Tap “Block/report spam”.
    altText: It is in the menu that has just appeared, and the words may differ a little. If the menu has gone, hold the number again. Spam means unwanted calls.
    imageAlt: A small menu over the list of calls. “Block/report spam” is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.441, y: 0.1777, w: 0.5333, h: 0.0853 }
  - text: Check that it is the right number, then tap “Block”. The ticked box also reports the number to Google.
    altText: If this is someone you know, touch the box first to remove the tick. They will still be blocked. You can unblock a number later.
    imageAlt: A question about blocking the number, with a ticked box. “Block” is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.6805, y: 0.4841, w: 0.186, h: 0.055 }
