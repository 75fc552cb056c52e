calls-iphone-favourites:
  theme: ios-plain
  body:
    - heading: Favourites
    - list:
        - { label: Susan, detail: mobile, initials: S, background: '#8a6fb8', endIcons: &info [information-circle-outline] }
        - { label: David, detail: mobile, initials: D, background: '#2a86c8', endIcons: *info }
        - { label: Priya, detail: home, initials: P, background: '#c8622a', endIcons: *info }
        - { label: Orchard Lane Surgery, detail: work, initials: O, background: '#2f9159', endIcons: *info }
        - { label: Alan, detail: mobile, initials: A, background: '#c2508e', endIcons: *info }
        - { label: Brenda, detail: home, initials: B, background: '#5a66c4', endIcons: *info }
        - { label: Chemist, detail: work, initials: C, background: '#16a5a0', endIcons: *info }
        - { label: Taxi, detail: work, initials: T, background: '#66707d', endIcons: *info }
  footer:
    - tabBar:
        selected: Favourites
        items: &iphone-tabs
          - { label: Favourites, icon: star }
          - { label: Recents, icon: time }
          - { label: Contacts, icon: person-circle }
          - { label: Keypad, icon: keypad }
          - { label: Voicemail, icon: recording-outline }

calls-iphone-recents:
  theme: ios-plain
  body:
    - heading: Recents
    - list:
        - { label: 01632 960123, detail: United Kingdom, value: '10:02', tone: danger, endIcons: *info }
        - { label: Susan, detail: mobile, value: Yesterday, endIcons: *info }
        - &surgery-call { label: Orchard Lane Surgery, detail: work, value: Monday, endIcons: *info }
        - &david-call { label: David, detail: mobile, value: Sunday, endIcons: *info }
        - &priya-call { label: Priya, detail: home, value: Saturday, endIcons: *info }
        - &chemist-call { label: Chemist, detail: work, value: Friday, endIcons: *info }
  footer: [tabBar: { selected: Recents, items: *iphone-tabs }]

calls-iphone-voicemail:
  theme: ios-plain
  body:
    - heading: Voicemail
    - list:
        - { label: Susan, detail: mobile, value: '09:41', endIcons: *info }
        - *surgery-call
        - *david-call
        - *priya-call
        - *chemist-call
  footer: [tabBar: { selected: Voicemail, items: *iphone-tabs }]

calls-iphone-voicemail-expanded:
  extends: calls-iphone-voicemail
  body:
    - heading: Voicemail
    - list: [{ label: Susan, detail: 'mobile, today at 09:41', endIcons: *info }]
    - voicemailPlayer: { duration: '0:24' }
    - list: [*surgery-call, *david-call, *priya-call, *chemist-call]

calls-iphone-keypad:
  theme: ios-plain
  footer:
    - dialPad: {}
    - &iphone-keypad-tabs { tabBar: { selected: Keypad, items: *iphone-tabs } }

calls-iphone-keypad-filled:
  theme: ios-plain
  footer:
    - &filled-dial-pad { dialPad: { phoneNumber: 01632 960456 } }
    - *iphone-keypad-tabs

calls-iphone-in-call:
  theme: call
  body: [caller: { name: 01632 960456, detail: '00:12' }]
  footer:
    - callControls:
        - { label: Speaker, icon: volume-high }
        - { label: FaceTime, icon: videocam }
        - { label: Mute, icon: mic-off }
        - { label: Add, icon: person-add }
        - { label: End, action: end }
        - { label: Keypad, icon: keypad }

calls-android-contacts:
  theme: android
  body:
    - &android-search { search: { placeholder: Search contacts, innerIcons: [mic, ellipsis-vertical] } }
    - list: &contacts
        - { label: Alan, initials: A, background: '#c2508e' }
        - { label: Brenda, initials: B, background: '#5a66c4' }
        - { label: Chemist, initials: C, background: '#16a5a0' }
        - { label: David, initials: D, background: '#2a86c8' }
        - { label: Orchard Lane Surgery, initials: O, background: '#2f9159' }
        - { label: Priya, initials: P, background: '#c8622a' }
        - { label: Susan, initials: S, background: '#8a6fb8' }
        - { label: Taxi, initials: T, background: '#66707d' }
  footer:
    - tabBar:
        selected: Contacts
        items: &android-tabs
          - { label: Recents, icon: time-outline }
          - { label: Keypad, icon: keypad }
          - { label: Contacts, icon: people-outline }

