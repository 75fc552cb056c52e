defaults: { theme: google-account, device: android, url: accounts.google.com, header: { title: Google } }
screens:
  - body:
      - &heading { heading: Account recovery }
      - text: Recover your Google Account
      - field: Email or phone
      - button: Next
    footer: [keyboard: letters]
    mark: [sample: Email or phone, Next]
  - body:
      - *heading
      - &account { chips: { items: [{ label: jean.taylor@example.com, icon: person-circle }] } }
      - text: Choose how to confirm that it is you.
      - list:
          - { label: Get a code by text, detail: ••••• ••••23, icon: chatbox-ellipses-outline }
          - { label: Get a code by email, detail: je•••••@example.org, icon: mail-outline }
          - { label: Enter your password, icon: lock-closed-outline }
          - { label: Try another way, icon: help-circle-outline }
    mark: [sample: Get a code by text]
  - theme: android
    url: null
    header: { title: Google, back: true, icons: [ellipsis-vertical] }
    body:
      - caption: Today 10:24
      - message: { text: G-123456 is your Google verification code. }
    footer: [composer: { placeholder: Text message, innerIcons: [image-outline], submitIcon: mic }]
    mark: [control: incoming-message]
  - body:
      - *heading
      - *account
      - text: We have sent a code to ••••• ••••23.
      - field: { label: Enter the code, value: G- 123456 }
      - button: Next
    footer: [keyboard: digits]
    mark: [sample: Enter the code, sample: Next]
  - body:
      - heading: Create a password
      - *account
      - field: New password
      - field: Confirm
      - button: Change Password
    footer: [keyboard: letters]
    mark: [sample: New password, sample: Change Password]
