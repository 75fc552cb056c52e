import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type FontWeight, spacing } from '../../theme';
import { type IconName, ScaledIcon } from './ScaledIcon';
import { ScaledText } from './ScaledText';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  weight?: FontWeight;
}

export function IconText({ icon, text, color, weight }: IconTextProps): ReactNode {
  return (
    <View style={styles.row}>
      <ScaledIcon name={icon} color={color} />
      <ScaledText color={color} weight={weight} style={styles.text}>
        {text}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
