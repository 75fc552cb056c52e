import { removeBlankCharacters } from './text';

/** There is no upper limit on digits, because an expiry date may follow the card number. */
export function containsCardNumber(text: string): boolean {
  return /\p{Nd}{13}/u.test(removeBlankCharacters(text).replace(/\p{Pd}/gu, ''));
}
