import { createContext, useContext } from 'react';

import { type TextVariantName, textVariants } from '../theme';
import { computeFontSize, type TextScale } from '../utils/fontSize';

export interface TextLayout extends TextScale {
  /** Rows and grids become one column. */
  isStacked: boolean;
  /** Icons, logos and bars have room beside the text. */
  hasDecoration: boolean;
}

export const TextScaleContext = createContext<TextLayout | null>(null);

export function useTextScale(): TextLayout {
  const textLayout = useContext(TextScaleContext);
  if (textLayout === null) {
    throw new Error('useTextScale must be called inside TextScaleProvider');
  }
  return textLayout;
}

export function useFontSize(variant: TextVariantName): number {
  return computeFontSize(textVariants[variant], useTextScale());
}
