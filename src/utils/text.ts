/** Removes whitespace, and the invisible characters that pasted text carries. */
export function removeBlankCharacters(text: string): string {
  return text.replace(/[\s\p{Cf}\uFE00-\uFE0F]/gu, '');
}

// Matches up to the first sentence end, skipping the full stop of an abbreviation.
const FIRST_SENTENCE_PATTERN = /^.*?(?<!\b(?:Dr|St|Mr|Mrs|Ms|e\.g|i\.e))[.!?](?=\s)/;

export function splitFirstSentence(text: string): { firstSentence: string; remainder: string } {
  const firstSentence = FIRST_SENTENCE_PATTERN.exec(text)?.[0] ?? text;
  return { firstSentence, remainder: text.slice(firstSentence.length).trim() };
}
