defaults: { theme: lloyds }
screens:
  - extends: bank-log-in
    header: { title: Lloyds Bank }
    mark: [control: passcode]
  - extends: lloyds-home
    mark: [Payments]
  - extends: bank-choose-who-to-pay
    mark: [Choose who to pay]
  - header: { title: Payees, back: true }
    body:
      - search: { placeholder: Search your payees }
      - list: [{ label: Pay new, icon: person-add-outline, tone: accent }]
      - subheading: Paid before
      - list:
          - { label: Anytown Bowls Club, detail: Last paid 8 March, icon: business-outline }
          - { label: David Taylor, detail: Last paid 14 February, icon: person-outline }
          - { label: Margaret Hill, detail: Last paid 20 January, icon: person-outline }
    mark: [Pay new]
  - header: { title: New payee, back: true }
    body:
      - heading: Who are you paying?
      - list:
          - { label: Pay a person or company, icon: person-outline }
          - { label: Pay someone abroad, icon: globe-outline }
      - panel: { tone: info, title: Stay safe, text: Check new bank details with the person before you pay. }
    mark: [Pay a person or company]
  - extends: bank-payee-form
    footer: [keyboard: letters]
    mark: [sample: Name]
  - extends: bank-payee-form
    mark: [sample: Account number, Continue]
  - extends: bank-amount-form
    mark: [sample: Susan Clarke]
  - extends: bank-amount-form
    mark: [sample: Amount, Continue]
  - extends: bank-payment-review
    mark: [sample: You are paying, Confirm]
  - extends: bank-scam-questions
    mark: [sample: 'What is this payment for?', sample: Something else]
  - extends: bank-password-check
    mark: [sample: Password]
