import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { ScaledText } from './ScaledText';

interface ScreenTitleProps {
  title: string;
  isCentred?: boolean;
  isCompact?: boolean;
  takesFocus?: boolean;
}

/** Takes screen-reader focus whenever its screen does, which the navigator does not arrange. */
export function ScreenTitle({
  title,
  isCentred,
  isCompact = false,
  takesFocus,
}: ScreenTitleProps): ReactNode {
  const headingRef = useAccessibilityFocus(takesFocus);
  return (
    <View ref={headingRef} accessible role="heading" aria-label={title}>
      <ScaledText variant={isCompact ? 'compactTitle' : 'screenTitle'} isCentred={isCentred}>
        {title}
      </ScaledText>
    </View>
  );
}
