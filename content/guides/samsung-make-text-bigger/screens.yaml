defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Settings]
  - extends: samsung-settings
    mark: [Display]
  - extends: samsung-display
    mark: [Font size and style]
  - header: { title: Font size and style, back: true }
    body:
      - panel: { tone: plain, title: Your words will look like this., text: "Shall we meet for tea on Thursday?\nYes please. See you at three.\n1234567890" }
      - list: [{ label: Font style, detail: Default }, { label: Bold font, switch: false }]
      - slider: { label: Font size, scale: text, percent: 30 }
    mark: [Font size]
