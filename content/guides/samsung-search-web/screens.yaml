defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Internet]
  - extends: browser-start-android
    footer: [toolbar: [chevron-back, chevron-forward, home-outline, star-outline, copy-outline, menu-outline]]
    mark: [control: search]
  - extends: browser-query-android
    footer: [keyboard: go]
    mark: [control: search]
  - extends: browser-query-android
    footer: [keyboard: go]
    mark: [Go]
  - extends: browser-results
    mark: [sample: Easy plain scones]
