formatVersion: 1
title: Find an NHS dentist
organisation: nhs-website
section: Near you
sortOrder: 11
icon: happy-outline
platform: any
minutes: 5
summary: See which dentists nearby may take new NHS patients.
warningText: If a tooth problem cannot wait, ring 111. In an emergency, ring 999.
helpText: Ring any dental practice and ask if it takes NHS patients. If you need a dentist urgently, ring 111.
helpPhoneNumber: '111'
prerequisites:
  - A town or postcode in England
completionText: You have no appointment until a practice gives you one. If they are full, ask about a waiting list and try the next. If it becomes urgent, ring 111.
keywords:
  - dentist
  - dental
  - teeth
  - dentures
  - new patients
  - filling
  - NHS dentist
exampleQueries:
  - I need a dentist
  - find an NHS dentist
  - My dentist has gone private
  - Who is taking on NHS dental patients
  - dentist near me
  - My dentures are loose and I have nobody to see
  - A filling has come out and I’m not with a practice
  - How do I register with a dentist
  - We have moved and need someone for our teeth
  - I haven’t had a dental check-up for years
  - My old dentist has retired
  - I can’t afford private dental treatment
  - Are any dentists accepting new patients
  - Where can I get false teeth on the NHS
  - list of local dental surgeries
  - I have chipped a tooth
  - What is the dentist’s phone number
  - I was taken off my dentist’s list
  - Somewhere to have my teeth looked at
  - book a dentist appointment
  - My gums bleed and I ought to find a dentist
  - Which dental practice is closest
  - get on a dentist’s waiting list
  - I need a tooth taking out some time soon
  - My crown has come off
  - Is there an NHS dentist in our town
  - dental practice search
  - I want to change dentist
  - My plate has cracked and needs mending
  - Where do I go for a scale and polish
  - Nobody round here seems to do NHS teeth
  - A dentist for my husband
  - I have a niggling tooth and no dentist
  - Look up dentists by postcode
  - How do I join a dental surgery
  - The dental practice has closed down
  - Have a tooth filled on the National Health
  - Find a dentist near me
counterexampleQueries:
  - Find a doctor’s surgery
  - Where is the nearest chemist shop
  - Cancel my dentist appointment
  - I need an optician
  - Find a chiropodist
  - How much is dental insurance
  - Pay my dentist’s bill
  - My Bluetooth won’t connect
  - Find a vet
  - Buy an electric toothbrush
  - Complain about my dentist
  - Tell my dentist that I can’t come
  - How should I clean my dentures
  - How much does an NHS filling cost
  - Have my teeth whitened
  - When is my dental appointment
sourceReferences:
  - https://www.nhs.uk/service-search/find-a-dentist
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
steps:
  - text: Open the website and type your town or postcode. Then tap “Search”.
    altText: Touch “Open the website” here in Tapalong to reach nhs.uk. If it asks about cookies, either answer is fine. Touch the box to bring up the keyboard.
    imageAlt: A page headed Find a dentist. The box for a town or postcode and the “Search” button are marked.
    linkUrl: https://www.nhs.uk/service-search/find-a-dentist
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Look for a practice that accepts “adults aged 18 or over”.
    altText: Under each name, it says which new NHS patients they take. The words may start “When availability allows”. Slide the page up, as you may need to look further away.
    imageAlt: Two example dental practices. The second is marked, and accepts “adults aged 18 or over”.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4359, w: 0.9384, h: 0.3019 }
  - text: Find that practice’s phone number, and ring it. Ask to be an NHS patient, as private care usually costs more.
    altText: You cannot book on this website. If no number is shown, touch the practice’s name to open its page. Use the website’s number, as ours is made up.
    imageAlt: An example dental practice’s page. Its phone number is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.343, w: 0.9384, h: 0.0891 }
