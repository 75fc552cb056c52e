defaults: { theme: ios }
screens:
  - theme: hardware
    backdrop: [iphone-left-edge, iphone-silent-switch]
    mark: [control: silent-switch]
  - theme: hardware
    backdrop: [iphone-left-edge, iphone-action-button]
    mark: [control: action-button]
  - extends: iphone-home
    gesture: down-from-corner
    mark: [control: gesture]
  - extends: iphone-control-centre-do-not-disturb
    mark: [Do Not Disturb]
  - extends: iphone-control-centre
    mark: [Focus]
