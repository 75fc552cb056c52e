defaults: { device: android }
screens:
  - extends: android-home
    mark: [Gmail]
  - extends: gmail-inbox-with-scam
    mark: [sample: Your Bank]
  - extends: gmail-scam-message
    mark: [Forward]
  - extends: gmail-scam-report
    mark: [To]
  - extends: gmail-scam-report
    mark: [control: send-outline]
