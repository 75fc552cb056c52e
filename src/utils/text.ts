/** Removes whitespace, and the invisible characters that pasted text carries. */
export function removeBlankCharacters(text: string): string {
  return text.replace(/[\s\p{Cf}\uFE00-\uFE0F]/gu, '');
}

/** Returns lower-case words without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’\u0300-\u036f]/g, '');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

export function splitFirstSentence(text: string): { firstSentence: string; remainder: string } {
  const firstSentence = /^.*?[.!?](?=\s)/.exec(text)?.[0] ?? text;
  return { firstSentence, remainder: text.slice(firstSentence.length).trim() };
}
