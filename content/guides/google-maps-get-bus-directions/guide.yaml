formatVersion: 1
title: Get bus directions
organisation: google-maps
section: Journeys
sortOrder: 10
icon: navigate-outline
platform: any
targetApp: google-maps
minutes: 5
summary: Find which bus to catch, from where and when.
helpText: Ring the bus company, or ask a driver. The timetable at the stop usually has the company’s number.
prerequisites:
  - The Google Maps app on your phone
  - The name or address of where you are going
prerequisiteGuides:
  - iphone-install-app
  - android-install-app
completionText: You now know which bus to catch and where to get off. Write down its number and the stop names. Get to the stop a few minutes early.
keywords:
  - directions
  - which bus
  - bus stop
  - route
  - public transport
  - map
  - how to get there
  - nearest
exampleQueries:
  - Where is the nearest supermarket
  - Is there a cafe nearby and how far is it
  - How far is it to the nearest library
  - Can I walk there or is it better by bus
  - Which bus goes to the hospital
  - How do I get to my friend’s house without a car
  - Where is the nearest bus stop
  - What time is the last bus home
  - I don’t know where to get off
  - Do I need to change buses
  - I have to be at the clinic by ten so when should I leave
  - Show me the way by public transport
  - bus route planner
  - Google Maps directions
  - buses near me
  - public transport directions
  - How do I get to the town centre by bus
  - What number bus do I need for the station
  - What time does the first bus leave
  - Is there a direct bus to the retail park
  - How often do the buses run on a Sunday
  - How long does the journey take by bus
  - Where do I catch the bus to the airport
  - I want to visit my cousin and don’t know which bus to take
  - They have changed the bus routes and I am confused
  - I don’t drive now and need to find my way there by bus
  - We fancy a trip to the seaside on the bus
  - I need a bus that gets me to outpatients on time
  - I am in a strange town and need the bus back
  - I want to plan a journey by bus and tram
  - I don’t know if any buses run from our village
  - A taxi is too dear so I need the way by bus
  - I would like the map to show me which stop to use
  - I need directions to the market on public transport
  - I have to get over to Leeds by bus or local train
  - Will a bus take me to the museum
  - Can I reach the garden centre by bus
  - Which direction is the town hall from here
  - Give me directions to the town hall
  - Directions to the museum
  - I need directions
  - Show me the way to the shopping centre
  - What is the best route to the park
  - How do I get to the airport from here
  - Quickest way from my house to the theatre
  - Directions from home to the beach
  - How do I get to this address
  - How long will it take to get to the market by bus
  - How do I get to the garden centre from here
  - Where is the closest library to me
  - Show me the way to the town hall
  - Can I get to Ludlow by bus
  - How would I travel by bus to the cathedral
  - Walking directions to the museum
  - Work out a bus journey from her house to mine
  - Find the location of the nearest cafe
  - Which bus goes into town
  - Give me directions to an address
  - How far away is the crematorium and how do I get there
  - Which buses do I need and where do I change
  - What is the quickest route to the shopping centre
  - Bus to Ripon
  - Is there a bus from Kendal to Keswick
  - What buses will take me there
  - I want directions to a place I have never been
  - Can I take a bus to the seaside
  - How do I get to the post office
  - Is there a pub close to here
  - Get directions on Google Maps
  - Which bus goes to the infirmary
counterexampleQueries:
  - Apply for my bus pass
  - Book a coach to Scotland
  - Book a taxi
  - I lost my purse on the bus
  - Use my phone as a sat nav in the car
  - Buy a bus ticket on my phone
  - Share my location with my son
  - Search Google for a recipe
  - Hire a minibus
  - How much is the bus fare
  - Order an Uber
  - Plan a route for driving
  - Arrange patient transport or a volunteer driver
  - Is there a lunch club or day centre near me
  - Clubs and classes near me
  - Directions for driving to Whitby
  - Object to the bus route being cut
sourceReferences:
  - http://perkinselearning.org/technology/blog/setting-departure-time-google-maps
  - https://www.perkinselearning.org/technology/posts/google-maps-bus-and-train-stations
  - http://www.themobilefanatics.com/2011/07/get-london-underground-directions-using-google-maps-on-your-phone/
steps:
  - text: Open Google Maps.
    altText: Look among your apps for a picture of a map pin, and touch it once. An iPhone has its own maps app too, which looks different.
    imageAlt: A phone home screen full of apps. The maps icon, shaped like a pin, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2641, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Tap the search box at the top. Type where you are going, then tap the right place.
    altText: The long white box lies across the top of the map. Touch it and the keyboard appears. Matching places are listed as you type.
    imageAlt: A street map. The search box across the top is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0639 }
  - text: Tap the button for directions, at the bottom left under the place’s name.
    altText: The name of your place appears below the map, with buttons under it. Touch the first one, which may say “Directions”. It only shows the way.
    imageAlt: A map with a pin on a place. The directions button is marked, at the bottom left.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8886, w: 0.3403, h: 0.0545 }
  - text: Tap the small picture of a bus or train.
    altText: Under your start and end places is a row of ways to travel. Skip the car and the walking person. The bus or train means public transport.
    imageAlt: The directions screen. In the row of ways to travel, public transport is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.2602, y: 0.2156, w: 0.25, h: 0.0592 }
  - text: Tap “Depart at…” to travel later. Pick the day and time, then tap “Done”.
    altText: These words are just below the ways to travel. Without them, the map shows buses that leave now.
    imageAlt: The directions screen. “Depart at…” is marked, on the left above the routes.
    branch: { label: I’m leaving now, stepIndex: 6 }
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2879, w: 0.3614, h: 0.0545 }
  - text: Tap a route that suits you.
    altText: Each row shows a bus number and when you would leave and arrive. Two numbers mean changing buses. For shorter walks, look in “Options”.
    imageAlt: A list of bus routes with times. The first is marked as an example.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3542, w: 0.9384, h: 0.0879 }
  - text: Read where to catch the bus and where to get off.
    altText: The journey is listed in order, so slide it up to see the end. If there is a “Start” button, it can alert you near your stop.
    imageAlt: A route on the map, with its stages listed below. The first stop, the bus and the last stop are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6413, w: 0.9384, h: 0.2472 }
