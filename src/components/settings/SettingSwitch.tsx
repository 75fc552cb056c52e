import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { radii, spacing, useColors } from '../../theme';
import { ScaledText } from '../common/ScaledText';
import { TouchTarget } from '../common/TouchTarget';

interface SettingSwitchProps {
  label: string;
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
}

/** The whole row is the switch, because the platform's own is smaller than the minimum target. */
export function SettingSwitch({ label, isEnabled, onChange }: SettingSwitchProps): ReactNode {
  const colors = useColors();
  const { isStacked } = useTextScale();
  const trackStyle = isEnabled
    ? ({ backgroundColor: colors.primary, alignItems: 'flex-end' } as const)
    : { backgroundColor: colors.controlBorder };

  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={isEnabled}
      onPress={() => onChange(!isEnabled)}
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        !isStacked && styles.row,
      ]}
    >
      <ScaledText variant="label" style={!isStacked && styles.label}>
        {label}
      </ScaledText>
      <View style={styles.row}>
        <ScaledText>{isEnabled ? strings.settings.on : strings.settings.off}</ScaledText>
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
        </View>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  track: { width: 60, padding: spacing.xs, borderRadius: radii.pill },
  thumb: { width: 28, height: 28, borderRadius: radii.pill },
});
