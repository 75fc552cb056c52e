import { RELATIVE } from './commonPhrases';
import type { UrgentRule } from './rule';

const ORGANISATION = `(banks?, building society, police*, detective, officer, hmrc, tax office,
  taxman, microsoft, amazon, bt, sky, openreach, dwp, dvla, fca, paypal, visa, tv licen*,
  royal mail, barclays, lloyds, natwest, hsbc, halifax, santander, nationwide, company, firm)`;
const STRANGER = `(someone, man, men, woman, lady, girl, chap, fellow, bloke, gentleman, person,
  people, stranger, caller, he, she, they, theyre, theyve, theyll, him, them, police*, detective,
  officer, courier, seller, buyer, salesman, adviser, roofers?, workm[ae]n, hmrc,
  (bt|amazon) says?)`;
const APPROACH = `(rang, rung, phoned, called, ringing, a call, the call,
  on the (phone|line|landline), (a|the|this|^) ?(text|message|email), an email, texted, emailed,
  messaged, a letter, pop ?up, advert, link, (at|to|on) (the|my) door, doorstep,
  (been|was|being) (told|asked))`;
const SECRET = `(pin, passwords?, passcodes?,
  (?<!(qr|zoom|post|bar|sort|dialling|area|location) )codes?,
  (card|bank|banking|account|login|security|payment|personal|my) details, six digit*,
  (card|security|long) numbers?, numbers? on the back)`;
const MONEY = `(moneys?, savings, cash, funds, pounds, quid, pension pot, isa, thousands?,
  hundreds?, [0-9]+[05]0)`;
const ASSET = `(${MONEY}, ${SECRET}, accounts?, bank, banking, cards?, pay, paying, payments?, paid,
  transfer*, transactions?, withdrawals?, statement, fee, deposit, notes, pension, invest*, shares,
  bills, lottery)`;
// Marks the text as the person's own errand, rather than a report of what someone else did.
const OWN_INTENT = `^how (to|do i|can i), ^i (want|need|would like), id like, forgot*, reset,
  wi ?fi, internet password, direct debit, subscription, birthday, christmas, cheque, every month,
  pension credit`;

