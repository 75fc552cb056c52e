import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { radii, useColors } from '../../theme';
import { isIconName, ScaledIcon } from '../common/ScaledIcon';

interface GuideIconProps {
  /** An empty or unknown name gives a general icon. */
  name: string;
  color?: string;
}

export function GuideIcon({ name, color }: GuideIconProps): ReactNode {
  const colors = useColors();
  const { hasDecoration } = useTextScale();
  return (
    hasDecoration && (
      <View style={[styles.badge, { backgroundColor: color ?? colors.tint }]}>
        <ScaledIcon name={isIconName(name) ? name : 'book-outline'} size={28} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
