# Each organisation's neutral logo: up to three initials or an Ionicons name, in white.
# A background has at least 7:1 contrast with white. Glyphs and backgrounds are unique in a topic.
barclays: { initials: B, background: '#1b5a7a' }
hsbc-uk: { initials: HS, background: '#8a2a2a' }
halifax: { initials: Ha, background: '#3a3d8f' }
lloyds-bank: { initials: L, background: '#1f5f49' }
natwest: { initials: NW, background: '#5a2a7a' }
royal-bank-of-scotland: { initials: RBS, background: '#7d2257' }
nationwide: { initials: Na, background: '#16294a' }
santander: { initials: S, background: '#9c3306' }
tsb: { initials: TSB, background: '#1148b8' }
co-operative-bank: { initials: Co, background: '#454b54' }
any-bank: { icon: shield-checkmark-outline, background: '#654d08' }

nhs-app: { icon: medkit-outline, background: '#1f5f49' }
nhs-111-online: { initials: '111', background: '#8a2a2a' }
nhs-website: { icon: globe-outline, background: '#1b5a7a' }

gov-uk: { icon: document-text-outline, background: '#3a3d8f' }
local-council: { icon: business-outline, background: '#1f5f49' }
fixmystreet: { icon: construct-outline, background: '#654d08' }

paybyphone: { icon: car-outline, background: '#1f5f49' }
ringgo: { initials: R, background: '#5a2a7a' }
transport-for-london: { icon: subway-outline, background: '#1148b8' }
google-maps: { icon: map-outline, background: '#654d08' }
railcard: { icon: ticket-outline, background: '#7d2257' }
national-rail: { icon: train-outline, background: '#16294a' }
local-buses: { icon: bus-outline, background: '#9c3306' }

iphone: { icon: phone-portrait-outline, background: '#454b54' }
android-phones: { icon: apps-outline, background: '#654d08' }
samsung: { initials: S, background: '#16294a' }
whatsapp: { icon: chatbubbles-outline, background: '#1f5f49' }
zoom: { icon: people-outline, background: '#1148b8' }
email: { icon: mail-outline, background: '#5a2a7a' }
scam-messages: { icon: warning-outline, background: '#8a2a2a' }
