import {
  assertGuideSize,
  assertLabelsQuoted,
  computeHighlight,
} from '../../scripts/illustrations/rules';

describe('assertLabelsQuoted', () => {
  test('accepts a label in curly quotation marks', () => {
    expect(() => assertLabelsQuoted('Tap “Your cards”.', [{ label: 'Your cards' }])).not.toThrow();
  });

  test.each([
    ['unquoted', 'Tap Your cards.'],
    ['in straight quotation marks', 'Tap "Your cards".'],
    ['in another case', 'Tap “your cards”.'],
    ['part of a longer quotation', 'Tap “Your cards and PINs”.'],
  ])('rejects a label that is %s', (_description, stepText) => {
    expect(() => assertLabelsQuoted(stepText, [{ label: 'Your cards' }])).toThrow(
      'text must quote the marked label “Your cards”',
    );
  });

  test('checks every target', () => {
    const targets = [{ label: 'Postcode' }, { label: 'Next' }];

    expect(() => assertLabelsQuoted('Fill in “Postcode”.', targets)).toThrow('“Next”');
  });

  test('ignores samples and controls', () => {
    const targets = [{ sample: 'Susan' }, { control: 'switch' }];

    expect(() => assertLabelsQuoted('Tap the name.', targets)).not.toThrow();
  });
});

describe('assertGuideSize', () => {
  test('accepts exactly 400 kB', () => {
    expect(() => assertGuideSize('example-guide', 400_000)).not.toThrow();
  });

  test('rejects one byte more and names the guide', () => {
    expect(() => assertGuideSize('example-guide', 400_001)).toThrow(/example-guide.*400001/);
  });
});

describe('computeHighlight', () => {
  test('returns undefined without rectangles', () => {
    expect(computeHighlight([])).toBeUndefined();
  });

  test('converts pixels to fractions of the screen', () => {
    const highlight = computeHighlight([{ x: 39, y: 422, width: 195, height: 211 }]);

    expect(highlight).toEqual({ x: 0.1, y: 0.5, w: 0.5, h: 0.25 });
  });

  test('returns the bounding box of several rectangles', () => {
    const highlight = computeHighlight([
      { x: 39, y: 211, width: 39, height: 50 },
      { x: 195, y: 372, width: 156, height: 50 },
    ]);

    expect(highlight).toEqual({ x: 0.1, y: 0.25, w: 0.8, h: 0.25 });
  });

  test('adds padding on every side', () => {
    const highlight = computeHighlight([{ x: 43, y: 426, width: 187, height: 203 }], 4);

    expect(highlight).toEqual({ x: 0.1, y: 0.5, w: 0.5, h: 0.25 });
  });

  test('rounds down at the edge of the screen', () => {
    const highlight = computeHighlight([{ x: 130, y: 0, width: 260, height: 844 }]);

    expect(highlight).toEqual({ x: 0.3333, y: 0, w: 0.6666, h: 1 });
  });

  test.each([
    ['left', { x: -1, y: 0 }],
    ['top', { x: 0, y: -1 }],
    ['right', { x: 341, y: 0 }],
    ['bottom', { x: 0, y: 795 }],
  ])('rejects a rectangle past the %s edge', (_edge, origin) => {
    expect(() => computeHighlight([{ ...origin, width: 50, height: 50 }])).toThrow('off screen');
  });
});
