import {
  computeCropRect,
  computeHighlightRect,
  HIGHLIGHT_MARGIN,
  MAX_CROP_WIDTH,
} from '../../src/utils/cropRect';
import { assertForAllImages, containsRect, TOLERANCE } from '../support/geometry';

test('the crop always contains the highlight', () => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const highlightRect = computeHighlightRect(highlight, { x: 0, y: 0, ...image });

    expect(containsRect(computeCropRect(image, highlight, viewport), highlightRect)).toBe(true);
  });
});

test('the crop always stays inside the image', () => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const crop = computeCropRect(image, highlight, viewport);

    expect(containsRect({ x: 0, y: 0, ...image }, crop)).toBe(true);
  });
});

test('a crop that hides anything above the highlight shows only the margin below it', () => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const crop = computeCropRect(image, highlight, viewport);

    const pointsBelow =
      (crop.y + crop.height - (highlight.y + highlight.h) * image.height) * crop.scale;
    expect(crop.y === 0 || pointsBelow <= HIGHLIGHT_MARGIN + TOLERANCE).toBe(true);
  });
});

test('a crop is narrowed only when the highlight then fills its height', () => {
  assertForAllImages(({ image, highlight, viewport }) => {
    const { scale } = computeCropRect(image, highlight, viewport);

    const unusedWidth = Math.min(viewport.width, MAX_CROP_WIDTH) - image.width * scale;
    const unusedHeight =
      viewport.height - 2 * HIGHLIGHT_MARGIN - highlight.h * image.height * scale;
    expect(Math.min(unusedWidth, unusedHeight)).toBeCloseTo(0);
  });
});

test('without a highlight the crop is the top of the image at full width', () => {
  const crop = computeCropRect({ width: 800, height: 1600 }, null, { width: 400, height: 300 });

  expect(crop).toEqual({ x: 0, y: 0, width: 800, height: 600, scale: 0.5 });
});
