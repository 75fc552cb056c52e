defaults:
  theme: railcard
  url: senior-railcard.co.uk
  header: { title: Railcard, icons: [menu] }
  footer: [footerLinks: [Help, Terms, Privacy, Contact]]
screens:
  - body:
      - hero: { icon: train, label: Senior Railcard, detail: Cheaper train travel from the age of 60 }
      - button: { label: Buy a Railcard, variant: secondary }
      - button: Renew my Railcard
    mark: [Renew my Railcard]
  - body:
      - heading: Log in
      - field: { label: Email address, value: jean.taylor@example.com }
      - field: { label: Password, value: •••••••••••• }
      - button: Log in
    mark: [sample: Email address, sample: Log in]
  - body:
      - heading: Hello, Jean
      - subheading: Your Railcards
      - list: [{ label: Senior Railcard, detail: Ends 28 March, icon: ticket-outline, button: Renew }]
      - subheading: Your account
      - list:
          - { label: Personal details, icon: person-outline }
          - { label: Past orders, icon: receipt-outline }
    mark: [Renew]
  - body:
      - heading: Choose the type of Railcard you would like
      - radios: { options: [Digital, Plastic] }
      - button: Next
    mark: [Digital, Plastic, sample: Next]
  - body:
      - heading: Check your details
      - summary:
          - { label: Name, value: Mrs Jean Taylor, link: Edit }
          - { label: Address, value: '2 Orchard Lane, Anytown', link: Edit }
          - { label: Railcard, value: 'Senior, 1 year' }
      - button: Next
    mark: [sample: Name, sample: Next]
  - body: &payment
      - heading: Payment
      - panel: { tone: info, title: 'Senior Railcard, 1 year', entries: [{ label: Total, value: £35.00 }] }
      - field: Card number
      - fieldRow: [Expiry date, Security code]
      - button: Pay
    mark: [sample: 'Senior Railcard, 1 year']
  - body: *payment
    mark: [sample: Card number, sample: Pay]
