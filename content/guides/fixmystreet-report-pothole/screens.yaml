defaults:
  theme: fixmystreet
  url: fixmystreet.com
  header: { title: FixMyStreet, icons: [menu] }
screens:
  - body:
      - heading: Report, view, or discuss local problems
      - field: { hint: 'Enter a nearby UK postcode, or street name and area', value: 'High Street, Anytown' }
      - button: Go
      - link: Use my current location
    footer: &footer [footerLinks: [All reports, Local alerts, Help, Privacy]]
    mark: [control: field, Go]
  - backdrop: [street-map, map-crosshair]
    body: &prompt [panel: { tone: plain, text: 'Choose location, pan and zoom to adjust' }]
    footer: [button: Start new report here]
    mark: [control: crosshair]
  - backdrop: [street-map, map-crosshair]
    body: *prompt
    footer: [button: Start new report here]
    mark: [Start new report here]
  - backdrop: [street-map, map-pin]
    footer:
      - button: { label: Reposition report here, variant: secondary }
      - button: Continue
    mark: [Continue]
  - body:
      - heading: Category
      - radios: { options: [Fly-tipping, Pavements, Potholes, Street lighting], selected: Potholes }
      - button: Continue
    footer: *footer
    mark: [control: choices, Continue]
  - body:
      - heading: Already been reported?
      - list:
          - { label: Sunken drain cover, detail: 'Church Road, 3 days ago', icon: location }
          - { label: Pothole by the park gate, detail: 'Station Road, last week', icon: location }
      - button: Continue – report a new problem
    footer: *footer
    mark: [Continue – report a new problem]
  - body:
      - heading: Photos
      - button: { label: Take or choose existing photo, icon: camera-outline, variant: upload }
      - button: Continue
    footer: *footer
    mark: [Continue]
  - body:
      - heading: Public details
      - field: { label: Summarise the problem, value: Deep pothole on High Street }
      - field: { label: Explain what’s wrong, value: 'Outside number 12, about the size of a dinner plate.' }
      - button: Continue
    footer: *footer
    mark: [Summarise the problem, Explain what’s wrong, Continue]
  - body: &reporter
      - heading: Tell us about you
      - field: { label: Name, value: Jean Taylor }
      - checkboxes: { options: [Show my name publicly] }
      - field: Phone number (optional)
      - field: { label: Your email, value: jean.taylor@example.com }
      - button: Submit
    footer: *footer
    mark: [Name, Show my name publicly]
  - body: *reporter
    footer: *footer
    mark: [Your email, Submit]
  - theme: ios-plain
    url: null
    header: { back: Inbox, icons: [chevron-up, chevron-down] }
    body:
      - list:
          - { label: FixMyStreet, detail: 'To: Jean Taylor', value: '10:23', initials: F, background: '#85878d', endIcons: [] }
      - subheading: Confirm your report
      - text: Hello Jean. Use this link to send your report to the council.
      - link: Send my report
    footer: [toolbar: [trash-outline, folder-outline, arrow-undo-outline, create-outline]]
    mark: [sample: Send my report]
