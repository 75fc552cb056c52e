defaults:
  theme: gov
  url: gov.uk
  header: { title: GOV.UK, icons: [menu, search] }
  footer: [footerLinks: [Help, Privacy, Cookies, Contact]]
screens:
  - body:
      - heading: &title Pay your Council Tax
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
  - theme: council
    url: anytown.gov.uk
    header: &councilHeader { title: Anytown Council, icons: [menu] }
    body:
      - heading: Council Tax
      - list:
          - { label: Pay online, icon: card-outline }
          - { label: Set up a Direct Debit, icon: calendar-outline }
          - { label: Discounts and support, icon: people-outline }
          - { label: Tell us you have moved, icon: home-outline }
    mark: [sample: Pay online]
  - theme: council
    url: anytown.gov.uk
    header: *councilHeader
    body:
      - heading: Enter card details
      - field: Card number
      - fieldRow: [Expiry date, Card security code]
      - field: Name on card
      - button: Continue
      - link: Cancel payment
    mark: [sample: Card number, sample: Name on card]
  - theme: council
    url: anytown.gov.uk
    header: *councilHeader
    body:
      - heading: Confirm your payment
      - summary:
          - { label: Payment for, value: Council Tax }
          - { label: Card, value: •••• •••• •••• 0042 }
          - { label: Total, value: £120.00 }
      - button: Confirm payment
      - link: Cancel payment
    mark: [sample: Confirm payment]
