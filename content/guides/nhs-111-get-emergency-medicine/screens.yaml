screens:
  - extends: nhs-111-home
    mark: [a prescription or medicines information]
  - extends: nhs-111-page
    body:
      - heading: Choose one of these
      - radios:
          options:
            - order a repeat prescription
            - &selected get an emergency supply of prescribed medicine
            - get a new prescription
            - know more about a medicine or its side effects
          selected: *selected
      - button: Next
    mark: [*selected, Next]
  - extends: nhs-111-page
    body:
      - heading: Emergency prescriptions
      - text: Use this if a repeat medicine has run out.
      - button: Start now
    mark: [Start now]
  - extends: nhs-111-emergency-signs
  - extends: nhs-111-patient
    mark: [Me, Someone else, Next]
  - extends: nhs-111-postcode
    mark: [Postcode, Next]
  - extends: nhs-111-age
    mark: [control: field, Next]
  - extends: nhs-111-sex
    mark: [Female, Male, Next]
  - extends: nhs-111-page
    body:
      - heading: Did you send a repeat prescription request to your GP surgery?
      - radios: { options: ['Yes', 'No'] }
      - button: Next
    mark: [control: choices, Next]
  - extends: nhs-111-page
    body:
      - heading: When are you next due to take your medicine?
      - radios: { options: [In less than 6 hours, In 6 to 12 hours, More than 12 hours, I’m not sure] }
      - button: Next
    mark: [control: choices, Next]
  - extends: nhs-111-page
    body:
      - heading: Where to get help
      - panel: { tone: plain, title: Ask a pharmacy, text: Send your request to one near you., link: Start my request }
    mark: [Start my request]
  - extends: nhs-111-page
    body:
      - heading: Choose a pharmacy
      - panel: { tone: plain, title: Mill Lane Chemist, text: Open until 6pm, link: Choose this pharmacy }
      - panel: { tone: plain, title: Station Pharmacy, text: Open until 10pm, link: Choose this pharmacy }
    mark: [{ label: Choose this pharmacy, within: Mill Lane Chemist }]
  - extends: nhs-111-page
    body:
      - heading: What is your name?
      - field: First name
      - field: Last name
      - button: Next
    mark: [sample: First name, Next]
  - extends: nhs-111-page
    body:
      - heading: Check request details
      - summary: [{ label: Name, value: Jean Taylor }, { label: Phone number, value: 07700 900123 }]
      - button: Send details
    mark: [Send details]
  - extends: nhs-111-page
    body:
      - heading: Go to the pharmacy
      - panel: { tone: info, title: Before you go, text: Ring to check that they can help. }
      - panel: { tone: plain, title: Mill Lane Chemist, text: 18 Mill Lane, link: 01632 960456 }
    mark: [Before you go, sample: Mill Lane Chemist]
