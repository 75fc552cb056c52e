screens:
  - extends: nhs-111-home
    mark: [help for my symptoms or injury]
  - extends: nhs-111-page
    body:
      - heading: Check your symptoms
      - text: Answer some questions about your main symptom. We will then tell you what to do next.
      - button: Start now
    mark: [Start now]
  - extends: nhs-111-emergency-signs
  - extends: nhs-111-patient
    mark: [Me, Someone else, Next]
  - extends: nhs-111-postcode
    mark: [Postcode, Next]
  - extends: nhs-111-age
    mark: [control: field, Next]
  - extends: nhs-111-sex
    mark: [Female, Male, Next]
