defaults:
  theme: nhs-web
  url: 111.nhs.uk
  header: { title: 111 online }
  footer: [footerLinks: [Terms, Privacy, Cookies, Accessibility]]
screens:
  - body:
      - heading: Get help for your symptoms
      - subheading: 'I want to get:'
      - link: help for my symptoms or injury
      - link: dental help
      - link: mental health help
      - link: sexual health help
      - link: a prescription or medicines information
      - link: help with an existing medical condition
    mark: [help for my symptoms or injury]
  - body:
      - heading: Check your symptoms
      - text: Answer some questions about your main symptom. We will then tell you what to do next.
      - button: Start now
    mark: [Start now]
  # A partial list of signs, or a marked button, could be read as medical advice.
  - body:
      - heading: Check it’s not an emergency
      - panel:
          tone: warning
          title: Signs of an emergency
          text: The website lists them here. Read every one there, and call 999 if any apply.
      - button: I have none of these
    mark: [sample: Signs of an emergency]
  - body:
      - heading: Who needs help?
      - radios: { options: [Me, Someone else] }
      - button: Next
    mark: [Me, Someone else, Next]
  - body:
      - heading: Where are you now?
      - field: { label: Postcode, size: short }
      - link: Use my current location
      - button: Next
    mark: [Postcode, Next]
  - body:
      - heading: What is your age?
      - field: { size: short }
      - button: Next
    mark: [control: field, Next]
  - body:
      - heading: What was your sex at birth?
      - radios: { options: [Female, Male] }
      - button: Next
    mark: [Female, Male, Next]
