defaults: { theme: zoom, device: android }
screens:
  - extends: gmail-message
    body:
      - heading: Book club on Thursday
      - list: [{ label: Priya, detail: to me, initials: P, background: '#c8622a', endIcons: [ellipsis-vertical] }]
      - text: Here is the link for Thursday at 2pm. See you then!
      - subheading: Join Zoom Meeting
      - link: &link https://zoom.us/j/0000000000
      - text: 'Meeting ID: 000 000 0000'
    mark: [sample: *link]
  - header: { title: Book club, back: true }
    body:
      - hero: { icon: person, label: Book club, detail: 'Thursday, 2pm' }
      - field: { label: Your name, value: Jean Taylor }
      - button: Join
    footer: [keyboard: letters]
    mark: [sample: Your name, sample: Join]
  - header: { title: Book club, back: true }
    body:
      - spacer: 120
      - hero: { icon: time-outline, label: Book club, detail: 'Thursday, 2pm' }
      - panel: { tone: info, title: Please wait, text: The host will let you in soon. }
    mark: [sample: Please wait]
  - header: &header { title: Zoom, icons: [volume-high, camera-reverse-outline], endLabel: Leave }
    backdrop: [group-call]
    overlay:
      kind: sheet
      body:
        - subheading: To hear others, join audio
        - list:
            - { label: Call Using Internet Audio, tone: accent }
            - { label: Dial in, tone: accent }
            - { label: Cancel, tone: accent }
    mark: [Call Using Internet Audio]
  - header: *header
    backdrop: [group-call]
    footer:
      - tabBar:
          items:
            - { label: Unmute, icon: mic-off }
            - { label: Start video, icon: videocam-off }
            - &participants { label: Participants, icon: people }
            - &more { label: More, icon: ellipsis-horizontal }
    mark: [sample: Unmute, sample: Start video]
  - header: *header
    backdrop: [group-call]
    footer:
      - tabBar:
          items: [{ label: Mute, icon: mic }, { label: Stop video, icon: videocam }, *participants, *more]
    mark: [Leave]
