defaults: { theme: tsb }
screens:
  - extends: bank-log-in
    header: { title: TSB }
    mark: [control: passcode]
  - extends: tsb-home
    body:
      - heading: Hello, Jean
      - list: [{ label: Payments to approve, detail: 1 waiting, icon: cart-outline }]
      - account: { label: Current account, balance: '£1,284.50', menuIcon: ellipsis-vertical }
      - account: { label: Savings account, balance: '£3,020.00', menuIcon: ellipsis-vertical }
    mark: [Payments to approve]
  - extends: bank-payment-request
    mark: [sample: Shop, sample: Amount]
  - extends: bank-payment-request
    mark: [Approve payment]
  - extends: bank-password-check
    mark: [sample: Password]
  - extends: bank-shop-checkout
    mark: [Continue]
