open-app:
  body: &forecast
    - heading: Weather
    - hero: { icon: partly-sunny, label: 11°C in Anytown, detail: Sunny spells }
    - list:
        - { label: Today, detail: Sunny spells, value: 11°C, icon: partly-sunny }
        - { label: Thursday, detail: Sunny, value: 12°C, icon: sunny }
        - { label: Friday, detail: Showers, value: 9°C, icon: rainy }
        - { label: Saturday, detail: Cloudy, value: 10°C, icon: cloudy }
        - { label: Sunday, detail: Sunny, value: 13°C, icon: sunny }
        - { label: Monday, detail: Light rain, value: 10°C, icon: rainy }
        - { label: Tuesday, detail: Cloudy, value: 9°C, icon: cloudy }
        - { label: Wednesday, detail: Sunny, value: 12°C, icon: sunny }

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
          - heading: Tap the app’s picture to open it.
          - shortcuts:
              - { label: Read aloud, icon: volume-high-outline }
              - { label: Explain differently, icon: bulb-outline }
              - { label: Larger text, icon: text-outline }
        footer: [button: Continue]
    - &weather
      label: Weather
      icon: partly-sunny
      background: '#3597e8'
      view:
        theme: ios
        body: *forecast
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
