defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Test results]
  - extends: nhs-page
    body:
      - heading: Test results
      - subheading: GP surgery
      - list: [GP-ordered test results]
      - subheading: Hospital
      - list: [Hospital-ordered test results]
    mark: [GP-ordered test results, Hospital-ordered test results]
  - extends: nhs-page
    body:
      - panel:
          tone: warning
          title: Sensitive information
          text: Your record is private. It may hold results that nobody has discussed with you yet.
      - button: Continue
      - link: Back to home
    mark: [Continue]
  - extends: nhs-page
    body:
      - heading: GP-ordered test results
      - subheading: March
      - list:
          - { label: Full blood count, detail: 2 March }
          - { label: Cholesterol, detail: 2 March }
      - subheading: January
      - list: [{ label: Kidney function, detail: 12 January }]
      - list: [View all test results]
      - link: Help with abbreviations
    mark: [sample: Full blood count]
