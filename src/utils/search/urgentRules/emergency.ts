import { DEVICE_CONTEXT, PERSON, ROUTINE_CONTEXT } from './commonPhrases';
import { compileRules } from './rule';

const LIMB = '(arms?|legs?|hip|neck|back|ankle|wrist|shoulder|bone)';
const HOME = '(house|home|flat|bungalow|kitchen|bedroom|garden|garage|shed)';
const STRANGER = '(someone|a man|men|strangers?|strange man|people|youths)';

/** The signs for which the NHS says to ring 999, then fire, gas, accidents and crime in progress. */
export const EMERGENCY_RULES = compileRules([
  // A request for the emergency services.
  {
    allOf: [
      `999, ambulance, paramedic*, fire (brigade|engine), coastguard, cpr, defib*, life or death,
       emergency services, (is|its|medical|have) (an )?emergency$, ^emergency( help)?$,
       help ... emergency$, (need|get|send|call|ring|want) (the )?police, police (now|quick*)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, non emergency, not (an )?emergency, transport, donat*`,
  },

  // Heart attack, stroke and other named conditions.
  {
    allOf: [
      `heart ?attack, cardiac arrest, (a|mini|another|of|had|having|heat|possible) stroke, ^stroke,
       seizures?, (having|had) (a|an|another) (epileptic )?fit, (is|started|keeps) fitting, convuls*,
       anaphyla*, sepsis, meningitis, asthma attack, (severe|bad|serious) allergic, coma,
       hypothermia, eyes ... roll*, (foaming|frothing) at, jerking, shaking (all over|violently|uncontrollably),
       (used|using|needs) ... epi ?pen`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, stroke of, fit of, (nearly|almost) (had|gave), (gave|give) me a,
      fitting (a|the|my|new), appointment`,
  },
  {
    allOf: [
      'chest, chestpains?',
      `(chest)?pain*, tight*, hurt*, crush*, heav*, ache*, aching, pressure, pressing, squeez*, band,
       weight, clutch*, holding, agony, sitting on`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, chest (of|freezer)`,
  },
  {
    allOf: [
      'heart ... stopped, no (pulse|heartbeat), not (find|feel) ... pulse, pain ... heart, heart ... hurt*',
    ],
  },
  { allOf: ['pain*', 'spreading, (down|into) ... (left arm|jaw), clammy, sweating'] },
  {
    allOf: [
      'face, mouth, smile',
      'droop*, drop(ped|ping), numb, lop ?sided, one side, sagg*, twisted, wonky, fallen, crooked',
    ],
    noneOf: 'face (down|id|time), dropped (my|the|it), dentist',
  },
  {
    allOf: [
      `slurr*, paralysed, (speech|words|talking) ... (jumbled|garbled|muddled|funny|nonsense|gibberish),
       not (speak|talk) properly, sudden* ... not (speak|talk|see|stand|walk), not get ... words out,
       not (lift|raise|move|feel) ... (arms?|legs?|side), (weak*|numb(ness)?) ... (one|left|right) side,
       (arm|side) ... (weak|numb|limp|dead), sudden* ... (confus*|blind), (lost|loss of) ... (sight|vision)`,
    ],
    noneOf: ROUTINE_CONTEXT,
  },
  { allOf: ['head ?ache, pain', 'sudden*, worst, blinding, thunderclap, stiff neck'] },

  // Unconsciousness.
  {
    allOf: [
      `unconscious, unresponsive, collapsed, passed out, blacked out, knocked (out|himself|herself),
       out cold, keeled over, slumped, lifeless, floppy, gone limp, not conscious, los* consciousness,
       not (wake|waking|rouse), not be (woken|roused), fainted ... not, not com(e|ing) round$,
       not (keep|stay) ... awake, not get (him|her|my \\w+) to (wake|respond|move), (barely|hardly) (conscious|awake)`,
    ],
    noneOf: `(phone|iphone|ipad|screen|touchscreen|app|computer|tablet|laptop|wall|fence|road|drain|shelf|pavement|website)( is| has| was)?( gone)? (not|unresponsive|collapsed),
      alarm, wish, hope, sleep and not wake, collapsed (wall|fence|road|drain)`,
  },
  {
    allOf: [
      `${PERSON}( is| has)?( still)? (not|stopped) (respond*|moving|stirring), (he|she) is (dying|dead),
       think( my)? ${PERSON} (is|am|has) (dying|dead|died), (no|not get a|not get any) response from (him|her)`,
    ],
    noneOf: 'texts?, messages?, emails?, calls, whatsapp, letters?, dying (to|for), moving house',
  },

  {
    allOf: [
      PERSON,
      `(gone|going|turned|turning|looks?) ... (colour|grey|blue|purple|stiff|rigid|cold), clammy,
       not (lift|move) (him|her), not ... (him|her) round, not open (his|her) eyes, not (swallow|stir),
       (no|not make|not making( any)?) sense, (seriously|critically|desperately) ill, lying ...... not,
       fit ... (not stop|lasted|minutes), found ... (lying|floor)`,
    ],
    noneOf: `${DEVICE_CONTEXT}, ${ROUTINE_CONTEXT}, hair, letter, form`,
  },

  // Breathing and swelling.
  {
    allOf: [
      `(not|stopped|hardly|barely|struggl*|difficult*|trouble|hard|short*|fight*) ... breath*, gasping,
       breathing ... (stopped|shallow|slow*|rattl*|odd*|worse|funny|strange*|noisy|bad*|laboured|fast|difficult*|problems?),
       (very|so|severely|suddenly) breathless, choking, choked, suffocat*, not get ... air,
       stuck in ... (throat|windpipe), ${PERSON} ... (turn*|going|gone) blue`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, gasping for a, hold* (my|your) breath, breathe a word, screen`,
  },
  { allOf: ['lips?, tongue, throat', 'blue, grey, swell*, swollen, closing'] },
  {
    allOf: [
      'stung, sting, nuts?, peanuts?, allerg*, shellfish',
      'face, swelling up, wheez*, faint',
    ],
  },
  { allOf: ['rash, spots', 'not (fade|fading|disappear), glass, stiff neck'] },

  // Injury and poisoning.
  {
    allOf: [
      'bleed*, nosebleed, blood',
      `not stop*, heav*, badly, (a lot|lots|loads|pool|so much) of blood, bleeding a lot, pouring, gushing,
       spurting, pumping, everywhere, soak*, profuse*, severe*, head, all over, losing, for ... (minutes|hours?)`,
    ],
    noneOf: 'blood (tests?|pressure|results?|sugar), radiators?',
  },
  {
    allOf: [
      '(cough*|vomit*|throwing|threw|bringing|sick|spitting)( up| with)? blood, deep (cut|wound|gash)',
    ],
  },
  {
    allOf: [
      'fallen, fell, fall, slipped, tripped, tumble*, (on|off) the( \\w+)? (floor|ground), bottom of the stairs',
      `not (get|lift|pick) ... up, not (getup|stand|move|moving|walk|lift|get off|get out|answer*), head, ladder,
       stuck, hours, all night, hurt, pain,
       down ... (stairs|steps), downstairs, (broke*|hurt*) ... ${LIMB}, hip, bleeding, agony`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, (phone|iphone|mobile|ipad|tree|bin)( has)? (fell|fallen), fell asleep`,
  },
  {
    allOf: [
      `${PERSON}( has| have| is)? (fallen|fell|had a (bad |nasty )?fall)( over| down| in| on|$),
       ${PERSON}( is| am)? (lying|stuck) on the, (broke|broken) (my |his |her )?${LIMB}, ${LIMB} (is|looks) broken,
       bone ... sticking, (hit|banged|cracked|split) (my|his|her) head, head injury,
       (badly|seriously) (hurt|injured|burn*|scalded), (burn*|scald*|cut) ... (badly|deeply),
       (bad|severe|serious) (burns?|scald), boiling ... (over|on|down) (my|his|her|me)*, electrocuted, electric shock`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, last week, in love, on hard times, appointment`,
  },
  {
    allOf: [
      `overdos*, poisoned, (taken|took|swallowed) (too many|a whole|the whole|a lot of|lots of|a bottle|a handful|all|[1-9][0-9]) ... (tablets|pills|paracetamol|painkillers),
       (taken|took|swallowed|had|injected|given) ... too (many|much) ... (tablets|pills|paracetamol|painkillers|insulin|medic*|morphine),
       (taken|took|swallowed) too (many|much)$,
       (swallowed|drunk|drank|eaten) ... (bleach|poison|battery|weed ?killer|antifreeze|cleaning|chemical*),
       (baby|child|toddler|grand*) ... (swallowed|eaten|ate) ... (tablets|pills)`,
    ],
    noneOf:
      '(thinking|thought|want|going|planning) (of|about|to) ... overdos*, (need|order|get) ... more',
  },
  { allOf: ['(cut|slit|slashed) (my|his|her) wrists?, (hanged|hung|tried to kill) (him|her)self'] },

  { allOf: ['cut, gash*, sliced', 'not stop, deep, to the bone, finger off'] },
  {
    allOf: [
      'kettle, boiling, scald*, burn*, hot (oil|fat), acid',
      'skin, blister*, face, all over',
    ],
  },

  // Fire and gas.
  {
    allOf: [
      `(on|caught|catching) fire, (is|its) a fire, ^fire( fire| help|$), ${HOME} fire, fire in (the|my|our),
       flames, ablaze, chip pan, (oven|cooker|blanket|heater|socket|plug|dryer|toaster) is smoking, explosion,
       fire (has|is) (started|broken out|spreading), alight(?! (at|from)), ${HOME} is burning, (full of|filling with|thick|black|smell) smoke,
       smoke ... (coming|pouring|everywhere), smell* ... gas, gas leak*, leaking gas,
       (monoxide|smoke|fire) (alarm|detector) ... (going off|sounding), monoxide poisoning`,
    ],
    noneOf: 'fire (tablet|stick|tv|drill|station|safety), kindle',
  },

  // Accidents.
  {
    allOf: [
      `(car|road|traffic|bad|serious|terrible|been an|had an) (crash|accident), crashed (my|the|his|her) car,
       (cars?|we|weve|i) (has |have )?crashed, (been|got|was) (run over|knocked down|knocked over|shot),
       (hit|knocked \\w+) by a (car|bus|van|lorry), drowning, stabbed, (am|is|are) trapped,
       (car|bus|van|lorry)( has)? (hit|knocked) ... ${PERSON}, knocked off (my|his|her|a),
       (fallen|fell) in* the (river|canal|sea|lake|pond|water)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, drowning in (emails|paper*|debt|messages), claim*, calls, phone (fell|has)`,
  },

  // Crime in progress.
  {
    allOf: [
      `intruders?, burglars?, being (burgled|robbed|attacked|followed|mugged|threatened),
       (breaking|broken?|break) (in$|in (now|and|downstairs|through)|into ... ${HOME}), is breaking in*,
       trying to (break|force|kick|smash), ${STRANGER} ... trying ... (door|window),
       ${STRANGER} ... trying to get (in|into ... ${HOME}), ${STRANGER} (is|are) stealing ... (car|bike),
       breaking glass, glass breaking,
       (is|hear|are) ${STRANGER} ... (downstairs|in (my|the|our) ${HOME}), ${STRANGER} (is|are) in (my|the|our) ${HOME},
       (has|got|with|holding|waving) a (knife|gun|weapon), (kicking|smashing|forcing) ... (door|windows?),
       (attacking|hitting|beating|strangling|punching) (me|her|him|my|a|someone), been (attacked|raped|assaulted|mugged|beaten),
       prowl*, (forced|pushed|barged) (his|their|her) way, climbing (in|through),
       (threaten*|going) to (kill|hurt|hit|stab) (me|us|her|him), threatening me$, is following me`,
    ],
    noneOf: 'burglar alarm, insurance, account, in touch',
  },
]);
