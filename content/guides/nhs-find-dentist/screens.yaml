screens:
  - extends: nhs-website-page
    body:
      - heading: Find a dentist
      - field: &location Enter a town, city or postcode in England
      - button: Search
      - button: { label: Use your location, variant: secondary }
    mark: [sample: *location, Search]
  - extends: nhs-website-page
    body:
      - heading: Dentists near Anytown
      - directoryEntry:
          caption: 0.3 miles away
          name: High Street Dental Care
          text: Not accepting new NHS patients
      - directoryEntry:
          caption: 0.8 miles away
          name: Parkside Dental Practice
          text: "70 Church Road, Anytown\n01632 960789"
      - &status { text: 'When availability allows, this dentist accepts new NHS patients who are:' }
      - &patients { bullets: [adults aged 18 or over, children aged 17 or under] }
    mark: [sample: 0.8 miles away, adults aged 18 or over, sample: children aged 17 or under]
  - extends: nhs-website-page
    body:
      - heading: Parkside Dental Practice
      - summary:
          - { label: Address, value: '70 Church Road, Anytown' }
          - { label: Phone, value: 01632 960789 }
      - *status
      - *patients
    mark: [sample: Phone]
