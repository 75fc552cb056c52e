defaults: { theme: nhs-web, header: { title: NHS login, back: true } }
screens:
  - extends: nhs-login-start
    mark: [Continue]
  - body:
      - heading: Try another way to log in
      - text: We could not log you in with a passkey.
      - radios:
          options: [Log in using my password instead]
          selected: Log in using my password instead
      - button: Continue
    mark: [Log in using my password instead, Continue]
  - body: &logInForm
      - heading: Log in
      - field: { label: Email address, value: jean.taylor@example.com }
      - field: { label: Password, value: •••••••••••• }
      - button: Continue
    footer: [keyboard: letters]
    mark: [Email address]
  - body: *logInForm
    footer: [keyboard: letters]
    mark: [Password, Continue]
  - body:
      - heading: Choose how to get your code
      - radios: { options: [Phone call, Text message], selected: Text message }
      - button: Continue
    mark: [sample: Text message, Continue]
  - extends: nhs-login-text-code
    mark: [sample: Security code, Continue]
  - body:
      - heading: Do you trust this device?
      - radios: { options: ['Yes', 'No'] }
      - button: Continue
    mark: [control: choices, Continue]
  - body:
      - hero: { icon: finger-print, label: Log in faster next time }
      - button: Set up a passkey
      - link: Skip passkey setup and continue to NHS App
    mark: [Skip passkey setup and continue to NHS App]
  - extends: nhs-home
    theme: nhs-app
    mark: [Prescriptions]
