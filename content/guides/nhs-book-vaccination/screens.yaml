screens:
  - extends: nhs-website-page
    body:
      - heading: Vaccination and booking services
      - link: Book a COVID-19 vaccination
      - link: Book a flu vaccination
      - link: Find a walk-in site
    mark: [sample: Book a COVID-19 vaccination, sample: Book a flu vaccination]
  - extends: nhs-website-page
    body:
      - heading: Book, cancel or change a COVID-19 vaccination appointment
      - button: Book a vaccination appointment
      - button: { label: 'View, cancel or change an existing appointment', variant: secondary }
    mark: [Book a vaccination appointment]
  - extends: nhs-website-page
    body:
      - heading: Are you booking for yourself or someone else?
      - radios: { options: [Book for myself, Book for someone else] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-website-page
    body:
      - heading: Do you know your NHS number?
      - radios: { options: ['Yes, I know my NHS number', 'No, enter my name and postcode instead'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-website-page
    body:
      - heading: What is your date of birth?
      - fieldRow: [Day, Month, Year]
      - button: Continue
    mark: [sample: Day, Continue]
  - extends: nhs-website-page
    body:
      - heading: You can choose an appointment
      - radios: { options: ['Yes, add another person', 'No, continue without adding anyone else'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-website-page
    body:
      - heading: Find a site
      - field: &location Enter a town, city or postcode in England
      - button: Continue
    mark: [sample: *location, Continue]
  - extends: nhs-website-page
    body:
      - heading: Are there any access needs…?
      - checkboxes: { options: [Step free access, Wheelchair access, No access needs] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-website-page
    body:
      - heading: Sites near Anytown
      - panel: { tone: plain, title: Mill Lane Chemist, text: '0.2 miles, 18 Mill Lane', link: Book at Mill Lane Chemist }
      - panel: { tone: plain, title: Station Pharmacy, text: '0.9 miles, 2 Station Road', link: Book at Station Pharmacy }
    mark: [sample: Book at Mill Lane Chemist]
  - extends: nhs-website-page
    body:
      - heading: Choose a date
      - radios: { options: [Monday 11 October, Tuesday 12 October] }
      - link: Show later dates
      - button: Continue and choose time range
    mark: [control: choices, Continue and choose time range]
  - extends: nhs-website-page
    body:
      - heading: Choose a time range
      - subheading: AM
      - radios: { options: [10am to 11am] }
      - subheading: PM
      - radios: { options: [2pm to 3pm] }
      - button: Continue and choose appointment time
    mark: [sample: AM, Continue and choose appointment time]
  - extends: nhs-website-page
    body:
      - heading: Choose an appointment time
      - radios: { options: ['10:10am', '10:30am', '10:50am'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-website-page
    body:
      - heading: Check appointment details
      - summary: [{ label: When, value: '11 October, 10:30am' }, { label: Where, value: Mill Lane Chemist }]
      - button: Continue
      - link: Change the appointment
    mark: [Continue]
  - extends: nhs-website-page
    body:
      - heading: How would you prefer to be contacted?
      - checkboxes: { options: [Email, Mobile, I do not have an email or mobile] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-website-page
    body:
      - heading: Check your contact details
      - summary: [{ label: Mobile, value: 07700 900123, link: Change }]
      - button: Continue
    mark: [Continue]
  - extends: nhs-website-page
    body:
      - panel: { tone: success, title: Booking complete, text: "Your reference number\n00-123-4567" }
      - summary: [{ label: Mill Lane Chemist, value: '11 October, 10:30am' }]
    mark: [Booking complete, sample: Mill Lane Chemist]
