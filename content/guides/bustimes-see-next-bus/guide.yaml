formatVersion: 1
title: See when the next bus is due
organisation: local-buses
section: Bus times
sortOrder: 10
icon: bus-outline
platform: any
minutes: 4
summary: Look up the buses from your stop on bustimes.org.
helpText: Read the timetable at the stop, or ring the bus company. Its number is usually on the timetable.
prerequisites:
  - A postcode near the bus stop
completionText: Get to the stop a few minutes early. This website is not run by the bus company, so ring them if the journey is important.
keywords:
  - bus times
  - next bus
  - timetable
  - bus stop
  - live buses
  - bus due
  - bustimes
exampleQueries:
  - When is the next bus into town
  - bus times
  - They have taken the timetable down at the stop
  - local bus timetable
  - I am standing at the stop wondering when a bus is due
  - Is my bus running late
  - Have I missed the bus
  - live bus times
  - What time does the number 12 come
  - How long until the next bus
  - I don’t want to wait in the cold for the bus
  - Which buses stop at the end of my road
  - The bus hasn’t turned up
  - The print on the bus stop is too small to read
  - When should I leave the house for the bus
  - bus departures from my stop
  - The display in the shelter is broken
  - Is there another bus this evening
  - Where has the 36 got to
  - track my bus
  - Are the buses on time today
  - They have changed the times of our bus
  - next bus
  - What time is the bus from outside the post office
  - How many minutes will the bus be
  - Is the ten past still running
  - I have been waiting twenty minutes for a bus
  - bustimes.org
  - When does the village bus go
  - Check buses from the High Street
  - Do I have time for a cup of tea before the bus
  - My paper bus timetable is out of date
  - real time bus information
  - Is there a bus soon
  - What does expected mean on the bus times
  - When is the bus back from the shops
  - What time is the last bus
  - Are buses running on a bank holiday
  - How often do the buses run
  - When does the number 7 come
  - First bus in the morning
  - Is the bus late
  - When is the next number 9 due
  - What time does the 36 leave our stop
  - How long must I wait at the stop
  - When does the last bus home go
  - What time is the 159 bus
  - What time is the bus
counterexampleQueries:
  - When is the next train
  - Get a pensioner’s bus pass
  - I left my shopping on the bus
  - Book a seat on a coach
  - When is my next bin day
  - Complain to the bus company
  - Pay my bus fare by phone
  - Order a taxi
  - When is my parcel due
  - Book dial-a-ride
  - Report a broken bus shelter
  - What time is the ferry
  - What time does the film start
sourceReferences:
  - https://bustimes.org/
  - https://github.com/jclgoodwin/bustimes.org/tree/faf8b2819/busstops/templates
steps:
  - text: Open the website and type a postcode near your stop. Then tap “Search”.
    altText: Touch “Open the website” here in Tapalong to reach bustimes.org. Touch the box to bring up the keyboard. It is free, so ignore any adverts.
    imageAlt: The bustimes.org home page. The search box and the “Search” button are marked.
    linkUrl: https://bustimes.org/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1739 }
  - text: Tap the name of your area, under the heading that starts “Places near”.
    altText: The underlined names are villages or parts of town close to that postcode. If you pick the wrong one, go back and try another.
    imageAlt: Search results listing nearby places. The first example place is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.314, w: 0.1977, h: 0.036 }
  - text: Tap your bus stop, under the heading that starts “Stops in”.
    altText: Slide the page up to find the list. A name can appear twice, once for each side of the road.
    imageAlt: A list of example bus stops. The first is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.314, w: 0.7189, h: 0.036 }
  - text: Check that the places under “To” are the way you want to go. If not, go back and choose the stop across the road.
    altText: Each line is one bus, starting with its number. “To” is where that bus ends its journey, which may be beyond your own stop.
    imageAlt: A table of example buses from one stop is marked. Its second column is headed “To”.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.9384, h: 0.2589 }
  - text: Read your bus’s time under “Expected”. If there is none, use the time under “Scheduled”.
    altText: “Scheduled” is the timetable. “Expected” allows for delays, but not every bus has it. The next bus is at the top, and our times are made up.
    imageAlt: A table of example buses is marked. Each has a number, a destination and its times.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3125, w: 0.9384, h: 0.2589 }
