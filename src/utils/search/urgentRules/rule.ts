/**
 * A rule is made of comma-separated lists of phrases. A phrase is a regular expression over whole
 * words, in which `*` matches any word ending, `...` up to three words and `......` up to six.
 * Phrases are tested against the output of normalizeText, so every negation is written "not".
 */
import { collapseDoubleConsonants } from './normalizeText';

export interface UrgentRule {
  /** The text must contain a phrase from each of these lists. */
  allOf: string[];
  /** The text must contain no phrase from this list. */
  noneOf?: string;
}

// Filled on first use, because compiling every list at module load would slow start-up.
const patternsByPhraseList = new Map<string, RegExp>();

function compilePhrases(phraseList: string): RegExp {
  const alternatives = collapseDoubleConsonants(phraseList)
    .replace(/,\s+/g, '|')
    .replaceAll('*', '\\w*')
    .replaceAll(' ... ', '( \\w+){0,3} ')
    .replaceAll(' ...... ', '( \\w+){0,6} ');
  return new RegExp(`\\b(${alternatives})\\b`);
}

function containsPhrase(normalizedText: string, phraseList: string): boolean {
  const pattern = patternsByPhraseList.get(phraseList) ?? compilePhrases(phraseList);
  patternsByPhraseList.set(phraseList, pattern);
  return pattern.test(normalizedText);
}

export function matchesRule(normalizedText: string, { allOf, noneOf }: UrgentRule): boolean {
  return (
    allOf.every((phraseList) => containsPhrase(normalizedText, phraseList)) &&
    !(noneOf && containsPhrase(normalizedText, noneOf))
  );
}
