defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Messages]
  - extends: nhs-messages-page
    header: { startLabel: NHS App, endLabel: App help }
    body:
      - heading: Messages
      - list: [Your NHS healthcare services]
      - list: [Your hospital and specialist doctors]
      - list: [Replies to your GP requests]
    mark: [Your NHS healthcare services, Your hospital and specialist doctors]
  - extends: nhs-messages-page
    body:
      - heading: Your messages
      - list:
          - { label: Orchard Lane Surgery, detail: Your yearly review is due…, value: Today, tone: unread }
          - { label: Anytown Eye Clinic, detail: Thank you for coming in…, value: 2 Mar }
          - { label: Vaccination service, detail: You can now book your…, value: 18 Feb }
    mark: [sample: Orchard Lane Surgery]
  - extends: nhs-messages-page
    body:
      - heading: Orchard Lane Surgery
      - caption: Today at 9:15am
      - panel:
          tone: plain
          text: "Dear Mrs Taylor,\n\nYour yearly review is due. Please book a time with the practice nurse.\n\nThank you."
      - link: Flag message
      - link: Remove message
    mark: [Back]
