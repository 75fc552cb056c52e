defaults: { theme: nationwide }
screens:
  - extends: bank-shop-checkout
    body:
      - heading: Confirm your payment
      - summary: &payment [{ label: Shop, value: Potting Shed Supplies }, { label: Amount, value: £24.99 }]
      - subheading: How should we check that it is you?
      - radios: { options: [Code by text message, Card reader, Banking app] }
      - button: Continue
    mark: [sample: Banking app, sample: Continue]
  - extends: bank-shop-checkout
    body:
      - bankNotification: { label: Nationwide, text: You have an online card payment to approve. Tap to check it. }
      - hero: { icon: phone-portrait-outline, label: Check your banking app, detail: Keep this page open }
      - summary: *payment
    mark: [control: notification]
  - extends: bank-payment-request
    footer: [button: 'Yes, it’s me']
    mark: [sample: Shop, sample: Amount]
  - extends: bank-payment-request
    footer: [button: 'Yes, it’s me']
    mark: ['Yes, it’s me']
  - extends: bank-passcode-check
    mark: [control: passcode]
  - extends: bank-shop-checkout
    body:
      - panel: { tone: success, title: Order placed, text: Thank you. We have emailed your receipt. }
      - summary:
          - { label: Order, value: Garden kneeler }
          - { label: Paid, value: £24.99 }
          - { label: Delivery, value: In 3 to 5 days }
    mark: [sample: Order placed]
