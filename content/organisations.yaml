formatVersion: 1
organisations:
  - slug: barclays
    name: Barclays
    topic: banking
    logo: organisations/barclays.webp
    independenceNote: We are not Barclays. Tapalong is independent. Barclays has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: hsbc-uk
    name: HSBC UK
    topic: banking
    logo: organisations/hsbc-uk.webp
    independenceNote: We are not HSBC UK. Tapalong is independent. HSBC UK has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: halifax
    name: Halifax
    topic: banking
    logo: organisations/halifax.webp
    independenceNote: We are not Halifax. Tapalong is independent. Halifax has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: lloyds-bank
    name: Lloyds Bank
    topic: banking
    logo: organisations/lloyds-bank.webp
    independenceNote: We are not Lloyds Bank. Tapalong is independent. Lloyds Bank has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: natwest
    name: NatWest
    topic: banking
    logo: organisations/natwest.webp
    independenceNote: We are not NatWest. Tapalong is independent. NatWest has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: royal-bank-of-scotland
    name: Royal Bank of Scotland
    topic: banking
    logo: organisations/royal-bank-of-scotland.webp
    independenceNote: We are not Royal Bank of Scotland. Tapalong is independent. Royal Bank of Scotland has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: nationwide
    name: Nationwide
    topic: banking
    logo: organisations/nationwide.webp
    independenceNote: We are not Nationwide. Tapalong is independent. Nationwide has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: santander
    name: Santander
    topic: banking
    logo: organisations/santander.webp
    independenceNote: We are not Santander. Tapalong is independent. Santander has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: tsb
    name: TSB
    topic: banking
    logo: organisations/tsb.webp
    independenceNote: We are not TSB. Tapalong is independent. TSB has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: co-operative-bank
    name: Co-operative Bank
    topic: banking
    logo: organisations/co-operative-bank.webp
    independenceNote: We are not the Co-operative Bank. Tapalong is independent. The Co-operative Bank has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: any-bank
    name: Any bank
    topic: banking
    logo: organisations/any-bank.webp
    independenceNote: We are not part of any bank. Tapalong is independent. Neither the banks nor the 159 service have made or endorsed these guides. We never ask for bank details or passwords.
  - slug: nhs-app
    name: NHS App
    topic: health
    logo: organisations/nhs-app.webp
    independenceNote: We are not the NHS or the NHS App. Tapalong is independent. The NHS has not made or endorsed these guides. We never ask for health details or passwords.
  - slug: nhs-111-online
    name: 111 online
    topic: health
    logo: organisations/nhs-111-online.webp
    independenceNote: We are not the NHS or 111 online. Tapalong is independent. The NHS has not made or endorsed these guides. In an emergency, call 999.
  - slug: nhs-website
    name: NHS website
    topic: health
    logo: organisations/nhs-website.webp
    independenceNote: We are not the NHS or the NHS website. Tapalong is independent. The NHS has not made or endorsed these guides. We never ask for health details or passwords.
  - slug: gov-uk
    name: GOV.UK
    topic: council-and-government
    logo: organisations/gov-uk.webp
    independenceNote: We are not GOV.UK. Tapalong is independent. The government has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: local-council
    name: Your local council
    topic: council-and-government
    logo: organisations/local-council.webp
    independenceNote: We are not your local council. Tapalong is independent. No council has made or endorsed these guides. We never ask for bank details or passwords.
  - slug: fixmystreet
    name: FixMyStreet
    topic: council-and-government
    logo: organisations/fixmystreet.webp
    independenceNote: We are not FixMyStreet. Tapalong is independent. FixMyStreet has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: paybyphone
    name: PayByPhone
    topic: travel
    logo: organisations/paybyphone.webp
    independenceNote: We are not PayByPhone. Tapalong is independent. PayByPhone has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: ringgo
    name: RingGo
    topic: travel
    logo: organisations/ringgo.webp
    independenceNote: We are not RingGo. Tapalong is independent. RingGo has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: transport-for-london
    name: Transport for London
    topic: travel
    logo: organisations/transport-for-london.webp
    independenceNote: We are not Transport for London. Tapalong is independent. Transport for London has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: google-maps
    name: Google Maps
    topic: travel
    logo: organisations/google-maps.webp
    independenceNote: We are not Google Maps. Tapalong is independent. Google has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: railcard
    name: Railcard
    topic: travel
    logo: organisations/railcard.webp
    independenceNote: We are not the Railcard service. Tapalong is independent. The train companies have not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: national-rail
    name: National Rail
    topic: travel
    logo: organisations/national-rail.webp
    independenceNote: We are not National Rail. Tapalong is independent. National Rail has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: local-buses
    name: Local buses
    topic: travel
    logo: organisations/local-buses.webp
    independenceNote: We do not run local buses or bustimes.org. Tapalong is independent. Neither that website nor any bus company has made or endorsed these guides. We never ask for bank details or passwords.
  - slug: iphone
    name: iPhone
    topic: phone-basics
    logo: organisations/iphone.webp
    independenceNote: We are not Apple, who make the iPhone. Tapalong is independent. Apple has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: android-phones
    name: Android phones
    topic: phone-basics
    logo: organisations/android-phones.webp
    independenceNote: We do not make Android phones. Tapalong is independent. Google and the phone makers have not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: samsung
    name: Samsung phones
    topic: phone-basics
    logo: organisations/samsung.webp
    independenceNote: We do not make Samsung phones. Tapalong is independent. Samsung and Google have not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: whatsapp
    name: WhatsApp
    topic: phone-basics
    logo: organisations/whatsapp.webp
    independenceNote: We are not WhatsApp. Tapalong is independent. WhatsApp has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: zoom
    name: Zoom
    topic: phone-basics
    logo: organisations/zoom.webp
    independenceNote: We are not Zoom. Tapalong is independent. Zoom has not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: email
    name: Email
    topic: phone-basics
    logo: organisations/email.webp
    independenceNote: We are not your email provider. Tapalong is independent. Google and Microsoft have not made or endorsed these guides. We never ask for bank details or passwords.
  - slug: scam-messages
    name: Scam messages
    topic: phone-basics
    logo: organisations/scam-messages.webp
    independenceNote: We are not the police or the National Cyber Security Centre. Tapalong is independent. They have not made or endorsed these guides to scam messages. We never ask for bank details or passwords.
