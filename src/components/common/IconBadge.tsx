import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { radii, useColors } from '../../theme';
import { type IconName, ScaledIcon } from './ScaledIcon';

interface IconBadgeProps {
  name: IconName;
  color?: string;
}

export function IconBadge({ name, color }: IconBadgeProps): ReactNode {
  const colors = useColors();
  const { hasDecoration } = useTextScale();
  return (
    hasDecoration && (
      <View style={[styles.badge, { backgroundColor: color ?? colors.tint }]}>
        <ScaledIcon name={name} size={28} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
