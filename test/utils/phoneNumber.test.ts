import { parseUkMobile } from '../../src/utils/phoneNumber';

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
