import { parseSignInCode } from '../../src/utils/signInCode';

test.each([
  ['123456', '123456'],
  ['123-456', '123456'],
  [' 123 456\u202C', '123456'],
  ['012345 is your Tapalong code. Type it into the app within 10 minutes.', '012345'],
  ['12345', null],
  ['1234567', null],
  ['', null],
])('parses %j as %j', (input, expected) => {
  expect(parseSignInCode(input)).toBe(expected);
});
