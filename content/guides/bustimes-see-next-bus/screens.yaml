defaults:
  theme: bustimes
  url: bustimes.org
  header: { title: bustimes.org, icons: [map-outline] }
  footer: [footerLinks: [Contact, Data sources, Privacy]]
screens:
  - body:
      - heading: Bus times
      - field: { hint: Search for a place or a bus route }
      - button: Search
      - subheading: Regions
      - link: East Anglia
      - link: North West
      - link: Scotland
      - link: Wales
    mark: [control: field, Search]
  - body:
      - heading: Search
      - subheading: Places near AN1 2BC
      - link: Anytown
      - link: Anytown Green
      - link: Little Orchard
      - link: Millfield
    mark: [sample: Anytown]
  - body:
      - heading: Anytown
      - subheading: Stops in Anytown
      - link: Church Road (opposite the school)
      - link: Church Road (outside the school)
      - link: High Street
      - link: Market Square
      - link: Mill Lane
      - link: Station Road
    mark: [sample: Church Road (opposite the school)]
  - body: &departures
      - heading: Church Road
      - text: Buses point north
      - table:
          headings: ['', To, Scheduled, Expected]
          rows:
            - ['12', Town Centre, '10:30', '10:33']
            - ['7', Hospital, '10:41', '10:41']
            - ['12', Town Centre, '11:00', '']
            - ['3', Millfield, '11:15', '']
      - subheading: Nearby stops
      - link: Church Road (outside the school)
    mark: [control: table]
  - body: *departures
    mark: [control: table]
