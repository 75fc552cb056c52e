defaults: { theme: nhs-web, header: { title: NHS login, back: true } }
screens:
  - extends: nhs-login-start
    mark: [Continue]
  - extends: nhs-login-email
    mark: [Email address, Continue]
  - body:
      - heading: Set up a new NHS login
      - text: 'There is no NHS login for:'
      - panel: { tone: plain, text: jean.taylor@example.com }
      - button: Continue
    mark: [Continue]
  - body: &passwordForm
      - heading: Create a password
      - field: { label: Create a password, value: •••••••••••• }
      - field: { label: Confirm password, value: •••••••••••• }
      - button: Continue
    footer: [keyboard: letters]
    mark: [Create a password]
  - body: *passwordForm
    footer: [keyboard: letters]
    mark: [Confirm password, Continue]
  - body:
      - heading: Check your email
      - text: We sent a code to jean.taylor@example.com.
      - field: { label: Security code, size: short }
      - button: Continue
    footer: [keyboard: digits]
    mark: [sample: Security code, Continue]
  - body:
      - heading: Enter your mobile number
      - text: We will send a security code to this number.
      - field: { label: UK mobile number, value: 07700 900123 }
      - button: Continue
    footer: [keyboard: digits]
    mark: [UK mobile number, Continue]
  - extends: nhs-login-text-code
    mark: [sample: Security code, Continue]
  - body:
      - heading: Do you know your NHS number?
      - text: It is a 10 digit number, like 999 123 4567.
      - radios: { options: ['Yes, I know my NHS number', 'No, continue with my full name'] }
      - button: Continue
    mark: [control: choices, Continue]
  - body:
      - heading: Enter your date of birth
      - fieldRow: [{ label: Day, value: '14' }, { label: Month, value: '5' }, { label: Year, value: '1944' }]
      - button: Continue
    footer: [keyboard: digits]
    mark: [sample: Day, Continue]
  - body:
      - heading: Agree to share your NHS login information
      - text: 'The NHS App will use your:'
      - bullets: [name and date of birth, NHS number, email address and phone number]
      - button: I agree
    mark: [I agree]
  - extends: nhs-home
    theme: nhs-app
    body:
      - heading: Home
      - panel:
          tone: info
          title: Prove who you are to get full access
          text: You can then order medicines, book appointments and see your record.
      - subheading: NHS information and support
      - list: [Check your symptoms using 111 online, Health A to Z, Find services near you]
    mark: [Prove who you are to get full access]
