defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Settings]
  - extends: iphone-settings
    mark: [General]
  - header: { title: General, back: Settings }
    body:
      - list: [About, Software Update, iPhone Storage]
      - list: [Date & Time, Dictionary, Fonts, Keyboard, Language & Region]
      - list: [Legal & Regulatory]
      - list: [Transfer or Reset iPhone, { label: Shut Down, tone: accent, endIcons: [] }]
    mark: [Software Update]
  - header: &header { title: Software Update, back: General }
    body:
      - &automatic { list: [{ label: Automatic Updates, value: 'On' }] }
      - hero: { icon: cog, label: iOS update, detail: This update has important fixes and security improvements. }
      - button: Update Now
      - button: { label: Update Tonight, variant: secondary }
    mark: [Update Now]
  - header: { startLabel: Cancel }
    body:
      - hero: { icon: lock-closed, label: Enter your passcode }
      - passcode: ['', '', '', '', '', '']
    footer: [keyboard: digits]
    mark: [control: passcode]
  - theme: boot
    body: [spacer: 210, hero: { icon: cog, label: Updating }, updateProgress: 40]
    mark: [control: progress]
  - header: *header
    body:
      - *automatic
      - spacer: 40
      - panel: { tone: plain, title: iOS is up to date, text: Your iPhone has the latest fixes and security improvements. }
    mark: [sample: iOS is up to date]
