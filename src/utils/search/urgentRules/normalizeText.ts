import MiniSearch from 'minisearch';

import { splitWords } from '../words';

// Only words with no common English word near them: "stroke" would capture "strike".
const FUZZY_MATCHED_WORDS =
  `account allergic ambulance anaphylactic anaphylaxis antibiotics breathing burglar
  convulsions diabetic diarrhoea emergency epileptic fraudster inhaler insulin intruder medication
  medicine overdose paracetamol paralysed paramedic password prescription responding samaritans
  seizure suicidal suicide suspicious temperature transfer unconscious unresponsive
  vomiting`.split(/\s+/);
const MIN_FUZZY_WORD_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

const AUXILIARY_VERB = '(can|could|will|would|do|does|did|am|is|are|was|has|have|had)';
const VARIANTS_BY_REPLACEMENT = {
  'i am': 'im|iam',
  'i have': 'ive',
  'he is': 'hes',
  'she is': 'shes',
  'someone is': 'someones|somebodys',
  'there is': 'theres',
  'want to': 'wanna',
  anymore: 'any more|any longer',
  bleeding: 'bleding|bleading|bleedin|bleeeding|bleedng',
  blood: 'blud|blod',
  breathe: 'breth|brethe|breeth|breethe|breave|braethe|brathe',
  chest: 'cheast|chets|chst|ches',
  choking: 'chokeing|chocking|chokin',
  collapsed: 'col+aps[dt]|col+asped|col+aped',
  dead: 'ded',
  die: 'dye$',
  doctor: 'docter|docotr',
  dying: 'dieing',
  fire: 'fier|fyre|firre',
  fallen: 'fal+[aio]n',
  fraud: 'frawd|fruad|froud',
  heart: 'hart|haert',
  money: 'mony|munny|muney|moeny|monies',
  myself: 'my self|meself|myslef|mysef',
  recognise: 'recognize|recogni[cs]|reconi[sz]e',
  pain: 'payn|pian|(?<=chest )pane',
  scammed: 'skam+ed|scam+d',
  they: 'thay',
  seizure: 'siezure|seisure|siesure|seizer',
  someone: 'somebody|some one|some body|somone|sumone|someon',
  stroke: 'stroak|strok|storke',
  tablets: 'tablits|tabletts|tabs|tablest',
  unconscious: 'un ?con[cs]h?i?o?us',
  not: `${AUXILIARY_VERB} ?(not|nt)( able to)?|cant|carnt|canot|wont|aint|unable to|not able to`,
};
const REPLACEMENTS = Object.entries(VARIANTS_BY_REPLACEMENT).map(([replacement, variants]) => ({
  pattern: new RegExp(`\\b(${variants})\\b`, 'g'),
  replacement,
}));
const FILLER_PATTERN = /\b(just|really|simply|honestly|even|ever|seems? to( be)?) /g;

const spellingIndex = new MiniSearch({ idField: 'word', fields: ['word'] });
spellingIndex.addAll(FUZZY_MATCHED_WORDS.map((word) => ({ word })));

function correctSpelling(word: string): string {
  if (word.length < MIN_FUZZY_WORD_LENGTH) {
    return word;
  }
  const [nearest] = spellingIndex.search(word, {
    fuzzy: word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1,
  });
  return nearest?.id ?? word;
}

/** Makes "stoped" equal to "stopped", when applied to both. */
export function collapseDoubleConsonants(text: string): string {
  return text.replace(/([b-df-hj-np-tv-z])\1/g, '$1');
}

/** Returns space-separated words with spelling corrected, and each negation as "not". */
export function normalizeText(text: string): string {
  let normalizedText = splitWords(text).map(correctSpelling).join(' ');
  for (const { pattern, replacement } of REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return collapseDoubleConsonants(normalizedText.replace(FILLER_PATTERN, ''));
}
