import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { palette, useColors } from '../../theme';

export const SCROLL_CUE_HEIGHT = 16;

/** Marks the bottom edge of content that continues below it. iOS has no persistent scrollbar. */
export function ScrollCue(): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      testID="scroll-cue"
      style={[styles.strip, { backgroundColor: colors.divider }]}
    >
      <Svg width={28} height={SCROLL_CUE_HEIGHT}>
        <Path
          d="M5 4 L14 12 L23 4"
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
    boxShadow: `0 -4px 8px ${palette.shadow}`,
  },
});
