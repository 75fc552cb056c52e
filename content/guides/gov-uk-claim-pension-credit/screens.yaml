screens:
  - extends: gov-page
    body:
      - caption: Pension Credit
      - heading: How to claim
      - subheading: Apply online
      - text: You can use this form if you have already claimed your State Pension.
      - button: Apply now
    mark: [Apply now]
  - extends: gov-page
    body:
      - heading: Apply for Pension Credit
      - text: 'You will need your:'
      - bullets: [National Insurance number, income and savings]
      - button: Start now
    mark: [Start now]
  - extends: gov-page
    body:
      - heading: Which country do you live in?
      - radios: { options: [England, Scotland, Wales, Northern Ireland, Somewhere else] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Have you claimed your State Pension?
      - radios: &yesOrNo { options: ['Yes', 'No'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-date-of-birth
    mark: [sample: Day, Continue]
  - extends: gov-page
    body:
      - heading: Do you have a partner?
      - radios: *yesOrNo
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-national-insurance-number
    mark: [control: field, Continue]
  - extends: gov-page
    body:
      - heading: What is your full name?
      - field: { value: Jean Taylor }
      - button: Continue
    mark: [control: field, Continue]
  - extends: gov-page
    body:
      - heading: Which best describes the place where you live?
      - radios: { options: [I own it, I rent it, Something else] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: About the money, savings and investments you have
      - field: { hint: Total today, value: £, size: short }
      - button: Continue
    mark: [control: field, Continue]
  - extends: gov-page
    body:
      - heading: Can we call you about this claim?
      - radios: *yesOrNo
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Check your answers before sending your application
      - summary:
          - { label: Name, value: Jean Taylor, link: Change }
          - { label: Address, value: 2 Orchard Lane, link: Change }
      - button: Submit
    mark: [Submit]
  - extends: gov-page
    body:
      - panel: { tone: success, title: Application sent }
      - subheading: What happens next
      - text: We will contact you about your claim.
    mark: [Application sent]
