formatVersion: 1
title: Pay for parking
organisation: paybyphone
section: Parking
sortOrder: 10
icon: card-outline
platform: any
targetApp: paybyphone
minutes: 5
summary: Pay for a parking space without coins.
warningText: Do not scan a QR code on the sign or machine. Scammers stick on fake ones. Open the PayByPhone app yourself.
helpText: Ring the number printed on the parking sign, and pay by phone. If you cannot pay, park somewhere else, or you may be fined.
prerequisites:
  - The PayByPhone app, with your car and a way to pay saved in it
  - A parking sign that says PayByPhone
  - The location number on that sign
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
  - paybyphone-add-vehicle
completionText: You have paid when the app shows your parking and its end time. For more time, tap “Extend” before it runs out. Check the sign for the longest stay allowed.
keywords:
  - parking
  - car park
  - pay and display
  - parking meter
  - parking app
  - location number
  - ticket machine
  - pay by phone
exampleQueries:
  - The car park machine doesn’t take coins
  - The sign says I have to pay by phone
  - How do I pay to park
  - I have no change for the meter
  - There is no ticket machine here
  - What is the location number for
  - I need two hours in the hospital car park
  - I don’t want to get a parking fine
  - Can I add more time to my parking
  - They have taken away the pay and display
  - pay for parking
  - PayByPhone
  - parking app
  - cashless parking
  - car park payment
  - How do I pay for parking with my phone
  - How does the PayByPhone app work
  - Can I pay for the car park without cash
  - Where do I enter the parking location code
  - Can I pay for street parking by card
  - How do I buy an hour’s parking
  - I have parked and the meter is out of order
  - The car park has gone app only
  - I am in the multi-storey and there is nowhere to put money
  - There is a number on the sign by the parking bay
  - I used to put coins in and get a ticket for the windscreen
  - I have found a space but don’t know how to pay
  - The council car park wants me to pay on my mobile
  - I need to leave the car at the station and pay for the day
  - The warden said to use the parking app
  - I have come out with no cash for the parking machine
  - These new parking machines baffle me
  - I want to pay the parking fee before I walk off
  - How do I start a parking session
  - The machine at the seafront only says to download something
  - I need to pay for a bay on the High Street
  - I have no coins for the parking meter
  - Buy a car park ticket with my phone
  - You can only pay to leave the car by telephone now
  - The machine takes no coins and the sign gives a location code
  - Pay for station parking
  - Pay for two hours of parking
  - Start parking for the first time
counterexampleQueries:
  - Pay a parking fine from the council
  - Appeal a parking charge notice
  - Get a disabled parking badge
  - Apply for a resident’s permit
  - Where did I leave my car
  - Pay my phone bill
  - Pay in shops with my phone
  - Pay the Dartford Crossing
  - Book airport parking
  - Get a refund for parking
  - I was given a parking ticket by a warden
  - Find a charger for an electric car
  - Find cheap petrol
  - I forget where I parked
  - Pay the penalty ticket left on my windscreen
  - A walk in the park
  - Where is the park and ride
sourceReferences:
  - https://support.paybyphone.co.uk/hc/en-gb/articles/360010471757-Creating-and-Extending-a-Parking-Session-on-the-iOS-App
  - https://support.paybyphone.co.uk/hc/en-gb/articles/360010472877-Creating-and-Extending-a-Parking-Session-on-the-Android-App
steps:
  - text: Park safely, then open “PayByPhone”.
    altText: Look for the name under the small pictures of your apps, and touch it once. Do not use your camera on a square code on the sign.
    imageAlt: A phone home screen full of apps. The “PayByPhone” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.459, w: 0.2384, h: 0.1198 }
  - text: Type the location number from the parking sign. Check that the place shown is where you have parked.
    altText: Each car park has its own number, printed on a sign or machine nearby. Touch the box and copy it. Paying for the wrong place could mean a fine.
    imageAlt: The PayByPhone app with a location number typed in. The box and the car park’s name under it are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.1566 }
  - text: Choose the car that you have parked. Check its number plate, as a wrong one could mean a fine.
    altText: The app usually offers the car that you used last. On Android, touch the car shown to open a list. Then touch yours.
    imageAlt: A list of saved cars. The first one is marked as an example.
    branch: { label: My car isn’t listed, guide: paybyphone-add-vehicle }
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2679, w: 0.9384, h: 0.0879 }
  - text: Enter how long you will stay. Then tap “Continue” or “Next” in PayByPhone.
    altText: Allow time to walk back to the car. The button says “Continue” on an iPhone and “Next” on Android. You will see the cost before you pay.
    imageAlt: Boxes for the length of your stay. They are marked with the “Continue” button.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2679, w: 0.9384, h: 0.177 }
  - text: Check the place, number plate and end time.
    altText: This is your last chance to change them. If one is wrong, go back in PayByPhone and correct it. Nothing has been paid yet.
    imageAlt: A parking summary. The example car park, number plate and end time are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2958 }
  - text: Check the cost, and which card will pay.
    altText: Both are near the bottom of the screen. To use another card, touch the one shown. Go by the cost in PayByPhone, as ours is made up.
    imageAlt: A parking summary. The example cost and the payment method are marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6923, w: 0.9384, h: 0.1962 }
  - text: Tap “Pay & Park”. This will take your money.
    altText: It is the button at the very bottom. Touch it only once, and wait.
    imageAlt: A parking summary with an example cost. The “Pay & Park” button is marked, at the bottom.
    passwordWarning: true
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9004, w: 0.9384, h: 0.0687 }
  - text: Type your card’s security code in PayByPhone.
    altText: The code is usually three numbers on the back of your card. Your phone may check your face or fingerprint instead. Never type the code in Tapalong.
    imageAlt: An example payment check. The box for the card’s security code is marked.
    passwordWarning: true
    branch: { label: I wasn’t asked this, stepIndex: 9 }
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3339, w: 0.9384, h: 0.0964 }
  - text: Check that your parking has started before you leave the car. Note the time that it ends.
    altText: The app shows your car and how long you have. If it does not, you may not have paid. “Extend” lets you buy more time later.
    imageAlt: An example message saying that parking has started is marked, with its end time. An “Extend” button is below.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.2612, y: 0.2701, w: 0.4775, h: 0.0808 }