/** The scams that banks and the police warn of. */
export const SCAM_RULES: UrgentRule[] = [
  // The person suspects a scam, or uses words that only scams use.
  {
    allOf: [
      `scammed, scamming, scammers?, conned, swindled, defrauded, tricked, duped, fleeced, diddled,
       ripped off, taken in by, blackmail*, fraudster, con (man|men|artist), ^(scam|fraud|159)$,
       ^(scam|suspicious) (phone )?call$,
       (call|ring|dial) 159, (fell|fallen) for (a|it), been had$, victim of,
       fraud (on|team|department|squad), fraudulent, (bank|card|report|identity) (fraud|theft),
       cleaned me out,
       cloned, (think|worried|afraid) ... a (scam|con), is (this|it|that) a (scam|con),
       stolen my identity, (robbed|cheated) ... (online|on the phone),
       (loan|account|card|contract) ...... in my name, unauthori*,
       (safe|safer|secure|holding) account,
       (not( to)? tell|lie to) (the bank|my bank|my family|anyone),
       (pretend*|posing|claim*) (to be|as), any ?desk, team ?viewer, remote access,
       (refunded|sent|paid)( me)? too much ...... back, (hi|hello) (mum|dad)`,
    ],
    noneOf: 'avoid, protect myself, block, how (to|do i|can i) (spot|tell|open)',
  },

  // A caller and money together are enough, whatever the person means to do.
  {
    allOf: [
      `caller, recorded message, (funny|odd|strange|suspicious|dodgy) (phone )?call,
       (man|woman|lady|someone|stranger) (rang|phoned|called|on the phone), tax ?man,
       (man|woman|lady|someone) from ... ${ORGANISATION}`,
      `${MONEY}, ${SECRET}, my card, transfer, payment, bank, banking, account, vouchers,
       gift cards?`,
    ],
  },

  // Money or an account, with a threat, a lure or a doubt.
  {
    allOf: [
      ASSET,
      `fraud, scam, compromised, hack*, at risk, under attack, counterfeit, fake, false, bogus,
       dodgy, investigat*, suspicious, suspended, arrest*, warrant, bail, jail, threat*, unless,
       or else, pressur(ing|ed), hurry, keep ... (secret|quiet), out of the blue, cold call*,
       stranger, genuine, not (the|my) bank, details (have )?changed, changed ... details, bitcoin,
       crypto*, western union, gold, guarantee*, double my, (high|huge|big) returns?, too good,
       customs, redeliver*, inherit(ed|ance)(?! tax), prize, winnings, to release, up ?front,
       (says?|said) ... won, not the real, sweetheart, soldier, met ... (online|internet|facebook),
       dating, never met, (boy|girl)?friend ... (abroad|overseas)`,
    ],
    noneOf: OWN_INTENT,
  },

  // Money has gone.
  {
    allOf: [
      ASSET,
      `emptied, emptying, drained, (cleaned|cleared) out, got into my, not recognise(?! my),
       never heard of, (not|never) (make|made|buy|bought|spend|spent|order*|authori*|mine|me),
       paid ...... never (came|arrived), helping (him|her)self,
       (seller|he|she|they|company|website) ... (vanished|disappeared|not exist|not answer|blocked me),
       number not answer, ran off, never came back, not (give|get) ... back, wants? more,
       ${MONEY} ... (missing|stolen|disappear*|vanish*),
       ${MONEY} ... (gone|going|taken)( from| out|$),
       (strange|unknown|unusual|odd|funny) (payments?|transactions?|withdrawals?|charges?|activity),
       ${STRANGER} ... (taken|took|taking|stole*|stealing|withdr*|spent|spending) ... ${MONEY},
       ${STRANGER} ... (using|used|tapped|swapped|been in|been into) my`,
    ],
    noneOf: `${OWN_INTENT}, stop (someone|anyone), (what|which|how much) ... gone`,
  },

  // Someone asks for, or was given, money, a card or a secret.
  {
    allOf: [
      `${STRANGER}, ${APPROACH}`,
      `ask*, wants?, wanted, wanting, needs, told, tell*, says?, said, saying, demand*, insist*,
       must, have to, made me, got me to, helping me, persuaded, offer*, promis*, gave, given,
       handed, read (out|him|her|them), i (have )?sent, paid, transferred, entered, typed,
       put ... in, filled, clicked, collect*, pick* up, coming for, took`,
      `${MONEY}, ${SECRET}, (my|bank|debit|gift|itunes|play) cards?, vouchers, fee, refund, rebate,
       owe*, (?<!can )pay, paid it, transfer, my account, jewellery, gold`,
    ],
    noneOf: `${OWN_INTENT}, ${RELATIVE},
      (app|my phone|iphone|it|website) (is |keeps )?(ask*|wants|needs)`,
  },
  {
    allOf: [
      `(gave|given|handed|read) (away|out|over) ... ${SECRET},
       i (have )?(gave|given|told) ... ${SECRET},
       (told|asked|wants?) ... (buy|pay) ... (gift cards?|vouchers)`,
    ],
    noneOf: 'wi ?fi, birthday, christmas',
  },

  // Impersonation of an organisation.
  {
    allOf: [
      `(say*|said) ... (is|was|are|were|theyre) (from |a |the |my )+${ORGANISATION},
       (call*|rang|phoned|man|woman|lady|someone) from ... ${ORGANISATION},
       ${ORGANISATION}( has| have| keeps?)? (rang|rung|phoned|called|ringing|phoning|calling)`,
    ],
    noneOf: `${OWN_INTENT}, (speak|talk) to, missed a call`,
  },
  {
    allOf: [
      `${STRANGER}, ${APPROACH}, told, number to (ring|call)`,
      `arrest*, warrant, press* (1|one) (to|and|for), compromised,
       (tax|fine) ... (refund|rebate|unpaid|owing),
       (computers?|internet|router|broadband|laptop) ...... (virus*|hack*|infected|cut off|locked),
       (control*|access|take over|took over|taken over|moving|onto|into|can see) ...... (computer|laptop|screen),
       let ... (on|onto|into|control) my (computer|laptop|phone|ipad|tablet), stay on the line`,
    ],
    noneOf: `${OWN_INTENT}, ${RELATIVE}`,
  },

  // Impersonation of a relative.
  {
    allOf: [
      RELATIVE,
      `text*, messag*, whatsapp*, email*, (new|different|unknown|strange) (number|phone), rang,
       phoned, call*, stranded, stuck, in trouble, urgent*, (lost|broken?|dropped) (his|her) phone`,
      `(ask*|wants|wanting|needs|needing|says?|saying|begging) ...... (${MONEY}|pay|paid|transfer|lend|bail)`,
    ],
    noneOf: 'i (want|need) to',
  },
];
