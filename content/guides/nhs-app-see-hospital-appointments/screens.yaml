defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Appointments]
  - extends: nhs-appointments
    mark: [Hospital and specialist appointments]
  - extends: nhs-page
    body:
      - heading: Hospital and specialist appointments
      - list:
          - label: Ophthalmology appointment
            detail: "Thursday 25 March at 2:15pm\nAnytown General Hospital"
          - label: Cardiology appointment
            detail: "Monday 19 April at 10:30am\nAnytown General Hospital"
      - list: [View more past appointments]
    mark: [sample: Ophthalmology appointment]
  - extends: nhs-page
    body:
      - caption: View or manage this appointment
      - heading: This service is provided by Example Health
      - text: Your hospital has chosen this service to show its appointments.
      - button: Continue
    mark: [Continue]
  - extends: nhs-page
    body:
      - heading: Ophthalmology appointment
      - summary:
          - { label: Date, value: Thursday 25 March }
          - { label: Time, value: '2:15pm' }
          - { label: Location, value: 'Eye Clinic, Anytown General Hospital' }
          - { label: Clinician, value: Ms Okafor }
      - link: Map and directions
      - list: [Ask to reschedule appointment, Ask to cancel appointment]
    mark: [sample: Date, sample: Location]
