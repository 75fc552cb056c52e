screens:
  - extends: nhs-website-page
    body:
      - heading: Find a pharmacy
      - field: &location Enter a town, city or postcode in England
      - button: Search
      - button: { label: Use your location, variant: secondary }
    mark: [sample: *location, Search]
  - extends: nhs-website-page
    body:
      - heading: Pharmacies near Anytown
      - directoryEntry:
          caption: 0.2 miles away
          name: Mill Lane Chemist
          text: "18 Mill Lane, Anytown\n01632 960456"
          link: Map and directions
      - directoryEntry:
          caption: 0.6 miles away
          name: Market Square Pharmacy
          text: "4 Market Square, Anytown\n01632 960123"
          link: Map and directions
    mark: [sample: Mill Lane Chemist]
  - extends: nhs-website-page
    body:
      - heading: Mill Lane Chemist
      - summary: [{ label: '18 Mill Lane, Anytown', value: 01632 960456 }]
      - panel:
          tone: plain
          title: Opening times
          entries:
            - { label: Monday to Friday, value: 9am to 6pm }
            - { label: Saturday, value: 9am to 1pm }
            - { label: Sunday, value: Closed }
      - link: Map and directions
    mark: [sample: '18 Mill Lane, Anytown', sample: Opening times]
