import { DEVICE_CONTEXT, PAST_CONTEXT, ROUTINE_CONTEXT } from './commonPhrases';
import type { UrgentRule } from './rule';

const HOME =
  '(house, home, flat, bungalow, building, kitchen, bedroom, room, garden, garage, shed)';
const STRANGER = '(someone, a( \\w+)? man, men, strangers?, youths, lads?, gang, thief, thieves)';

/** Reasons to ring 999 that are not an illness or injury. */
export const DANGER_RULES: UrgentRule[] = [
  // Fire and gas.
  {
    allOf: [
      `(on|caught|catching|set) fire, caught light, (is|its) a fire, ^(help )?fire( fire| help|$),
       ${HOME} fire, (a|^) ?fire (in|at|next|upstairs|downstairs),
       fire (has|is) (started|broken out|spreading), flames, ablaze, alight(?! (at|from)), chip pan,
       explo(sion|ded), smouldering, (${HOME}, sofa, bed, curtains) (is|are) burning,
       (oven|cooker|blanket|heater|socket|plug|dryer|toaster|box) is (smoking|sparking),
       (full of|filling with|thick|black|smell) smoke, smoke ... (coming|pouring|everywhere),
       (smell*|stinks) ... (gas|burning), gas (leak*|smell), leaking gas, monoxide poisoning,
       (monoxide|smoke|fire) (alarms?|detector) ... (going off|sounding|sick|dizzy)`,
    ],
    noneOf: 'fire (tablet|stick|tv|drill|station|safety|door), kindle',
  },

  // Accidents.
  {
    allOf: [
      `(car|road|traffic|bad|serious|terrible|been an?|had an?) (crash|accident),
       (am|is|are) (trapped|pinned), crashed (my|the|his|her) car,
       (cars?|we|weve|i) (has |have )?(crashed|overturned), stabbed,
       (been|got|was) (run over|knocked down|knocked over|shot), (hit|knocked \\w+) by a,
       (car|bus|van|lorry)( has)? (hit|knocked), knocked off (my|his|her|a), drowning, swept away,
       water is rising, dementia ... missing,
       (fallen|fell|gone) in* the (river|canal|sea|lake|pond|water), under the ... water`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, ${PAST_CONTEXT}, ${DEVICE_CONTEXT},
      drowning in (paper*|bills|debts?|junk), claim*,
      (sign|bollard|fence|wall)( has)? (been|was) knocked`,
  },

  // Crime in progress.
  {
    allOf: [
      `intruder, burglar, prowl*, breaking glass, glass breaking, (breaking|broken?|break) in$,
       (being|been) (burgled|attacked|followed|mugged|raped|assaulted|beaten), being robbed,
       are robbing, (has|got|with|holding|waving) a (knife|gun|weapon|crowbar|machete),
       (threatening|following) me$,
       (attacking|hitting|beating|strangling|punching|kicking) (me|her|him|my|a|someone),
       (threaten*|going|trying|says) ... (kill|hurt|hit|stab) (me|us|her|him)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, ${PAST_CONTEXT}, (burglar|intruder) (alarm|light),
      (beating|beaten) ... at`,
  },
  {
    allOf: [
      STRANGER,
      `(breaking|broken?|break) in*, (trying|tried) ... (get in*|door|handle|window), forc*, smash*,
       kick*, climbing, (pushed|barged) ... in*, (is|are) (in|inside) (my|the|our) ${HOME}, hiding,
       (is|hear) ... (downstairs, upstairs, in my ${HOME}), stealing ... (car|bike), snatched,
       grabbed, (hit|attacked|knocked|pushed) me, not (leave, let me out)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, account, in touch, pay*, cash, money`,
  },
];
