formatVersion: 1
title: Book a flu or COVID-19 jab
organisation: nhs-website
section: Vaccinations
sortOrder: 20
icon: bandage-outline
platform: any
minutes: 15
summary: Choose a place and time for a free vaccination.
warningText: NHS jabs are free, so never give bank details to book one. A text or caller who asks for them is a scam.
helpText: Ring 119, the NHS booking line, or ask your surgery or pharmacy.
helpPhoneNumber: '119'
prerequisites:
  - A GP surgery in England
  - Booking is only open for part of the year
completionText: You are booked if the website says “Booking complete”. Put the day, time and place on your calendar. Keep the reference number, in case you need to change it.
keywords:
  - flu jab
  - Covid
  - vaccine
  - vaccination
  - booster
  - injection
  - winter jab
exampleQueries:
  - book my flu jab
  - How do I get my Covid booster
  - I have had a letter about the autumn vaccine
  - flu vaccination appointment
  - Where can I have my winter jabs
  - Can I have flu and Covid done together
  - coronavirus vaccine booking
  - The NHS texted inviting me for a booster
  - I want my flu injection at the chemist
  - Am I due the spring booster
  - Book jabs for my wife and me at the same time
  - I missed the flu clinic at the surgery
  - national booking service
  - It’s time for my yearly jab
  - Find a vaccination centre with wheelchair access
  - I am over 75 and want the Covid vaccine
  - Get protected against flu this winter
  - free flu jab for pensioners
  - How do I book a vaccine online
  - I can’t get through on 119
  - Make an appointment for my booster
  - influenza jab
  - Which pharmacies are doing Covid jabs
  - My invitation says to book on the NHS website
  - Arrange my seasonal vaccinations
  - I haven’t had my flu shot yet
  - Covid top-up injection
  - Pick a time for my jab
  - All my friends have had their boosters and I haven’t
  - Sort out my inoculation for flu
  - I’d like to be vaccinated before Christmas
  - Is it too late to book a flu vaccine
  - Book a Covid jab for my mother
  - Where do I put my name down for the booster
  - flu jag
  - I need a slot for the winter vaccine
counterexampleQueries:
  - I need travel jabs for my holiday
  - Book my shingles vaccine at the surgery
  - I feel ill after my jab
  - Show proof of my vaccinations
  - Order a Covid test
  - I think I have the flu
  - The dog is due his booster
  - Book my B12 injection
  - When did I last have a tetanus
  - I need a Wi-Fi booster
  - Book a blood test with the nurse
  - Cancel the flu jab that I booked
  - Cancel my Covid vaccination
  - What is in the vaccine
  - What are the side effects of the jab
  - Vaccinations for my cat
  - Change or cancel a vaccination booking
sourceReferences:
  - https://github.com/NHSDigital/prevention-services-design-history/tree/93966042/app/book-a-vaccination
  - https://www.nhs.uk/nhs-services/vaccination-and-booking-services/book-flu-vaccination/
  - https://www.nhs.uk/nhs-services/vaccination-and-booking-services/book-covid-19-vaccination/
