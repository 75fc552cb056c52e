import type { Highlight, Step } from '../types/api';
import type { Rect, Size } from '../types/geometry';
import { clampNumber } from './clamp';

/** Points kept visible above and below the highlight. */
export const HIGHLIGHT_MARGIN = 14;

/** The widest that a crop draws an image, in points: about a large phone's real width. */
export const MAX_CROP_WIDTH = 420;

/** Converts `highlight` from fractions to the coordinate space of `imageRect`. */
export function computeHighlightRect(highlight: Highlight, imageRect: Rect): Rect {
  'worklet';
  return {
    x: imageRect.x + highlight.x * imageRect.width,
    y: imageRect.y + highlight.y * imageRect.height,
    width: highlight.w * imageRect.width,
    height: highlight.h * imageRect.height,
  };
}

/**
 * Returns the visible part of the image in pixels, and the points drawn for each pixel.
 * The image fills the viewport's width unless the highlight would then be too tall to fit. The
 * highlight is as low as possible, because the heading and the values to check are above it.
 */
export function computeCropRect(
  image: Size,
  highlight: Highlight | null,
  viewport: Size,
): Rect & { scale: number } {
  const highlightHeight = (highlight?.h ?? 0) * image.height;
  const highlightBottom = (highlight?.y ?? 0) * image.height + highlightHeight;
  const scale = Math.min(
    Math.min(viewport.width, MAX_CROP_WIDTH) / image.width,
    (viewport.height - 2 * HIGHLIGHT_MARGIN) / highlightHeight,
  );
  const height = Math.min(image.height, viewport.height / scale);
  const y = clampNumber(
    highlightBottom + HIGHLIGHT_MARGIN / scale - height,
    0,
    image.height - height,
  );
  return { x: 0, y, width: image.width, height, scale };
}

export function getImageSize(step: Step): Size {
  return { width: step.imageWidth, height: step.imageHeight };
}

/** Returns where to draw the whole image so that its crop is centred in the viewport. */
export function computeImageRect(image: Size, highlight: Highlight | null, viewport: Size): Rect {
  const crop = computeCropRect(image, highlight, viewport);
  return {
    x: (viewport.width - crop.width * crop.scale) / 2,
    y: (viewport.height - crop.height * crop.scale) / 2 - crop.y * crop.scale,
    width: image.width * crop.scale,
    height: image.height * crop.scale,
  };
}

/** Returns the centre line of a ring around `rect`, moved inwards where `bounds` would clip it. */
export function computeRingRect(rect: Rect, ringWidth: number, bounds: Size): Rect {
  const offset = ringWidth / 2;
  const left = clampNumber(rect.x - offset, offset, bounds.width - offset - ringWidth);
  const top = clampNumber(rect.y - offset, offset, bounds.height - offset - ringWidth);
  const right = clampNumber(rect.x + rect.width + offset, left + ringWidth, bounds.width - offset);
  const bottom = clampNumber(
    rect.y + rect.height + offset,
    top + ringWidth,
    bounds.height - offset,
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}
