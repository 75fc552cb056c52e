import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { palette, useColors } from '../../theme';

export function CompletionBadge(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={96} height={96} viewBox="-64 -64 128 128" style={styles.badge}>
      <Circle r={64} fill={colors.tint} />
      <Circle r={44} fill={palette.gold} stroke={palette.ink} strokeWidth={3} />
      <Path
        d="M-20 1 L-6 15 L21 -14"
        fill="none"
        stroke={palette.ink}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', flexShrink: 0 },
});
