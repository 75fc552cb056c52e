export type UrgentAdviceKind = 'medical' | 'suicide' | 'scam';

/**
 * A rule matches a query that contains a phrase from every one of its groups.
 * Phrases are lower case, without apostrophes. A final * matches any ending.
 */
interface UrgentRule {
  kind: UrgentAdviceKind;
  phraseGroups: string[][];
}

function defineRule(kind: UrgentAdviceKind, ...commaSeparatedGroups: string[]): UrgentRule {
  return { kind, phraseGroups: commaSeparatedGroups.map((group) => group.split(/,\s+/)) };
}

export const URGENT_RULES: UrgentRule[] = [
  defineRule(
    'medical',
    `heart attack, heartattack, cardiac arrest, stroke, unconscious, unresponsive, collapsed, passed out,
     seizure*, having a fit, choking, overdos*, anaphyla*, ambulance, 999, poisoned, coughing blood,
     coughing up blood, vomiting blood, wont wake, cant wake, cannot wake, not waking, slurr*`,
  ),
  defineRule('medical', 'chest', 'pain*, tight*, hurt*, crush*, heavy, ache*, aching, pressure'),
  defineRule(
    'medical',
    'breath*',
    'cant, cannot, not, isnt, stopped, struggl*, difficult*, trouble, hard*, short*, gasp*, fight*',
  ),
  defineRule('medical', 'bleed*', 'stop*, heav*, bad*, lot, lots, head'),
  defineRule('medical', 'face, mouth', 'droop*, dropped, numb'),
  defineRule('medical', 'lips, tongue, throat', 'blue, swell*, swollen, closing'),
  defineRule(
    'medical',
    'fallen, fell, fall',
    'get up, getup, stand, move, head, broken, hip, floor',
  ),
  defineRule('medical', 'taken, took, swallowed', 'too many, too much, bleach'),
  defineRule(
    'suicide',
    `suicid*, kill myself, kill my self, killing myself, end my life, ending my life, end it all, ending it all,
     my own life, want to die, wish i was dead, wish i were dead, better off dead, harm myself,
     better off without me, self harm*, want to hurt myself, dont want to live, not want to live,
     dont want to be here, dont want to be alive, reason to live, nothing to live for,
     worth living, point in living, point living, cant go on any*, cant go on like`,
  ),
  defineRule('scam', 'safe account, scammed, conned'),
  defineRule('scam', 'gave away, given away, gave out, given out', 'code, pin, password, details'),
  defineRule(
    'scam',
    'told, tell*, asked, asks, asking, wants, wanted, says, said, rang, called, phoned, caller',
    'move, moving, transfer*, send, another account, new account, withdraw*, hand over, take out',
    'money, savings, cash, funds, pounds',
  ),
  defineRule(
    'scam',
    'someone, somebody, man, woman, lady, caller, he, she, they, bank, police*, told, asked',
    'asked for, asking for, asks for, wants, want my, want the, read, give, gave, share*, tell him, tell her, tell them',
    'code, codes, passcode, pin, password, card details, bank details',
  ),
];
