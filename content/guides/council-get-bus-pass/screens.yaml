screens:
  - extends: gov-state-pension-start
    mark: [Start now]
  - extends: gov-page
    body:
      - heading: What would you like to calculate?
      - radios:
          options:
            - State Pension age - including Pension Credit qualifying age
            - &selected Bus pass age - find out when you’ll get free bus travel
          selected: *selected
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-date-of-birth
    mark: [Day, Month, Year, Continue]
  - extends: gov-page
    body: &results
      - heading: Information based on your answers
      - panel: { tone: info, title: Your bus pass age, text: You qualified on 14 May 2024. }
      - text: 'The age is different in:'
      - link: Scotland
      - link: Wales
      - link: Northern Ireland
      - text: 'If you live in England, you can:'
      - link: apply for a bus pass
    mark: [Your bus pass age, sample: Northern Ireland]
  - extends: gov-page
    body: *results
    mark: [apply for a bus pass]
  - extends: gov-page
    body:
      - heading: &title Apply for an older person’s bus pass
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
      - heading: Bus passes
      - list:
          - { label: Apply for an older person’s bus pass, icon: bus-outline }
          - { label: Renew your pass, icon: refresh-outline }
          - { label: Replace a lost pass, icon: card-outline }
          - { label: Where and when you can travel, icon: map-outline }
    mark: [sample: Apply for an older person’s bus pass]
