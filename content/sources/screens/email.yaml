gmail-inbox:
  theme: gmail
  body:
    - &search { search: { placeholder: Search in emails, startIcons: [menu], innerIcons: [person-circle] } }
    - caption: Primary
    - list:
        - &susan { label: Susan, detail: "Sunday lunch\nWould you like to come to…", value: '09:41', initials: S, background: '#8a6fb8' }
        - &library { label: Anytown Library, detail: "Your book is ready\nYou can collect it from…", value: 9 Mar, initials: A, background: '#2f9159' }
        - &priya { label: Priya, detail: "Book club on Thursday\nHere is the link for…", value: 8 Mar, initials: P, background: '#c8622a' }
        - &david { label: David, detail: "Holiday photos\nWe had a lovely week in…", value: 6 Mar, initials: D, background: '#2a86c8' }
        - { label: Bowls club, detail: "Spring fixtures\nOur first match is on…", value: 4 Mar, initials: B, background: '#c2508e' }
  footer:
    - floatingButton: { icon: pencil }
    - tabBar: { selected: Mail, items: [{ label: Mail, icon: mail }, { label: Meet, icon: videocam-outline }] }

gmail-inbox-with-scam:
  extends: gmail-inbox
  body:
    - *search
    - caption: Primary
    - list:
        - { label: Your Bank, detail: "Urgent: account locked\nAct within 24 hours or…", value: '10:02', initials: 'Y', background: '#66707d' }
        - *susan
        - *library
        - *priya
        - *david

gmail-message:
  theme: gmail
  header: { back: true, icons: [archive-outline, trash-outline, mail-unread-outline] }
  footer:
    - chips:
        items: [{ label: Reply, icon: arrow-undo-outline }, { label: Forward, icon: arrow-redo-outline }]

gmail-scam-message:
  extends: gmail-message
  body:
    - heading: 'Urgent: account locked'
    - list:
        - { label: Your Bank, detail: help4821@safe-mail.example, initials: 'Y', background: '#66707d', endIcons: [ellipsis-vertical] }
    - text: Dear customer,
    - text: Act within 24 hours or your account will be closed.
    - text: 'Confirm your card number and password here:'
    - link: unlock-account.example
    - text: We noticed unusual activity, and have stopped all payments for your protection.
    - text: Your cards will not work until you have confirmed your details.
    - text: This is our final reminder.
    - text: "Yours faithfully,\nThe Security Team"

gmail-draft:
  theme: gmail
  header: { title: Compose, back: true, icons: &draftIcons [attach, send-outline, ellipsis-vertical] }

gmail-reply:
  theme: gmail
  header: { title: Reply, back: true, icons: *draftIcons }
  footer: [keyboard: letters]

gmail-scam-report:
  theme: gmail
  header: { title: Forward, back: true, icons: *draftIcons }
  body:
    - field: { label: From, value: jean.taylor@example.com }
    - field: { label: To, value: report@phishing.gov.uk }
    - field: { value: 'Fwd: Urgent: account locked' }
    - field: { label: Compose email, size: multiline }
    - caption: "Forwarded message\nFrom: Your Bank\nSubject: Urgent: account locked"
  footer: [keyboard: letters]
