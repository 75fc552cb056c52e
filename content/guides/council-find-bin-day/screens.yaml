screens:
  - extends: gov-page
    body:
      - heading: &title Find out your rubbish collection day
      - field: { label: Enter a postcode, hint: For example SW1A 2AA, size: short }
      - button: Find your local council
      - link: Find a postcode on Royal Mail’s postcode finder
    mark: [Enter a postcode, sample: Find your local council]
  - extends: gov-page
    body:
      - heading: *title
      - subheading: Select an address
      - radios: { options: [1 Orchard Lane, 2 Orchard Lane, 3 Orchard Lane] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: *title
      - text: Your postcode is in the area of Anytown Council.
      - button: Go to Anytown Council website
      - link: Search for a different postcode
    mark: [sample: Go to Anytown Council website]
  - extends: council-page
    body:
      - heading: Bins, rubbish and recycling
      - field: { label: Postcode, size: short }
      - button: Go
    mark: [sample: Postcode, Go]
  - extends: council-page
    body:
      - heading: Bins, rubbish and recycling
      - field: { label: Select an address, value: 2 Orchard Lane, endIcon: chevron-down }
      - button: Continue
    mark: [sample: Select an address, Continue]
  - extends: council-page
    body:
      - heading: Your bin days
      - subheading: Your collections
      - panel:
          tone: info
          title: Recycling
          entries:
            - { label: Frequency, value: Every Tuesday }
            - { label: Next collection, value: Tuesday 16 March }
      - panel:
          tone: info
          title: Rubbish
          entries:
            - { label: Frequency, value: Every other Tuesday }
            - { label: Next collection, value: Tuesday 23 March }
      - link: Add to your calendar
    mark: [{ label: Next collection, within: Recycling }]
