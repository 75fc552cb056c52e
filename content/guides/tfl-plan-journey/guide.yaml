formatVersion: 1
title: Plan a journey with less walking
organisation: transport-for-london
section: Journeys
sortOrder: 10
icon: subway-outline
platform: any
minutes: 7
summary: Find an easier way across London by Tube, bus or train.
warningText: A route with less walking can still have stairs. If you use a wheelchair or cannot manage steps, ring 0343 222 1234.
helpText: Ring Transport for London on 0343 222 1234, or ask staff at a station. Tell them if you need a route with no steps.
helpPhoneNumber: '0343 222 1234'
prerequisites:
  - A journey in London. Elsewhere, use our Google Maps guide
  - Where you will start, and where you are going
completionText: You now have a route with less walking, but it may still have stairs. Write down each line and stop. Check again before you set off, as services can change.
keywords:
  - London
  - Tube
  - Underground
  - TfL
  - journey planner
  - least walking
  - Overground
  - London bus
exampleQueries:
  - How do I get across London
  - Which Tube do I take from Euston to Waterloo
  - I can’t walk far and need to get round London
  - Are there stairs at the Underground station
  - I am going to a show in the West End and need the route
  - What line is Victoria on
  - I need to get to a London hospital
  - Is there a lift where I change trains on the Tube
  - Which London bus goes to Trafalgar Square
  - Easiest way to King’s Cross with a bad hip
  - TfL journey planner
  - Tube route
  - London Underground directions
  - Transport for London
  - least walking route
  - How do I plan a journey in London
  - What is the best way from Paddington to Heathrow
  - Which Tube stations on my route have lifts
  - How can I travel across London with less walking
  - Which Underground line goes to Westminster
  - Can I get to Greenwich on the DLR or Overground
  - I use a walking stick and need an easy way through London
  - My train gets in at St Pancras and I have to cross London
  - We are visiting London and want to get to the museums
  - I can’t make head or tail of the Tube map
  - I don’t know where to change for the Piccadilly or Jubilee line
  - I have a heavy suitcase and want to avoid stairs on the Underground
  - I want the shortest walk between Charing Cross and Oxford Street
  - I haven’t been on the Tube for years and need a route
  - I wonder if the Elizabeth line is easier than the Central or Northern
  - My legs are bad so I want a London journey without long walks
  - I would rather go by bus from London Bridge to Kew
  - How do I get from Victoria coach station to Marylebone
  - Way to Wembley by Tube
  - I tire easily and want a gentle route to the Tower of London
  - A step-free route across London
  - Stations with lifts and no stairs
  - Get across London with a walking stick
counterexampleQueries:
  - Top up an Oyster card
  - Pay the ULEZ charge
  - Pay the London congestion charge
  - I left my bag on the Tube
  - Book a hotel in London
  - Book a black cab
  - Watch something on YouTube
  - Driving directions to London
  - Buy theatre tickets
  - Renew my Freedom Pass
  - Find a country walk or a towpath route
sourceReferences:
  - https://github.com/kawaljitgulati/TFL/blob/420238013679f03541883f0a1f3c87932ffc1f7f/TFL/Pages/PlanAJourney.cs
  - https://github.com/kawaljitgulati/TFL/blob/420238013679f03541883f0a1f3c87932ffc1f7f/TFL/Pages/JourneyResults.cs
  - https://blog.tfl.gov.uk/2014/10/13/journey-planner-and-accessibility/
steps:
  - text: Open the website and type your starting place into “From”. Tap the match that appears.
    altText: Touch “Open the website” here in Tapalong to reach tfl.gov.uk. Touch the first box and start typing a station or address. A list drops down for you to pick from.
    imageAlt: The Plan a journey page. The “From” box and the first suggestion under it are marked.
    linkUrl: https://tfl.gov.uk/plan-a-journey
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1817 }
  - text: Type where you are going into “To”. Tap the match that appears.
    altText: This is the second box. After a few letters, a list of places drops down. Touch the right one and it fills the box for you.
    imageAlt: The Plan a journey page. The “To” box and the first suggestion under it are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3729, w: 0.9384, h: 0.1817 }
  - text: Tap “Plan My Journey”.
    altText: The button below the two boxes finds routes that leave now. To travel later, touch “change time” first and pick a day and time.
    imageAlt: Both boxes are filled in. The “Plan My Journey” button below them is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5291, w: 0.9384, h: 0.0687 }
  - text: Tap “Edit preferences”.
    altText: Preferences are your choices about how to travel. The first routes shown may have long walks. This button lets you ask for easier ones.
    imageAlt: The journey results. The “Edit preferences” button is marked, above the routes.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3951, w: 0.9384, h: 0.0687 }
  - text: Choose “Routes with least walking”. Then tap “Update journey”.
    altText: Touch those words so that they are chosen. You may need to slide the page up to find the button. The website then looks for new routes.
    imageAlt: Travel choices. “Routes with least walking” and the “Update journey” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5088, w: 0.9384, h: 0.135 }
  - text: Find a route that suits you. Tap its “View details” button.
    altText: Each route shows when it leaves and arrives. The button opens the full directions. It does not buy a ticket.
    imageAlt: An example route with its times. The “View details” button below it is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5299, w: 0.9384, h: 0.0687 }
  - text: Read each part of the route, and check its small pictures for stairs. If you cannot manage them, try another route.
    altText: The route runs down the page in the order you travel. The pictures stand for “Up stairs”, “Up lift” and “Level walkway”. The website’s may be smaller than ours.
    imageAlt: 'Example directions between two stations. Three symbols are marked: stairs, a lift and a level walkway.'
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.444, w: 0.523, h: 0.0758 }
