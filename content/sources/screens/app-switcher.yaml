open-app:
  body:
    - heading: Weather
    - hero: { icon: partly-sunny, label: 11°C in Anytown, detail: Sunny spells }
    - list:
        - { label: Thursday, value: 12°C, icon: sunny }
        - { label: Friday, value: 9°C, icon: rainy }
        - { label: Saturday, value: 10°C, icon: cloudy }

app-switcher:
  theme: wallpaper
  recentApps:
    - &tapalong
      label: Tapalong
      icon: radio-button-on
      background: '#16294a'
      colour: '#f2be45'
      view:
        theme: tapalong
        header: { back: Back }
        body:
          - subheading: Step 1
          - hero: { icon: phone-portrait-outline, label: Switch between two apps }
          - panel: { tone: plain, text: 'Phone help, one step at a time.' }
        footer: [button: Continue]
    - &weather
      label: Weather
      icon: partly-sunny
      background: '#3597e8'
      view:
        theme: ios
        body:
          - heading: Weather
          - hero: { icon: partly-sunny, label: 11°C in Anytown, detail: Sunny spells }
        footer:
          - list:
              - { label: Thursday, value: 12°C, icon: sunny }
              - { label: Friday, value: 9°C, icon: rainy }
              - { label: Saturday, value: 10°C, icon: cloudy }
    - &photos
      label: Photos
      icon: images
      background: '#e8962a'
      view:
        theme: ios-plain
        body: [heading: Photos, photo: photo-seaside, photo: photo-flowers]

app-switcher-at-tapalong:
  theme: wallpaper
  recentApps: [*photos, *tapalong, *weather]
