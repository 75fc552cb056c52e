nhs-page:
  header: { back: Back, endLabel: App help }
  footer:
    - tabBar:
        selected: Home
        items:
          - { label: Home, icon: home }
          - { label: Messages, icon: mail-outline }
          - { label: Profile, icon: person-circle-outline }

nhs-home:
  extends: nhs-page
  header: { startLabel: NHS App, endLabel: App help }
  body:
    - heading: Home
    - list: [Prescriptions, Appointments, Test results, Vaccinations, Health conditions, Documents]
    - subheading: NHS information and support
    - list: [Check your symptoms using 111 online, Health A to Z, Find services near you]

nhs-appointments:
  extends: nhs-page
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
  extends: nhs-page
  footer:
    - tabBar:
        selected: Messages
        items:
          - { label: Home, icon: home-outline }
          - { label: Messages, icon: mail }
          - { label: Profile, icon: person-circle-outline }

nhs-book-appointment:
  extends: nhs-page
  body:
    - heading: Book an appointment
    - list:
        - { label: Ask about a health problem, detail: Send a form to your surgery }
        - { label: Check for available GP appointments, detail: Pick a day and time }
    - panel: { tone: info, text: 'For urgent help, call 111. In an emergency, call 999.' }

nhs-prescriptions:
  extends: nhs-page
  body:
    - heading: Prescriptions
    - subheading: GP surgery
    - list:
        - Request a repeat prescription
        - Check the progress of prescriptions
        - Medicines record
        - Request an emergency prescription
        - Choose a pharmacy
    - subheading: Hospital
    - list: [Hospital and other medicines]

nhs-login-start:
  header: { title: NHS App }
  body:
    - heading: Access your NHS services
    - text: 'Log in to:'
    - bullets: [order repeat prescriptions, book appointments, see your health record]
    - button: Continue

nhs-login-email:
  body:
    - heading: Enter your email address
    - text: We will check if you have an NHS login. If not, you can set one up.
    - field: { label: Email address, value: jean.taylor@example.com }
    - button: Continue
  footer: [keyboard: letters]

nhs-login-text-code:
  body:
    - heading: Check your mobile phone
    - text: We sent a 6 digit code to the number ending 0123.
    - expander: Not received your security code?
    - field: { label: Security code, size: short }
    - button: Continue
  footer: [keyboard: digits]
