import type { Highlight } from '../types/api';
import type { Point, Rect, Size } from '../types/geometry';
import { clampNumber } from './clamp';
import { computeHighlightRect, HIGHLIGHT_MARGIN, MAX_CROP_WIDTH } from './cropRect';

export const MIN_ZOOM_SCALE = 1;

/** About three times a phone's width, whatever the shape of the window. */
const MAX_ZOOMED_WIDTH = 1200;
/** The opening width's limits, as multiples of the widest crop that fits the viewport. */
const OPENING_WIDTH_RATIOS = { min: 1.05, max: 1.5 };

/** The image is scaled about its centre, then offset by `x` and `y` from the viewport's centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The image's size at MIN_ZOOM_SCALE, when all of it is visible. */
  content: Size;
  maxScale: number;
}

export function computeZoomBounds(image: Size, viewport: Size): ZoomBounds {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const content = { width: image.width * fitScale, height: image.height * fitScale };
  return { viewport, content, maxScale: Math.max(2, MAX_ZOOMED_WIDTH / content.width) };
}

/** Returns where the image is drawn, in viewport coordinates. */
export function computeZoomedRect(
  { scale, x, y }: ZoomTransform,
  { viewport, content }: ZoomBounds,
): Rect {
  'worklet';
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: x + (viewport.width - width) / 2,
    y: y + (viewport.height - height) / 2,
    width,
    height,
  };
}

/** Limits the offset so that the image covers the viewport, or is centred where it is smaller. */
export function clampTransform(transform: ZoomTransform, bounds: ZoomBounds): ZoomTransform {
  'worklet';
  const { scale } = transform;
  const maxX = Math.max(0, (bounds.content.width * scale - bounds.viewport.width) / 2);
  const maxY = Math.max(0, (bounds.content.height * scale - bounds.viewport.height) / 2);
  return {
    scale,
    x: clampNumber(transform.x, -maxX, maxX),
    y: clampNumber(transform.y, -maxY, maxY),
  };
}

/** Scales by `factor`, keeping in place the pixel under `focalPoint` (viewport coordinates). */
export function scaleAboutPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clampNumber(transform.scale * factor, MIN_ZOOM_SCALE, bounds.maxScale);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - bounds.viewport.width / 2;
  const focalY = focalPoint.y - bounds.viewport.height / 2;
  const x = focalX + (transform.x - focalX) * ratio;
  const y = focalY + (transform.y - focalY) * ratio;
  return clampTransform({ scale, x, y }, bounds);
}

/** Centres `highlight`. If it is larger than the viewport, shows its top left, where text starts. */
function centreOnHighlight(
  requestedScale: number,
  highlight: Highlight,
  bounds: ZoomBounds,
): ZoomTransform {
  const { viewport, content, maxScale } = bounds;
  const scale = clampNumber(requestedScale, MIN_ZOOM_SCALE, maxScale);
  const width = content.width * scale;
  const height = content.height * scale;
  const x = (0.5 - highlight.x) * width - Math.min(highlight.w * width, viewport.width) / 2;
  const y = (0.5 - highlight.y) * height - Math.min(highlight.h * height, viewport.height) / 2;
  return clampTransform({ scale, x, y }, bounds);
}

/** Returns the largest opening scale at which `highlight` fits, and at least the minimum one. */
export function computeOpeningTransform(highlight: Highlight, bounds: ZoomBounds): ZoomTransform {
  const cropWidth = Math.min(bounds.viewport.width, MAX_CROP_WIDTH);
  const fittingWidth = (bounds.viewport.width - 2 * HIGHLIGHT_MARGIN) / highlight.w;
  const { min, max } = OPENING_WIDTH_RATIOS;
  const width = clampNumber(fittingWidth, min * cropWidth, max * cropWidth);
  return centreOnHighlight(width / bounds.content.width, highlight, bounds);
}

function isHighlightInView(
  transform: ZoomTransform,
  highlight: Highlight,
  bounds: ZoomBounds,
): boolean {
  const { x, y, width, height } = computeHighlightRect(
    highlight,
    computeZoomedRect(transform, bounds),
  );
  return x < bounds.viewport.width && x + width > 0 && y < bounds.viewport.height && y + height > 0;
}

/** Scales by `factor` about `highlight`, or about the viewport's centre if it was panned away. */
export function scaleAboutHighlight(
  transform: ZoomTransform,
  factor: number,
  highlight: Highlight,
  bounds: ZoomBounds,
): ZoomTransform {
  if (isHighlightInView(transform, highlight, bounds)) {
    return centreOnHighlight(transform.scale * factor, highlight, bounds);
  }
  const viewportCentre = { x: bounds.viewport.width / 2, y: bounds.viewport.height / 2 };
  return scaleAboutPoint(transform, factor, viewportCentre, bounds);
}
