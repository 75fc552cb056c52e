import { SCREEN_SIZE } from './constants';
import type { Target } from './screenSchema';

export const MAX_GUIDE_BYTES = 400_000;

const FRACTION_PRECISION = 10_000;

/** In CSS pixels. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** In fractions of the image. */
export interface Highlight {
  x: number;
  y: number;
  w: number;
  h: number;
}

export function assertLabelsQuoted(stepText: string, targets: Target[]): void {
  for (const { label } of targets) {
    if (label !== undefined && !stepText.includes(`“${label}”`)) {
      throw new Error(`text must quote the marked label “${label}”, got: ${stepText}`);
    }
  }
}

export function assertGuideSize(slug: string, byteCount: number): void {
  if (byteCount > MAX_GUIDE_BYTES) {
    throw new Error(`${slug}: images must total <= ${MAX_GUIDE_BYTES} bytes, got ${byteCount}`);
  }
}

/** Returns the bounding box of `rects` plus `padding` pixels, or undefined if there are none. */
export function computeHighlight(rects: Rect[], padding: number = 0): Highlight | undefined {
  if (rects.length === 0) {
    return undefined;
  }
  const left = Math.min(...rects.map((rect) => rect.x)) - padding;
  const top = Math.min(...rects.map((rect) => rect.y)) - padding;
  const right = Math.max(...rects.map((rect) => rect.x + rect.width)) + padding;
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height)) + padding;
  if (left < 0 || top < 0 || right > SCREEN_SIZE.width || bottom > SCREEN_SIZE.height) {
    throw new Error(
      `mark is off screen: left=${left}, top=${top}, right=${right}, bottom=${bottom}`,
    );
  }
  return {
    x: computeFraction(left, SCREEN_SIZE.width),
    y: computeFraction(top, SCREEN_SIZE.height),
    w: computeFraction(right - left, SCREEN_SIZE.width),
    h: computeFraction(bottom - top, SCREEN_SIZE.height),
  };
}

/** Rounds down, so that rounding cannot take x + w or y + h above 1. */
function computeFraction(length: number, totalLength: number): number {
  return Math.floor((length * FRACTION_PRECISION) / totalLength) / FRACTION_PRECISION;
}
