/** Returns lower-case words without accents, apostrophes or invisible format characters. */
export function splitWords(text: string): string[] {
  const plainText = text
    // Must precede NFKD, which converts the acute accent U+00B4 to a space.
    .replace(/['‘’`´ʼ\p{Cf}]/gu, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return plainText.match(/[a-z0-9]+/g) ?? [];
}
