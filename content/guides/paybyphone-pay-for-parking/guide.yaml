formatVersion: 1
title: Pay for parking
organisation: paybyphone
platform: any
minutes: 5
summary: Pay for a parking space without coins.
prerequisites:
  - The PayByPhone app, with your car and a way to pay saved in it
  - A parking sign that says PayByPhone
  - The location number on that sign
completionText: You have paid when the app shows your parking and its end time. For more time, tap “Extend” before it runs out. Check the sign for the longest stay allowed.
keywords:
  - parking
  - car park
  - pay and display
  - parking meter
  - parking app
  - location number
  - ticket machine
  - no coins
  - park the car
  - extend parking
  - parking bay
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
  - extend parking session
  - car park payment
  - How do I pay for parking with my phone
  - How does the PayByPhone app work
  - Can I pay for the car park without cash
  - Where do I enter the parking location code
  - How do I top up my parking
  - Can I pay for street parking by card
  - How do I buy an hour’s parking
  - I have parked and the meter is out of order
  - The car park has gone app only
  - I am in the multi-storey and there is nowhere to put money
  - My parking runs out soon and I want to stay longer
  - There is a number on the sign by the parking bay
  - I used to put coins in and get a ticket for the windscreen
  - I have found a space but don’t know how to pay
  - The council car park wants me to pay on my mobile
  - I need to leave the car at the station and pay for the day
  - The warden said to use the parking app
  - I have come out with no cash for the parking machine
  - These new parking machines baffle me
  - I want to pay the parking fee before I walk off
sourceReferences:
  - https://support.paybyphone.co.uk/hc/en-gb/articles/360010471757-Creating-and-Extending-a-Parking-Session-on-the-iOS-App
  - https://support.paybyphone.co.uk/hc/en-gb/articles/360010472877-Creating-and-Extending-a-Parking-Session-on-the-Android-App
steps:
  - text: Go to your home screen and tap “PayByPhone”.
    altText: Park safely first. Leave Tapalong for a moment and look for the name under the small pictures of your apps. Touch it once, then come back here.
    imageAlt: A phone home screen full of apps. The “PayByPhone” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.459, w: 0.2384, h: 0.1198 }
  - text: Type the location number from the parking sign.
    altText: Each car park has its own number, printed on a sign or machine nearby. Touch the box and copy it. Check that the place shown is where you are.
    imageAlt: The PayByPhone app with number keys showing. The box for the location number is marked, at the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0568 }
  - text: Choose the car that you have parked.
    altText: Check the number plate carefully, as a wrong one could mean a fine. On Android, touch the car shown to open a list. Then touch yours.
    imageAlt: A list of saved cars. The first one is marked as an example.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2679, w: 0.9384, h: 0.0879 }
  - text: Enter how long you will stay. Then tap “Continue” or “Next” in PayByPhone.
    altText: Allow time to walk back to the car. The button says “Continue” on an iPhone and “Next” on Android. You will see the cost before you pay.
    imageAlt: Boxes for the length of your stay. They are marked with the “Continue” button.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2679, w: 0.9384, h: 0.177 }
  - text: Check the cost and your card, as this will take your money. Then tap “Pay & Park”.
    altText: Make sure the place, car and end time are right. To use another card, touch the one shown near the bottom. Then touch the pay button once.
    imageAlt: A parking summary with an example cost. The “Pay & Park” button is marked, at the bottom.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.9004, w: 0.9384, h: 0.0687 }
  - text: Type your card’s security code in PayByPhone, if it asks.
    altText: The code is usually three numbers on the back of your card. Your phone may check your face or fingerprint instead. Never type the code in Tapalong.
    imageAlt: An example payment check. The box for the card’s security code is marked.
    passwordWarning: true
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3339, w: 0.9384, h: 0.0964 }
  - text: Check that your parking has started. Note the time that it ends.
    altText: The app shows your car and how long you have. Wait until you see this before you walk away. “Extend” lets you buy more time later.
    imageAlt: The app shows that parking has started, with its end time and an “Extend” button.
    image: step-7.webp
    imageKind: illustration
