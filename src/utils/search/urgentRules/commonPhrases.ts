export const RELATIVE =
  '(son|daughter|grandson|granddaughter|grandchild|niece|nephew|sister|brother|friend)';

export const PERSON = `(i|he|she|him|her|husband|hubby|wife|partner|mum|mother|dad|father|gran*|nan|neighbo*|someone|man|woman|lady|baby|child|toddler|${RELATIVE})`;

/** Marks a condition as past, or as the subject of routine care. */
export const ROUTINE_CONTEXT = `(years?|months?|weeks) ago, last (year|month|spring|summer|autumn|winter),
  in (19|20)[0-9]+, (after|since|following) (my|his|her|a|the) (stroke|heart attack), recover*,
  clinic, results?, review, check ?up, follow up, rehab*, physio*, association, charity, leaflet,
  prevent*, risk of, course, training, insurance, blue badge, allowance, bus pass, jab, vaccin*`;

/** Marks words such as "dead" and "not responding" as being about a device or a message. */
export const DEVICE_CONTEXT = `phone, iphone, ipad, mobile, screen, apps?, battery, charg*, computer,
  laptop, website, internet, wi ?fi, texts?, messages?, emails?, calls, whatsapp, zoom`;
