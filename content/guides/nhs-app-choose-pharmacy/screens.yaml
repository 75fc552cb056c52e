defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Prescriptions]
  - extends: nhs-prescriptions
    mark: [Choose a pharmacy]
  - extends: nhs-page
    body:
      - heading: Your chosen pharmacy
      - panel: { tone: plain, title: Market Square Pharmacy, text: "4 Market Square, Anytown\n01632 960123" }
      - expander: Opening hours
      - button: Change your chosen pharmacy
    mark: [Change your chosen pharmacy]
  - extends: nhs-page
    body:
      - heading: Find a pharmacy
      - field: { label: Postcode, size: short }
      - button: Search
    footer: [keyboard: letters]
    mark: [sample: Postcode, sample: Search]
  - extends: nhs-page
    body:
      - heading: Pharmacies near you
      - list:
          - { label: Mill Lane Chemist, detail: '18 Mill Lane, Anytown', value: 0.2 miles }
          - { label: Market Square Pharmacy, detail: '4 Market Square, Anytown', value: 0.6 miles }
          - { label: Station Pharmacy, detail: '2 Station Road, Anytown', value: 0.9 miles }
          - { label: Parkside Pharmacy, detail: '71 Church Road, Anytown', value: 1.4 miles }
    mark: [sample: Mill Lane Chemist]
  - extends: nhs-page
    body:
      - heading: Your chosen pharmacy
      - panel: { tone: plain, title: Mill Lane Chemist, text: "18 Mill Lane, Anytown\n01632 960456" }
      - expander: Opening hours
      - button: Change your chosen pharmacy
    mark: [sample: Mill Lane Chemist]
