defaults: { theme: ringgo }
screens:
  - header: &header { title: RingGo, icons: [person-circle-outline] }
    body:
      - tabs: { items: &tabs [Park, Active Session], selected: Park }
      - search: { placeholder: Location code }
      - photo: street-map
      - list: [{ label: Market Square car park, detail: Location 00123, icon: location }]
    mark: [Active Session]
  - header: *header
    body:
      - &activeTabs { tabs: { items: *tabs, selected: Active Session } }
      - list: [{ label: Market Square car park, detail: "AB00 CDE\nEnds today at 10:45am", icon: car }]
    mark: [sample: Market Square car park]
  - header: { title: Your parking, back: true }
    body:
      - panel: &location { tone: info, title: Market Square car park, text: Location 00123 }
      - summary: [{ label: Vehicle, value: AB00 CDE }, { label: Ends, value: 'Today at 10:45am' }]
      - button: Extend Session
    mark: [Extend Session]
  - header: { title: Extend Session, back: true }
    body:
      - panel: *location
      - subheading: How much longer?
      - radios: { options: [30 minutes, 1 hour, 2 hours] }
      - button: Next
    mark: [control: choices, sample: Next]
  - header: &paymentHeader { title: Payment, back: true }
    body: &payment
      - panel: *location
      - summary: [{ label: Card, value: Ending 0042 }, { label: Cost for 1 hour, value: £1.20 }]
      - field: { label: Security code, size: short }
      - button: Pay
    mark: [sample: Card, sample: Cost for 1 hour]
  - header: *paymentHeader
    body: *payment
    mark: [sample: Security code, sample: Pay]
  - header: *header
    body:
      - *activeTabs
      - list: [{ label: Market Square car park, detail: "AB00 CDE\nEnds today at 11:45am", icon: car }]
    mark: [sample: Market Square car park]
