defaults: { mark: [control: choices, Continue] }
screens:
  - extends: gov-page
    body:
      - heading: Check benefits and financial support you can get
      - text: Answer a few questions to see what help you may get with living costs.
      - button: Check what you can get
    mark: [Check what you can get]
  - extends: gov-page
    body:
      - heading: Where do you live?
      - radios: { options: [England, Wales, Scotland, Northern Ireland] }
      - button: Continue
  - extends: gov-page
    body:
      - heading: Are you State Pension age or over?
      - radios: &yesOrNo { options: ['Yes', 'No'] }
      - button: Continue
  - extends: gov-page
    body:
      - heading: Are you in paid work?
      - radios: { options: ['Yes', 'No', 'No, I’m retired and I’ve stopped working'] }
      - button: Continue
  - extends: gov-page
    body:
      - heading: Do you have a disability or health condition?
      - radios: *yesOrNo
      - button: Continue
  - extends: gov-page
    body:
      - heading: Are you caring for someone…?
      - radios: *yesOrNo
      - button: Continue
  - extends: gov-page
    body:
      - heading: Do you have children living with you…?
      - radios: *yesOrNo
      - button: Continue
  - extends: gov-page
    body:
      - heading: What support you’re already getting
      - bullets: [Universal Credit, Pension Credit, Housing Benefit]
      - radios: { options: ['Yes', 'No', Don’t know] }
      - button: Continue
  - extends: gov-page
    body:
      - heading: How much money, savings and investments…?
      - radios: { options: ['£16,000 or more', 'Less than £16,000', None] }
      - button: Continue
  - extends: gov-page
    body:
      - heading: Information based on your answers
      - panel:
          tone: plain
          title: Pension Credit
          text: Extra money if you are over State Pension age and have a low income.
          link: Check if you’re eligible for Pension Credit
      - panel: { tone: plain, title: Council Tax Reduction, text: You may be able to pay less. }
    mark: [Check if you’re eligible for Pension Credit]
