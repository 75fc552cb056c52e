import { removeBlankCharacters } from './text';

/** Returns the number in E.164, or null unless `input` is 07 or +447 followed by 9 digits. */
export function parseUkMobile(input: string): string | null {
  const match = /^(?:0|\+44)(7[0-9]{9})$/.exec(removeBlankCharacters(input));
  return match ? `+44${match[1]}` : null;
}

export function formatUkMobile(phoneE164: string): string {
  return `0${phoneE164.slice(3, 7)}\u00A0${phoneE164.slice(7)}`;
}
