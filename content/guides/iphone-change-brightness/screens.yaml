defaults: { theme: ios }
screens:
  - extends: iphone-home
    gesture: down-from-corner
    mark: [control: gesture]
  - extends: iphone-control-centre
    mark: [control: sunny]
