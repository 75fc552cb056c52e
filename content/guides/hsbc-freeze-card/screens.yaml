defaults: { theme: hsbc }
screens:
  - extends: bank-log-in
    header: { title: HSBC UK }
    mark: [control: passcode]
  - extends: hsbc-home
    mark: [Cards]
  - extends: hsbc-card-carousel
    mark: [control: carousel]
  - extends: hsbc-card-options
    mark: [Freeze card]
