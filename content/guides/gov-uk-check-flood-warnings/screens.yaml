defaults: { url: check-for-flooding.service.gov.uk }
screens:
  - extends: gov-service-page
    body:
      - heading: Check for flooding
      - field: { hint: 'Search for a town, city or postcode in England', value: Anytown, endIcon: search }
      - photo: street-map
    mark: [control: field]
  - extends: gov-service-page
    body: &location
      - heading: Check for flooding in Anytown
      - panel: { tone: warning, title: Flood risk today, link: Flood warning for Anytown }
      - panel: { tone: plain, title: Flood forecast for the next 5 days, text: The river at Anytown may stay high. }
    mark: [Flood risk today]
  - extends: gov-service-page
    body:
      - heading: Flood warning for Anytown
      - panel: { tone: warning, title: Area affected, text: Mill Lane and homes near the bridge. }
      - link: Get flood warnings by phone, text or email
      - photo: street-map
    mark: [sample: Area affected]
  - extends: gov-service-page
    body: *location
    mark: [Flood forecast for the next 5 days]