calls-android-recents:
  theme: android
  body:
    - *android-search
    - list:
        - { label: 01632 960123, detail: 'Missed call, 10:02', icon: person, background: '#66707d', endIcons: &call [call-outline] }
        - { label: Susan, detail: 'Mobile, yesterday', initials: S, background: '#8a6fb8', endIcons: *call }
        - { label: Orchard Lane Surgery, detail: 'Work, Monday', initials: O, background: '#2f9159', endIcons: *call }
        - { label: David, detail: 'Mobile, Sunday', initials: D, background: '#2a86c8', endIcons: *call }
        - { label: Priya, detail: 'Home, Saturday', initials: P, background: '#c8622a', endIcons: *call }
        - { label: Chemist, detail: 'Work, Friday', initials: C, background: '#16a5a0', endIcons: *call }
        - { label: Alan, detail: 'Mobile, Friday', initials: A, background: '#c2508e', endIcons: *call }
        - { label: Brenda, detail: 'Home, Thursday', initials: B, background: '#5a66c4', endIcons: *call }
  footer: [tabBar: { selected: Recents, items: *android-tabs }]

calls-android-keypad:
  theme: android
  footer:
    - dialPad: {}
    - &android-keypad-tabs { tabBar: { selected: Keypad, items: *android-tabs } }

calls-android-keypad-filled:
  theme: android
  body:
    - list:
        - { label: Create new contact, icon: person-add-outline, tone: accent }
        - { label: Add to a contact, icon: person-outline, tone: accent }
        - { label: Send SMS, icon: chatbox-outline, tone: accent }
  footer: [*filled-dial-pad, *android-keypad-tabs]

calls-android-in-call:
  theme: android
  body: [caller: { name: 01632 960456, detail: '00:12' }]
  footer:
    - callControls:
        - { label: Keypad, icon: keypad }
        - { label: Mute, icon: mic-off }
        - { label: Speaker, icon: volume-high }
        - { action: end }

calls-samsung-recents:
  theme: samsung-phone
  header: { title: Phone, icons: &samsung-icons [search, ellipsis-vertical] }
  body:
    - caption: Today
    - &samsung-missed-call { list: [{ label: 01632 960123, value: '10:02', icon: return-up-back, colour: '#dc2a20', tone: danger }] }
    - caption: Yesterday
    - &samsung-earlier-calls
      list:
        - { label: Susan, value: '18:30', icon: arrow-down }
        - { label: Orchard Lane Surgery, value: '14:05', icon: arrow-up }
        - { label: David, value: '12:48', icon: arrow-down }
        - { label: Priya, value: '11:20', icon: arrow-down }
        - { label: Chemist, value: '10:15', icon: arrow-up }
        - { label: Alan, value: '09:37', icon: arrow-up }
        - { label: Brenda, value: '09:02', icon: arrow-down }
  footer: [tabBar: { selected: Recents, items: &samsung-tabs [Keypad, Recents, Contacts] }]

calls-samsung-recents-expanded:
  extends: calls-samsung-recents
  body:
    - caption: Today
    - *samsung-missed-call
    - shortcuts:
        - { label: Call, icon: call }
        - { label: Message, icon: chatbubble }
        - { label: Call history, icon: time }
    - caption: Yesterday
    - *samsung-earlier-calls

calls-samsung-keypad:
  theme: samsung-phone
  header: { icons: *samsung-icons }
  footer:
    - dialPad: {}
    - &samsung-keypad-tabs { tabBar: { selected: Keypad, items: *samsung-tabs } }

calls-samsung-keypad-filled:
  extends: calls-samsung-keypad
  footer: [*filled-dial-pad, *samsung-keypad-tabs]

calls-samsung-in-call:
  theme: call
  body: [caller: { name: 01632 960456, detail: '00:12' }]
  footer:
    - callControls:
        - { label: Add call, icon: add }
        - { label: Hold call, icon: pause }
        - { label: Bluetooth, icon: bluetooth }
        - { label: Speaker, icon: volume-high }
        - { label: Mute, icon: mic-off }
        - { label: Keypad, icon: keypad }
        - { action: end }

calls-iphone-contacts:
  theme: ios-plain
  header: { back: Lists, icons: [add] }
  body:
    - heading: Contacts
    - search: { placeholder: Search, innerIcons: [mic] }
    - list: *contacts

calls-samsung-contacts:
  theme: samsung-phone
  header: { title: Contacts, icons: [add, search, ellipsis-vertical] }
  body:
    - caption: My profile
    - list: [{ label: Jean Taylor, initials: J, background: '#f0692e' }]
    - list: *contacts
