defaults: { theme: nhs-app }
screens:
  - extends: nhs-home
    mark: [Profile]
  - header: { startLabel: NHS App, endLabel: App help }
    body:
      - heading: Profile
      - panel:
          tone: info
          title: Jean Taylor
          entries:
            - { label: 'Date of birth:', value: 14 May 1944 }
            - { label: 'NHS number:', value: 999 123 4567 }
          link: Family and carer access
      - subheading: Personal details
      - list: [Contact details, Your GP surgery, Health choices]
    footer:
      - tabBar:
          selected: Profile
          items:
            - { label: Home, icon: home-outline }
            - { label: Messages, icon: mail-outline }
            - { label: Profile, icon: person-circle }
    mark: ['NHS number:']
