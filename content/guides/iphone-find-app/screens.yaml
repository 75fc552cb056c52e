defaults: { theme: ios }
screens:
  - extends: iphone-home
    gesture: down-from-middle
    mark: [control: gesture]
  - extends: app-search
    mark: [control: search]
  - extends: app-search
    mark: [sample: Weather]
