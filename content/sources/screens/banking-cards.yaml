bank-card-list:
  header: { title: Your cards, back: true }
  body:
    - subheading: Current account
    - bankCard: &card { label: Debit card, lastDigits: '0042' }
    - subheading: Joint account
    - bankCard: { label: Joint debit card, lastDigits: '0077', background: '#37424e' }

barclays-card-options:
  header: &cardHeader { title: Debit card, back: true }
  body:
    - bankCard: *card
    - list:
        - { label: Temporary freeze, icon: snow-outline }
        - { label: 'Report damaged, lost or stolen', icon: alert-circle-outline }
        - { label: View card details & PIN, icon: eye-outline }

hsbc-card-carousel:
  header: { title: Cards, back: true }
  body:
    - subheading: Card 1 of 2
    - bankCardCarousel: *card
    - summary: &cardDetails
        - { label: Account, value: Current account }
        - { label: Status, value: Active }

hsbc-card-options:
  header: *cardHeader
  body:
    - bankCard: *card
    - shortcuts:
        - { label: Freeze card, icon: snow-outline }
        - { label: Card details, icon: eye-outline }
        - { label: More, icon: ellipsis-horizontal }
    - summary: *cardDetails

natwest-card-options:
  header: { title: Manage my card, back: true }
  body:
    - bankCard: *card
    - list:
        - { label: Freeze Card, icon: snow-outline }
        - { label: Report lost or damaged, icon: alert-circle-outline }
        - { label: See PIN, icon: keypad-outline }
        - { label: Card details, icon: eye-outline }
