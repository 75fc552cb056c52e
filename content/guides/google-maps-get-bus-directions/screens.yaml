defaults: { theme: google, device: android }
screens:
  - extends: android-home
    mark: [sample: Maps]
  - backdrop: [street-map]
    body:
      - search: { placeholder: Search, innerIcons: [mic] }
      - chips:
          items:
            - { label: Cafes, icon: cafe-outline }
            - { label: Shops, icon: basket-outline }
            - { label: Chemists, icon: medkit-outline }
    footer:
      - tabBar:
          selected: Explore
          items:
            - { label: Explore, icon: location }
            - { label: You, icon: bookmark-outline }
            - { label: Contribute, icon: add-circle-outline }
    mark: [control: search]
  - backdrop: [street-map, map-pin]
    body: [search: { value: Anytown Library, innerIcons: [close] }]
    footer:
      - heading: Anytown Library
      - text: High Street · Open until 5pm
      - chips:
          selected: Directions
          items:
            - { label: Directions, icon: arrow-redo }
            - { label: Call, icon: call }
            - { label: Save, icon: bookmark-outline }
      - spacer: 4
    mark: [sample: Directions]
  - body:
      - field: { value: Your Location, endIcon: locate }
      - field: { value: Anytown Library, endIcon: swap-vertical }
      - tabs:
          selected: 9 min
          items: &modes
            - { label: 9 min, icon: car }
            - { label: 18 min, icon: bus }
            - { label: 45 min, icon: walk }
            - { label: 14 min, icon: bicycle }
      - photo: street-map
      - list: [{ label: By car, detail: 9 min by Station Road, icon: car }]
    mark: [sample: 18 min]
  - body: &routes
      - field: { value: Your Location, endIcon: locate }
      - field: { value: Anytown Library, endIcon: swap-vertical }
      - tabs: { selected: 18 min, items: *modes }
      - chips: { items: [{ label: Depart at…, icon: time-outline }, { label: Options, icon: options }] }
      - list:
          - { label: Bus 12, detail: '10:30 to 10:48, from Mill Lane', value: 18 min, icon: bus }
          - { label: Bus 7, detail: '10:41 to 11:05, from Church Road', value: 24 min, icon: bus }
          - { label: 'Bus 3, then bus 21', detail: '10:45 to 11:16, from Mill Lane', value: 31 min, icon: bus }
          - { label: Bus 12A, detail: '11:00 to 11:20, from Mill Lane', value: 20 min, icon: bus }
    mark: [Depart at…]
  - body: *routes
    mark: [sample: Bus 12]
  - backdrop: [street-map, map-route, map-pin]
    footer:
      - list:
          - { label: Walk to Mill Lane, detail: 3 min, value: '10:30', icon: walk }
          - { label: Bus 12, detail: Ride 6 stops, value: '10:33', icon: bus }
          - { label: Get off at High Street, detail: Anytown Library, value: '10:48', icon: location }
      - button: { label: Start, icon: navigate }
    mark: [sample: Walk to Mill Lane, sample: Get off at High Street]
