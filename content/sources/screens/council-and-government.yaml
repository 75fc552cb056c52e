# A service on its own domain sets `url` in its guide's defaults.
gov-service-page:
  theme: gov
  header: { title: GOV.UK, icons: [menu, search] }
  footer: [footerLinks: [Help, Privacy, Cookies, Contact]]

gov-page:
  extends: gov-service-page
  url: gov.uk

council-page:
  extends: gov-service-page
  theme: council
  url: anytown.gov.uk
  header: { title: Anytown Council, icons: [menu] }

gov-state-pension-start:
  extends: gov-page
  body:
    - heading: Check your State Pension age
    - text: 'Find out when you can get:'
    - bullets: [your State Pension, Pension Credit, free bus travel]
    - button: Start now

gov-date-of-birth:
  extends: gov-page
  body:
    - heading: What is your date of birth?
    - fieldRow:
        - { label: Day, value: '14' }
        - { label: Month, value: '5' }
        - { label: Year, value: '1958' }
    - button: Continue

gov-national-insurance-number:
  extends: gov-page
  body:
    - heading: What is your National Insurance number?
    - field: { hint: 'For example, QQ 12 34 56 C' }
    - button: Continue
