defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Prescriptions]
  - extends: nhs-prescriptions
    mark: [Check the progress of prescriptions]
  - extends: nhs-page
    body:
      - heading: Check the progress of prescriptions
      - list:
          - { label: Requested medicines, detail: What you have asked your surgery for }
          - { label: Your approved prescriptions, detail: What has gone to the pharmacy }
    mark: [Your approved prescriptions]
  - extends: nhs-page
    body:
      - heading: Your approved prescriptions
      - statusTag: { label: Ready to collect, tone: success }
      - list: [{ label: Amlodipine 5mg tablets, detail: Market Square Pharmacy }]
      - statusTag: { label: Pharmacy does not provide tracking, tone: neutral }
      - list: [{ label: Hypromellose eye drops, detail: Station Pharmacy }]
      - list: [Past prescriptions]
    mark: [Ready to collect, sample: Amlodipine 5mg tablets]
