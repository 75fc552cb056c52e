import { strings } from '../i18n/en';
import { removeBlankCharacters } from './text';

const NATIONAL_DIGIT_COUNT = 11;

/** Returns the number in E.164, or null unless `input` is 07 or +447 followed by 9 digits. */
export function parseUkMobile(input: string): string | null {
  const match = /^(?:0|\+44)(7[0-9]{9})$/.exec(removeBlankCharacters(input));
  return match ? `+44${match[1]}` : null;
}

/** Returns why `parseUkMobile` refuses `input`, or null if the only cause is a missing 07 prefix. */
export function describePhoneNumberError(input: string): string | null {
  const { character, zeroAfterCountryCode, tooShort, tooLong } = strings.signIn.numberErrors;
  const nationalNumber = removeBlankCharacters(input).replace(/^\+44/, '0');
  const invalidCharacter = /[^0-9+]/u.exec(nationalNumber)?.[0];
  if (invalidCharacter !== undefined) {
    return character(invalidCharacter);
  }
  if (removeBlankCharacters(input).startsWith('+440')) {
    return zeroAfterCountryCode;
  }
  if (!/^07[0-9]*$/.test(nationalNumber)) {
    return null;
  }
  const excessCount = nationalNumber.length - NATIONAL_DIGIT_COUNT;
  return excessCount < 0 ? tooShort(-excessCount) : tooLong(excessCount);
}

export function formatUkMobile(phoneE164: string): string {
  return `0${phoneE164.slice(3, 7)}\u00A0${phoneE164.slice(7)}`;
}
