# British everyday wording. Each phrase is replaced by its key, in queries and guides alike.
# Phrases are stemmed first, so one entry also covers its plural and regular tenses.

# Banking
lost:
  [
    lose,
    mislaid,
    mislay,
    misplace,
    missing,
    cant find,
    cannot find,
    can not find,
    disappear,
    vanish,
  ]
stolen: [steal, stole, pinch, nicked, pickpocket, robbed, mugged, theft, thief]
purse: [wallet, handbag]
freeze: [frozen, froze, suspend, deactivate]
card: [visa, mastercard]
pay in: [paid in, deposit, pay into]
pay: [paid, payment, settle]
pay someone: [pay somebody]
direct debit: [dd, directdebit]
pin: [pin number, pin code, four digit, 4 digit, four numbers, 4 numbers]
cash machine: [cashpoint, cash point, atm, hole in the wall]
forget:
  [forgot, forgotten, cant remember, cannot remember, dont remember, cant recall, slipped my mind]
set up: [setup]
cheque: [chq]
money: [pounds, quid, funds]
bank: [building society]
paypal: [pay pal]

# Health
doctor: [gp, gps, dr, doc, surgery, health centre, medical centre]
appointment: [appt, consultation]
medicine:
  [medication, meds, pill, tablets, inhaler, eye drops, ointment, statin, painkiller, insulin]
unwell:
  [
    ill,
    poorly,
    sick,
    not well,
    dont feel well,
    not feeling well,
    under the weather,
    off colour,
    out of sorts,
  ]
symptom:
  [
    cough,
    rash,
    headache,
    swollen,
    swelling,
    lump,
    diarrhoea,
    vomit,
    wheezy,
    infection,
    dizzy,
    fever,
    earache,
    itchy,
  ]
nhs: [n h s]
nhs number: [nhs no, n h s number]
cancel: [call off, cant make, cannot make, cant attend, cannot attend]
pain: [ache, hurt, sore]
x ray: [xray]
jab: [vaccine, vaccination, vaccinated, booster, immunisation, inoculation]
chemist: [pharmacy, farmacy]
dentist: [dental]
tooth: [teeth]
clinic: [audiology, cardiology, dermatology, oncology, orthopaedics, rheumatology, urology]
cholesterol: [hba1c, psa, thyroid, egfr]
log in:
  [
    login,
    logon,
    log on,
    log into,
    sign in,
    sign into,
    sign on,
    cant get into,
    cannot get into,
    let me in,
  ]

# Council and government
bin: [dustbin, wheelie bin, rubbish, garbage, trash, binmen, binman, dustmen, dustman, dustcart]
council tax: [poll tax, counsel tax]
pensioner: [oap, senior citizen, elderly, older person, old person, older people]
pothole: [pot hole, hole in the road, crater]
pavement: [footpath, paving, kerb]
street light: [streetlight, lamp post, lamppost, street lamp]
car: [vehicle, motor, van, fiesta, corsa, micra, yaris, skoda, toyota, vauxhall, volvo]
mot: [m o t]
details: [info, information]
registration: [reg, numberplate, number plate, licence plate]

# Travel
directions:
  [
    how do i get to,
    how can i get to,
    how do we get to,
    how do you get to,
    how to get to,
    way to get to,
    get there,
    get me to,
    find my way,
    navigate,
  ]
nearest: [closest, nearby, near me, near here]
by bus: [on the bus, take the bus, take a bus, catch a bus, catch the bus]
walk: [on foot, by foot]
tube: [underground, subway, metro]
railcard: [rail card, railway card, train card]
train: [railway, rail, trane]
bus: [buses, buss]
expire: [expiry, out of date, lapse]

# Phones
phone: [mobile, telephone, smartphone, handset, fone]
make a call: [make calls, make a phone call, make phone calls, make a telephone call]
landline: [my landline, the landline, home phone, house phone]
apple: [apple id, icloud]
microsoft: [hotmail, outlook, msn]
email: [e mail, emale]
app: [ap]
text: [sms, txt, text message]
voicemail: [voice mail, answerphone, answer phone, answering machine, answer machine]
facetime: [face time]
contact: [address book, phone book, phonebook]
website: [web site, web page, webpage, web address]
qr: [q r]
silent: [mute]
vibrate: [buzz]
bright: [brighter, brighten]
dark: [darker, dim, dimmer, dull, gloomy]
genuine: [real, legit, legitimate]
approve: [authorise, authorize]
delete: [erase, get rid of, uninstall, remove]
turn off: [switch off]
turn on: [switch on]
look up: [looking up]
whatsapp: [whats app, watsapp, wats app, whatsap, wotsapp]
wifi: [wi fi, wyfy, wireless, broadband]
bigger: [larger, enlarge]
small: [tiny]
font: [typeface]
glasses: [specs, spectacles]
photo: [photograph, picture, pic, snap, snapshot, selfie, foto]
scam: [scammer, con, fraud, fake, bogus, dodgy, phishing, spam, suspicious, fishy]
nuisance: [pester, harass, unwanted, cold call, cold caller, sick of]
loud: [louder, volume]
install: [download]
family:
  [
    son,
    daughter,
    grandson,
    granddaughter,
    grandchildren,
    grandchild,
    grandkids,
    sister,
    brother,
    niece,
    nephew,
    husband,
    wife,
    mother,
    mum,
    father,
    dad,
    cousin,
  ]

# Days
weekday: [monday, tuesday, wednesday, thursday, friday]
weekend: [saturday, sunday]
