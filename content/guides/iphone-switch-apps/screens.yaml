screens:
  - extends: open-app
    theme: ios
    gesture: up
    mark: [control: gesture]
  - extends: app-switcher
    gesture: sideways
    mark: [control: gesture]
  - extends: app-switcher-at-tapalong
    mark: [sample: Tapalong]
