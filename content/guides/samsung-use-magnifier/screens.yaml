defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Settings]
  - extends: samsung-settings-end
    mark: [Accessibility]
  - header: { title: Accessibility, back: true, icons: [search] }
    body:
      - list: [{ label: Recommended for you, icon: star, background: '#f0a81e' }]
      - list:
          - { label: Vision enhancements, icon: eye, background: '#3580f0' }
          - { label: Screen reader, icon: chatbox-ellipses, background: '#6662d9' }
          - { label: Hearing enhancements, icon: ear, background: '#f0705a' }
          - { label: Interaction and dexterity, icon: hand-left, background: '#35ad52' }
      - list: [Advanced settings, Installed apps, About Accessibility]
    mark: [Vision enhancements]
  - header: { title: Vision enhancements, back: true, icons: [search] }
    body:
      - list:
          - { label: High contrast fonts, switch: false }
          - { label: High contrast keyboard, switch: false }
          - { label: Colour inversion, switch: false }
      - list: [Magnification, Magnifier]
      - list: [Font size and style, Screen zoom]
    mark: [Magnifier]
  - header: { title: Magnifier, back: true }
    body:
      - hero: { icon: search, label: Magnifier, detail: Use the camera to enlarge things around you. }
      - list: [{ label: Magnifier shortcut, detail: 'Off' }]
    mark: [Magnifier shortcut]
  - header: &header { title: Magnifier shortcut, back: true }
    body:
      - list: [{ label: 'Off', switch: false }]
      - &caption { caption: Choose how to start Magnifier }
      - &choices
        list:
          - { label: Tap Accessibility button, icon: ellipse-outline }
          - { label: Press Side and Volume up buttons, icon: ellipse-outline }
    mark: [control: switch]
  - header: *header
    body: [list: [{ label: 'On', tone: accent, switch: true }], *caption, *choices]
    mark: [sample: Tap Accessibility button]
  - extends: open-app
    footer: [navigationShortcut: accessibility]
    mark: [control: accessibility]
  - extends: camera-magnifier
    mark: [control: print]
