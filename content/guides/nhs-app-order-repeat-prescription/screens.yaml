defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Prescriptions]
  - extends: nhs-prescriptions
    mark: [Request a repeat prescription]
  - extends: nhs-page
    body:
      - heading: Check your chosen pharmacy
      - panel: { tone: plain, title: Market Square Pharmacy, text: '4 Market Square, Anytown' }
      - expander: Opening hours
      - link: Change your chosen pharmacy
      - button: Continue
    mark: [Continue]
  - extends: nhs-page
    body:
      - heading: Choose the medicines you need
      - subheading: Medicines you can request
      - checkboxes:
          options: [Amlodipine 5mg tablets, Atorvastatin 20mg tablets, Hypromellose eye drops]
          selected: Amlodipine 5mg tablets
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-page
    body:
      - heading: Add notes for your GP surgery (optional)
      - field: { size: multiline }
      - caption: You have 450 characters remaining
      - button: Continue
    mark: [Continue]
  - extends: nhs-page
    body:
      - heading: Check the details before sending your request
      - summary:
          - { label: Medicines, value: Amlodipine 5mg tablets, link: Change }
          - { label: Notes for your GP surgery, value: None, link: Change }
          - { label: Your chosen pharmacy, value: Market Square Pharmacy }
      - button: Request prescription
    mark: [sample: Medicines, sample: Request prescription]
  - extends: nhs-page
    body:
      - panel: { tone: success, title: Your medicines have been requested }
      - subheading: What happens next
      - text: Your GP surgery will look at your request.
      - text: Once it is approved, your pharmacy may need 3 to 5 working days to get it ready.
    mark: [Your medicines have been requested]
