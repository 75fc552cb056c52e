formatVersion: 1
title: Find train times and fares
organisation: national-rail
section: Journeys
sortOrder: 10
icon: train-outline
platform: any
minutes: 7
summary: See when trains run between two stations, and what they cost.
warningText: Looking up a train does not buy a ticket. The cheapest fares may be for one train only.
helpText: Ask at a station ticket office. They can look up your journey, and book help with getting on and off.
prerequisites:
  - The names of both stations, in England, Scotland or Wales
completionText: Write down the times and any changes. You have not bought a ticket, so get one before you board. Check again on the day, as trains can change.
keywords:
  - train times
  - trains
  - rail
  - timetable
  - fares
  - station
  - railway
  - journey planner
exampleQueries:
  - train times
  - When is the next train to Manchester
  - How much is a train ticket to Edinburgh
  - I want to visit my sister by train
  - rail timetable
  - What time is the last train home
  - Are there trains on Sunday
  - Do I have to change trains to get to Bath
  - National Rail enquiries
  - Is there a direct train to Birmingham
  - plan a train journey
  - How long does the train take to Cardiff
  - The ticket office has closed and I need to know the times
  - What is the cheapest train on Tuesday
  - first train in the morning
  - I need to be in Leeds by noon on the railway
  - What would the fare be with my Senior Railcard
  - They don’t print the rail timetables any more
  - Look up a return to Brighton
  - What time does my grandson’s train get in
  - off-peak train prices
  - Can I get to the airport by rail
  - How often do trains go to Glasgow
  - Which train should I catch for a two o’clock appointment
  - trains from Norwich to London
  - Are the trains running tomorrow
  - I fancy a day out at the coast by train
  - Where do I change for Penzance
  - train fares
  - Find a connection at Crewe
  - What time do I need to be at the station
  - Is there an earlier train
  - Check the railway times for next week
  - I used to ring up for train times
  - How do I get to Newcastle on the train
  - cost of a day return
  - Which platform does it leave from
  - Is the train on time
  - How much is a return to London
  - Departures from my station
  - When does the train get in
  - Is there an early service from my station
  - Look up the rail timetable
  - Train to Truro
  - Getting from Crewe to Carlisle by rail
  - When is the next train
counterexampleQueries:
  - Renew my Senior Railcard
  - Get a refund for a cancelled train
  - I left my coat on the train
  - What time is the bus
  - Find coach times
  - Check flight times
  - Book a wheelchair at the station
  - Reserve a seat on the train
  - Pay for station parking
  - Book the Eurostar
  - Show my train ticket on my phone
  - Buy my rail tickets online
  - Change my train booking
  - Rent a car
  - Book a cruise or a holiday
  - Is there traffic on the motorway
  - Get my money back for a train that ran late
  - Get a refund on a ticket I did not use
  - Ask for a ramp and someone to help me at the station
  - Can I take a dog or a bicycle on the train
  - Is there a rail strike
  - A day out on a steam railway
  - An old film set on a train
sourceReferences:
  - https://www.nationalrail.co.uk/journey-planner/
steps:
  - text: Open the website. If it asks about cookies, tap “Reject All”.
    altText: Touch “Open the website” here in Tapalong to reach nationalrail.co.uk. Cookies let a website remember what you do. It works without them. If nothing is asked, go on.
    imageAlt: A notice about cookies covers the page. The “Reject All” button is marked.
    linkUrl: https://www.nationalrail.co.uk/journey-planner/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8886, w: 0.9384, h: 0.0687 }
  - text: Tap “Plan a Journey”.
    altText: This opens a form with boxes for your two stations. It only looks up trains, and does not buy anything.
    imageAlt: The journey planner page. “Plan a Journey” is marked.
    branch: { label: I already see the form, stepIndex: 3 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4387, w: 0.9384, h: 0.0687 }
  - text: Type your first station into “Departing from”. Tap the match that appears.
    altText: Touch the box and type a few letters. A list of stations drops down. Touch yours, and it fills the box for you.
    imageAlt: The journey form. The “Departing from” box and the first suggestion under it are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1817 }
  - text: Type your last station into “Going to”. Tap the match that appears.
    altText: This is the second box. Some towns have more than one station, so read the whole name before you touch it.
    imageAlt: The journey form. The “Going to” box and the first suggestion under it are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3729, w: 0.9384, h: 0.1817 }
  - text: Choose a single or a return. Then set the day and time that you want to travel.
    altText: Touch the date to pick a day, and do the same for the hour and minutes. The hours may run to 23, so 14 means two in the afternoon.
    imageAlt: The journey form. The kinds of ticket, the date and the time are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3144, w: 0.9384, h: 0.2771 }
  - text: Tap “Add Railcard”, and choose the kind that you have.
    altText: Slide the page up to find it, below the time. A list of Railcards opens. The prices will then include your discount.
    imageAlt: The journey form. “Add Railcard” is marked, below the time.
    branch: { label: I have no Railcard, stepIndex: 7 }
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6034, w: 0.9384, h: 0.0687 }
  - text: Remove any tick beside “Booking.com”. Then tap “Get times and prices”.
    altText: Booking.com is a hotel website, which you do not need. If its small square has a tick, touch it once to empty it. Then touch the button.
    imageAlt: The end of the journey form. The “Booking.com” box, still ticked, and the “Get times and prices” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.684, w: 0.9384, h: 0.135 }
  - text: Read the times and prices. To see more about a train, tap how long it takes.
    altText: Each box is one journey, with when it leaves and arrives. Slide the page up for later trains. Go by the website, as our times and prices are made up.
    imageAlt: A list of example trains with times and prices. The first is marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1595 }
