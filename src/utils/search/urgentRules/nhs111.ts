import { DEVICE_CONTEXT, PERSON, ROUTINE_CONTEXT } from './commonPhrases';
import { compileRules } from './rule';

const MEDICINE =
  '(medicines?|medications?|meds|tablets|pills|prescription|insulin|inhalers?|warfarin|thinners|statins?|metformin|antibiotics|painkillers|epi ?pen|eye drops|oxygen|spray|steroids|patches)';
const CLINICIAN = '(doctors?|gp|dr|nurse|dentist|dental|surgery|medical|chemist|pharmacy)';
const BODY_PART =
  '(eyes?|ears?|nose|gums?|tooth|jaw|face|neck|shoulder|arms?|elbow|wrist|hands?|fingers?|thumb|ribs?|my back|stomach|tummy|hip|legs?|knees?|calf|shin|ankles?|foot|feet|toes?|skin|wound|dressing|scar)';
const SYMPTOM =
  '(feel* ... (dreadful|awful|terrible|rotten)|hurts?|hurting|painful|pains?|\\w+ache|ache|ill|unwell|poorly|sick|fever|temperature|cough*|rash|dizzy|dizziness|vomiting|diarrhoea|swollen|swelling|infection|wound|sore|ulcer)';

/** Having no medicine, and illness that is urgent but not an emergency. */
export const NHS_111_RULES = compileRules([
  // No medicine.
  {
    allOf: [
      MEDICINE,
      `(run|ran|runs) out, (am|is|are|completely|clean|all|nearly|almost) out of, ^out of, (none|nothing) left,
       empty, used up, all gone, ^no, forgot* to (pack|bring), by (mistake|accident), accidentally, mixed up,
       rash, side effects? ... (bad|awful), not (had|enough|last), (chemist|pharmacy|surgery) ... (shut|closed),
       (no|any|one|two|1|2) ... left, (have|has|got) (no|none), not (got|have) any, not any, (my|the|his|her) last,
       (lost|left|forgot*|forgotten to bring) (my|his|her) ... ${MEDICINE}, without (my|his|her|any), emergency, urgent*,
       (missed|double|extra|wrong) ... (doses?|${MEDICINE}), twice, (need|needs) ... (tonight|today|now)`,
    ],
    noneOf: `next (week|month), (two|three|few|2|3) weeks, fortnight, before ... runs? out, not ... run out,
      last (prescription|order), closed down, ${DEVICE_CONTEXT}`,
  },

  // Care that cannot wait.
  {
    allOf: [
      '(ring|call|phone|need|dial) (nhs )?111, ^(nhs )?111$, out of hours, medical (advice|help), urgent (care|treatment), walk in centre, minor injur*, (need|go) ... a (and )?e',
    ],
  },
  {
    allOf: [
      `${CLINICIAN}, ${SYMPTOM}`,
      'urgent*, emergency, not wait, tonight, right now, straight away, asap, middle of the night',
    ],
    noneOf: '(not|non|nothing) urgent, (chemist|pharmacy) ... open',
  },
  {
    allOf: [
      `${CLINICIAN} ... (closed|shut), bank holiday, who (to|do i|should i|can i) (ring|call|phone)`,
      `${SYMPTOM}, need ... (${CLINICIAN}|advice|help|seen|someone)`,
    ],
  },

  // Injuries, and symptoms that are severe or getting worse.
  {
    allOf: [
      BODY_PART,
      `swollen, swelling, swelled, throbbing, painful, hurt my, injured, leaking, weeping, bleeding, splashed,
       stuck in, something in, inflamed, (gone|is|are|all) (red|hot|black|purple|yellow), not put ... weight`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, book, appointment`,
  },
  {
    allOf: [
      SYMPTOM,
      `severe*, terribl*, awful, dreadful*, unbearable, excruciating, raging, bad, badly, very, worse, high,
       a lot of, all (day|night), for ... days, since (yesterday|last night), not (stop|go away|come down|shift), hot, keeps? (being|vomiting)`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, sick (of|and tired|note), (is|its|such|what) a( \\w+)? (pain|headache), weather, phone, screen, book`,
  },
  {
    allOf: [
      `in agony, shiver*, burning up, feverish, not (eating|eaten|drinking), breathless, wheez*, abscess, infected, pus, oozing, dehydrated, food poisoning, shingles, fainted, palpitations,
       not keep ... down, (been|keeps?) (throwing up|being sick|vomiting), (water|urine|chest|kidney) infection, uti,
       blood (in|when) ... (urine|wee|pee|poo|stools?|water|toilet), (burn*|sting*|hurts) ... (wee|pee|pass water|urinate),
       not (wee|pee|urinate|pass* (water|urine)), catheter ... (blocked|out|leaking), blocked catheter,
       (heart|pulse) ... (racing|pounding|fluttering|irregular), sprain*, twisted (my|his|her), bitten, (dog|cat) (bit|bite),
       (burnt|burned|scalded|cut) (my|his|her) (hand|arm|finger|thumb|leg|foot), stitches, allergic reaction,
       (sugars?|blood pressure) ... (very|too|so|sky) (high|low), ${PERSON} ... (more|very|newly) confused (than|today|and),
       eye ... (red|painful), feel* (faint|dizzy), reaction to ... ${MEDICINE}`,
    ],
    noneOf: `${ROUTINE_CONTEXT}, virus, phone, computer`,
  },
]);
