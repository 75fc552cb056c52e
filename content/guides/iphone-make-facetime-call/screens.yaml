defaults: { theme: facetime }
screens:
  - extends: iphone-home
    mark: [FaceTime]
  - header: { startLabel: Edit }
    body:
      - heading: FaceTime
      - shortcuts: [{ label: Create link, icon: link }, { label: New FaceTime, icon: videocam }]
      - caption: THIS WEEK
      - list:
          - { label: David, detail: Video, value: Monday, initials: D, background: '#2a86c8', endIcons: &info [information-circle-outline] }
          - { label: Priya, detail: Video, value: Sunday, initials: P, background: '#c8622a', endIcons: *info }
    mark: [New FaceTime]
  - header: &header { title: New FaceTime, endLabel: Cancel }
    body:
      - inputRows: [{ label: 'To:', value: 'To: Sus' }]
      - list: [{ label: Susan, detail: 07700 900789, initials: S, background: '#8a6fb8' }]
    footer: [keyboard: letters]
    mark: ['To:', sample: Susan]
  - header: *header
    body:
      - inputRows: [{ label: 'To:', value: 'To: Susan' }]
      - caption: SUGGESTED
      - list:
          - { label: David, detail: mobile, initials: D, background: '#2a86c8' }
          - { label: Priya, detail: home, initials: P, background: '#c8622a' }
          - { label: Alan, detail: mobile, initials: A, background: '#c2508e' }
          - { label: Brenda, detail: home, initials: B, background: '#5a66c4' }
    footer:
      - button: { label: FaceTime, icon: videocam }
      - keyboard: letters
    mark: [FaceTime]
  - backdrop: [video-call]
    body:
      - callBanner:
          caller: { name: Susan, detail: FaceTime Video, initials: S }
          controls: [icon: volume-high, icon: videocam, icon: mic-off, icon: share-outline, { icon: close, action: end }]
    mark: [control: end]
