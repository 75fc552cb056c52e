defaults:
  theme: gov
  url: gov.uk
  header: { title: GOV.UK, icons: [menu, search] }
  footer: [footerLinks: [Help, Privacy, Cookies, Contact]]
screens:
  - extends: state-pension-start
    mark: [Start now]
  - body:
      - heading: What would you like to calculate?
      - radios:
          options:
            - State Pension age - including Pension Credit qualifying age
            - &selected Bus pass age - find out when you’ll get free bus travel
          selected: *selected
      - button: Continue
    mark: [control: choices, Continue]
  - extends: state-pension-date-of-birth
    mark: [Day, Month, Year, Continue]
  - body:
      - heading: Information based on your answers
      - panel:
          tone: info
          title: Your bus pass age
          text: 'You qualified on 14 May 2024. If you live in England, you can:'
          link: apply for a bus pass
      - text: 'The age is different in:'
      - link: Scotland
      - link: Wales
      - link: Northern Ireland
    mark: [apply for a bus pass]
  - body:
      - heading: &title Apply for an older person’s bus pass
      - field: { label: Enter a postcode, hint: For example SW1A 2AA, size: short }
      - button: Find your local council
      - link: Find a postcode on Royal Mail’s postcode finder
    mark: [Enter a postcode, sample: Find your local council]
  - body:
      - heading: *title
      - subheading: Select an address
      - radios: { options: [1 Orchard Lane, 2 Orchard Lane, 3 Orchard Lane] }
      - button: Continue
    mark: [control: choices, Continue]
  - body:
      - heading: *title
      - text: Your postcode is in the area of Anytown Council.
      - button: Go to Anytown Council website
      - link: Search for a different postcode
    mark: [sample: Go to Anytown Council website]
