browser-start-iphone:
  theme: ios
  body:
    - &favourites-heading { subheading: Favourites }
    - &favourites
      apps:
        - { label: News, icon: newspaper, background: '#b3261e' }
        - { label: Weather, icon: partly-sunny, background: '#3597e8' }
        - { label: Library, icon: book, background: '#2f9159' }
        - { label: Buses, icon: bus, background: '#c8622a' }
    - &recent-heading { subheading: Recently visited }
    - &recent
      list:
        - { label: What to plant in March, detail: garden.example, icon: leaf, background: '#2f9159' }
        - { label: Library opening times, detail: library.example, icon: book, background: '#5a66c4' }
        - { label: Today’s crossword, detail: puzzles.example, icon: grid, background: '#2a5fb0' }
        - { label: Walks near Anytown, detail: walks.example, icon: walk, background: '#c8622a' }
        - { label: What’s on this week, detail: anytown.example, icon: calendar, background: '#c2508e' }
  footer:
    - search: { placeholder: Search or enter website, innerIcons: [mic] }
    - &safari-toolbar { toolbar: [chevron-back, chevron-forward, share-outline, book-outline, copy-outline] }

browser-start-android:
  theme: google
  body:
    - search: { placeholder: Search or type a web address, innerIcons: [mic] }
    - *favourites-heading
    - *favourites
    - *recent-heading
    - *recent

browser-query-iphone:
  theme: ios
  body:
    - caption: Suggestions
    - &suggestions
      list:
        - { label: scone recipe, icon: search, endIcons: [] }
        - { label: scone recipe easy, icon: search, endIcons: [] }
        - { label: scone recipe with sultanas, icon: search, endIcons: [] }
        - { label: scone recipe with cheese, icon: search, endIcons: [] }
        - { label: scone recipe without eggs, icon: search, endIcons: [] }
        - { label: scone recipe for two, icon: search, endIcons: [] }
  footer:
    - &query { search: { value: scone recipe, innerIcons: [close-circle] } }
    - keyboard: go

browser-query-android:
  theme: google
  body: [*query, *suggestions]
  footer: [keyboard: search]

browser-results:
  theme: google
  url: scone recipe
  body:
    - tabs: { items: [All, Images, Videos, News], selected: All }
    - searchResult: { isSponsored: true, site: shop.example, label: Buy scone mix online, detail: Delivered to your door. }
    - searchResult: { site: baking.example, label: Easy plain scones, detail: 'Light, fluffy and ready in half an hour. You need flour, butter and milk.' }
    - searchResult: { site: teatime.example, label: Fruit scones for a cream tea, detail: 'A family recipe with sultanas, served warm with jam.' }
    - searchResult: { site: kitchen.example, label: Why scones fail to rise, detail: 'Five common mistakes, and how to put them right.' }

app-search:
  theme: app-search
  body:
    - subheading: Apps
    - apps: [{ label: Weather, icon: partly-sunny, background: '#3597e8' }]
    - subheading: Suggestions
    - list:
        - { label: weather today, icon: search }
        - { label: weather this weekend, icon: search }
        - { label: weather in Anytown, icon: search }
        - { label: weaving classes, icon: search }
  footer:
    - search: { value: wea, innerIcons: [close-circle] }
    - keyboard: search
