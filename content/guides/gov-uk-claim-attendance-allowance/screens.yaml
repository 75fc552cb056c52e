screens:
  - extends: gov-page
    body:
      - caption: Attendance Allowance
      - heading: How to claim
      - subheading: Apply online
      - text: You will need your National Insurance number, and details of your health and GP surgery.
      - button: Start now
    mark: [Start now]
  - extends: gov-page
    body:
      - heading: Who is applying?
      - radios: { options: [I am applying for myself, I am applying for someone else] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-date-of-birth
    mark: [sample: Day, Continue]
  - extends: gov-national-insurance-number
    mark: [control: field, Continue]
  - extends: gov-page
    body:
      - heading: Are you claiming under the special rules for end of life?
      - radios: &yesOrNo { options: ['Yes', 'No'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Are you staying in any of these places at the moment?
      - radios: { options: [Hospital, Care or nursing home, Hospice, Similar place, 'No, none of these'] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Your health conditions and disabilities
      - field: { endIcon: search }
      - button: Continue
    mark: [control: field, Continue]
  - extends: gov-page
    body:
      - heading: Add your GP’s details
      - field: GP surgery or medical centre
      - button: Continue
    mark: [sample: GP surgery or medical centre, Continue]
  - extends: gov-page
    body:
      - heading: Do you have difficulty or need help…?
      - checkboxes: { options: [Getting in or out of bed, Washing or bathing] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: How long have you had these difficulties?
      - radios: { options: [Less than 6 months, 6 months or more] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Supporting documents
      - radios: *yesOrNo
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: What is your telephone number?
      - field: { value: 07700 900123 }
      - button: Continue
    mark: [control: field, Continue]
  - extends: gov-page
    body:
      - heading: Declaration
      - text: The information that I have given is correct and complete.
      - button: I agree - send my application
    mark: [I agree - send my application]
  - extends: gov-page
    body:
      - panel: { tone: success, title: Application complete }
      - subheading: What happens next
      - text: Post any supporting documents within 14 days.
    mark: [Application complete]
