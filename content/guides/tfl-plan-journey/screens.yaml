defaults:
  theme: tfl
  url: tfl.gov.uk
  header: { title: Transport for London, icons: [search, menu] }
  footer: [footerLinks: [Status updates, Maps, Fares, Help]]
screens:
  - body:
      - heading: Plan a journey
      - field: { label: From, value: Eust }
      - list:
          - { label: Euston, icon: subway-outline }
          - { label: Euston Square, icon: subway-outline }
      - field: To
      - button: Plan My Journey
    mark: [From, sample: Euston]
  - body:
      - heading: Plan a journey
      - field: { label: From, value: Euston }
      - field: { label: To, value: Water }
      - list:
          - { label: Waterloo, icon: subway-outline }
          - { label: Waterloo East, icon: train-outline }
      - button: Plan My Journey
    mark: [To, sample: Waterloo]
  - body:
      - heading: Plan a journey
      - field: { label: From, value: Euston }
      - field: { label: To, value: Waterloo }
      - link: change time
      - button: Plan My Journey
    mark: [Plan My Journey]
  - body:
      - heading: Journey results
      - panel: &journey { tone: plain, title: Euston to Waterloo, text: Leaving now }
      - button: { label: Edit preferences, variant: secondary }
      - list:
          - { label: Cycling, value: 16 mins, icon: bicycle }
          - { label: Walking, value: 48 mins, icon: walk }
          - { label: '10:30 to 10:42', value: 12 mins, icon: subway-outline }
    mark: [Edit preferences]
  - body:
      - heading: Journey results
      - panel: *journey
      - radios:
          options: [Fastest routes, Routes with fewest changes, Routes with least walking]
          selected: Routes with least walking
      - button: Update journey
    mark: [Routes with least walking, Update journey]
  - body:
      - heading: Journey results
      - panel: *journey
      - subheading: 10:30 to 10:42
      - list: [{ label: Northern line to Waterloo, value: 12 mins, icon: subway-outline, endIcons: [] }]
      - button: { label: View details, variant: secondary }
    mark: [View details]
  - body:
      - heading: 10:30 to 10:42
      - list:
          - { label: Your first station, detail: 'Southbound train, 7 stops', icon: subway-outline, endIcons: [] }
          - { label: Your last station, detail: Way out to the street, icon: flag, endIcons: [] }
      - symbols: [access-stairs, access-lift, access-level-walkway]
      - text: Up stairs, Up lift, Level walkway
      - link: View on a map
    mark: [control: symbols]
