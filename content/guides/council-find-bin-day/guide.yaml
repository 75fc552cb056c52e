formatVersion: 1
title: Find your bin day
organisation: local-council
section: Your home
sortOrder: 10
icon: trash-outline
platform: any
minutes: 5
summary: See which bin goes out next, and on what day.
helpText: Ring your council, and ask for your collection days. Its number is on your Council Tax bill.
prerequisites:
  - Your postcode and address
completionText: Write the next date for each bin on your calendar. Days can change around bank holidays, so check again then. If you could not find them, ring your council.
keywords:
  - bin day
  - bins
  - rubbish
  - recycling
  - collection
  - bin men
  - refuse
  - garden waste
exampleQueries:
  - When do the bin men come
  - Which bin goes out this week
  - Is it recycling or rubbish tomorrow
  - What day is the dustcart
  - Have the collections changed for Christmas
  - When is the garden waste taken
  - I have just moved and don’t know when to put the rubbish out
  - Is it the green one or the black one
  - My wheelie bin is full so when is it emptied
  - Do the dustmen come on a bank holiday
  - bin collection day
  - recycling dates
  - refuse collection calendar
  - bin schedule
  - garden waste collection
  - bucket day
  - black bag collection
  - When is my next bin collection
  - What day are the bins emptied
  - Which colour bin is it this week
  - When is the recycling collected
  - How often is general waste picked up
  - Where can I find the council’s bin timetable
  - When is the brown bin uplifted
  - I have lost the calendar that says which bin goes out
  - The neighbours have their blue bins out and I am not sure it is the day
  - I can never remember which week is recycling
  - I don’t know whether to put the bins out tonight
  - The food caddy needs emptying and I forget when they collect
  - I have a pile of cardboard and paper waiting for collection
  - The council has changed our bin round
  - I think I missed the bin lorry
  - The grey bin wasn’t emptied so have I got the day wrong
  - I want to know when they take the glass and tins
  - Easter has put the rubbish collections all out
  - My green bin is full of grass cuttings and I need the next date
  - When do the dustmen come after the bank holiday
counterexampleQueries:
  - Order a new wheelie bin
  - My bin has been stolen
  - Book the council to take away an old sofa
  - What time does the tip open
  - Pay for the garden waste service
  - Empty the bin on my phone
  - When is the post collected
  - Report rubbish dumped in the lane
  - I need help getting my bin to the kerb
  - What can I put in the recycling
  - Get a bigger bin
  - My bin lid is broken
  - Hire a skip
  - Have a fridge or mattress collected
  - Book a slot at the recycling centre
  - Get pest control for rats
  - Have needles or clinical waste collected
  - Buy a composter or a water butt from the council
  - Where can I recycle batteries and light bulbs
  - Can foil and plastic trays be recycled
  - Ask for an assisted collection as I can’t manage the bin
  - The bin men missed my bin
  - Get more food waste bags or a new caddy
  - Get rid of old paint
  - Who takes away a sharps bin
  - Have my wheelie bin cleaned
sourceReferences:
  - https://www.gov.uk/rubbish-collection-day
  - https://github.com/alphagov/frontend/tree/f2f17e32f/app/views/local_transaction
  - https://github.com/mysociety/fixmystreet/tree/28d51a149f/templates/web/base/waste
steps:
  - text: Open the website and fill in “Enter a postcode”. Tap the green button under the box to find your council.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. Touch the box and type your home postcode. The button may say “Find your local council”.
    imageAlt: A page about rubbish collection days. The postcode box and the green button under it are marked.
    linkUrl: https://www.gov.uk/rubbish-collection-day
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2064 }
  - text: Choose your address. Then tap “Continue” on the website.
    altText: You only see this when a postcode covers more than one council. You may need to touch a box to open the list.
    imageAlt: A list of example addresses. It is marked with the green “Continue” button.
    branch: { label: It already names my council, stepIndex: 3 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3511, w: 0.9384, h: 0.2488 }
  - text: Tap the green button that starts with “Go to”.
    altText: The button has your council’s name on it and opens their own website. Each council’s pages are different. Our next pictures are examples.
    imageAlt: A page naming an example council. The green button that goes to its website is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3761, w: 0.9384, h: 0.0687 }
  - text: Find your council’s bin page, and type your postcode again. Tap its search button, which may say “Go”.
    altText: Your council does not know what you typed before. If there is no postcode box, first touch any words about bins or collections.
    imageAlt: An example council bin page. The postcode box and the “Go” button are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Choose your address from the list. Then tap the website’s button, which may say “Continue”.
    altText: Touch the box to open a list of homes in your street. Slide it until you see yours, and touch that. The button is usually just below.
    imageAlt: An example address list. It is marked with the “Continue” button.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Read the date for each bin. Look for words like “Next collection”.
    altText: Each kind of bin has its own date. Slide the page up to see them all. Use the website’s dates, as ours are made up.
    imageAlt: Example bin days. The “Next collection” date for the first bin is marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0717, y: 0.4161, w: 0.8564, h: 0.036 }
