import * as fc from 'fast-check';

export const TOLERANCE = 1e-6;

function buildSizeArbitrary(min, max) {
  return fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
}

const edgesArbitrary = fc
  .uniqueArray(fc.nat(1000), { minLength: 2, maxLength: 2 })
  .map((edges) => [Math.min(...edges) / 1000, Math.max(...edges) / 1000]);

const inputArbitrary = fc.record({
  image: buildSizeArbitrary(1, 4000),
  viewport: buildSizeArbitrary(120, 1200),
  highlight: fc
    .tuple(edgesArbitrary, edgesArbitrary)
    .map(([[x, right], [y, bottom]]) => ({ x, y, w: right - x, h: bottom - y })),
});

/** Runs `assertInput` on seeded random values of `{ image, viewport, highlight }`. */
export function assertForAllImages(assertInput) {
  fc.assert(fc.property(inputArbitrary, assertInput), { seed: 1, numRuns: 2_000 });
}

export function containsRect(outer, inner) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}
