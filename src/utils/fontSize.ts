import type { TextVariant } from '../theme';
import type { TextBoost } from '../types/api';

export const BOOST_FACTORS: Record<TextBoost, number> = { off: 1, large: 1.3, xlarge: 1.6 };

export const NEXT_TEXT_BOOST: Record<TextBoost, TextBoost> = {
  off: 'large',
  large: 'xlarge',
  xlarge: 'off',
};

const MAX_UNBOOSTED_READING_SIZE = 56;
// At this share of the window's shorter side, the longest label word (6.5 em) fits on one line.
const MAX_LABEL_SIZE_RATIO = 1 / 8;

export interface TextScale {
  systemScale: number;
  textBoost: TextBoost;
  windowShortSide: number;
}

export function computeFontSize(variant: TextVariant, scale: TextScale): number {
  const systemSize = variant.baseSize * scale.systemScale;
  const boostFactor = BOOST_FACTORS[scale.textBoost];
  return variant.kind === 'reading'
    ? Math.min(systemSize, MAX_UNBOOSTED_READING_SIZE) * boostFactor
    : Math.min(systemSize * boostFactor, scale.windowShortSide * MAX_LABEL_SIZE_RATIO);
}
