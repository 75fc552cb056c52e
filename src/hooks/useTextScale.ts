import { createContext } from 'react';

import { type TextVariantName, textVariants } from '../theme';
import { computeFontSize, type TextScale } from '../utils/fontSize';
import { useRequiredContext } from './useRequiredContext';

export interface TextLayout extends TextScale {
  /** Rows and grids become one column. */
  isStacked: boolean;
  /** Icons, logos and bars have room beside the text. */
  hasDecoration: boolean;
  /** A React key for text, which Android does not measure again when this changes. */
  pixelRatio: number;
}

export const TextScaleContext = createContext<TextLayout | null>(null);

export function useTextScale(): TextLayout {
  return useRequiredContext(TextScaleContext, 'TextScaleContext');
}

export function useFontSize(variant: TextVariantName, text = ''): number {
  return computeFontSize(textVariants[variant], useTextScale(), text);
}
