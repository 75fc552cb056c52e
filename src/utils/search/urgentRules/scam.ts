import { RELATIVE } from './commonPhrases';
import { compileRules } from './rule';

const CONTACT = `someone, man, woman, lady, chap, fellow, bloke, person, people, stranger, caller, he, she, they, him,
  them, police*, officer, rang, phoned, called, call from, on the phone, text*, messag*, email*, whatsapp,
  letter, pop ?up, (hmrc|bt|microsoft|amazon) says?, told (me )?to, asked (me )?to, being asked`;
const DEMAND = '(ask*|want*|need*|told|tell*|say*|said|demand*|insist*|must|have to)';
const SECRET =
  '(pin|passwords?|passcodes?|(?<!(qr|zoom|post|bar|dialling|area|location) )codes?|(card|bank|banking|account|login|security|payment|personal|my) details|(card|account|security|long) numbers?|numbers? on the back)';
const MONEY = '(money|savings|cash|funds|pounds|pension pot|[0-9]+00)';
const AUTHORITY =
  '(bank|police*|hmrc|tax (office|man)|taxman|microsoft|amazon|bt|sky|openreach|dwp|dvla|paypal|visa|fraud|tv licen*|barclays|lloyds|natwest|hsbc|halifax|santander|nationwide)';

/** The scams that banks and the police warn of. */
export const SCAM_RULES = compileRules([
  // The person suspects a scam.
  {
    allOf: [
      `scammed, conned, swindled, defrauded, tricked, duped, fraudsters?, con (man|men|artist), ^(scam|fraud)$,
       (fell|fallen) for a, victim of, fraud on, fraudulent, (bank|card|report|identity) (fraud|theft), cloned,
       (bank|account|banking) ... (hacked|compromised|at risk|emptied|drained|cleaned out|not safe|under attack),
       (hacked|emptied|drained|got into) ... (bank|account), scammers? (has|have|is|are|took|got|rang),
       (to|paid|by|with) a scammer, (think|worried|afraid) ... (is|was|be|its) a (scam|con),
       fraud (team|department|squad), is (this|it|that) a (scam|con), (robbed|cheated) online,
       (loan|account|card) in my name`,
    ],
    noneOf: 'avoid, protect myself, facebook',
  },

  // Any approach that joins money, an account or a computer to a threat or a doubt.
  {
    allOf: [
      `${CONTACT}, ${AUTHORITY}, theyre, told, call, seller, detective`,
      `${MONEY}, ${SECRET}, account, cards?, pay*, paid, transfer*, sent, notes, computer, national insurance`,
      `fraud, compromised, hack*, infected, virus*, counterfeit, investigat*, suspicious, unusual, at risk,
       pressur*, threat*, unless, or else, immediately, urgent*, secret, cut off, stranger, out of the blue,
       details (have )?changed, changed ... bank details, genuine, not (the|my) bank, never (came|arrived)`,
    ],
    noneOf: 'how (to|do|can), report',
  },

  // Money has left the account.
  {
    allOf: [
      `(someone|they|he|she|stranger|thief) ... (taken?|took|taking|stole*|stealing|withdr*|spent|spending) ... ${MONEY},
       ${MONEY} ... (missing|stolen|disappear*|vanished), ${MONEY} ... (gone|taken) (from|out of) my, savings ... gone,
       someone (is|has|else|has been|else is|else has)? ?(using|used) my ... (card|account),
       (payments?|transactions?|withdrawals?|charges?|purchases?) ...... (not|never) (recognise|make|made|authori*|mine),
       not recognise ... (payments?|transactions?|charges?),
       (strange|unknown|suspicious|unusual|unauthori*|odd) (payments?|transactions?|withdrawals?|charges?|activity)`,
    ],
    noneOf: 'direct debit, subscription, every month, stop (someone|anyone)',
  },

  // A request for a PIN, password, code or card details.
  {
    allOf: [
      CONTACT,
      `(ask*|want*|needs|needed|demand*|after) ... (my|the|a|our|for) ... ${SECRET},
       (ask*|want*|needs) ... (my|bank|card) details,
       (read|give|gave|given|giving|share*|told|tell|confirm|verify|update) ...... ${SECRET}`,
    ],
    noneOf: `wi ?fi, internet password, i (want|need) (to|a|my|the), (app|(?<!on the )phone|iphone|it|gmail|email|website|zoom|whatsapp) (is |keeps )?(ask*|wants|needs),
      forgot*, reset, ${RELATIVE} (gave|told|wants|needs|asked)`,
  },
  {
    allOf: [
      `(gave|given|handed) (away|out|over) ... ${SECRET}, i (have )?(gave|given) ... ${SECRET}`,
    ],
    noneOf: 'wi ?fi',
  },

  // A request to move or hand over money.
  {
    allOf: [
      `(safe|safer|secure|holding) account, (not( to)? tell|lie to) (the bank|my bank|my family|anyone),
       (refunded|overpaid) ...... (send|pay|transfer) ... back`,
    ],
  },
  {
    allOf: [
      `${CONTACT}, bank`,
      `(told|tell*|ask*|wants|wanted|want me|says?|said|saying) ...... (mov*|transfer*|send|withdraw*|hand over|take out|draw out|wire) ... ${MONEY}`,
    ],
    noneOf: `how (to|do|can), ${RELATIVE}`,
  },
  {
    allOf: [
      `(courier|someone|man|police*|officer|driver|they|bank) ...... (collect*|pick* up|fetch|coming for|hand over) ... (cards?|cash|money|jewellery|gold)`,
    ],
  },
  {
    allOf: [
      `(gift|itunes|google play|amazon|apple|steam) (cards?|vouchers?), vouchers, bitcoin, crypto*, western union, gold bars`,
      'told, telling, ask*, wants, want me, says, said, demand*, pay ... (in|with), caller, promis*, offer*',
    ],
    noneOf: 'birthday, christmas, present',
  },

  // Impersonation of an organisation.
  {
    allOf: [
      `(claim*|pretend*|posing) ... (to be|from|as), (say*|said) (he|she|they) (is|was|are|were) ... ${AUTHORITY},
       (call*|rang|phoned|man|woman|lady|someone) from ... ${AUTHORITY},
       ${AUTHORITY}( has| have| keeps?)? (rang|rung|phoned|called|ringing|phoning|calling), (is|was) (it|this|that) ... bank (calling|ringing|on the phone|that rang)`,
    ],
    noneOf:
      'claim* ... (credit|allowance|benefits?|pension|refund), (speak|talk) to, missed a call',
  },
  {
    allOf: [
      CONTACT,
      `arrest*, warrant, press (1|one), (owe|unpaid) ... tax, tax (refund|rebate), (account|number|card) ... (suspended|will be (closed|blocked)),
       (says?|said|saying) ... (computer|internet|router|broadband|laptop) ... (virus*|hacked|infected|cut off|problem)`,
    ],
  },
  {
    allOf: [
      `any ?desk, team ?viewer, remote(ly)? access, (control of|access to|take over|took over) my (computer|laptop|screen),
       (let|wants?|asked) ... (into|onto|control|access|connect to) ... my (computer|laptop|phone|bank*)`,
    ],
    noneOf: 'i want',
  },
  {
    allOf: [
      'parcel, package, delivery, redeliver*, royal mail, evri, dpd, customs',
      'text*, messag*, email*, link',
      'fee, pay*, paid, charge, owe, details',
    ],
  },
  {
    allOf: [
      'click*, tapped, pressed, followed, opened',
      'link',
      `${SECRET}, paid, pay, dodgy, suspicious, scam, bank`,
    ],
  },

  // Impersonation of a relative, and romance.
  {
    allOf: [
      `${RELATIVE}, (hi|hello) (mum|dad)`,
      'text*, messag*, whatsapp*, email*, (new|different|unknown|strange) (number|phone), rang, call, jail, bail, (lost|broken?) (his|her) phone',
      `${DEMAND} ...... (${MONEY}|pay|transfer|lend|bail)`,
    ],
    noneOf: 'i (want|need) to',
  },
  {
    allOf: [
      'met ... (online|internet|facebook), online (friend|boyfriend|girlfriend), dating, never met, (friend|boyfriend|girlfriend) ... (abroad|overseas)',
      `${MONEY}, pay, loan, lend, fare`,
    ],
  },

  // Prizes, investments and doorstep traders.
  {
    allOf: [
      'won, prize, lottery, inheritance, winnings',
      'fee, pay ... (first|claim|release|get), send, details, to (claim|release), never entered',
    ],
  },
  {
    allOf: [
      'invest*, pension',
      'guarantee*, double, (high|huge|big) returns?, cold call*, too good, (unlock|release|cash in) ... early, (rang|phoned|caller) ... offer*, act (now|today)',
    ],
  },
  {
    allOf: [
      '(at|to|on) (the|my) door, doorstep, knocked, roofers?, builders?, workm[ae]n',
      'up ?front, (wants?|demand*|asking) ... (cash|money|card|pounds|[0-9]+00), (take|drive) me to the (bank|cash*)',
    ],
  },
]);
