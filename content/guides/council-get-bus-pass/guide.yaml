formatVersion: 1
title: Find where to apply for a bus pass
organisation: local-council
section: Getting about
sortOrder: 20
icon: bus-outline
platform: any
minutes: 10
summary: Check when you can travel free, and reach the form for your pass.
warningText: A first older person’s bus pass is free. Do not pay another website to apply for you.
helpText: Ring your council and ask how to apply for an older person’s bus pass. Its number is on your Council Tax bill.
prerequisites:
  - Your date of birth and postcode
  - To apply, you may need proof of age and address, a photo and your National Insurance number
completionText: You have only applied once you finish that website’s form, and it says so. If it is hard to use, ring your council and ask for help.
keywords:
  - bus pass
  - free bus
  - free travel
  - concessionary
  - pensioner’s pass
  - travel pass
  - bus pass age
exampleQueries:
  - How do I get a bus pass
  - Am I old enough to go on the bus for free
  - I have given up driving and want the free bus card
  - My friends don’t pay on the bus
  - Where do I apply for a pensioner’s travel pass
  - At what age is the bus free
  - I want a concessionary pass
  - Bus fares are costing me a fortune
  - Can my husband have a bus pass yet
  - Who gives out the cards for free travel
  - apply bus pass
  - older person’s bus pass
  - My friend in London has a Freedom Pass and I would like the same
  - National Entitlement Card
  - 60+ SmartPass
  - concessionary travel card
  - How do I apply for a free bus pass
  - Am I eligible for a bus pass
  - When do I qualify for free bus travel
  - Can I get a bus pass at 60
  - Do pensioners travel free on buses
  - What do I need for a bus pass application
  - What is the bus pass age in Scotland or Wales
  - I have just turned 66 and would like my bus pass
  - Now I am retired I should be entitled to free buses
  - The driver asked if I had a pass and I haven’t
  - I want the card you tap to ride the bus for nothing
  - I am still paying full fare on the bus at my age
  - I need the council’s form for a bus pass
  - We have sold the car so I had better get my pass
  - My bus pass has expired and I don’t know who to ask
  - I hear there is a concession for older people on local buses and trams
  - I never got round to claiming my free travel
  - I would like an OAP pass for getting about on the bus
  - I have moved to a new area and need a bus pass from this council
  - At my age I should not be paying bus fares
  - My friend shows the driver a card and rides for nothing
  - I have given up driving and want the free ticket for older people
  - Apply for a Freedom Pass in London
counterexampleQueries:
  - What time is the next bus
  - Renew my railcard
  - Apply for a passport
  - I left my umbrella on the bus
  - Buy a coach ticket
  - Top up my Oyster card
  - Get a school bus pass for my grandson
  - Apply for a disabled parking badge
  - Complain about a bus driver
  - Show my boarding pass
  - I have lost my bus pass
  - Can I use my bus pass in Scotland or Wales
  - My bus pass will not scan
sourceReferences:
  - https://www.gov.uk/state-pension-age
  - https://www.gov.uk/apply-for-elderly-person-bus-pass
  - https://github.com/alphagov/smart-answers/blob/56eaa60227/app/flows/state_pension_age_flow.rb
  - https://york.gov.uk/forms/BusPass
  - https://www.poundsandsense.com/when-can-you-get-a-free-bus-pass/
steps:
  - text: Open the website, then tap “Start now”. This pension page also checks your bus pass age.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. It talks about pensions, but it is the right page. Slide it up to find the green button.
    imageAlt: A page headed Check your State Pension age. The green “Start now” button is marked.
    linkUrl: https://www.gov.uk/state-pension-age
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4648, w: 0.9384, h: 0.0687 }
  - text: Choose the answer that starts “Bus pass age”. Then tap “Continue” on the website.
    altText: Touch the second circle and a dot fills it. Then touch the website’s green button, not the one here in Tapalong.
    imageAlt: A question with two answers, the second one chosen. They are marked with the green “Continue” button.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2239 }
  - text: Type your date of birth into “Day”, “Month” and “Year”. Then tap “Continue” on the website.
    altText: Touch each box in turn and use numbers only. For May, put 5. Give all four numbers of the year.
    imageAlt: Three boxes with an example date of birth. They are marked with the green “Continue” button.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Read the date under “Your bus pass age”. Outside England the age is 60, so tap your country’s name.
    altText: This is when you can have a pass in England. If it is still to come, you cannot apply there yet. The names of Scotland, Wales and Northern Ireland lead to their own websites.
    imageAlt: The results page. The example date and the links for Scotland, Wales and Northern Ireland are marked.
    branch: { label: I live outside England, stepIndex: 9 }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.3079 }
  - text: Tap “apply for a bus pass”, if you have reached that date.
    altText: These are underlined words in the writing about England. Touching them starts a search for your council, which gives out the passes.
    imageAlt: The results page. The link “apply for a bus pass” is marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6694, w: 0.4272, h: 0.036 }
  - text: Fill in “Enter a postcode”. Tap the green button under the box to find your council.
    altText: Your council gives out the passes, so the website needs your home postcode. Touch the box to type it. The button may say “Find your local council”.
    imageAlt: A page about applying for a bus pass. The postcode box and the green button under it are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2064 }
  - text: Choose your address. Then tap “Continue” on the website.
    altText: You only see this when a postcode covers more than one council. You may need to touch a box to open the list.
    imageAlt: A list of example addresses. It is marked with the green “Continue” button.
    branch: { label: It already names my council, stepIndex: 8 }
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3511, w: 0.9384, h: 0.2488 }
  - text: Tap the green button that starts with “Go to”.
    altText: The button has your council’s name on it. It opens that council’s own website, which will look different.
    imageAlt: A page naming an example council. The green button that goes to its website is marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3761, w: 0.9384, h: 0.0687 }
  - text: Find and tap the words about applying for an older person’s pass. Then fill in that website’s form.
    altText: Each area has its own website, so our picture is only an example. You may be asked for a photo, and proof of your age and address.
    imageAlt: An example council page about bus passes. The choice for applying is marked. Yours will look different.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.091 }
