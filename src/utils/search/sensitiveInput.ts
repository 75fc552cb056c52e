/** The server applies the same rules in assistant/sensitive_input.py. */
import { splitWords } from './words';

export type SensitiveInputCode = 'card_number_detected' | 'bank_details_detected';

const DATE_OR_AMOUNT_PATTERN = /\b[0-3]?\d[/.-][01]?\d[/.-](19|20)\d\d\b|£\d{1,6}\b/g;
const DIGIT_PATTERN = /\p{Nd}|\b(zero|one|two|three|four|five|six|seven|eight|nine)\b/gu;

// The patterns below apply to the output of maskDigits.
// 13 or more digits in a row, or four groups of four with a short word between them.
const CARD_NUMBER_PATTERN = /(0 ?){13}|\b0000( [a-z ]{0,8}0000){3}\b/;
const SORT_CODE_PATTERN = /\b(00 00 00|000000)\b/;
const ACCOUNT_NUMBER_PATTERN = /\b0000 ?0000\b/;
const PIN_NAME = '(pin|pinnumber|passcode|pass code)';
// 4 to 6 digits that are not a year, a card's last digits or part of a telephone number.
const PIN_DIGITS = '(?<!(0|\\bin|since|ending) )0( ?0){3,5}(?! ?0)';
const STATED_PIN_PATTERN = new RegExp(
  `\\b(${PIN_NAME}( [a-z]+){0,6} ${PIN_DIGITS}|${PIN_DIGITS}( [a-z]+){0,4} ${PIN_NAME})\\b`,
);

/** Returns the words and digit groups of `text`, one space apart, with each digit as 0. */
function maskDigits(text: string): string {
  const maskedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(DATE_OR_AMOUNT_PATTERN, 'x')
    .replace(DIGIT_PATTERN, '0')
    .replace(/0+/g, ' $& ');
  return splitWords(maskedText).join(' ');
}

/** Returns the API's error code if `text` must be neither sent nor stored. */
export function findSensitiveInput(text: string): SensitiveInputCode | null {
  const maskedText = maskDigits(text);
  if (SORT_CODE_PATTERN.test(maskedText) && ACCOUNT_NUMBER_PATTERN.test(maskedText)) {
    return 'bank_details_detected';
  }
  if (CARD_NUMBER_PATTERN.test(maskedText)) {
    return 'card_number_detected';
  }
  return STATED_PIN_PATTERN.test(maskedText) ? 'bank_details_detected' : null;
}

/** Such a query may be sent but not stored, because it may contain the password itself. */
export function mentionsPassword(text: string): boolean {
  return /\b(pas+ ?(w[oe]?r?d|wrod|code|phrase)|pwd)/.test(splitWords(text).join(' '));
}
