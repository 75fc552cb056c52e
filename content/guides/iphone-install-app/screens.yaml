defaults: { theme: ios-plain }
screens:
  - extends: iphone-home
    mark: [App Store]
  - body:
      - heading: Today
      - photo: photo-cottage
      - list:
          - { label: Country Walks, detail: Gentle routes near you, icon: walk, background: '#2f9159', button: Get }
          - { label: Garden Diary, detail: What to plant and when, icon: leaf, background: '#c8622a', button: Get }
    footer:
      - tabBar:
          selected: Today
          items: &tabs
            - { label: Today, icon: today }
            - { label: Games, icon: rocket }
            - { label: Apps, icon: layers }
            - { label: Arcade, icon: game-controller }
            - { label: Search, icon: search }
    mark: [Search]
  - body:
      - &query { search: { value: teatime crossword, innerIcons: [close-circle] } }
      - list:
          - { label: teatime crossword, icon: search, endIcons: [] }
          - { label: teatime crossword puzzles, icon: search, endIcons: [] }
    footer: [keyboard: search]
    mark: [control: search, sample: teatime crossword]
  - body: &results
      - *query
      - list:
          - &advert { label: Puzzle Party, detail: Ad, icon: extension-puzzle, background: '#c2508e', button: Get }
          - { label: Teatime Crossword, detail: Anytown Puzzles, icon: grid, background: '#2a5fb0', button: Get }
          - &other { label: Word Finder, detail: Letter Box Games, icon: text, background: '#2f9159', button: Get }
    footer: &footer [tabBar: { selected: Search, items: *tabs }]
    mark: [{ label: Get, within: Teatime Crossword }]
  - body: *results
    overlay:
      kind: sheet
      body:
        - subheading: App Store
        - hero: { icon: finger-print, label: Confirm it is you, detail: To install Teatime Crossword }
        - field: Password
    mark: [sample: Password]
  - body:
      - *query
      - list:
          - *advert
          - { label: Teatime Crossword, detail: Anytown Puzzles, icon: grid, background: '#2a5fb0', button: Open }
          - *other
    footer: *footer
    mark: [Open]
