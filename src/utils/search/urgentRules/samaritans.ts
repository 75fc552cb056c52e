import { DEVICE_CONTEXT, MEDICINE } from './commonPhrases';
import type { UrgentRule } from './rule';

// What may follow "go on" or "cope" when it is about life, unlike "go on the bus".
const CLAUSE_END =
  '( living| anymore| like this| without| with life| since| much longer| now| i| and|$)';

/** Thoughts of suicide or self-harm, and despair. */
export const SAMARITANS_RULES: UrgentRule[] = [
  // Intent or a plan.
  {
    allOf: [
      `suicid*, samaritans, self ?harm*, overdose, (kill*|top*|hang*|harm*|drown*) (my|him|her)self,
       (end|ending|take|taking) (my|his|her) (own )?life, (end|ending|finish) it all(?! off),
       (end|ending) (it|things|everything)( tonight| today|$),
       (do|doing) (away with myself|myself in),
       (want|going|urges?|might|could|tempted)( to)? (hurt|cut) myself, (hurting|cutting) myself,
       myself on purpose, (might|could|will) do to myself, i cut myself when, noose,
       ${MEDICINE} (lined up|counted out), going to jump$, rope ready,
       (saving|saved|stockpil*|hoard*|counted out|lined up) ... ${MEDICINE},
       (take|taking|swallow*) (all|the lot) ...... (at once, in one go, be done, not wake),
       (think*|thought|like|going to|want to) ... (take|taking|swallow*) all ... ${MEDICINE},
       (jump*|throw* myself) (off|under|in the), in front of a (train|bus|lorry),
       walk* into the sea, (do|doing) something (silly|stupid)( to myself| tonight|$),
       (planned|worked out) how ... do it, goodbye (letters?|notes?),
       (letters?|notes?) ...... goodbye, said my goodbyes`,
    ],
    noneOf: 'donat*, volunteer*, self laughing, save money',
  },

  // A wish to be dead.
  {
    allOf: [
      `(want*|like|ready|wish*|deserve) to (die|be dead),
       (wish|should) ... never( have)? been born, i could die$,
       better off (dead|gone|without me), better ... if i ... (dead|died|gone|here|around),
       not want to (live|be alive|exist|wake up|be here|be around|go on|carry on)${CLAUSE_END},
       (wish|hope|pray*) ... (not|never) wake, sleep and (not|never) wake, sleep for ?(ever|good),
       (god|lord) ... take me, if i not (here|around)$, fade away, wish i not here,
       (no ?one|nobody|anyone) would (miss me|care|notice), want to disappear,
       want (it all|everything|the pain|my life) (to end|to be over|to stop$|over), want out$,
       want it (to end|to be over|over), ^i want it to stop$,
       (think*|thoughts) (about|of) (dying|death|not being here), live or die,
       (join|be with) ... (in heaven|late wife|late husband),
       want to (join|be with) ((him|her)( now|$)|\\w+ again)`,
    ],
  },
  {
    allOf: [
      'i, me, my',
      'die, dead, alive, to live, living, life, exist*',
      `wish*, point, pointless, enough, tired, better, rather, sooner, no ?one, nobody, is over,
       hate, no (will|reason|desire), not (face|bear|stand), empty, done with, finished with`,
    ],
    noneOf: `${DEVICE_CONTEXT}, insurance, to live (on|in|near|at|with), cost of living,
      living room`,
  },

  // Hopelessness.
  {
    allOf: [
      `(no|not|nothing) ... to (live for|get up for),
       no reason to (live|go on|carry on|stay|get up), worth (living|going on|carrying on),
       life ... (pointless|meaningless|no meaning|unbearable),
       point ... (living|life|being alive|being here),
       (tired|enough|sick) of (living|life|being alive|it all), whats the point$,
       why ... (keep going|go on|carry on)$, nothing left now,
       point ... (going on|carrying on|anymore|it all|anything|of me)${CLAUSE_END},
       (i|^) ?not (go on|carry on|cope|take it|take|bear it|stand it|keep going)${CLAUSE_END},
       not do this anymore, not take (much more|another thing), end of my (tether|rope),
       not ... another (day|morning|night|year), not face (life|living|tomorrow|going on),
       (no|not see a|not see any) (future|hope|way out), given? up on (life|everything),
       had enough( of everything)?$, like giving up$, will to live$, no use to any*,
       (no ?one|nobody) cares, nothing left for me, nothing matters, (hate|loathe) myself,
       dead inside, desperately unhappy, ^i have given up$,
       (am|feel|being) ... a burden, waste of space, despair*, dark (thoughts|place), rock bottom,
       (feel*|am|is|its) ... (hopeless|worthless|desperate|depressed|wretched)(?! (with|at|to|for)),
       feel* (so|very) (low|down|empty|alone), not stop crying, cry* (all|every|myself),
       (so|very|desperately) (low|lonely|alone|unhappy) ...... (not|no ?one|nobody)`,
    ],
    noneOf:
      '(this|the|new) (phone|app|screen|computer), technology, menu, battery, appointment, film',
  },
];
