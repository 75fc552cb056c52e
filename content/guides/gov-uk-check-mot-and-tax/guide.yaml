formatVersion: 1
title: Check a car’s MOT and tax
organisation: gov-uk
section: Driving and passports
sortOrder: 21
icon: car-outline
platform: any
minutes: 3
summary: See when your car’s MOT and road tax run out.
warningText: This check is free, and needs no card details. A text or email with a link to pay your car tax may be a scam.
helpText: Look at your last MOT certificate and your tax reminder letter. The garage that did the MOT can also tell you when it is due.
prerequisites:
  - The registration number from the car’s number plate
completionText: Put both dates on your calendar. This was only a check, so nothing has been renewed. If either has run out, sort it out before you drive.
keywords:
  - MOT
  - car tax
  - road tax
  - DVLA
  - number plate
  - registration
  - tax disc
  - vehicle check
exampleQueries:
  - Is my car taxed
  - I can’t find my MOT certificate
  - There is no tax disc now so how do I know when it runs out
  - Is my car legal to drive
  - I think my road tax might have run out
  - When does the car need its test
  - Look up my number plate with the DVLA
  - Did the garage put my MOT through
  - I never got a reminder about the car
  - MOT check
  - check car tax
  - MOT expiry date
  - DVLA vehicle enquiry
  - vehicle excise duty
  - SORN status
  - How do I check if my car has an MOT
  - When does my car tax expire
  - Is my MOT still valid
  - Can I check tax and MOT with the registration number
  - How long is left on my MOT
  - When do I need to renew my road tax
  - I can’t remember when the car last had its MOT
  - I am worried I am driving without tax
  - I am buying a second-hand car and want to know it is taxed and tested
  - My wife always kept track of the MOT date
  - I taxed the car and want to be sure the DVLA has it
  - The mechanic asked when my MOT runs out
  - The car has been off the road and may be untaxed
  - I have a feeling the MOT is overdue
  - I have the reg but none of the car’s paperwork
  - I don’t want a fine for an out of date MOT
  - I need to know if the road fund licence on the camper is up
  - My motorbike must be due its yearly test
  - Nothing has come from Swansea about the car tax
  - What information does the DVLA hold on this car
  - Find the details of a vehicle from its registration
  - MOT due date
  - Has the tax run out on my car
  - When was the car last tested
  - I have mislaid the certificate from the garage
  - Look up a car’s MOT history
  - Make a vehicle enquiry
  - Is my car legal to be on the road
  - Is my road tax up to date
  - Online checker for car tax
  - See the details held about a car
  - Is my new car taxed
counterexampleQueries:
  - Book the car in for its MOT
  - Pay for my road tax
  - Renew my driving licence
  - Renew my car insurance
  - Tell the DVLA I have sold my car
  - Check my income tax code
  - Replace a lost log book
  - Pay a speeding fine
  - How much is my car worth
  - Pay the congestion charge
  - Make a SORN for a car that is off the road
  - Find a garage for a service
  - Get breakdown cover
  - Book a driving test
  - Change the address on my licence
  - Check the points on my licence
sourceReferences:
  - https://www.gov.uk/check-mot-status
  - https://www.gov.uk/check-vehicle-tax
  - https://github.com/richard-owusu/automation-vehiclefinder-selenium4/tree/7961ef6/src/test
  - https://github.com/ashvin2266/AutomationPractice/tree/9539088/src/test
steps:
  - text: Open the website, then tap “Start now”.
    altText: Touch “Open the website” here in Tapalong to reach gov.uk/check-vehicle-tax. If it asks about cookies, either answer is fine. Slide the page up to find the green button.
    imageAlt: A page about checking a vehicle. The green “Start now” button is marked.
    linkUrl: https://www.gov.uk/check-vehicle-tax
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.339, w: 0.9384, h: 0.0687 }
  - text: Type the car’s registration number. Then tap the website’s button under the box to go on.
    altText: Touch the box and copy the letters and numbers from the number plate. Then touch the website’s green button, not the one here in Tapalong.
    imageAlt: A box with an example registration number. It is marked with the green button under it.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1445 }
  - text: Check the make and colour.
    altText: This makes sure that the website has found the right car. The ones in our picture are made up. There is nothing to touch yet.
    imageAlt: A page asking whether this is the right vehicle. An example make and colour are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1676 }
  - text: Choose yes if it is your car. Then tap the website’s button under the answers to go on.
    altText: Touch the circle that agrees, and a dot fills it. If it is not your car, choose to search again and check your typing.
    imageAlt: Two answers below a car’s make and colour. They are marked with the green button under them.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4811, w: 0.9384, h: 0.1919 }
  - text: Read the dates under “Taxed” and “MOT”.
    altText: The date after “Tax due:” is when to tax the car again. The date after “Expires:” is when its MOT ends. “Untaxed” means it has no tax now.
    imageAlt: Two green boxes, “Taxed” and “MOT”, are marked. Each shows an example date.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3 }
