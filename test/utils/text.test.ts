import { splitFirstSentence } from '../../src/utils/text';

test.each([
  ['We are not GOV.UK. Tapalong is independent.', 'We are not GOV.UK.'],
  ['We are not Dr. Lee of St. Ann’s. Tapalong is independent.', 'We are not Dr. Lee of St. Ann’s.'],
  ['Run out? Ring 111.', 'Run out?'],
  ['One sentence.', 'One sentence.'],
])('the first sentence of %j is %j', (text, expected) => {
  expect(splitFirstSentence(text).firstSentence).toBe(expected);
});
