import { computeHighlightRect, computeImageRect } from '../../src/utils/cropRect';
import {
  computeOpeningTransform,
  computeZoomBounds,
  computeZoomedRect,
  scaleAboutHighlight,
} from '../../src/utils/zoomTransform';
import { assertForAllImages, containsRect } from '../support/geometry';

/** Asserts that the viewport shows all of the highlight, or as much of it as can fit. */
function expectHighlightInView(transform, highlight, bounds) {
  const { viewport } = bounds;
  const rect = computeHighlightRect(highlight, computeZoomedRect(transform, bounds));
  const fittingRect = {
    ...rect,
    width: Math.min(rect.width, viewport.width),
    height: Math.min(rect.height, viewport.height),
  };
  expect(containsRect({ x: 0, y: 0, ...viewport }, fittingRect)).toBe(true);
}

test("the opening width exceeds that of the step's crop", () => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const bounds = computeZoomBounds(image, viewport);

    const { width } = computeZoomedRect(computeOpeningTransform(highlight, bounds), bounds);

    expect(width).toBeGreaterThan(computeImageRect(image, highlight, viewport).width);
  });
});

test('the opening transform shows the highlight', () => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const bounds = computeZoomBounds(image, viewport);

    expectHighlightInView(computeOpeningTransform(highlight, bounds), highlight, bounds);
  });
});

test.each([1, 2, 5])('zooming in %d times keeps the highlight in view', (pressCount) => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const bounds = computeZoomBounds(image, viewport);
    let transform = computeOpeningTransform(highlight, bounds);

    for (let count = 0; count < pressCount; count += 1) {
      transform = scaleAboutHighlight(transform, 1.6, highlight, bounds);
    }

    expectHighlightInView(transform, highlight, bounds);
  });
});

test('zooming out reaches the whole image', () => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const bounds = computeZoomBounds(image, viewport);

    const transform = scaleAboutHighlight(
      computeOpeningTransform(highlight, bounds),
      1e-9,
      highlight,
      bounds,
    );

    expect(containsRect({ x: 0, y: 0, ...viewport }, computeZoomedRect(transform, bounds))).toBe(
      true,
    );
  });
});
