import { URGENT_RULES, type UrgentAdviceKind } from '../i18n/urgentPhrases';
import { splitWords } from './text';

/** Returns each kind of urgent advice that `query` calls for, most urgent first. */
export function findUrgentAdvice(query: string): UrgentAdviceKind[] {
  const paddedQuery = ` ${splitWords(query).join(' ')} `;

  function containsPhrase(phrase: string): boolean {
    return paddedQuery.includes(phrase.endsWith('*') ? ` ${phrase.slice(0, -1)}` : ` ${phrase} `);
  }

  const matchingRules = URGENT_RULES.filter((rule) =>
    rule.phraseGroups.every((phrases) => phrases.some(containsPhrase)),
  );
  return [...new Set(matchingRules.map((rule) => rule.kind))];
}
