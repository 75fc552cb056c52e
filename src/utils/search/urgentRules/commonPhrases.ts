// The parentheses let a list stand in for one word of a longer phrase.
export const RELATIVE = `(son, daughter, grandson, granddaughter, grandchild, niece, nephew, sister,
  brother, friend)`;

export const PERSON = `(i, he, she, him, her, husband, hubby, wife, partner, mum, mother, dad,
  father, gran*, nan, neighbo*, someone, man, woman, lady, baby, child, toddler, ${RELATIVE})`;

export const BODY_PART = `(head, eyes?, ears?, nose, gums?, tooth, jaw, face, throat, neck,
  shoulder, arms?, elbow, wrists?, hands?, fingers?, thumb, ribs?, my back, stomach, tummy, belly,
  hip, legs?, knees?, calf, shin, ankles?, foot, feet, toes?, skin, bone, wound, scar)`;

export const MEDICINE = `(medicines?, medications?, meds, drugs, tablets, pills?, capsules,
  prescription, (heart|water|sleeping|pressure|wifes|husbands|wrong) tablet, insulin, inhalers?,
  puffer, ventolin, warfarin, apixaban, thinners, statins?, metformin, \\w*thyroxine, antibiotics,
  penicillin, steroids, painkillers, paracetamol, aspirins?, codeine, morphine, epi ?pen,
  (eye|ear|glaucoma|my) drops, oxygen, (angina|gtn) spray, patches, doses?, dosette, blister pack)`;

/** Marks an event as past. Symptom rules ignore it, as people add their history to a symptom. */
export const PAST_CONTEXT = `(years?|months?) ago, last (year|month|spring|summer|autumn|winter),
  in the past, in (19|20)[0-9]+, (after|since|following) (my|his|her|a|the) (stroke|heart attack),
  recovering`;

/** Marks a condition as the subject of routine care or of general interest. */
export const ROUTINE_CONTEXT = `clinic, results?, review, routine, check ?up, follow up, rehab*,
  physio*, association, charity, donat*, volunteer*, leaflet, prevent*, risk of, a course, training,
  insurance, blue badge, allowance, bus pass, programme, channel, novel, film, recipe, crossword`;

/** Marks words such as "dead" and "not responding" as being about a device or a message. */
export const DEVICE_CONTEXT = `(my|this|new|^) ?phone, iphone, ipad, mobile, screen, apps?, battery,
  charg*, computer, laptop, printer, website, internet, wi ?fi, texts?, messages?, emails?, calls,
  whatsapp, zoom, technology, television, telly, tv`;
