defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Contacts]
  - extends: calls-iphone-contacts
    mark: [control: add]
  - header: &header { title: New Contact, startLabel: Cancel, endLabel: Done }
    body:
      - &photo { hero: { icon: person, label: Add Photo } }
      - inputRows: [First name, Last name, Company]
      - list: [&add-phone { label: add phone, icon: add-circle, colour: '#30b857', endIcons: [] }]
      - &other-fields
        list:
          - { label: add email, icon: add-circle, colour: '#30b857', endIcons: [] }
          - { label: add address, icon: add-circle, colour: '#30b857', endIcons: [] }
    mark: [First name, Last name]
  - header: *header
    body:
      - *photo
      - &name { inputRows: [{ label: First name, value: Mary }, { label: Last name, value: Evans }, Company] }
      - list: [*add-phone]
    footer: [keyboard: letters]
    mark: [add phone]
  - header: *header
    body:
      - *photo
      - *name
      - list: [{ label: 07700 900654, value: mobile, icon: remove-circle, colour: '#dc2a20', endIcons: [] }, *add-phone]
      - *other-fields
    mark: [Done]
