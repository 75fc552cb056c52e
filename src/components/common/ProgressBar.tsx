import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { radii, spacing, useColors } from '../../theme';
import { ScaledText } from './ScaledText';

// With more steps than this, gaps would be wider than the segments.
const MAX_SEPARATED_SEGMENT_COUNT = 14;

interface ProgressBarProps {
  stepIndex: number;
  stepCount: number;
}

export function ProgressBar({ stepIndex, stepCount }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const { hasDecoration } = useTextScale();
  const gap = stepCount <= MAX_SEPARATED_SEGMENT_COUNT ? spacing.xs : 0;
  return (
    <View style={hasDecoration && styles.row}>
      <ScaledText variant="label">{strings.common.stepPosition(stepIndex, stepCount)}</ScaledText>
      {hasDecoration && (
        <View style={[styles.track, { gap }]}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index < stepIndex ? colors.primary : colors.divider },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, flexDirection: 'row' },
  segment: { flex: 1, height: 10, borderRadius: radii.pill },
});
