screens:
  - extends: gov-page
    body:
      - heading: Check if a vehicle is taxed
      - text: You will need the registration number from its number plate.
      - button: Start now
    mark: [Start now]
  - extends: gov-page
    url: &url vehicleenquiry.service.gov.uk
    body:
      - heading: Enter the registration number of the vehicle
      - field: { value: AB00 CDE, size: short }
      - button: Continue
    mark: [control: field, sample: Continue]
  - extends: gov-page
    url: *url
    body: &vehicle
      - heading: Is this the vehicle you are looking for?
      - summary: [{ label: Make, value: FORD }, { label: Colour, value: BLUE }]
      - radios: { options: ['Yes', 'No, search again'] }
      - button: Continue
    mark: [sample: Make, sample: Colour]
  - extends: gov-page
    url: *url
    body: *vehicle
    mark: [control: choices, sample: Continue]
  - extends: gov-page
    url: *url
    body:
      - heading: AB00 CDE
      - panel: { tone: success, title: Taxed, text: 'Tax due: 1 September' }
      - panel: { tone: success, title: MOT, text: 'Expires: 22 October' }
      - summary: [{ label: Make, value: FORD }, { label: Colour, value: BLUE }]
    mark: [Taxed, MOT]
