defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Appointments]
  - extends: nhs-appointments
    mark: [Book an appointment]
  - extends: nhs-book-appointment
    mark: [Check for available GP appointments]
  - extends: nhs-page
    body:
      - heading: Check for available GP appointments
      - text: See the times that Orchard Lane Surgery has free to book online.
      - expander: Tips from your GP on how to book an appointment
      - button: Start now
    mark: [Start now]
  - extends: nhs-page
    body:
      - heading: Select an appointment type
      - radios: { options: [Routine GP, Blood test, Practice nurse], selected: Routine GP }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-page
    body:
      - heading: Select an appointment
      - link: Filter
      - subheading: Tuesday 16 March
      - list:
          - { label: '9:40am', detail: Dr Ashworth }
          - { label: '11:10am', detail: Dr Rahman }
      - subheading: Wednesday 17 March
      - list:
          - { label: '10:20am', detail: Dr Rahman }
          - { label: '2:30pm', detail: Dr Ashworth }
          - { label: '4:00pm', detail: Dr Ashworth }
    mark: [sample: '9:40am']
  - extends: nhs-page
    body:
      - heading: Tell us how we can help
      - field: { size: multiline, value: My knee has been sore for three weeks. }
      - button: Continue
    footer: [keyboard: letters]
    mark: [control: field, Continue]
  - extends: nhs-page
    body:
      - heading: Select a phone number for this appointment
      - radios:
          options: [Phone ending with 0123, Use a different phone number]
          selected: Phone ending with 0123
      - button: Continue
    mark: [control: choices, Continue]
  - extends: nhs-page
    body:
      - heading: Check your appointment details before confirming
      - summary:
          - { label: Type, value: Routine GP, link: Change }
          - { label: Date and time, value: 'Tuesday 16 March, 9:40am', link: Change }
          - { label: Reason, value: My knee has been sore…, link: Change }
      - button: Confirm appointment
    mark: [Confirm appointment]
  - extends: nhs-page
    body:
      - panel: { tone: success, title: Appointment confirmed }
      - summary:
          - { label: Details, value: 'Tuesday 16 March, 9:40am' }
          - { label: Location, value: Orchard Lane Surgery }
          - { label: Healthcare professional, value: Dr Ashworth }
      - list: [Manage GP appointments]
    mark: [Appointment confirmed, sample: Details]
