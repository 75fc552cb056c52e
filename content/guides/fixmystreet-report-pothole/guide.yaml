formatVersion: 1
title: Report a pothole
organisation: fixmystreet
section: Your street
sortOrder: 10
icon: construct-outline
platform: any
minutes: 12
summary: Tell your council about a hole or other fault in the street.
warningText: If someone could be hurt right now, ring your council instead. Reports are public, so leave out private details.
helpText: Ring your council and say where the problem is. Its number is on your Council Tax bill.
prerequisites:
  - The street name or a nearby postcode
  - An email address that you can check
prerequisiteGuides:
  - gmail-read-and-reply
completionText: Your report is sent when you see “Thank you for reporting this issue!” FixMyStreet passes it to your council. Watch your email for a reply.
keywords:
  - pothole
  - road repair
  - pavement
  - street light
  - fly-tipping
  - highways
  - kerb
  - blocked drain
exampleQueries:
  - There is a big hole in our road
  - Who do I tell about a broken pavement
  - I nearly tripped on a loose slab
  - The lamp post outside has gone out
  - Someone has dumped a mattress in the lane
  - Our street needs mending
  - I hit a pothole and want to complain
  - The drain in the road is blocked
  - How do I get the council to fix the road
  - The tarmac is breaking up outside my house
  - report pothole
  - FixMyStreet
  - broken street light
  - report fly-tipping
  - uneven pavement
  - road damage
  - fix my street
  - How do I report a pothole to the council
  - Who is responsible for repairing the road
  - Where do I report a street light that isn’t working
  - Can I report a cracked pavement online
  - Who do I contact about dumped rubbish
  - How do I complain about the state of the roads
  - Our lane is full of potholes and nobody fills them
  - A deep pothole burst my tyre
  - The flagstones are sticking up and someone will trip
  - The street lamp has been flickering and it is dark outside
  - The road floods when it rains because the gully is blocked
  - An old fridge and sofa have been fly-tipped on the verge
  - The kerb is so damaged that my scooter can’t get over it
  - There is a loose manhole cover in the street
  - The road surface is crumbling and needs repair
  - An overgrown hedge is blocking the footpath
  - I want to report graffiti and a smashed bus shelter
  - A road sign has been knocked down and highways should know
  - The holes along our street are getting dangerous
  - The road surface is breaking up outside my house
  - A cyclist will come off in that hole
  - The tarmac needs mending
  - The lamp outside our house has been out for weeks
  - A loose slab on the path will trip somebody up
  - Report rubbish dumped in the lane
  - The street light outside is not working
  - report a blocked drain
counterexampleQueries:
  - Report a missed bin collection
  - My kitchen sink is blocked
  - Report noisy neighbours
  - I can smell gas in the street
  - Report a power cut
  - Claim compensation for a damaged wheel
  - Report a crime
  - My driveway needs resurfacing
  - Are there roadworks on the motorway
  - My council flat needs a repair
  - My neighbour’s hedge is too high
  - Apply to have the kerb dropped for a driveway
  - Ask for a grit bin or a speed limit in our road
  - Close the road for a party
  - Report a barking dog
sourceReferences:
  - https://www.fixmystreet.com/
  - https://github.com/mysociety/fixmystreet/tree/28d51a149f/templates/web/base
steps:
  - text: Open the website and type the street or a nearby postcode. Then tap “Go”.
    altText: Touch “Open the website” here in Tapalong to reach fixmystreet.com. Touch the box and type where the pothole is. A map opens next.
    imageAlt: The FixMyStreet home page. The box for a postcode or street and the “Go” button are marked.
    linkUrl: https://www.fixmystreet.com/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1973 }
  - text: Slide the map until the cross is over the pothole.
    altText: The cross stays still while the map moves under it. Rest a finger on the map and move it slowly. Near enough is fine.
    imageAlt: A street map. The cross in its middle is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.3615, y: 0.4099, w: 0.2769, h: 0.1279 }
  - text: Tap “Start new report here”.
    altText: This button puts a pin on the map where the cross is. Nothing is sent yet, and you can move the pin afterwards.
    imageAlt: A street map with a cross. The “Start new report here” button below it is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8258, w: 0.9384, h: 0.0687 }
  - text: Tap “Continue” on the website. To move the pin first, slide the map and tap “Reposition report here”.
    altText: The pin shows the council where to look. When it is right, touch the website’s “Continue”, not the one here in Tapalong.
    imageAlt: A street map with a pin. The “Continue” button below it is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8258, w: 0.9384, h: 0.0687 }
  - text: Choose the closest match for the problem. Then tap “Continue” on the website.
    altText: Each council has its own list, so look for potholes or roads. Touch the circle beside it. If more questions follow, answer them the same way.
    imageAlt: An example list headed Category. The list and the “Continue” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3056 }
  - text: Read any nearby reports. If yours is not there, tap “Continue – report a new problem” on the website.
    altText: If someone has reported the same pothole, the council already knows. This page only appears when there are reports close by.
    imageAlt: A page headed Already been reported? The button for reporting a new problem is marked.
    branch: { label: I don’t see this, stepIndex: 7 }
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.444, w: 0.9384, h: 0.0687 }
  - text: Add a photo if you have one. Then tap “Continue” on the website.
    altText: You do not need a photo, and never stand in the road for one. To add one, touch “Take or choose existing photo”.
    imageAlt: The Photos page, with a space for a picture. The “Continue” button is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3949, w: 0.9384, h: 0.0687 }
  - text: Fill in “Summarise the problem” and “Explain what’s wrong”. Then tap “Continue” on the website.
    altText: Anyone can read these. Put a few words in the first box, like a headline. In the second, say where the hole is and how big. If the button says “Log in with email”, touch that instead.
    imageAlt: Two boxes with an example report. They are marked with the “Continue” button.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3108 }
  - text: Fill in “Name”. To keep it off the website, make sure that “Show my name publicly” has no tick.
    altText: The council sees your name either way. If the small square has a tick, everyone else can too. Touch the square to take the tick away.
    imageAlt: A form headed Tell us about you. The “Name” box and the empty “Show my name publicly” tick box are marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1628 }
  - text: Fill in “Your email”. Then tap “Submit”.
    altText: You can leave the phone number and password empty. Type the address carefully, as the website sends you a link to finish.
    imageAlt: A form headed Tell us about you. The email box and the “Submit” button are marked, below the name box.
    passwordWarning: true
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5476, w: 0.9384, h: 0.177 }
  - text: Open your email and tap the link in the message from FixMyStreet. This sends your report and makes it public.
    altText: The link proves that the email address is yours. Your report waits until you touch it. If no message comes, look in your junk folder.
    imageAlt: An example email from FixMyStreet. The link in it is marked.
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3635, w: 0.3308, h: 0.036 }
