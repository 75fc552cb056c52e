defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Appointments]
  - extends: nhs-appointments
    mark: [Book an appointment]
  - extends: nhs-book-appointment
    mark: [Ask about a health problem]
  - extends: nhs-page
    body:
      - heading: Ask your GP about a health problem
      - text: Answer some questions, and Orchard Lane Surgery will get back to you.
      - button: Start now
      - panel: { tone: info, text: 'For urgent help, call 111. In an emergency, call 999.' }
    mark: [Start now]
  - extends: nhs-page
    body:
      - caption: Orchard Lane Surgery
      - heading: Who is this request for?
      - radios: { options: [Myself, Someone else] }
      - button: Continue
    mark: [control: choices, sample: Continue]
  - extends: nhs-page
    body:
      - caption: Orchard Lane Surgery
      - heading: Check this is not an emergency
      - panel:
          tone: warning
          title: Signs of an emergency
          text: The form lists them here. Read every one there, and call 999 if any apply.
      - button: Continue
    mark: [sample: Signs of an emergency]
  - extends: nhs-page
    body:
      - heading: Tell us about the problem
      - field: { label: What is wrong?, size: multiline, value: My knee has been sore for three weeks. }
      - field: How would you like us to help?
    footer: [keyboard: letters]
    mark: [sample: What is wrong?]
  - extends: nhs-page
    body:
      - heading: Check your answers
      - summary:
          - { label: Patient, value: Jean Taylor, link: Change }
          - { label: Problem, value: My knee has been sore…, link: Change }
          - { label: Phone number, value: 07700 900123, link: Change }
      - button: Send request
    mark: [sample: Send request]
  - extends: nhs-page
    body:
      - panel: { tone: success, title: Your request has been sent }
      - panel: { tone: plain, title: What happens next, text: The surgery will reply during its opening hours. }
      - text: If you feel worse, call 111. In an emergency, call 999.
    mark: [sample: Your request has been sent, sample: What happens next]
