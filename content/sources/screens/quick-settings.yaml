iphone-control-centre:
  theme: quick-settings
  body:
    - spacer: 30
    - quickSettings:
        - &connections { size: large, icons: [airplane, cellular, wifi, bluetooth] }
        - &media { size: large, icons: [musical-notes, play], label: Not Playing }
        - &rotation { icons: [lock-closed] }
        - &mirroring { icons: [copy-outline] }
        - &brightness { size: tall, icons: [sunny], percent: 36 }
        - &volume { size: tall, icons: [volume-medium], percent: 60 }
        - { size: wide, icons: [moon], label: Focus }
    - &tools
      quickSettings: [icons: [flashlight], icons: [timer-outline], icons: [calculator], icons: [camera]]

iphone-control-centre-do-not-disturb:
  theme: quick-settings
  body:
    - spacer: 30
    - quickSettings:
        - *connections
        - *media
        - *rotation
        - *mirroring
        - *brightness
        - *volume
        - { size: wide, icons: [moon], label: Do Not Disturb, isOn: true }
    - *tools

android-quick-settings:
  theme: quick-settings
  body:
    - &date { subheading: Wed 10 March }
    - quickSettings:
        - &android-brightness { size: full, icons: [sunny], percent: 36 }
        - &internet { size: wide, icons: [wifi], label: Internet, isOn: true }
        - &bluetooth { size: wide, icons: [bluetooth], label: Bluetooth }
        - { size: wide, icons: [remove-circle-outline], label: Do Not Disturb }
        - &torch { size: wide, icons: [flashlight], label: Torch }
    - &other-settings
      quickSettings:
        - { size: wide, icons: [alarm-outline], label: Alarm }
        - { size: wide, icons: [airplane], label: Aeroplane mode }
        - { size: wide, icons: [sync-outline], label: Auto-rotate }
        - { size: wide, icons: [battery-half], label: Battery Saver }
  footer:
    - quickSettings: [icons: [pencil], icons: [person-circle-outline], icons: [settings-outline], icons: [power]]

android-quick-settings-do-not-disturb:
  extends: android-quick-settings
  body:
    - *date
    - quickSettings:
        - *android-brightness
        - *internet
        - *bluetooth
        - { size: wide, icons: [remove-circle-outline], label: Do Not Disturb, isOn: true }
        - *torch
    - *other-settings
