formatVersion: 1
title: Add more parking time
organisation: ringgo
section: Parking
sortOrder: 10
icon: timer-outline
platform: any
targetApp: ringgo
minutes: 4
summary: Stay longer without walking back to the car.
warningText: Do this before your time runs out, or you may be fined. Open RingGo yourself, never from a QR code on a sign.
helpText: Ring the number printed on the parking sign, or use the chat on RingGo’s help website. If you cannot add time, move your car before it ends.
prerequisites:
  - Parking that you paid for with RingGo, and that has not ended
  - The RingGo app, and your bank card
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You have more time only if RingGo shows a later end time. If it does not, move your car before the first time runs out.
keywords:
  - extend parking
  - more time
  - top up parking
  - stay longer
  - parking session
  - Ring Go
exampleQueries:
  - extend parking session
  - My parking runs out soon and I want to stay longer
  - How do I top up my parking
  - The clinic is running late and my parking is about to end
  - add an hour on RingGo
  - I need more time on the car
  - Can I pay for longer without going back to the car park
  - My ticket expires in ten minutes
  - extend RingGo
  - Lunch has overrun and I only paid for an hour’s parking
  - I didn’t buy enough parking
  - Ring Go more time
  - I have had a text that my parking session is ending
  - Put another two hours on the parking
  - I won’t get back to the car in time
  - How do I feed the meter from my phone
  - Keep my space a bit longer
  - I am still in the waiting room and worried about a parking ticket
  - renew my parking
  - Where is the extend button for parking
  - Make my parking last until five
  - We want to stay at the beach longer than we paid for
  - prolong parking
  - My train is delayed and the station parking will run out
  - It won’t let me extend my stay
  - Increase my parking time
  - I chose one hour by mistake and need three
  - The hairdresser is taking ages and the car is on a meter
  - Buy extra time in the car park
  - ringo add time
  - My parking is nearly up
  - Can I lengthen a parking session
  - When does my RingGo parking finish
  - I need the car to stay there another day
  - Stop my parking expiring
  - Pay for a bit more parking from the cafe
  - Extend my parking session
  - I am held up and need another hour in the car park
  - Extend my stay in the car park
counterexampleQueries:
  - Pay a parking penalty
  - End my parking early and get money back
  - Start parking for the first time
  - My parking has already expired and I have a fine
  - Top up my mobile phone
  - Extend my library books
  - Make my phone ring for longer
  - I have forgotten my RingGo password
  - Extend my overdraft
  - Set up a Ring doorbell
  - Renew my parking permit
  - Top up a pay as you go SIM
  - Top up my gas or electricity meter
  - The time on my phone is wrong by an hour
sourceReferences:
  - https://support.ringgo.co.uk/hc/en-us/articles/16808637321884-How-Do-I-Extend-Parking
  - https://bromley.gov.uk/parking/RingGo-frequently-asked-questions
steps:
  - text: Open RingGo and tap “Active Session”.
    altText: A session is RingGo’s word for one stay in a car park. These words are on its first screen. Touch them once to see what you have paid for.
    imageAlt: The first screen of RingGo. The “Active Session” tab is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4897, y: 0.1398, w: 0.4794, h: 0.0592 }
  - text: Tap the parking that you want to add time to.
    altText: Look for your number plate and the car park’s name. If nothing is listed, your time may have ended. Go back to the car and read the sign.
    imageAlt: A list with one example stay, showing a car park, number plate and end time. It is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.212, w: 0.9384, h: 0.1114 }
  - text: Tap “Extend Session”. If RingGo will not allow it, move your car before your time ends.
    altText: Extend means make longer. Some car parks have a longest stay, or a rule against coming back soon. RingGo cannot add time beyond that.
    imageAlt: The details of one stay. The “Extend Session” button below them is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4474, w: 0.9384, h: 0.0687 }
  - text: Choose how much more time you need. Then tap RingGo’s button to go on.
    altText: Allow time to walk back to the car. Each car park has its own choices, so our picture is only an example.
    imageAlt: An example list of lengths of time. It is marked with the button below it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3174, w: 0.9384, h: 0.2488 }
  - text: Check the cost, and which card will pay.
    altText: Go by the cost in RingGo, as ours is made up. If it is wrong, go back and choose another time. Nothing has been paid yet.
    imageAlt: An example payment screen. The card and the cost are marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2679, w: 0.9384, h: 0.1676 }
  - text: Give your card’s security code if asked, then confirm. This takes your money.
    altText: The code is usually three numbers on the back of your card. Your phone may check your face or fingerprint instead. Touch the pay button once, and wait.
    imageAlt: An example payment screen. The security code box and the pay button are marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4474, w: 0.9384, h: 0.177 }
  - text: Check that RingGo shows your new end time.
    altText: Look under “Active Session” again. If the time has not changed, the extra parking has not been bought.
    imageAlt: The list of active parking. The stay is marked, now with a later end time.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.212, w: 0.9384, h: 0.1114 }
