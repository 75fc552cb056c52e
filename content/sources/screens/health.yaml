nhs-page:
  header: &header { back: Back, endLabel: App help }
  footer: &footer
    - tabBar:
        selected: Home
        items:
          - { label: Home, icon: home }
          - { label: Messages, icon: mail-outline }
          - { label: Profile, icon: person-circle-outline }

nhs-home:
  header: { startLabel: NHS App, endLabel: App help }
  footer: *footer
  body:
    - heading: Home
    - list: [Prescriptions, Appointments, Test results, Vaccinations, Health conditions, Documents]
    - subheading: NHS information and support
    - list: [Check your symptoms using 111 online, Health A to Z, Find services near you]

nhs-appointments:
  header: *header
  footer: *footer
  body:
    - heading: Appointments
    - subheading: GP surgery
    - list:
        - Book an appointment
        - Manage GP appointments
        - Appointment notes and other updates
        - Request a letter or information
    - subheading: Hospital
    - list:
        - Hospital and specialist appointments
        - Referrals
        - Waiting lists
        - Patient-initiated follow-up (PIFU)

nhs-messages-page:
  header: *header
  footer:
    - tabBar:
        selected: Messages
        items:
          - { label: Home, icon: home-outline }
          - { label: Messages, icon: mail }
          - { label: Profile, icon: person-circle-outline }
