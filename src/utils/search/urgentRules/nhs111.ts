import { BODY_PART, DEVICE_CONTEXT, MEDICINE, ROUTINE_CONTEXT } from './commonPhrases';
import type { UrgentRule } from './rule';

const CLINICIAN = '(doctors?, gp, dr, nurse, dentist, dental, surgery, medical, chemist, pharmacy)';
const SYMPTOM = `(feel* ... (dreadful|awful|terrible|rotten|rough|funny|odd|queer|peculiar), hurts?,
  hurting, painful, pains?, \\w*ache, aching, (feel*|very|so|is|am|been|taken|quite) ill, unwell,
  poorly, sick, sickness, fever, temperature, cough*, phlegm, flu, the runs, rash, itch*, lumps?,
  blister*, dizzy, dizziness, giddy, spinning, vomiting, diarrhoea, constipat*, cramps?, swollen,
  swelling, infection, wound, sore, ulcer, gout, migraine, nosebleeds?, waterworks)`;
const NON_MEDICAL_CONTEXT = `${ROUTINE_CONTEXT}, ${DEVICE_CONTEXT}, sick (of|and tired|note),
  weather, (is|its|such|what) a( \\w+)? (pain|headache), book, jab, oven, vet,
  (my|the) (dog|cat) (is|has been)`;

/** Having no medicine, and illness that is urgent but not an emergency. */
export const NHS_111_RULES: UrgentRule[] = [
  // No medicine.
  {
    allOf: [
      MEDICINE,
      `(run|ran|runs) out, (am|is|are|completely|clean|right|all|nearly|almost) out of, ^out of,
       ^no, none, empty, used up, all gone, (no|nothing|any|not|only (one|two|1|2)) ...... left,
       (have|has|got|with) no, not (got|have|had|enough|last|any), without, (my|the|his|her) last,
       (lost|left|mislaid|forgot*) (all )?(my|his|her) ... ${MEDICINE}, forgot* to (pack|bring),
       (chemist|pharmacy|surgery) ... (shut|closed), emergency, urgent*, tonight,
       need ... (today|now|this weekend|before \\w+day), smashed, missing, has finished,
       tide me over, (a|one|two) days worth, not wait, in a hurry, low on insulin`,
    ],
    noneOf: `(runs?|running) out next, (a|one|two|three|few|[1-4]) weeks? (left|of|supply),
      fortnight, before ... runs? out, not ... run out, last (prescription|order), closed down,
      without \\w+ing, ${DEVICE_CONTEXT}`,
  },

  // A wrong dose, or a reaction.
  {
    allOf: [
      MEDICINE,
      `by (mistake|accident), accidentally, mixed up, muddled,
       (took|taken) ...... (twice|instead|another),
       (missed|double|extra|wrong|two lots) ...... ${MEDICINE}, wrong tablet, reaction, rash, itch*,
       (making|made) me, since start*, not (touching|helping|working)`,
    ],
    noneOf: `${DEVICE_CONTEXT}, order*`,
  },

  // Care that cannot wait.
  {
    allOf: [
      `(ring|call|phone|need|dial|for) (nhs )?111, ^(nhs )?111$, out of hours,
       medical (advice|help), urgent (care|treatment), walk in centre, minor injur*,
       (need|go|for) ... a (and )?e`,
    ],
  },
  {
    allOf: [
      `${CLINICIAN}, ${SYMPTOM}`,
      'urgent*, emergency, not wait, tonight, right now, straight away, asap, middle of the night',
    ],
    noneOf: '(not|non|nothing) urgent, (chemist|pharmacy) ... open, temperature tonight',
  },
  {
    allOf: [
      `${CLINICIAN} ... (closed|shut), bank holiday`,
      `need ... (${CLINICIAN}|advice|help|seen)`,
    ],
  },

  // A symptom that is severe, lasting or getting worse, or for which no doctor is available.
  {
    allOf: [
      SYMPTOM,
      `severe*, terribl*, awful, dreadful*, horrible, nasty, unbearable, excruciating, raging,
       sharp, painful, stabbing, bad, badly, very, so, worse, spreading, high, hot, a lot of,
       all over, hardly, keeps?, all (day|night|week*|morning), days, since,
       not (stop|go|come down|shift|sleep|eat|walk|get), (not|no) ... better, worr*, serious,
       should i, what (to|do i|shall i) do, who ... (ring|call|phone), closed, shut, bank holiday,
       weekend, sunday, 39, 40`,
    ],
    noneOf: NON_MEDICAL_CONTEXT,
  },

  // An injury or infection.
  {
    allOf: [
      `${BODY_PART}, dressing`,
      `swollen, swell*, puff*, throbbing, painful, agony, hurt my, injured, twisted, bruised,
       leaking, weeping, bleeding, splashed, stuck in, in my eye, something in my, opened, torn,
       locked, not bend, inflamed, burnt, burned, scalded, gashed, cut (my|his|her),
       (gone|is|are|all|very) (red|hot|black|purple|yellow), not put ... weight`,
    ],
    noneOf: NON_MEDICAL_CONTEXT,
  },

  // Symptoms that need advice however mild they sound.
  {
    allOf: [
      `in agony, shiver*, burning up, feverish, not (eating|eaten|drinking|drunk),
       off (his|her|my) food, breathless, wheez*, abscess, infected, pus, oozing, dehydrated,
       food poisoning, got shingles, fainted, feel* (faint|dizzy), palpitations,
       (heart|pulse) ... (racing|pounding|flutter*|skipping|irregular), not keep ... down,
       throwing up, being sick, vomiting, (water|urine|chest|kidney) infection, uti,
       (blood|burn*|sting*|hurts) ...... (urine|wee|pee|poo|stools?|toilet|pass water|spend a penny),
       not ... (wee|pee|urinate|pass* water|pass* urine|bowels), catheter, stoma, stitches, sprain*,
       bitten, bit (me|my), (dog|cat|tick|insect) bite, allergic reaction, (rusty|on a) nail,
       floaters, jaundice*, (wasp|bee) sting, coughing up, (broke|broken) (a )?tooth,
       blood pressure is (1[89]|2)[0-9]+,
       (sugars?|blood pressure) ...... (very|too|so|sky) (high|low),
       (confused|muddled) (than|today)`,
    ],
    noneOf: `${NON_MEDICAL_CONTEXT}, knit*, in stitches`,
  },
];
