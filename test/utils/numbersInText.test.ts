import { formatForSpeech, joinPhoneNumberGroups } from '../../src/utils/numbersInText';

test.each([
  ['Call 999.', 'Call 9 9 9.'],
  ['Type 7726 in the box.', 'Type 7 7 2 6 in the box.'],
  ['Use 111 online.', 'Use 1 1 1 online.'],
  ['Samaritans are on 116 123.', 'Samaritans are on 1 1 6, 1 2 3.'],
  ['It is 0800 151 0900.', 'It is 0 8 0 0, 1 5 1, 0 9 0 0.'],
  ['Ring 150 free.', 'Ring 1 5 0 free.'],
])('speaks %j as %j', (text, expected) => {
  expect(formatForSpeech(text)).toBe(expected);
});

test.each([
  'Wait 10 minutes.',
  'Wait 125 days.',
  'Up to £1,000 or £999.99.',
  'Born before 1954.',
  'It shows 100%.',
  'About 500 photos.',
])('keeps the quantity in %j', (text) => {
  expect(formatForSpeech(text)).toBe(text);
});

test('joins the groups of a telephone number with no-break spaces', () => {
  expect(joinPhoneNumberGroups('Ring 0800 151 0900 in 10 minutes')).toBe(
    'Ring 0800\u00A0151\u00A00900 in 10 minutes',
  );
});
