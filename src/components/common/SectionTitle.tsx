import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { ScaledText } from './ScaledText';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={[styles.accentBar, { backgroundColor: colors.accent }]} />
      <ScaledText role="heading" variant="sectionTitle" style={styles.text}>
        {title}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, marginTop: spacing.sm },
  accentBar: { width: 5, marginVertical: 2, borderRadius: radii.pill },
  text: { flex: 1 },
});
