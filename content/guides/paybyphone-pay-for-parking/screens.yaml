defaults: { theme: paybyphone }
screens:
  - extends: iphone-home
    mark: [PayByPhone]
  - header: { title: Park, icons: [map-outline] }
    body:
      - search: { value: '000123' }
      - list: [{ label: Market Square car park, detail: '000123', icon: location }]
      - subheading: Nearby Locations
      - list:
          - { label: High Street, detail: '000124', icon: location }
          - { label: Station Road car park, detail: '000131', icon: location }
    footer: [keyboard: digits]
    mark: [control: search, sample: Market Square car park]
  - header: { title: Vehicle, back: true, icons: [add] }
    body:
      - panel: &location { tone: info, title: Market Square car park, text: Location 000123 }
      - list:
          - { label: AB00 CDE, detail: My car, icon: car }
          - { label: XY00 ZAB, detail: Susan’s car, icon: car }
    mark: [sample: AB00 CDE]
  - header: { title: Length of stay, back: true }
    body:
      - panel: *location
      - fieldRow:
          - { label: How long?, value: '2' }
          - { label: Unit, value: Hours, endIcon: chevron-down }
      - button: Continue
    footer: [keyboard: digits]
    mark: [sample: How long?, Continue]
  - header: &summaryHeader { title: Summary, back: true }
    body: &summary
      - panel: *location
      - summary:
          - { label: Vehicle, value: AB00 CDE }
          - { label: Ends, value: 'Today at 12:24pm' }
          - { label: Length of stay, value: 2 hours }
    footer: &payment
      - summary: [{ label: Cost, value: £2.40 }]
      - field: { label: Payment method, value: Card ending 0042, endIcon: chevron-down }
      - button: Pay & Park
    mark: [sample: Market Square car park, sample: Ends]
  - header: *summaryHeader
    body: *summary
    footer: *payment
    mark: [sample: Cost, sample: Payment method]
  - header: *summaryHeader
    body: *summary
    footer: *payment
    mark: [Pay & Park]
  - header: { title: Payment, back: true }
    body:
      - hero: { icon: card-outline, label: Card ending 0042 }
      - field: { label: Security code, size: short }
    footer: [keyboard: digits]
    mark: [sample: Security code]
  - header: { title: PayByPhone, icons: [person-circle-outline] }
    body:
      - hero: { icon: checkmark-circle, label: You are parked, detail: 'Ends today at 12:24pm' }
      - summary:
          - { label: Vehicle, value: AB00 CDE }
          - { label: Location, value: Market Square car park }
      - button: { label: Extend, variant: secondary }
    mark: [sample: You are parked, sample: 'Ends today at 12:24pm']
