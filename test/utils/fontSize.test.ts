import * as fc from 'fast-check';

import { textVariants } from '../../src/theme/typography';
import { computeFontSize, estimateLongestWordEms } from '../../src/utils/fontSize';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1_000 };

const scaleArbitrary = fc
  .record({
    factor: fc.double({ min: 1, max: 5.72, noNaN: true }),
    columnWidth: fc.integer({ min: 320, max: 640 }),
  })
  .map((scale) => ({ ...scale, windowShortSide: scale.columnWidth }));

test('an instruction never outgrows the line that its longest word needs', () => {
  const text = 'Tap “Prescriptions”.';
  const property = fc.property(scaleArbitrary, (scale) => {
    const fontSize = computeFontSize(textVariants.instruction, scale, text);

    expect(fontSize * estimateLongestWordEms(text)).toBeLessThanOrEqual(scale.columnWidth - 32);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('body text with short words is never larger than a heading with a long word', () => {
  const property = fc.property(scaleArbitrary, (scale) => {
    const headingSize = computeFontSize(textVariants.cardTitle, scale, 'Organisations');

    expect(computeFontSize(textVariants.body, scale, 'Go on')).toBeLessThanOrEqual(headingSize);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a web address does not count as a word', () => {
  expect(estimateLongestWordEms('Open www.fixmystreet.com')).toBe(estimateLongestWordEms('Open'));
});

test('a telephone number counts as one word', () => {
  expect(estimateLongestWordEms('0800 151 0900')).toBeGreaterThan(
    estimateLongestWordEms('08001510900'),
  );
});
