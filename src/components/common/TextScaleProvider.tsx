import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useSettings } from '../../hooks/useSettings';
import { TextScaleContext } from '../../hooks/useTextScale';
import { sizes } from '../../theme';
import { BOOST_FACTORS } from '../../utils/fontSize';

// Both are column widths in points, divided by the text's scale.
const MIN_ROW_WIDTH = 320;
const MIN_DECORATED_WIDTH = 240;

export function TextScaleProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const { textBoost } = useSettings();
  const window = useWindowDimensions();

  const textLayout = useMemo(() => {
    // Base sizes are minimums, so a system scale below 1 does not shrink them.
    const systemScale = Math.max(1, device.getFontScale(window));
    const scaledWidth =
      Math.min(window.width, sizes.maxContentWidth) / (systemScale * BOOST_FACTORS[textBoost]);
    return {
      systemScale,
      textBoost,
      windowShortSide: Math.min(window.width, window.height, sizes.maxContentWidth),
      isStacked: scaledWidth < MIN_ROW_WIDTH,
      hasDecoration: scaledWidth >= MIN_DECORATED_WIDTH,
    };
  }, [device, textBoost, window]);

  return <TextScaleContext value={textLayout}>{children}</TextScaleContext>;
}
