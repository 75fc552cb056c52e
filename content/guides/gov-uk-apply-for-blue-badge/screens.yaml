screens:
  - extends: gov-page
    body:
      - heading: Apply for or renew a Blue Badge
      - text: 'You will need a recent photo, and proof of your:'
      - bullets: [identity, address, 'benefits, if you get any']
      - subheading: Apply or renew online
      - button: Start now
    mark: [Apply or renew online, sample: Start now]
  - extends: gov-page
    body:
      - heading: Who are you applying for?
      - radios: { options: [Myself, Someone else, An organisation] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Find your local council
      - field: { label: Enter your postcode, size: short }
      - button: Continue
    mark: [sample: Enter your postcode, Continue]
  - extends: gov-page
    body:
      - heading: Your issuing authority
      - panel: { tone: info, title: Anytown Council }
      - button: Continue
    mark: [Continue]
  - extends: gov-page
    body:
      - heading: Do you already have a Blue Badge?
      - radios: { options: ['Yes', 'No'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Do you receive any of these benefits?
      - radios: { options: [Personal Independence Payment, Disability Living Allowance, None of these benefits] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: You may be eligible for a Blue Badge
      - text: 'You will need:'
      - bullets: [proof of identity, proof of address, a recent photo]
      - button: Start application
    mark: [Start application]
  - extends: gov-page
    body:
      - heading: Apply for a Blue Badge
      - subheading: Prepare application
      - list:
          - { label: Enter personal details, value: Not started, tone: accent }
          - { label: Prove identity, value: Not started, tone: accent }
          - { label: Prove address, value: Not started, tone: accent }
          - { label: Add a photo for the badge, value: Not started, tone: accent }
      - link: Save and return later
    mark: [Prepare application, sample: Add a photo for the badge]
  - extends: gov-page
    body: &finalTasks
      - list:
          - { label: Prove address, value: Completed, tone: accent }
          - { label: Add a photo for the badge, value: Completed, tone: accent }
      - subheading: Apply
      - list: [{ label: Agree to declaration, tone: accent }, { label: Submit and pay, tone: accent }]
      - link: Save and return later
    mark: [Agree to declaration]
  - extends: gov-page
    body: *finalTasks
    mark: [Submit and pay]
  - extends: gov-page
    body:
      - heading: Pay for the Blue Badge
      - summary: [{ label: Anytown Council’s fee, value: £10.00 }]
      - button: Pay online now
    mark: [Pay online now]
  - extends: gov-page
    body:
      - panel: { tone: success, title: Application submitted }
      - subheading: What happens next
      - text: Anytown Council will look at your application and contact you.
    mark: [Application submitted]
