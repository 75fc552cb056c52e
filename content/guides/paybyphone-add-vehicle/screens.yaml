defaults: { theme: paybyphone }
screens:
  - header: { title: PayByPhone }
    body:
      - hero: { icon: car, label: Ready to park?, detail: Find the location number on the sign }
      - button: Park
      - subheading: Recent
      - list:
          - { label: Market Square car park, detail: '000123', icon: location }
          - { label: Station Road car park, detail: '000131', icon: location }
          - { label: Hospital car park, detail: '000145', icon: location }
          - { label: Mill Lane, detail: '000152', icon: location }
    footer:
      - tabBar:
          selected: Parking
          items: &tabs [{ label: Parking, icon: car }, { label: Account, icon: person-circle }]
    mark: [Account]
  - header: { title: Account }
    body:
      - hero: { icon: person, label: Jean Taylor, detail: 07700 900123 }
      - list:
          - { label: Your details, icon: person-outline }
          - { label: Vehicle Management, icon: car-outline }
          - { label: Payment, icon: card-outline }
          - { label: Parking history, icon: time-outline }
          - { label: Help, icon: help-circle-outline }
    footer: [tabBar: { selected: Account, items: *tabs }]
    mark: [Vehicle Management]
  - header: &vehiclesHeader { title: Vehicle Management, back: true }
    body:
      - list: [&oldCar { label: XY00 ZAB, detail: Susan’s car, icon: car }]
      - button: Add Vehicle
    mark: [Add Vehicle]
  - header: { title: Add Vehicle, back: true }
    body:
      - field: { label: Number plate, value: AB00 CDE }
      - field: { label: Name (optional), value: My car }
      - button: Save
    footer: [keyboard: letters]
    mark: [sample: Number plate, sample: Save]
  - header: *vehiclesHeader
    body:
      - list: [{ label: AB00 CDE, detail: My car, icon: car }, *oldCar]
      - button: Add Vehicle
    mark: [sample: AB00 CDE]
