formatVersion: 1
topics:
  - slug: banking
    name: Banking
    sortOrder: 1
    picture: topics/banking.webp
  - slug: health
    name: Health
    sortOrder: 2
    picture: topics/health.webp
  - slug: council-and-government
    name: Council & Government
    sortOrder: 3
    picture: topics/council-and-government.webp
  - slug: travel
    name: Travel
    sortOrder: 4
    picture: topics/travel.webp
  - slug: phone-basics
    name: Phone Basics
    sortOrder: 5
    picture: topics/phone-basics.webp
