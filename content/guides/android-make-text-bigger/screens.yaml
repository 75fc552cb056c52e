defaults: { theme: android, device: android }
screens:
  - extends: android-home
    mark: [Settings]
  - extends: android-settings
    mark: [Accessibility]
  - header: { back: true }
    body:
      - heading: Accessibility
      - list: [{ label: Screen reader, detail: 'Off', icon: volume-high, background: '#2a86c8' }]
      - caption: Display
      - list:
          - { label: Display size and text, icon: text, background: '#c8622a' }
          - { label: Colour and motion, icon: color-palette, background: '#c2508e' }
          - { label: Magnification, detail: 'Off', icon: search, background: '#5a66c4' }
    mark: [Display size and text]
  - header: { back: true }
    body:
      - heading: Display size and text
      - panel: { tone: plain, title: Preview, text: Your words will look like this. }
      - slider: { label: Font size, scale: stepper, percent: 45 }
      - slider: { label: Display size, scale: stepper, percent: 25 }
      - list: [{ label: Bold text, switch: false }]
    mark: [Font size]
