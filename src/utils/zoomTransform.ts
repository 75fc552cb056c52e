import type { Point, Size } from '../types/geometry';
import { clampNumber } from './clamp';

export const MIN_ZOOM_SCALE = 1;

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

/** About three times a phone's width, whatever the shape of the window. */
const MAX_ZOOMED_WIDTH = 1200;

export function computeZoomBounds(image: Size, viewport: Size): ZoomBounds {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const content = { width: image.width * fitScale, height: image.height * fitScale };
  return { viewport, content, maxScale: Math.max(2, MAX_ZOOMED_WIDTH / content.width) };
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
  // Rounded, so that zooming in and out again returns exactly to MIN_ZOOM_SCALE.
  const requestedScale = Math.round(transform.scale * factor * 1e6) / 1e6;
  const scale = clampNumber(requestedScale, MIN_ZOOM_SCALE, bounds.maxScale);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - bounds.viewport.width / 2;
  const focalY = focalPoint.y - bounds.viewport.height / 2;
  const x = focalX + (transform.x - focalX) * ratio;
  const y = focalY + (transform.y - focalY) * ratio;
  return clampTransform({ scale, x, y }, bounds);
}

/** Centres `target`, given in fractions of the image, at `requestedScale`. */
export function centreOnPoint(
  requestedScale: number,
  target: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  const scale = clampNumber(requestedScale, MIN_ZOOM_SCALE, bounds.maxScale);
  const x = (0.5 - target.x) * bounds.content.width * scale;
  const y = (0.5 - target.y) * bounds.content.height * scale;
  return clampTransform({ scale, x, y }, bounds);
}
