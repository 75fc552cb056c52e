defaults: { theme: ios }
screens:
  - extends: iphone-home
    mark: [Settings]
  - extends: iphone-settings
    mark: [Display & Brightness]
  - header: { title: Display & Brightness, back: true }
    body:
      - caption: APPEARANCE
      - list:
          - { label: Light, icon: sunny-outline, endIcons: [checkmark] }
          - { label: Dark, icon: moon-outline, endIcons: [] }
          - { label: Automatic, switch: false }
      - list: [Text Size, { label: Bold Text, switch: false }]
      - caption: BRIGHTNESS
      - slider: { scale: stepper, percent: 65 }
      - list: [{ label: Night Shift, value: 'Off' }, { label: Auto-Lock, value: 2 minutes }]
      - list: [{ label: Raise to Wake, switch: true }]
    mark: [Text Size]
  - header: { title: Text Size, back: Back }
    body:
      - spacer: 60
      - hero: { icon: text, label: Sample text, detail: Most apps will show words at the size that you choose below. }
      - spacer: 30
      - slider: { scale: text, percent: 50 }
    mark: [control: slider]
