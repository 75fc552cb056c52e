/**
 * A rule is made of comma-separated lists of phrases. A phrase is a regular expression over whole
 * words, in which `*` matches any word ending, `...` up to three words and `......` up to six.
 * Phrases are tested against the output of normalizeText, so every negation is written "not".
 */
import { collapseDoubleConsonants } from './normalizeText';

interface RuleDefinition {
  /** The text must contain a phrase from each of these lists. */
  allOf: string[];
  /** The text must contain no phrase from this list. */
  noneOf?: string;
}

export type UrgentRule = (normalizedText: string) => boolean;

function compilePhrases(phraseList: string): RegExp {
  const alternatives = collapseDoubleConsonants(phraseList)
    .replace(/,\s+/g, '|')
    .replaceAll('*', '\\w*')
    .replaceAll(' ... ', '( \\w+){0,3} ')
    .replaceAll(' ...... ', '( \\w+){0,6} ');
  return new RegExp(`\\b(${alternatives})\\b`);
}

export function compileRules(definitions: RuleDefinition[]): UrgentRule[] {
  return definitions.map(({ allOf, noneOf }) => {
    const requiredPatterns = allOf.map(compilePhrases);
    const excludedPattern = noneOf ? compilePhrases(noneOf) : null;
    return (text) =>
      requiredPatterns.every((pattern) => pattern.test(text)) && !excludedPattern?.test(text);
  });
}
