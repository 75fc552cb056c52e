defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Safari]
  - extends: browser-start-iphone
    mark: [control: search]
  - extends: browser-query-iphone
    mark: [control: search]
  - extends: browser-query-iphone
    mark: [Go]
  - extends: browser-results
    mark: [sample: Easy plain scones]
