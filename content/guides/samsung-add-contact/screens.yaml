defaults: { theme: samsung-phone, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Contacts]
  - extends: calls-samsung-contacts
    mark: [control: add]
  - extends: calls-samsung-contacts
    overlay:
      kind: sheet
      body:
        - subheading: Save contact to
        - list:
            - { label: Phone, icon: phone-portrait-outline }
            - { label: Samsung account, detail: jean@example.com, icon: person-circle-outline }
            - { label: Google, detail: jean@example.com, icon: person-circle-outline }
    mark: [sample: Phone, sample: Google]
  - body:
      - &photo { hero: { icon: camera, label: New contact } }
      - inputRows:
          - { label: Name, icon: person-outline }
          - &empty-phone { label: Phone, icon: call-outline }
          - &email { label: Email, icon: mail-outline }
          - &groups { label: Groups, icon: people-outline }
    footer: [&actions { dialogButtons: [Cancel, Save] }]
    mark: [sample: Name]
  - body:
      - *photo
      - inputRows: [&name { label: Name, value: Mary Evans, icon: person-outline }, *empty-phone, *email, *groups]
    footer: [*actions, keyboard: letters]
    mark: [sample: Phone]
  - body:
      - *photo
      - inputRows: [*name, { label: Phone, value: 07700 900654, icon: call-outline }, *email]
    footer: [*actions, keyboard: digits]
    mark: [Save]
