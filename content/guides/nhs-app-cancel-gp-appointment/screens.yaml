defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Appointments]
  - extends: nhs-appointments
    mark: [Manage GP appointments]
  - extends: nhs-page
    body:
      - heading: Manage GP appointments
      - subheading: Upcoming appointments
      - list:
          - label: Tuesday 16 March at 9:40am
            detail: "Routine GP with Dr Ashworth\nOrchard Lane Surgery"
      - subheading: Past appointments
      - list:
          - label: Tuesday 2 March at 8:50am
            detail: "Blood test with the practice nurse\nOrchard Lane Surgery"
    mark: [sample: Tuesday 16 March at 9:40am]
  - extends: nhs-page
    body:
      - heading: Your appointment
      - summary:
          - { label: Date and time, value: 'Tuesday 16 March, 9:40am' }
          - { label: Location, value: Orchard Lane Surgery }
          - { label: Healthcare professional, value: Dr Ashworth }
      - button: { label: Cancel this appointment, variant: danger }
    mark: [sample: Date and time, Cancel this appointment]
  - extends: nhs-page
    body:
      - panel: { tone: success, title: Your appointment is cancelled }
      - summary:
          - { label: Date and time, value: 'Tuesday 16 March, 9:40am' }
          - { label: Location, value: Orchard Lane Surgery }
      - list: [Manage GP appointments]
    mark: [sample: Your appointment is cancelled]
