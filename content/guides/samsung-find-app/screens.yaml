defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-home
    gesture: up-from-middle
    mark: [control: gesture]
  - extends: samsung-apps
    mark: [control: search]
  - extends: app-search
    mark: [control: search]
  - extends: app-search
    mark: [sample: Weather]
