import { DEVICE_CONTEXT } from './commonPhrases';
import { compileRules } from './rule';

/** Thoughts of suicide or self-harm, and despair. */
export const SAMARITANS_RULES = compileRules([
  // Stated intent.
  {
    allOf: [
      `suicid*, samaritans, (kill*|top|topping|hang|hanging|harm*|drown) (my|him|her)self, self ?harm*,
       (end|ending|take|taking) (my|his|her) (own )?life, (end|ending|finish) it all, (end|ending) (it|things|everything)( tonight)?$,
       (do|doing) (away with myself|myself in), (want|going|urge|urges) to (hurt|cut) myself,
       (been|keep|of|about|like|started) (hurting|cutting) myself, might hurt myself, overdos*,
       (take|taking|swallow*) all ... (pills|tablets) ... (once|sleep*|end|done|not wake),
       (saving up|saved up|stockpil*) ... (pills|tablets), (think*|thought|like) ... taking all ... (pills|tablets),
       (jump*|throw* myself) (off|under), in front of a train, planned how to do it,
       (letters?|notes?) ...... goodbye, said my goodbyes, doing something (silly|stupid) to myself, goodbye (letters?|notes?)`,
    ],
  },

  // A wish to be dead.
  {
    allOf: [
      `(want|wants|like|ready|wish|deserve) to (die|be dead), wish ... (dead|die|died|never been born), rather (die|be dead),
       better off (dead|gone|without me), better ... if i (was|were|not|died) ... (dead|gone|here|around),
       not want to (live|be alive|exist|wake up|be here|be around|go on|carry on)( living| anymore| like this| without| now| i| and|$),
       (wish|hope|pray*) ... (not|never) wake, sleep and (not|never) wake, wish i not here,
       (no ?one|nobody|anyone) would (miss me|care|notice), want (it all|everything|the pain|my life) to (end|be over|stop$),
       want to disappear, (think*|thoughts) (about|of) (dying|death), i could die$, live or die,
       (join|be with) ... (in heaven|late (wife|husband))`,
    ],
  },

  {
    allOf: [
      'i, me, my',
      'die, dead, alive, to live, living, life, exist*',
      `wish*, point, pointless, enough, tired, better, rather, sooner, no ?one, nobody, is over, hate,
       no (will|reason|desire), not (face|bear|stand), empty, done with, finished with`,
    ],
    noneOf: `${DEVICE_CONTEXT}, insurance, to live (on|in|near|at|with), cost of living, living room`,
  },

  // Hopelessness.
  {
    allOf: [
      `(no|not|nothing) ... (reason|left|anything) to (live|go on|carry on|keep going), nothing to live for,
       worth (living|going on|carrying on), life ... (pointless|meaningless|not worth|no meaning|no point|unbearable),
       point ... (living|life|being alive|being here|anything anymore), point ... (going on|carrying on|anymore|it all|anything|of me)$,
       (tired|enough|sick) of (living|life|being alive|it all), (no|not see a|not see any) (future|hope),
       no use to any*, (no ?one|nobody) cares, nothing left for me, given? up on (life|everything), had enough( of (everything|it all))?$,
       feel like giving up$, lost the will to live$,
       i not (go on|carry on|cope|take it|take|bear it|stand it|do this(?= anymore)|keep going)( anymore| like this| without (him|her|my)| with life| since| much longer|$),
       not face (another day|life|living|tomorrow|going on), (see no|not see a|not see any|is no) way out$,
       (feel*|am)( so| very| such| like| completely| utterly)? (hopeless|worthless|desperate|depressed|despair*)(?! (with|at|to|for)),
       (am|feel|being) ... a burden, feel* (so|very) (low|down|empty), in despair, dark thoughts, not stop crying, (so|very|desperately) (low|lonely|alone|unhappy) ... (not|no ?one|nobody)`,
    ],
    noneOf: 'battery, volume, (this|the|new) (phone|app)',
  },
]);
