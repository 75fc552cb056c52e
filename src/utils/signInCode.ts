/** Returns the 6 digits in `input`, which may have separators or be the whole SMS. Null if none. */
export function parseSignInCode(input: string): string | null {
  const digitRuns: string[] = input.match(/[0-9]+/g) ?? [];
  return [...digitRuns, digitRuns.join('')].find((digits) => digits.length === 6) ?? null;
}
