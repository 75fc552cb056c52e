defaults: { theme: samsung, device: samsung }
screens:
  - extends: open-app
    mark: [control: recent-apps]
  - extends: app-switcher
    gesture: sideways
    mark: [control: gesture]
  - extends: app-switcher-at-tapalong
    mark: [sample: Tapalong]