steps:
  - text: Open the website and tap the words about booking your jab. For both jabs, choose COVID-19.
    altText: Touch “Open the website” here in Tapalong to reach nhs.uk. If it asks about cookies, either answer is fine. Slide the page up to find flu or COVID-19.
    imageAlt: An example list of vaccination services. The links for booking COVID-19 and flu vaccinations are marked.
    linkUrl: https://www.nhs.uk/nhs-services/vaccination-and-booking-services/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.6101, h: 0.0839 }
  - text: Tap “Book a vaccination appointment”. If the page says that booking is closed, ask your surgery or pharmacy.
    altText: Slide the page up until you see a green button. On the flu page, its words may be a little different. Nothing is booked yet.
    imageAlt: A page about COVID-19 vaccination. The green “Book a vaccination appointment” button is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3387, w: 0.9384, h: 0.0687 }
  - text: Choose who the jab is for. Then tap “Continue” on the website.
    altText: Touch the circle beside your answer and a dot fills it. Then touch the website’s green button, not the one here in Tapalong.
    imageAlt: A question about who the booking is for. Both answers and the “Continue” button are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer whether you know your NHS number. Then tap “Continue” on the website.
    altText: It has 10 digits, and is on NHS letters and prescriptions. You can give your name and postcode instead.
    imageAlt: The question Do you know your NHS number? Both answers and the “Continue” button are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2079 }
  - text: Answer each question about you. Tap “Continue” on the website after each.
    altText: There are several pages. They find your NHS record, and check that you can have a free jab. If it says no and you disagree, ask your surgery.
    imageAlt: An example question about date of birth. The three boxes and the “Continue” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Choose whether to add another person, then tap “Continue” on the website. It may offer a flu jab next.
    altText: Adding someone lets you book together, and the website then asks about them. If it offers flu as well, touch your answer and the green button again.
    imageAlt: A page headed You can choose an appointment. Both answers and the “Continue” button are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2079 }
  - text: Type your town or postcode. Then tap “Continue” on the website.
    altText: Touch the box to bring up the keyboard. The website looks for places near there, so it need not be your home.
    imageAlt: A page for finding a site. The box for a town or postcode and the “Continue” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Tick any help that you need getting in, or “No access needs”. Then tap “Continue” on the website.
    altText: Touch a square and a tick appears. “Step free access” means that there are no stairs. You can tick more than one.
    imageAlt: A list of access needs with tick boxes. The list and the “Continue” button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2488 }
  - text: Find a place that suits you. Tap the words under it that start with “Book at”.
    altText: Each place shows its address and how far away it is. Slide the page up to see more. In some versions the words start with “Choose”.
    imageAlt: An example vaccination site. The link for booking there is marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.3678, w: 0.5403, h: 0.036 }
  - text: Choose a day. Then tap “Continue and choose time range”.
    altText: Touch the circle beside a day and a dot fills it. If none suits you, touch “Show later dates”.
    imageAlt: A list of example dates. It is marked with the “Continue and choose time range” button.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2398 }
  - text: Choose a part of the day. Then tap “Continue and choose appointment time”.
    altText: Mornings are under “AM” and afternoons under “PM”. Touch one circle. You pick the exact time on the next page.
    imageAlt: Example time ranges under AM and PM. They are marked with the button below them.
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.321 }
  - text: Choose a time, then tap “Continue” on the website. It keeps that time for you for only 5 minutes.
    altText: Touch the circle beside a time, then the green button. If the 5 minutes run out, nothing is booked. You can choose a time again.
    imageAlt: A list of example times. It is marked with the “Continue” button.
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2488 }
  - text: Check the day, time and place. Then tap “Continue” on the website.
    altText: If anything is wrong, touch “Change the appointment”. You are not booked yet, as the website still needs your contact details.
    imageAlt: A summary of the appointment. The “Continue” button below it is marked.
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.444, w: 0.9384, h: 0.0687 }
  - text: Tick how to contact you, and type the details. Then tap “Continue” on the website.
    altText: Ticking “Email” or “Mobile” opens a box to type in. There is also an answer for people who have neither.
    imageAlt: Ways to be contacted, with tick boxes. They are marked with the “Continue” button.
    image: step-14.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2488 }
  - text: Check your contact details, then tap “Continue” on the website. This books your jab.
    altText: Make sure that every letter and number is right. Touch “Change” beside anything wrong. Then touch the green button once, and wait.
    imageAlt: A page showing an example mobile number. The “Continue” button below it is marked.
    image: step-15.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3643, w: 0.9384, h: 0.0687 }
  - text: Look for “Booking complete”. Write down your reference number, with the day, time and place.
    altText: A green box means that you are booked. You need the number under “Your reference number” to change or cancel. Copy it from the website, as ours is made up.
    imageAlt: A green box saying “Booking complete”, with an example reference number, is marked above the time and place.
    image: step-16.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.2704 }
