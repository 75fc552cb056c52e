defaults: { theme: nhs-web, header: { title: NHS login, back: true } }
screens:
  - extends: nhs-login-start
    mark: [Continue]
  - extends: nhs-login-email
    mark: [Email address, Continue]
  - body:
      - heading: Enter your password
      - field: Password
      - text: If you have forgotten your password, you can
      - link: reset it here
      - button: Continue
    mark: [reset it here]
  - body:
      - heading: Check your email
      - text: We sent a link to jean.taylor@example.com. It works for one hour.
      - link: Enter login details
    mark: [Check your email]
  - theme: ios-plain
    header: { back: Inbox, icons: [chevron-up, chevron-down] }
    body:
      - list:
          - { label: NHS login, detail: 'To: Jean Taylor', value: '10:23', initials: N, background: '#85878d', endIcons: [] }
      - subheading: Reset your password
      - text: You asked to choose a new password for your NHS login.
      - button: Reset your password
      - text: If you did not ask for this, ignore this email.
    footer: [toolbar: [trash-outline, folder-outline, arrow-undo-outline, create-outline]]
    mark: [Reset your password]
  - body: &passwordForm
      - heading: Reset your password
      - field: { label: New password, value: •••••••••••• }
      - field: { label: Confirm password, value: •••••••••••• }
      - button: Reset password
    footer: [keyboard: letters]
    mark: [New password]
  - body: *passwordForm
    footer: [keyboard: letters]
    mark: [Confirm password, Reset password]
  - header: { title: NHS login }
    body:
      - panel: { tone: success, title: You have reset your password for NHS login }
      - text: Go back to the app or website that you were using, and log in with your new password.
    mark: [You have reset your password for NHS login]
