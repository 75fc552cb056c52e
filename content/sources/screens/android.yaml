android-home:
  theme: wallpaper
  body:
    - spacer: 20
    - heading: Wed 10 March
    - text: 11°C, sunny spells
    - spacer: 130
    - apps:
        - &calendar { label: Calendar, icon: calendar-number, background: '#ffffff', colour: '#2a74e0' }
        - &clock { label: Clock, icon: time, background: '#3a63c8' }
        - &contacts { label: Contacts, icon: person, background: '#ffffff', colour: '#2a74e0' }
        - &photos { label: Photos, icon: images, background: '#ffffff', colour: '#e8962a' }
        - &gmail { label: Gmail, icon: mail, background: '#ffffff', colour: '#dc4335' }
        - &maps { label: Maps, icon: location, background: '#ffffff', colour: '#2f9e52' }
        - &settings { label: Settings, icon: settings, background: '#566579' }
        - &weather { label: Weather, icon: partly-sunny, background: '#3597e8' }
        - &radio { label: Radio, icon: radio, background: '#e8622c' }
        - &whatsapp { label: WhatsApp, icon: chatbubble-ellipses-outline, background: '#25b85a' }
        - &play-store { label: Play Store, icon: play, background: '#ffffff', colour: '#14a0b8' }
        - &tapalong { label: Tapalong, icon: radio-button-on, background: '#16294a', colour: '#f2be45' }
  footer:
    - dock:
        - &phone { label: Phone, icon: call, background: '#ffffff', colour: '#2a74e0' }
        - &messages { label: Messages, icon: chatbubbles, background: '#ffffff', colour: '#2a74e0' }
        - &chrome { label: Chrome, icon: globe-outline, background: '#ffffff', colour: '#2f9e52' }
        - &camera { label: Camera, icon: camera, background: '#ffffff', colour: '#44474e' }
    - search: { placeholder: Search, innerIcons: [mic] }

android-apps:
  theme: android
  body:
    - search: { placeholder: Search apps }
    - apps:
        - { label: Calculator, icon: calculator, background: '#44474e' }
        - *calendar
        - *camera
        - *chrome
        - *clock
        - *contacts
        - { label: Files, icon: folder, background: '#ffffff', colour: '#2a74e0' }
        - *gmail
        - *maps
        - *messages
        - { label: News, icon: newspaper, background: '#b3261e' }
        - { label: Notes, icon: reader, background: '#e8a91a' }
        - *phone
        - *photos
        - *play-store
        - *radio
        - *settings
        - *tapalong
        - *weather
        - *whatsapp

android-settings:
  theme: android
  body:
    - heading: Settings
    - search: { placeholder: Search settings }
    - list:
        - { label: Network & Internet, icon: wifi, background: '#2a86c8' }
        - { label: Connected devices, icon: bluetooth, background: '#2a86c8' }
    - list:
        - { label: Apps, icon: apps, background: '#5a66c4' }
        - { label: Notifications, icon: notifications, background: '#c2508e' }
        - { label: Sound and vibration, icon: volume-high, background: '#c2508e' }
        - { label: Display, icon: sunny, background: '#c8622a' }
    - list:
        - { label: Accessibility, icon: accessibility, background: '#2f9159' }
        - { label: System, icon: information-circle, background: '#66707d' }
        - { label: About phone, icon: phone-portrait, background: '#66707d' }

android-photo-picker:
  header: { title: Recent photos, back: true }
  body:
    - subheading: This week
    - photoGrid: [photo-cat, photo-flowers, photo-cake, photo-seaside, photo-cottage, photo-sunset]
    - subheading: Last month
    - photoGrid:
        [photo-sunset, photo-seaside, photo-cottage, photo-cake, photo-cat, photo-sunset, photo-cottage, photo-seaside, photo-cat]
