formatVersion: 1
title: Add a car to PayByPhone
organisation: paybyphone
section: Parking
sortOrder: 11
icon: car-outline
platform: any
targetApp: paybyphone
minutes: 3
summary: Save a number plate, ready for when you park.
warningText: Check every letter and number of the plate. If you pay for the wrong one, you may be fined.
helpText: Ring the number printed on the parking sign, and give your number plate when you pay.
prerequisites:
  - The PayByPhone app, with an account
  - The car’s number plate
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: Your car is saved if it shows in the list. This has not paid for any parking. When you pay, check which car is chosen, as the app usually offers the last one used.
keywords:
  - add car
  - add vehicle
  - new car
  - number plate
  - registration
  - parking app
  - change car
exampleQueries:
  - add a car to the parking app
  - I have a new car and the parking app still shows the old one
  - add vehicle
  - How do I put my number plate into PayByPhone
  - I am in a courtesy car today and need to pay to park it
  - My car isn’t on the list when I pay for parking
  - change registration on parking app
  - We have come in my wife’s car and the app only knows mine
  - Can I have two cars on PayByPhone
  - Save my reg for parking
  - The parking app has the wrong number plate
  - I’ve got a hire car and need it on the app
  - Register my car with pay by phone
  - Where is vehicle management
  - update my car details for parking
  - I mistyped my registration in the parking app
  - Put my daughter’s car on my parking account
  - second vehicle for parking
  - The app says I have no vehicles
  - I have changed my car so what do I do about PayByPhone
  - Enter a different reg before I park
  - My Motability car has been swapped and the parking app needs telling
  - new number plate for the car park app
  - Set my car up in the parking app
  - I borrowed my son’s van and need to add it
  - How many cars can I keep on my parking account
  - I have private plates now and the parking app has the old ones
  - Add the camper to PayByPhone
  - It keeps offering the car I sold
  - Link another car to my parking
  - Where do I type my car’s registration for parking
  - I want my friend’s car on there so I can pay for her space
  - Tell the parking app which car I drive
  - PayByPhone new vehicle
  - Store my licence plate in the app
  - I don’t want a fine for having the old reg on the app
counterexampleQueries:
  - Add a driver to my car insurance
  - Register a new car with the DVLA
  - Buy a personalised number plate
  - Add a new bank card to the parking app
  - Connect my phone to the car
  - Is my new car taxed
  - Add a contact to my phone
  - Sell my car
  - Close my parking account
  - Appeal a fine for the wrong registration
  - Change the car on my resident’s permit
  - Remove my old car from PayByPhone
  - Hire a car on holiday
  - Lease or buy a car
  - My car will not start
sourceReferences:
  - https://support.paybyphone.com/hc/en-001/articles/13527272044177-Vehicle-Management
steps:
  - text: Open PayByPhone and tap “Account” at the bottom.
    altText: A row of small pictures runs along the bottom of PayByPhone’s first screen. If you were part way through paying, go back until you see it.
    imageAlt: The PayByPhone home screen. “Account” is marked, in the menu at the bottom.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.6423, y: 0.8991, w: 0.1846, h: 0.0724 }
  - text: Tap “Vehicle Management”.
    altText: These words mean your list of cars. Touch them once to open it. Nothing is changed yet.
    imageAlt: The Account screen. “Vehicle Management” is marked in its list.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4363, w: 0.9384, h: 0.0734 }
  - text: Tap “Add Vehicle”. If your list is full, remove an old car first.
    altText: Any cars that you have saved are listed here. Adding one does not remove the others. An account can only hold a few.
    imageAlt: A list with one saved car. The “Add Vehicle” button below it is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2396, w: 0.9384, h: 0.0687 }
  - text: Type the car’s number plate. Then tap the button that saves it.
    altText: Touch the box to bring up the keyboard. Take care with the letter O and the number 0, and with I and 1. Our picture is only an example.
    imageAlt: An example form for a car. The number plate box and the button that saves it are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.2853 }
  - text: Find your car in the list. Check that it matches your number plate exactly.
    altText: Compare them one letter at a time. If there is a mistake, add the car again with the right plate.
    imageAlt: A list with two saved cars. The new one is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1398, w: 0.9384, h: 0.0879 }
