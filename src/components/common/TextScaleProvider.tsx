import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useSettings } from '../../hooks/useSettings';
import { TextScaleContext, useTextScale } from '../../hooks/useTextScale';
import { sizes } from '../../theme';
import { clampNumber } from '../../utils/clamp';
import { BOOST_FACTORS } from '../../utils/fontSize';

// Widths in points at a text scale of 1.
const MIN_ROW_WIDTH = 320;
const CARD_WORD_AND_CHEVRON_WIDTH = 160;
// A card's margins, padding and logo, which do not scale.
const CARD_FIXED_WIDTH = 146;

export function TextScaleProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const { textBoost } = useSettings();
  const window = useWindowDimensions();

  const textLayout = useMemo(() => {
    // Base sizes are minimums, so a system scale below 1 does not shrink them.
    const factor = Math.max(1, device.getFontScale(window)) * BOOST_FACTORS[textBoost];
    const columnWidth = Math.min(window.width, sizes.maxContentWidth);
    return {
      factor,
      columnWidth,
      windowShortSide: Math.min(columnWidth, window.height),
      isStacked: columnWidth < MIN_ROW_WIDTH * factor,
      hasDecoration: columnWidth >= CARD_FIXED_WIDTH + CARD_WORD_AND_CHEVRON_WIDTH * factor,
      pixelRatio: window.scale,
    };
  }, [device, textBoost, window]);

  return <TextScaleContext value={textLayout}>{children}</TextScaleContext>;
}

interface TextScaleLimitProps extends PropsWithChildren {
  /** The column width, in points, that the children need at a text scale of 1. */
  unscaledWidth: number;
  hasDecoration?: boolean;
}

/** Limits the text scale of a pinned row to the largest at which it fits the column. */
export function TextScaleLimit({
  unscaledWidth,
  hasDecoration = true,
  children,
}: TextScaleLimitProps): ReactNode {
  const textLayout = useTextScale();
  const factor = clampNumber(textLayout.columnWidth / unscaledWidth, 1, textLayout.factor);
  return (
    <TextScaleContext value={{ ...textLayout, factor, hasDecoration }}>{children}</TextScaleContext>
  );
}
