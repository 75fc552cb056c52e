samsung-home:
  theme: wallpaper
  body:
    - spacer: 30
    - heading: 11°C, sunny spells
    - text: Anytown, Wed 10 March
    - spacer: 190
    - search: { placeholder: Search, innerIcons: [mic] }
    - apps:
        - &calendar { label: Calendar, icon: calendar-number, background: '#16a5a0' }
        - &clock { label: Clock, icon: time, background: '#6662d9' }
        - &gallery { label: Gallery, icon: flower, background: '#e0357c' }
        - &play-store { label: Play Store, icon: play, background: '#ffffff', colour: '#14a0b8' }
        - &gmail { label: Gmail, icon: mail, background: '#ffffff', colour: '#dc4335' }
        - &maps { label: Maps, icon: location, background: '#ffffff', colour: '#2f9e52' }
        - &whatsapp { label: WhatsApp, icon: chatbubble-ellipses-outline, background: '#25b85a' }
        - &tapalong { label: Tapalong, icon: radio-button-on, background: '#16294a', colour: '#f2be45' }
  footer:
    - dock:
        - &phone { label: Phone, icon: call, background: '#1fae5b' }
        - &messages { label: Messages, icon: chatbubbles, background: '#ffffff', colour: '#2a74e0' }
        - &internet { label: Internet, icon: planet, background: '#7468ee' }
        - &camera { label: Camera, icon: camera, background: '#ea3a4f' }

samsung-apps:
  theme: wallpaper
  body:
    - spacer: 40
    - apps:
        - *phone
        - *messages
        - *internet
        - *camera
        - *gallery
        - *clock
        - { label: Contacts, icon: person, background: '#f0692e' }
        - { label: Settings, icon: settings, background: '#5b7299' }
        - *calendar
        - { label: Calculator, icon: calculator, background: '#5fae3a' }
        - { label: Notes, icon: reader, background: '#e5553c' }
        - { label: My Files, icon: folder, background: '#f0a81e' }
        - *play-store
        - *gmail
        - *maps
        - { label: Weather, icon: partly-sunny, background: '#3597e8' }
        - { label: Radio, icon: radio, background: '#e8622c' }
        - *whatsapp
        - *tapalong
  footer:
    - search: { placeholder: Search, innerIcons: [ellipsis-vertical] }

samsung-settings:
  theme: samsung
  header: { title: Settings, icons: [search] }
  body:
    - list:
        - { label: Jean Taylor, detail: Samsung account, icon: person, background: '#8fa3c4' }
    - list:
        - { label: Connections, detail: Wi-Fi • Bluetooth • SIM manager, icon: wifi, background: '#3580f0' }
        - { label: Connected devices, detail: Quick Share • Android Auto, icon: laptop, background: '#3580f0' }
    - list:
        - { label: Modes and Routines, detail: Modes • Routines, icon: checkmark-circle, background: '#6662d9' }
        - { label: Sounds and vibration, detail: Sound mode • Ringtone, icon: volume-high, background: '#7c6cf0' }
        - { label: Notifications, detail: Status bar • Do not disturb, icon: notifications, background: '#f0705a' }
    - list:
        - { label: Display, detail: Brightness • Navigation bar, icon: sunny, background: '#8bbf2a' }
        - { label: Battery, detail: Power saving • Charging, icon: battery-half, background: '#22b0a0' }
    - list:
        - { label: Wallpaper and style, detail: Wallpapers • Colour palette, icon: image, background: '#e0568c' }
        - { label: Themes, detail: Themes • Wallpapers • Icons, icon: brush, background: '#b05fd9' }

# The same list, scrolled to its end.
samsung-settings-end:
  extends: samsung-settings
  body:
    - list:
        - { label: Advanced features, detail: Labs • Side button, icon: extension-puzzle, background: '#f0a81e' }
    - list:
        - { label: Digital Wellbeing and parental controls, detail: Screen time • App timers, icon: heart-circle, background: '#3cb371' }
        - { label: Device care, detail: Storage • Memory, icon: speedometer, background: '#6677c4' }
        - { label: Apps, detail: Default apps • App settings, icon: apps, background: '#3580f0' }
    - list:
        - { label: General management, detail: Language and keyboard • Date and time, icon: options, background: '#7d82a8' }
        - { label: Accessibility, detail: Vision • Hearing • Dexterity, icon: accessibility, background: '#35ad52' }
    - list:
        - { label: Software update, detail: Download and install, icon: sync, background: '#7c6cf0' }
        - { label: About phone, detail: Status • Legal information, icon: information, background: '#85878d' }
