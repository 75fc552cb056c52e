defaults: { theme: google, device: android }
screens:
  - extends: android-home
    mark: [Play Store]
  - header: { title: Play Store, icons: [notifications-outline, person-circle-outline] }
    body:
      - photo: photo-cottage
      - subheading: Suggested for you
      - list:
          - { label: Country Walks, detail: Gentle routes near you, icon: walk, background: '#2f9159' }
          - { label: Garden Diary, detail: What to plant and when, icon: leaf, background: '#c8622a' }
    footer:
      - tabBar:
          selected: Apps
          items: &tabs
            - { label: Games, icon: game-controller-outline }
            - { label: Apps, icon: grid-outline }
            - { label: Search, icon: search }
            - { label: Books, icon: book-outline }
    mark: [Search]
  - body: &suggestions
      - &query { search: { value: teatime crossword, innerIcons: [close] } }
      - list:
          - { label: teatime crossword, icon: search }
          - { label: teatime crossword puzzles, icon: search }
    footer: [keyboard: search]
    mark: [control: search]
  - body: *suggestions
    footer: [keyboard: search]
    mark: [control: search-outline]
  - body:
      - *query
      - list:
          - { label: Puzzle Party, detail: Sponsored, value: 3.9 stars, icon: extension-puzzle, background: '#c2508e' }
          - &app { label: Teatime Crossword, detail: Anytown Puzzles, value: 4.7 stars, icon: grid, background: '#2a5fb0' }
          - &other { label: Word Finder, detail: Letter Box Games, value: 4.2 stars, icon: text, background: '#2f9159' }
    footer: &footer [tabBar: { selected: Search, items: *tabs }]
    mark: [sample: Teatime Crossword]
  - header: &header { back: true, icons: [ellipsis-vertical] }
    body:
      - list: [*app]
      - button: Install
      - panel: &about { tone: info, title: About this app, text: 'A new crossword every day, in large print.' }
      - subheading: Similar apps
      - list: [*other]
    footer: *footer
    mark: [Install]
  - header: *header
    body:
      - list: [*app]
      - button: Open
      - panel: *about
      - subheading: Similar apps
      - list: [*other]
    footer: *footer
    mark: [Open]
