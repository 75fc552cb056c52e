import type { TextVariant } from '../theme';
import type { TextBoost } from '../types/api';
import { joinPhoneNumberGroups } from './numbersInText';

export const BOOST_FACTORS: Record<TextBoost, number> = { off: 1, large: 1.3, xlarge: 1.6 };

export const NEXT_TEXT_BOOST: Record<TextBoost, TextBoost> = {
  off: 'large',
  large: 'xlarge',
  xlarge: 'off',
};

/**
 * `maxSizeRatio` is a share of the window's shorter side. `lineInset` is the most width, in points,
 * that margins and the padding of panels and buttons take from a line of that kind.
 */
const LIMITS_BY_KIND: Record<TextVariant['kind'], { maxSizeRatio: number; lineInset: number }> = {
  instruction: { maxSizeRatio: 1 / 5, lineInset: 32 },
  heading: { maxSizeRatio: 1 / 8, lineInset: 66 },
  body: { maxSizeRatio: 1 / 10, lineInset: 98 },
};

export interface TextScale {
  /** The system's font scale multiplied by the boost. */
  factor: number;
  columnWidth: number;
  windowShortSide: number;
}

/** Returns an upper estimate of the character's width in the app's bold typeface. */
function estimateCharacterEms(character: string): number {
  if ('ijl.,:!’'.includes(character)) {
    return 0.32;
  }
  if ('frt'.includes(character)) {
    return 0.39;
  }
  if ('mwMW'.includes(character)) {
    return 0.89;
  }
  return /[A-Z0-9]/.test(character) ? 0.72 : 0.59;
}

/** Ignores web and email addresses, which may break across lines. */
export function estimateLongestWordEms(text: string): number {
  const words = joinPhoneNumberGroups(text).split(/[ \n]|(?<=-)/);
  const widths = words
    .filter((word) => !/[a-z]\.[a-z]/.test(word))
    .map((word) =>
      [...word].reduce((total, character) => total + estimateCharacterEms(character), 0),
    );
  return Math.max(0, ...widths);
}

/** Returns the scaled size, limited so that the longest word of `text` fits on one line. */
export function computeFontSize(variant: TextVariant, scale: TextScale, text: string): number {
  if (scale.factor === 1) {
    return variant.baseSize;
  }
  const { maxSizeRatio, lineInset } = LIMITS_BY_KIND[variant.kind];
  const limitedSize = Math.min(
    variant.baseSize * scale.factor,
    scale.windowShortSide * maxSizeRatio,
    Math.floor((scale.columnWidth - lineInset) / estimateLongestWordEms(text)),
  );
  return Math.max(variant.baseSize, limitedSize);
}
