screens:
  - extends: gov-page
    body:
      - heading: &title Pay your Council Tax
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
      - heading: Council Tax
      - list:
          - { label: Pay online, icon: card-outline }
          - { label: Set up a Direct Debit, icon: calendar-outline }
          - { label: Discounts and support, icon: people-outline }
          - { label: Tell us you have moved, icon: home-outline }
    mark: [sample: Pay online]
  - extends: council-page
    body:
      - heading: Enter card details
      - field: Card number
      - fieldRow: [Expiry date, Card security code]
      - field: Name on card
      - subheading: Billing address
      - field: Address
    mark: [sample: Card number, sample: Name on card]
  - extends: council-page
    body:
      - subheading: Billing address
      - field: { label: Address, value: '2 Orchard Lane, Anytown' }
      - field: { label: Postcode, size: short }
      - field: Email
      - button: Continue
      - link: Cancel payment
    mark: [sample: Postcode, sample: Continue]
  - extends: council-page
    body:
      - heading: Confirm your payment
      - summary:
          - { label: Payment for, value: Council Tax }
          - { label: Card, value: •••• •••• •••• 0042 }
          - { label: Total, value: £120.00 }
      - button: Confirm payment
      - link: Cancel payment
    mark: [sample: Confirm payment]
