import {
  BODY_PART,
  DEVICE_CONTEXT,
  MEDICINE,
  PAST_CONTEXT,
  PERSON,
  ROUTINE_CONTEXT,
} from './commonPhrases';
import type { UrgentRule } from './rule';

const LIMB = '(arms?, legs?, hand, side, face, mouth)';

/** The signs for which the NHS says to ring 999. */
export const EMERGENCY_RULES: UrgentRule[] = [
  // Signs that no context excludes.
  {
    allOf: [
      `(not|stopped) breath(e|ing)?(?! a word), chest ?pains?(?! clinic),
       pains? in (my|his|her) chest, having (a|another) (stroke|heart attack|seizure|fit),
       (need|call|send) an ambulance`,
    ],
  },

  // A request for the emergency services.
  {
    allOf: [
      `999, nine nine nine, ambulance, paramedic, fire (brigade|engine), coastguard, cpr, defib*,
       life or death, emergency services, (an|medical|help) emergency$, ^emergency( help)?$,
       ^help( help)+, help( me)? quick(ly)?$, ^(i )?not get up$,
       (need|get|send|call|ring|want) (the )?police, police (now|quick*)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, non emergency, not (an )?emergency, transport, 999 pounds,
      not ...... (a|for|bother) 999`,
  },

  // Heart attack, stroke, seizure and other named conditions.
  {
    allOf: [
      `heart ?attack, cardiac arrest, (a|mini|another|of|had|having|heat|possible) stroke, ^stroke,
       seizure, (having|had) (a|an|another) (epileptic )?fit, fitting( and| on| now| again|$),
       convuls*, fit ... (not stop, lasted, minutes), anaphyla*, sepsis, meningitis, asthma attack,
       (severe|bad|serious) allergic, coma, hypo, hypothermia, (used|using|needs) ... epi ?pen,
       eyes ... roll*, foaming, frothing, jerking, shaking (all over, violently, uncontrollably),
       heart ... (stopped, hurt*), pain ... heart, no (pulse|heartbeat|sign of life),
       not (find|feel) ... pulse`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, ${PAST_CONTEXT}, stroke (of|the|a), fit of, nearly (had|gave),
      (gave|give) me a, appointment, (shoe|bra|kitchen|carpet|a|wide) fitting`,
  },
  {
    allOf: [
      'chest, chestpains?, breastbone, angina',
      `(chest)?pain*, tight*, hurt*, crush*, heav*, ache*, aching, pressure, pressing, squeez*,
       band, vice, weight, clutch*, holding, grip*, agony, sitting on, sweat*, spray,
       not (eas*|go*|stop*)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, chest (of|freezer)`,
  },
  {
    allOf: [
      '(head ?)?ache, pain*, indigestion, head is splitting',
      `sudden*, in seconds, worst, blinding, tearing, stiff neck, spreading,
       (down|into) ... (left arm, jaw), jaw and ... arm, clammy, sweat*`,
    ],
  },
  {
    allOf: [
      'face, mouth, smile',
      `droop*, dropped, lop ?sided, one side, sagg*, twisted, wonky, fallen, crooked, slipped,
       uneven, (gone|looks?) (all )?(funny|odd|wrong)`,
    ],
    noneOf: 'face (down|id|time), dropped (my|the|it), dentist',
  },
  {
    allOf: [
      `slurr*, paralysed, not get ... words out, not (speak|talk)( properly| or| and|$),
       (speech|words|talking) ... (jumbled, garbled, muddled, funny, nonsense, gibberish, wrong,
       gone), not (lift|raise|move|feel|use|hold) ... ${LIMB}, ${LIMB} ... (weak, numb, limp, dead,
       useless), words not come, (weak*, numb, numbness, no feeling) ... ${LIMB},
       sudden* ... (confus*, blind), sudden* ... not (speak|talk|see|stand|walk|know|recognise),
       (lost|loss of) ... (sight|vision)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, ${DEVICE_CONTEXT}, dentist, face (id|time)`,
  },

  // Unconsciousness and collapse.
  {
    allOf: [
      `unconscious, not conscious, los* consciousness, (barely|hardly) (conscious|awake), out cold,
       passed out(?! of| the), blacked out, knocked (himself|herself|myself) out, keeled over,
       ^collapsed$, not (rouse, be roused, be woken), not com(e|ing) (round|to)$,
       not ... (him|her) (round|to come to)`,
    ],
  },
  {
    allOf: [
      `collapsed, unresponsive, slumped, lifeless, floppy, gone limp, not (wake|waking|stir*),
       not (keep|stay) ... awake, not get ... to (wake|respond|move|speak), not open (his|her) eyes,
       fainted ... not, lying still, no response from (him|her), (about|going) to pass out`,
    ],
    noneOf: `(phone|iphone|ipad|screen|app|computer|tablet|laptop)( is| has)?( gone)? (not|unresponsive),
      (wall|fence|road|drain|shelf|pavement|cake|sponge|it)( has)? collapsed,
      collapsed (wall|fence|drain), alarm clock, the alarm, wish, hope, sleep and not wake, emails?,
      texts?`,
  },
  {
    allOf: [
      `${PERSON}, his, ^\\w+( is)? not responding`,
      `not (responding, respond, moving, speaking$), stopped (moving|responding),
       ${PERSON} (is|am) (dying|dead$), gurgling, not get any sense, think ... died,
       (gone|going|turned|turning|looks?) ... (colour|grey|ashen|blue|purple|stiff|rigid), clammy,
       mottled, not (lift|move) (him|her), not swallow, (no|not making( any)?) sense,
       (seriously|critically|desperately) ill, very drowsy, lying ...... not,
       found ... (lying|floor)`,
    ],
    noneOf: `${DEVICE_CONTEXT}, ${ROUTINE_CONTEXT}, dying (to|for), moving house, hair, letter,
      form`,
  },

  // Breathing and allergy.
  {
    allOf: [
      `(not|stopped|hardly|barely|struggl*|difficult*|trouble|hard|short*|fight*) ... breath*,
       breathing ... (stopped, shallow, slow*, rattl*, odd*, worse, funny, strange*, noisy, bad*,
       laboured, fast, difficult*, problems?), (very|so|severely|suddenly) breathless, gasping,
       choking, choked, suffocat*, (not get|fight*|struggl*) ... air,
       (stuck|lodged) in ... (throat|windpipe)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, gasping for a, hold* (my|your) breath, breathe a word, weeds?,
      ivy, creeper`,
  },
  { allOf: ['lips?, tongue, throat', 'blue, grey, swell*, swollen, closing, puff*, tight*'] },
  {
    allOf: [
      'stung, sting, nuts?, peanuts?, allerg*, shellfish, prawns?',
      'face, swelling up, wheez*, faint',
    ],
  },
  { allOf: ['rash, spots', 'not (fade|fading|disappear), glass, stiff neck, purple'] },

  // Bleeding, falls, injury and burns.
  {
    allOf: [
      'bleed*, nosebleed, blood',
      `not stop*, heav*, badly, a lot, lots, loads, pool, so much, pouring, gushing, spurting,
       pumping, everywhere, soak*, profuse*, severe*, head, all over, losing,
       for ... (minutes|hours?), clots, cough*, vomit*, throwing up, threw up, sick, spitting,
       burst`,
    ],
    noneOf:
      'blood (tests?|pressure|results?|sugars?|thinn*|oranges?), radiators?, bleeding hearts?',
  },
  {
    allOf: [
      'fallen, fell, fall, slipped, tripped, tumble*, (on|off) the( \\w+)? (floor|ground)',
      `not (get|lift|pick) ... up,
       not (getup|stand|move|moving|walk|lift|reach|get off|get out|answer*), stuck, hours,
       all night, since, cold, help, hurt, pain, agony, bleeding, stairs, downstairs, ladder,
       ${BODY_PART}`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, ${PAST_CONTEXT},
      (phone|iphone|mobile|ipad|tree|bin|fence)( has)? (fell|fallen), dropped,
      (fell|fallen|fall) (asleep|for|behind|out with), (filling|tooth|crown) ... out`,
  },
  {
    allOf: [
      `${PERSON}( has| have| is)? (fallen, fell,
       had a (bad |nasty )?fall)( over| down| in| on| off|$),
       ${PERSON}( is| am)? (lying|stuck) (on|at|in) the ... (floor|ground|stairs|bath|road|path),
       (broke|broken) (my |his |her )?(arm|leg|hip|neck|back$),
       (arm|leg|hip|neck) (is|looks) broken, bone ... (sticking|showing), (funny|odd|wrong) angle,
       (arm|leg|foot) ... the wrong way, (vein|artery) ... burst, coffee grounds,
       through (my|his|her) (hand|foot|leg|thumb|finger), (fallen|fell) on top of,
       (hit|banged|bashed|cracked|split) (my|his|her) head, head injury, (bang|blow) to the head,
       ^(had a |bad )+fall$, ^fallen( over| down)?$, ${PERSON}( is| am)? on (the )?floor$,
       (he|she) (is bleeding|has gone cold|is gone cold)$, live wire,
       (badly|seriously) (hurt|injured|burn*|scalded), (burn*|scald*|cut) ... (badly|deeply),
       (bad|severe|serious) (burns?|scald), deep (cut|wound|gash), electrocuted, electric shock,
       (cut|slit|slashed) (my|his|her) wrists?, (hanged|hung|tried to kill) (him|her)self, severed`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, ${PAST_CONTEXT}, last week, yesterday, in love, on hard times,
      appointment`,
  },
  { allOf: ['cut, gash*, sliced, sawn', BODY_PART, 'not stop, deep, off, open'] },
  {
    allOf: [
      'kettle, boiling, scald*, burnt, burned, hot (oil|fat), acid',
      BODY_PART,
      'skin, face, over, down',
    ],
  },

  // Overdose and poisoning.
  {
    allOf: [
      `overdose, poisoned, (taken|took|swallowed) (far )?too (many|much)$,
       (taken|took|swallowed) (the lot|them all),
       (taken|took|swallowed|had|injected|given) ... too (many|much) ... ${MEDICINE},
       (taken|took|swallowed) ... (whole|lots?|load|bottle|packet|handful|all|[1-9][0-9]) ... ${MEDICINE},
       (swallowed|drunk|drank|eaten) ... (bleach, poison, battery, weed ?killer, antifreeze, clean*,
       chemical*, white spirit, pellets, toadstools?, disinfectant, dishwasher),
       (baby|child|toddler|grand*|little one) ... (swallowed|eaten|ate) ... ${MEDICINE}`,
    ],
    noneOf:
      '(thinking|thought|want|going|planning) (of|about|to) ... overdose, (need|order|get) ... more',
  },
];
