import { containsCardNumber } from '../../src/utils/cardNumber';

test.each([
  ['4111111111111', true],
  ['4111-1111-1111-1111', true],
  ['it is 4111 1111 1111 1111 12 28', true],
  ['4111\u00A01111\u202D1111\u20131111', true],
  ['+44 7700 900123', false],
  ['NHS number 999 123 4567', false],
  ['999 123 4567 and 07700 900123', false],
])('%j gives %s', (text, expected) => {
  expect(containsCardNumber(text)).toBe(expected);
});
