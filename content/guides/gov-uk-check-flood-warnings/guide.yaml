formatVersion: 1
title: Check for flood warnings
organisation: gov-uk
section: Your area
sortOrder: 40
icon: water-outline
platform: any
minutes: 3
summary: See whether flooding is expected near you.
warningText: If anyone is in danger, ring 999. Never walk or drive through flood water. This check does not cover flash floods.
helpText: Ring Floodline on 0345 988 1188, day or night. If anyone is in danger, ring 999.
helpPhoneNumber: '0345 988 1188'
prerequisites:
  - A town or postcode in England
completionText: Warnings can change quickly, so check again while the weather is bad. Floodline gives advice day and night on 0345 988 1188. If anyone is in danger, ring 999.
keywords:
  - flood
  - flooding
  - flood warning
  - river
  - flood alert
  - Floodline
  - Environment Agency
exampleQueries:
  - Is there a flood warning for my area
  - flood alerts
  - The river is very high and I am worried
  - Are we going to be flooded
  - check for flooding
  - It has rained for days so is my house at risk
  - Has the river burst its banks
  - The news said floods in our county
  - Do I need to put the sandbags out
  - Environment Agency warnings
  - Is my daughter’s village flooded
  - flood forecast for this week
  - Will the high tide come over the sea wall
  - Is the brook going to overflow tonight
  - Has the flood warning been lifted
  - Floodline online
  - Should I move my things upstairs because of the river
  - What is the flood risk today
  - I live by the river and want to keep an eye on it
  - severe flood warning
  - Look up floods by postcode
  - The fields behind us are under water and it is getting closer
  - Is there a storm surge coming on the coast
  - I heard the flood siren
  - Where is it flooding at the moment
  - Should I move the car before the water rises
  - Is our caravan site on flood alert
  - river flooding near me
  - We were flooded last winter and I want to know if it is coming again
  - Is it safe to go to York with all these floods
  - Do I need my flood gates up
  - How bad is the flooding expected to be
  - Are there any warnings on the Severn
  - My neighbour says there is a flood alert
  - Will this storm make the river flood
  - five day flood outlook
counterexampleQueries:
  - My washing machine has flooded the kitchen
  - I have a burst pipe
  - What is the weather tomorrow
  - Claim on my insurance for water damage
  - Report a blocked drain in the road
  - My water has been cut off
  - My roof is leaking
  - Is there a snow warning
  - I dropped my phone in water
  - Pay my water bill
  - My phone is showing a virus warning
sourceReferences:
  - https://check-for-flooding.service.gov.uk/
  - https://github.com/DEFRA/flood-app/tree/378f61c2/server/views
steps:
  - text: Open the website and type your town or postcode. Then tap the magnifying glass beside the box.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. Touch the box to bring up the keyboard. If several places are listed next, touch yours.
    imageAlt: A page headed Check for flooding. The search box and the magnifying glass at its right are marked.
    linkUrl: https://check-for-flooding.service.gov.uk/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.0933 }
  - text: Read what it says under “Flood risk today”. If there is a warning or alert, tap it.
    altText: Any warning is shown as underlined words that you can touch. The one in our picture is only an example, so go by the website.
    imageAlt: Example results for a town. “Flood risk today” is marked, with a link to a flood warning.
    branch: { label: There are no warnings, stepIndex: 4 }
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1234 }
  - text: Read which area the warning covers, and do what it says. If anyone is in danger, ring 999.
    altText: Read the website’s own words, as our warning is made up. To be told next time, touch “Get flood warnings by phone, text or email”.
    imageAlt: An example flood warning. The area that it covers is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1234 }
  - text: Read “Flood forecast for the next 5 days”. If you opened a warning, go back one page to find it.
    altText: It is below today’s risk, so slide the page up. The forecast can change, so look again each day while the weather is bad.
    imageAlt: Example results for a town. “Flood forecast for the next 5 days” is marked, with the forecast under it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4369, w: 0.9384, h: 0.1187 }
