nhs-111-page:
  theme: nhs-web
  url: 111.nhs.uk
  header: { title: 111 online }
  footer: [footerLinks: [Terms, Privacy, Cookies, Accessibility]]

nhs-111-home:
  extends: nhs-111-page
  body:
    - heading: Get help for your symptoms
    - subheading: 'I want to get:'
    - link: help for my symptoms or injury
    - link: dental help
    - link: mental health help
    - link: sexual health help
    - link: a prescription or medicines information
    - link: help with an existing medical condition

# A partial list of signs, or a marked button, could be read as medical advice.
nhs-111-emergency-signs:
  extends: nhs-111-page
  body:
    - heading: Check it’s not an emergency
    - panel:
        tone: warning
        title: Signs of an emergency
        text: The website lists them here. Read every one there, and call 999 if any apply.
    - button: I have none of these
  mark: [sample: Signs of an emergency]

nhs-111-patient:
  extends: nhs-111-page
  body:
    - heading: Who needs help?
    - radios: { options: [Me, Someone else] }
    - button: Next

nhs-111-postcode:
  extends: nhs-111-page
  body:
    - heading: Where are you now?
    - field: { label: Postcode, size: short }
    - link: Use my current location
    - button: Next

nhs-111-age:
  extends: nhs-111-page
  body:
    - heading: What is your age?
    - field: { size: short }
    - button: Next

nhs-111-sex:
  extends: nhs-111-page
  body:
    - heading: What was your sex at birth?
    - radios: { options: [Female, Male] }
    - button: Next

nhs-website-page:
  theme: nhs-web
  url: nhs.uk
  header: { title: NHS website, icons: [search, menu] }
