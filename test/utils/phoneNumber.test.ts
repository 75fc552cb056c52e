import { describePhoneNumberError, parseUkMobile } from '../../src/utils/phoneNumber';

test.each([
  '07700 900123',
  '+44 7700 900123',
  '07700\u00A0900123',
  '+44\u00A07700\u202F900123',
  '\u202D07700 900123\u202C',
  '\u2068+44 7700 900123\u2069\uFE0F',
])('accepts %j', (input) => {
  expect(parseUkMobile(input)).toBe('+447700900123');
});

test.each(['', '0161 555 0000', '07700 90012', '07700 9001234', '+1 7700 900123', '07700 90012٣'])(
  'rejects %j',
  (input) => {
    expect(parseUkMobile(input)).toBeNull();
  },
);

test.each([
  ['07700 90020', /1 digit short/],
  ['+44 7700 9002', /2 digits short/],
  ['07700 9002021', /1 digit too many/],
  ['07700-900202', /has a dash/],
  ['O7700 900202', /letter O instead of a zero/],
  ['(07700) 900202', /has a bracket/],
  ['+44 07700 900202', /0 after \+44/],
])('describes the fault in %s as %s', (input, expected) => {
  expect(describePhoneNumberError(input)).toMatch(expected);
});

test.each(['', '0161 555 0000'])('adds no fault for %j, which does not start with 07', (input) => {
  expect(describePhoneNumberError(input)).toBeNull();
});
