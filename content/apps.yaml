formatVersion: 1
apps:
  - slug: barclays
    name: the Barclays app
    androidPackage: com.barclays.android.barclaysmobilebanking
  - slug: hsbc-uk
    name: the HSBC app
    androidPackage: uk.co.hsbc.hsbcukmobilebanking
  - slug: halifax
    name: the Halifax app
    androidPackage: com.grppl.android.shell.halifax
  - slug: lloyds-bank
    name: the Lloyds app
    androidPackage: com.grppl.android.shell.CMBlloydsTSB73
  - slug: natwest
    name: the NatWest app
    androidPackage: com.rbs.mobile.android.natwest
  - slug: royal-bank-of-scotland
    name: the Royal Bank app
    androidPackage: com.rbs.mobile.android.rbs
  - slug: nationwide
    name: the Nationwide app
    androidPackage: co.uk.Nationwide.Mobile
  - slug: santander
    name: the Santander app
    androidPackage: uk.co.santander.santanderUK
  - slug: tsb
    name: the TSB app
    androidPackage: uk.co.tsb.newmobilebank
  - slug: co-operative-bank
    name: the Co-op Bank app
    androidPackage: com.cooperativebank.bank
  - slug: nhs-app
    name: the NHS App
    androidPackage: com.nhs.online.nhsonline
  - slug: paybyphone
    name: PayByPhone
    androidPackage: com.paybyphone
  - slug: ringgo
    name: RingGo
    androidPackage: co.uk.ringgo.android
  - slug: google-maps
    name: Google Maps
    androidPackage: com.google.android.apps.maps
    iosUrl: comgooglemaps://
  - slug: whatsapp
    name: WhatsApp
    androidPackage: com.whatsapp
    iosUrl: whatsapp://
  - slug: gmail
    name: Gmail
    androidPackage: com.google.android.gm
  - slug: android-settings
    name: Settings
    androidPackage: com.android.settings
  - slug: android-phone
    name: Phone
    androidPackage: com.google.android.dialer
  - slug: android-messages
    name: Messages
    androidPackage: com.google.android.apps.messaging
  - slug: android-camera
    name: Camera
    androidPackage: com.google.android.GoogleCamera
  - slug: android-chrome
    name: Chrome
    androidPackage: com.android.chrome
  - slug: android-play-store
    name: the Play Store
    androidPackage: com.android.vending
  - slug: samsung-phone
    name: Phone
    androidPackage: com.samsung.android.dialer
  - slug: samsung-contacts
    name: Contacts
    androidPackage: com.samsung.android.app.contacts
  - slug: samsung-camera
    name: Camera
    androidPackage: com.sec.android.app.camera
  - slug: samsung-internet
    name: Internet
    androidPackage: com.sec.android.app.sbrowser
  - slug: iphone-settings
    name: Settings
  - slug: iphone-phone
    name: Phone
  - slug: iphone-contacts
    name: Contacts
  - slug: iphone-messages
    name: Messages
  - slug: iphone-facetime
    name: FaceTime
  - slug: iphone-camera
    name: Camera
  - slug: iphone-magnifier
    name: Magnifier
  - slug: iphone-safari
    name: Safari
  - slug: iphone-app-store
    name: the App Store
