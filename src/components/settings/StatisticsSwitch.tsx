import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { radii, spacing, useColors } from '../../theme';
import { ScaledText } from '../common/ScaledText';
import { usePanelStyle } from '../common/SurfacePanel';
import { TouchTarget } from '../common/TouchTarget';

/** The whole card is the switch, because the platform's own is smaller than the minimum target. */
export function StatisticsSwitch(): ReactNode {
  const colors = useColors();
  const { isStacked } = useTextScale();
  const { statsEnabled: isEnabled, changeAccountSettings } = useSettings();
  const { statistics, statisticsDetail, on, off } = strings.settings;
  const trackStyle = isEnabled
    ? ({ backgroundColor: colors.primary, alignItems: 'flex-end' } as const)
    : { backgroundColor: colors.controlBorder };

  return (
    <TouchTarget
      role="switch"
      aria-label={statistics}
      aria-checked={isEnabled}
      accessibilityHint={statisticsDetail}
      onPress={() => changeAccountSettings({ statsEnabled: !isEnabled })}
      style={[usePanelStyle(), !isStacked && styles.row]}
    >
      <View style={!isStacked && styles.description}>
        <ScaledText variant="cardTitle">{statistics}</ScaledText>
        <ScaledText variant="detail" color="mutedText">
          {statisticsDetail}
        </ScaledText>
      </View>
      <View style={styles.row}>
        <ScaledText variant="label">{isEnabled ? on : off}</ScaledText>
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
        </View>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
  track: { width: 60, padding: spacing.xs, borderRadius: radii.pill },
  thumb: { width: 28, height: 28, borderRadius: radii.pill },
});
