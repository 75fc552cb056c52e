defaults:
  theme: national-rail
  url: nationalrail.co.uk
  header: { title: National Rail, icons: [search, menu] }
screens:
  - body: &planner
      - hero: { icon: train, label: Journey planner, detail: Train times and fares across Great Britain }
      - button: Plan a Journey
      - list:
          - { label: Live trains, icon: time-outline }
          - { label: Disruptions, icon: warning-outline }
          - { label: Find a station, icon: location-outline }
    overlay:
      kind: sheet
      body:
        - subheading: Cookies
        - text: Choose whether this website may use cookies.
        - button: Accept All
        - button: Reject All
    mark: [Reject All]
  - body: *planner
    mark: [Plan a Journey]
  - body:
      - heading: Plan a Journey
      - field: { label: Departing from, value: Yor }
      - list: [{ label: York, icon: train-outline }, { label: Yorton, icon: train-outline }]
      - field: Going to
    mark: [Departing from, sample: York]
  - body:
      - heading: Plan a Journey
      - field: { label: Departing from, value: York }
      - field: { label: Going to, value: Dur }
      - list: [{ label: Durham, icon: train-outline }, { label: Durrington-on-Sea, icon: train-outline }]
    mark: [Going to, sample: Durham]
  - body: &form
      - fieldRow: [{ label: Departing from, value: York }, { label: Going to, value: Durham }]
      - tabs: { items: [Single, Return, Open return], selected: Single }
      - field: { label: Date, value: Tuesday 16 March, endIcon: calendar-outline }
      - fieldRow:
          - { label: Hour, value: '10', endIcon: chevron-down }
          - { label: Minutes, value: '30', endIcon: chevron-down }
      - button: { label: Add Railcard, variant: secondary }
      - checkboxes: { options: [Booking.com], selected: Booking.com }
      - button: Get times and prices
    mark: [sample: Single, sample: Date, sample: Minutes]
  - body: *form
    mark: [Add Railcard]
  - body: *form
    mark: [Booking.com, Get times and prices]
  - body:
      - heading: York to Durham
      - panel: { tone: plain, title: '10:36 to 11:22', entries: [{ label: Single, value: £18.40 }], link: '46m, direct' }
      - panel: { tone: plain, title: '10:55 to 11:44', entries: [{ label: Single, value: £16.20 }], link: '49m, direct' }
      - panel: { tone: plain, title: '11:08 to 12:15', entries: [{ label: Single, value: £14.90 }], link: '1h 7m, 1 change' }
    mark: [sample: '10:36 to 11:22']
