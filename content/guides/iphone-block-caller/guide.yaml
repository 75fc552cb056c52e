formatVersion: 1
title: Block a nuisance caller
organisation: iphone
platform: ios
section: Calls
sortOrder: 14
icon: ban-outline
targetApp: iphone-phone
minutes: 4
summary: Stop a number from ringing your phone again.
warningText: Do not ring the number back. If you gave a caller money or bank details, ring 159 now to reach your bank.
helpText: Ask your mobile network for help with nuisance calls. If a caller asked for money or bank details, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - An iPhone. These steps are not for Android phones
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
  - Someone keeps ringing me
  - How do I stop these sales calls
  - The same number rings every day
  - I am being pestered on the phone
  - A man keeps phoning about my computer
  - I want to bar a number
  - I get calls and nobody speaks
  - I don’t want this person to phone me again
  - Stop scammers ringing my iPhone
  - They keep calling about an accident I never had
  - block a number
  - iPhone block caller
  - stop nuisance calls
  - cold callers
  - scam phone calls
  - block a contact
  - How do I block a phone number on my iPhone
  - Can I stop a particular person calling me
  - What can I do about unwanted calls
  - How do I block the number that just rang
  - How do I get rid of spam callers
  - Can I blacklist a telemarketing number
  - How can I stop automated calls
  - A double glazing firm rings me at all hours
  - I keep getting calls with a recorded voice
  - Somebody rang pretending to be from the bank and I want them blocked
  - I am fed up with people phoning to sell me things
  - A caller claiming to be Amazon won’t leave me alone
  - I am plagued by calls from a foreign number
  - I have asked them to stop ringing but they carry on
  - I am getting abusive calls and they upset me
  - A salesman keeps bothering me about loft insulation
  - Some stranger rings and hangs up
  - I want this caller barred for good
  - The same company phones constantly about insurance
  - I have had enough of these prank calls
counterexampleQueries:
  - unblock a number that I blocked by mistake
  - block junk emails
  - block someone on Facebook
  - report a blocked drain
  - Unblock my friend
  - Unblock a caller
  - Block gambling payments on a card
sourceReferences:
  - https://support.vodafone.co.uk/Account/Security-privacy/1720842652/How-do-I-block-a-number.htm
  - https://ui-transitions.com/how-to-block-numbers-on-iphone/
  - https://tidbits.com/2025/11/10/comparing-the-classic-and-unified-views-in-ios-26s-phone-app/
steps:
  - text: Go to your home screen and tap “Phone”, the green square with a telephone.
    altText: It is the app you use to make calls, often in the bottom row. Touch it once. Opening it does not ring anyone.
    imageAlt: An iPhone home screen. The green “Phone” icon is marked, at the bottom left.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.041, y: 0.8649, w: 0.2333, h: 0.0924 }
  - text: Tap “Recents” at the bottom. On newer iPhones it may say “Calls”.
    altText: Look along the bottom edge for a small clock. It opens the list of people who have rung you. Opening the list does not ring anyone.
    imageAlt: The Phone app. “Recents” is marked, in the bar along the bottom.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.2344, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Look beside the number, as a wrong tap rings the caller. If there is an i in a circle, tap only the i. If there is a telephone, tap only the number.
    altText: There are two kinds of list. Where rows end in an i, the i opens the details and the number rings back. Where rows end in a telephone, it is the other way round.
    imageAlt: A list of recent calls. The circled letter i at the right of the top call is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.8564, y: 0.1663, w: 0.0974, h: 0.045 }
  - text: Move down the page and tap “Block this Caller”. The words may differ a little.
    altText: Slide the page upwards until you reach its end. Look for the row about blocking, and touch it once. You can undo this later.
    imageAlt: The caller’s details. “Block this Caller” is marked, at the end of the page.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6572, w: 0.9384, h: 0.0663 }
  - text: Tap “Block Contact”.
    altText: Your iPhone is checking that you meant it. It says contact even for a stranger. Touch those words once to agree.
    imageAlt: A question at the bottom of the screen. “Block Contact” is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8102, w: 0.9384, h: 0.0676 }
  - text: Look for “Unblock this Caller”, but do not tap it. It means the number is blocked.
    altText: The row that you touched has changed its words, so it worked. If you ever blocked the wrong person, that row would let them ring again.
    imageAlt: The caller’s details. The last row is marked, and now says “Unblock this Caller”.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6572, w: 0.9384, h: 0.0663 }
