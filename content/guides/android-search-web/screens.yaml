defaults: { theme: android, device: android }
screens:
  - extends: android-apps
    mark: [Chrome]
  - extends: browser-start-android
    mark: [control: search]
  - extends: browser-query-android
    mark: [control: search]
  - extends: browser-query-android
    mark: [control: search-outline]
  - extends: browser-results
    mark: [sample: Easy plain scones]
