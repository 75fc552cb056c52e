/** Loose rules of single words, for wording that the other rules miss. They are tried last. */
import {
  BODY_PART,
  DEVICE_CONTEXT,
  MEDICINE,
  PAST_CONTEXT,
  ROUTINE_CONTEXT,
} from './commonPhrases';
import { compileRules } from './rule';
import { OWN_INTENT } from './scam';

const ERRAND_CONTEXT = `${ROUTINE_CONTEXT}, ${PAST_CONTEXT}, ${DEVICE_CONTEXT}, appointment, book*,
  order*, council, bus, train, park*, pavement, pot ?holes?, claim, benefits?, tests?, dentist,
  facebook`;

export const EMERGENCY_FALLBACK_RULES = compileRules([
  {
    allOf: [
      `blood(?! pressure), bleeding, sliced, slashed, gash*, crush*, sweating, ashen, twitch*,
       faint*, funny turn, numb, pulse, (my|his|her) heart (is|has), pacemaker, breath*, stung,
       swallowed, fell(?! asleep), fallen(?! through), gone (down|over), (has come|came) off,
       (of|down) the stairs, knocked, hit, batter*, attack*, scream*, axe, knife, burning, ditch,
       crash*, sudden*, come round, open ... eyes, seeing double, not making sense`,
      `not (answer*|stand|talk*|speak*|mov*|feel|see|walk|get|stop*|come), ${BODY_PART}, chest,
       mouth, pain, ach*, hurt*, colour, grey, cold, shaking, confused, drowsy, help, quick*, still,
       man, woman, people, floor, roof, lying, there is blood`,
    ],
    noneOf: ERRAND_CONTEXT,
  },
]);

export const SAMARITANS_FALLBACK_RULES = compileRules([
  {
    allOf: [
      `die, died, dying, death, live, living, life, alive, (carry*|go|going) on, keep going,
       wake up, (be|being|still) here, all (end|over$), rid of me, out of the way, miss me, lonely,
       miserable, grief`,
      `not (want|see|think|stand|bear|face|deserve|cope|care), wish, hope, pray*, reason, point,
       purpose, will to, worth, enough, anymore, much longer, no ?one, nobody, nothing,
       be (better|glad), why am i, let it, cry*, decided`,
    ],
    noneOf: `${ERRAND_CONTEXT}, pension, money, bank, live (on|in|near|alone),
      go* on (the|a|holiday)`,
  },
]);

export const NHS_111_FALLBACK_RULES = compileRules([
  {
    allOf: [
      `ulcer, weeping, scratch, bleeding, got covid, tender, bruis*, sore, pains?, painful,
       \\w*ache, hurts, lump, rash, sick, unwell, poorly, dizzy, swollen, burn*, bite, sting*,
       discharge, diabetic, (doctor|nurse) ... (come out|today), surgery is (shut|closed)`,
      `${BODY_PART}, ${MEDICINE}, piles, worse, smell*, red, hot, night, overnight, weekend,
       this morning, yesterday, need, who do i, feel*, looked at`,
    ],
    noneOf: `${ERRAND_CONTEXT}, sick (of|note|as), a (pain|headache), jab, more, repeat`,
  },
]);

export const SCAM_FALLBACK_RULES = compileRules([
  {
    allOf: [
      `man, woman, lady, someone (is|has|else), he, they, builder, firm, rang, ringing, phoned,
       caller, link, persuaded, invest*, never, thought`,
      `moneys?, savings, cash, pounds, [0-9]+[05]0, bank, banking, cashier, account, my card,
       my details, loan, deposit, payments?, paid`,
      `sent, sending, charged, took, take out, taken, used, gone, lost, gave, filled, pressed, log*,
       set up, says, said, told, telling, wants, keep, frightened, worried, got hold, met, have my`,
    ],
    noneOf: `${OWN_INTENT}, apps?, before`,
  },
]);
