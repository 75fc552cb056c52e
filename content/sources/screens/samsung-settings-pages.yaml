samsung-display:
  theme: samsung
  header: { title: Display, back: true, icons: [search] }
  body:
    - modePicker: { items: [{ label: Light, icon: sunny-outline }, { label: Dark, icon: moon-outline }], selected: Light }
    - slider: { label: Brightness, scale: brightness, percent: 30 }
    - list:
        - { label: Adaptive brightness, switch: true }
        - { label: Eye comfort shield, switch: false }
        - { label: Screen mode, detail: Vivid }
    - list: [Font size and style, Screen zoom]
    - list: [{ label: Screen timeout, detail: 30 seconds }, Easy mode]

samsung-sounds-and-vibration:
  theme: samsung
  header: { title: Sounds and vibration, back: true, icons: [search] }
  body:
    - modePicker:
        selected: Sound
        items: &sound-modes
          - { label: Sound, icon: volume-high }
          - { label: Vibrate, icon: phone-portrait-outline }
          - { label: Mute, icon: volume-mute }
    - &sounds
      list: [{ label: Ringtone, detail: Morning bells }, { label: Notification sound, detail: Chime }, System sound, Volume]
    - &vibrations
      list: [Call vibration, Notification vibration, System vibration, Vibration intensity]

samsung-sounds-and-vibration-muted:
  extends: samsung-sounds-and-vibration
  body: [modePicker: { selected: Mute, items: *sound-modes }, *sounds, *vibrations]
