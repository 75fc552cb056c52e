import * as fc from 'fast-check';

import { computeCropRect, computeHighlightRect } from '../../src/utils/cropRect';

const TOLERANCE = 1e-6;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2_000 };

function buildSizeArbitrary(min, max) {
  return fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
}

const edgesArbitrary = fc
  .uniqueArray(fc.nat(1000), { minLength: 2, maxLength: 2 })
  .map((edges) => [Math.min(...edges) / 1000, Math.max(...edges) / 1000]);

const inputArbitrary = fc.record({
  image: buildSizeArbitrary(1, 4000),
  viewport: buildSizeArbitrary(160, 1200),
  highlight: fc
    .tuple(edgesArbitrary, edgesArbitrary)
    .map(([[x, right], [y, bottom]]) => ({ x, y, w: right - x, h: bottom - y })),
});

function containsRect(outer, inner) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

test('the crop always contains the highlight', () => {
  const property = fc.property(inputArbitrary, ({ image, highlight, viewport }) => {
    const highlightRect = computeHighlightRect(highlight, { x: 0, y: 0, ...image });

    expect(containsRect(computeCropRect(image, highlight, viewport), highlightRect)).toBe(true);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the crop always stays inside the image', () => {
  const property = fc.property(inputArbitrary, ({ image, highlight, viewport }) => {
    const crop = computeCropRect(image, highlight, viewport);

    expect(containsRect({ x: 0, y: 0, ...image }, crop)).toBe(true);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('without a highlight the crop is the top of the image at full width', () => {
  const crop = computeCropRect({ width: 800, height: 1600 }, null, { width: 400, height: 300 });

  expect(crop).toEqual({ x: 0, y: 0, width: 800, height: 600, scale: 0.5 });
});
