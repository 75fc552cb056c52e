# Each organisation's neutral logo: initials, or an Ionicons name.
barclays: { initials: B }
hsbc-uk: { initials: HS }
halifax: { initials: H }
lloyds-bank: { initials: L }
natwest: { initials: N }
nhs-app: { icon: medkit-outline }
nhs-111-online: { initials: '111' }
gov-uk: { icon: document-text-outline }
local-council: { icon: business-outline }
fixmystreet: { icon: construct-outline }
paybyphone: { icon: car-outline }
transport-for-london: { icon: subway-outline }
google-maps: { icon: map-outline }
railcard: { icon: ticket-outline }
iphone: { icon: phone-portrait-outline }
android-phones: { icon: apps-outline }
whatsapp: { icon: chatbubbles-outline }
