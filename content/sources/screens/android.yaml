android-home:
  theme: wallpaper
  body:
    - spacer: 20
    - heading: Wed 10 March
    - text: 11°C, sunny spells
    - spacer: 130
    - apps:
        - { label: Calendar, icon: calendar-number, background: '#ffffff', colour: '#2a74e0' }
        - { label: Clock, icon: time, background: '#3a63c8' }
        - { label: Contacts, icon: person, background: '#ffffff', colour: '#2a74e0' }
        - { label: Photos, icon: images, background: '#ffffff', colour: '#e8962a' }
        - { label: Email, icon: mail, background: '#ffffff', colour: '#dc4335' }
        - { label: Maps, icon: location, background: '#ffffff', colour: '#2f9e52' }
        - { label: Settings, icon: settings, background: '#566579' }
        - { label: Weather, icon: partly-sunny, background: '#3597e8' }
        - { label: Radio, icon: radio, background: '#e8622c' }
        - { label: WhatsApp, icon: chatbubble-ellipses-outline, background: '#25b85a' }
        - { label: Play Store, icon: play, background: '#ffffff', colour: '#14a0b8' }
        - { label: Tapalong, icon: radio-button-on, background: '#16294a', colour: '#f2be45' }
  footer:
    - dock:
        - { label: Phone, icon: call, background: '#ffffff', colour: '#2a74e0' }
        - { label: Messages, icon: chatbubble, background: '#ffffff', colour: '#2a74e0' }
        - { label: Browser, icon: globe-outline, background: '#ffffff', colour: '#2f9e52' }
        - { label: Camera, icon: camera, background: '#ffffff', colour: '#44474e' }
    - search: { placeholder: Search, innerIcons: [mic] }

android-settings:
  body:
    - heading: Settings
    - search: { placeholder: Search settings }
    - list:
        - { label: Network & Internet, icon: wifi, background: '#2a86c8' }
        - { label: Connected devices, icon: bluetooth, background: '#2a86c8' }
    - list:
        - { label: Apps, icon: apps, background: '#5a66c4' }
        - { label: Notifications, icon: notifications, background: '#c2508e' }
        - { label: Sound, icon: volume-high, background: '#c2508e' }
    - list:
        - { label: Battery, icon: battery-half, background: '#2f9159' }
        - { label: Accessibility, icon: accessibility, background: '#c8622a' }
        - { label: System, icon: information-circle, background: '#66707d' }
