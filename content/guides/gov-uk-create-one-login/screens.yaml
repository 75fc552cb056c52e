defaults: { url: account.gov.uk }
screens:
  - extends: gov-service-page
    body:
      - heading: Create your GOV.UK One Login or sign in
      - text: You will need an email address and a way to get security codes.
      - button: Create your GOV.UK One Login
      - button: { label: Sign in, variant: secondary }
    mark: [Create your GOV.UK One Login]
  - extends: gov-service-page
    body:
      - heading: Enter your email address
      - field: { value: jean.taylor@example.com }
      - button: Continue
    mark: [control: field, Continue]
  - extends: gov-service-page
    body:
      - heading: Check your email
      - text: We have sent a code to jean.taylor@example.com.
      - field: { label: Enter the 6 digit code, size: short }
      - button: Continue
      - expander: Problems with the code?
    mark: [Enter the 6 digit code, Continue]
  - extends: gov-service-page
    body: &passwordForm
      - heading: Create your password
      - field: { label: Enter a password, value: •••••••••••• }
      - field: { label: Re-type password, value: •••••••••••• }
      - button: Continue
    mark: [Enter a password]
  - extends: gov-service-page
    body: *passwordForm
    mark: [Re-type password, Continue]
  - extends: gov-service-page
    body:
      - heading: Choose how to get security codes
      - radios: { options: [Text message, Authenticator app], selected: Text message }
      - button: Continue
    mark: [Text message, Continue]
  - extends: gov-service-page
    body:
      - heading: Enter your mobile phone number
      - field: { value: 07700 900123 }
      - button: Continue
    mark: [control: field, Continue]
  - extends: gov-service-page
    body:
      - heading: Check your phone
      - text: We have sent a code to the number ending 0123.
      - field: { label: Enter the 6 digit code, size: short }
      - button: Continue
      - expander: Problems with the code?
    mark: [Enter the 6 digit code, Continue]
  - extends: gov-service-page
    body:
      - heading: You’ve created your GOV.UK One Login
      - text: Now go on to use the service.
      - button: Continue
    mark: [You’ve created your GOV.UK One Login, Continue]
