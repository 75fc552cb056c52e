defaults:
  theme: gov
  url: vehicleenquiry.service.gov.uk
  header: { title: GOV.UK, icons: [menu, search] }
  footer: [footerLinks: [Help, Privacy, Cookies, Contact]]
screens:
  - url: gov.uk
    body:
      - heading: Check if a vehicle is taxed
      - text: You will need the registration number from its number plate.
      - button: Start now
    mark: [Start now]
  - body:
      - heading: Enter the registration number of the vehicle
      - field: { value: AB00 CDE, size: short }
      - button: Continue
    mark: [control: field, Continue]
  - body:
      - heading: Is this the vehicle you are looking for?
      - summary: [{ label: Make, value: FORD }, { label: Colour, value: BLUE }]
      - radios: { options: ['Yes', 'No, search again'] }
      - button: Continue
    mark: [control: choices, Continue]
  - body:
      - heading: AB00 CDE
      - panel: { tone: success, title: Taxed, text: 'Tax due: 1 September' }
      - panel: { tone: success, title: MOT, text: 'Expires: 22 October' }
      - summary: [{ label: Make, value: FORD }, { label: Colour, value: BLUE }]
    mark: [Taxed, MOT]
