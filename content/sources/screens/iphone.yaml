iphone-home:
  theme: wallpaper
  body:
    - apps:
        - { label: FaceTime, icon: videocam, background: '#30c154' }
        - { label: Calendar, icon: calendar-number, background: '#ffffff', colour: '#e5392e' }
        - { label: Photos, icon: flower, background: '#ffffff', colour: '#f09a1a' }
        - { label: Camera, icon: camera, background: '#c9cbd1', colour: '#2a2c30' }
        - { label: Mail, icon: mail, background: '#1f86f2' }
        - { label: Clock, icon: time, background: '#1c1c1e' }
        - { label: Weather, icon: partly-sunny, background: '#3597e8' }
        - { label: Notes, icon: reader, background: '#f6c73a' }
        - { label: Contacts, icon: person-circle, background: '#b4aa9a' }
        - { label: Health, icon: heart, background: '#ffffff', colour: '#f5365c' }
        - { label: App Store, initials: A, background: '#1784f0' }
        - { label: Settings, icon: cog, background: '#85878d' }
        - { label: WhatsApp, icon: chatbubble-ellipses-outline, background: '#25b85a' }
        - { label: PayByPhone, icon: car, background: '#4a9c3c' }
        - { label: Radio, icon: radio, background: '#e8622c' }
        - { label: Tapalong, icon: radio-button-on, background: '#16294a', colour: '#f2be45' }
  footer:
    - dock:
        - { label: Phone, icon: call, background: '#30c154' }
        - { label: Safari, icon: compass, background: '#ffffff', colour: '#1784f0' }
        - { label: Messages, icon: chatbubble, background: '#30c154' }
        - { label: Music, icon: musical-notes, background: '#f53b54' }

iphone-settings:
  theme: ios
  body:
    - heading: Settings
    - search: { placeholder: Search, innerIcons: [mic] }
    - list:
        - { label: Jean Taylor, detail: 'Apple Account, iCloud and more', icon: person, background: '#9a9fab' }
    - list:
        - { label: Aeroplane Mode, icon: airplane, background: '#f79410', switch: false }
        - { label: Wi-Fi, icon: wifi, background: '#0a7aff' }
        - { label: Bluetooth, icon: bluetooth, background: '#0a7aff', value: 'On' }
        - { label: Mobile Data, icon: cellular, background: '#30b857' }
    - list:
        - { label: General, icon: cog, background: '#85878d' }
        - { label: Accessibility, icon: accessibility, background: '#0a7aff' }
        - { label: Display & Brightness, icon: sunny, background: '#0a7aff' }
    - list:
        - { label: Notifications, icon: notifications, background: '#f53b30' }
        - { label: Sounds & Haptics, icon: volume-high, background: '#f52d55' }
        - { label: Focus, icon: moon, background: '#5856d6' }
        - { label: Screen Time, icon: hourglass, background: '#5856d6' }
