import cases from '../../../server/tests/assistant/sensitive_input_cases.json';
import { findSensitiveInput, mentionsPassword } from '../../../src/utils/search/sensitiveInput';

test.each(cases.card_number_detected)('detects a card number in %j', (text) => {
  expect(findSensitiveInput(text)).toBe('card_number_detected');
});

test.each(cases.bank_details_detected)('detects bank details in %j', (text) => {
  expect(findSensitiveInput(text)).toBe('bank_details_detected');
});

test.each(cases.accepted)('accepts %j', (text) => {
  expect(findSensitiveInput(text)).toBeNull();
});

test.each([
  ['My password is wrong', true],
  ['PASSWORDS', true],
  ['my pass word is tulip', true],
  ['pasword tulip', true],
  ['I forgot my passcode', true],
  ['renew my passport', false],
  ['my bus pass will not work', false],
  ['does my bus pass work in Wales', false],
])('mentionsPassword(%j) is %s', (text, expected) => {
  expect(mentionsPassword(text)).toBe(expected);
});
