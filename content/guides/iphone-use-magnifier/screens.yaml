defaults: { theme: ios }
screens:
  - extends: iphone-home
    gesture: down-from-middle
    mark: [control: gesture]
  - theme: app-search
    body: &results
      - subheading: Apps
      - apps: [{ label: Magnifier, icon: search, background: '#1c1c1e' }]
      - subheading: Suggestions
      - list:
          - { label: magnifier for reading, icon: search }
          - { label: magnifier with light, icon: search }
          - { label: magnifier on a stand, icon: search }
          - { label: magnifier for sewing, icon: search }
    footer: &query [search: { value: magnifier, innerIcons: [close-circle] }, keyboard: search]
    mark: [control: search]
  - theme: app-search
    body: *results
    footer: *query
    mark: [Magnifier]
  - extends: camera-magnifier
    mark: [control: print]
  - extends: camera-magnifier
    mark: [control: slider]
  - extends: camera-magnifier
    mark: [control: flashlight]
