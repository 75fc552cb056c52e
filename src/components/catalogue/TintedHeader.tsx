import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, radii, spacing } from '../../theme';
import { ScaledText } from '../common/ScaledText';
import { ScreenTitle } from '../common/ScreenTitle';

interface TintedHeaderProps {
  color: string;
  /** Shown above the title. */
  overline?: string;
  title: string;
  detail: string;
  startImage?: ReactNode;
  /** Is aligned with the header's bottom edge. */
  endImage?: ReactNode;
}

/** Continues a top bar whose `headerColor` is `color`. */
export function TintedHeader({
  color,
  overline,
  title,
  detail,
  startImage,
  endImage,
}: TintedHeaderProps): ReactNode {
  return (
    <View style={[styles.header, { backgroundColor: color }]}>
      <View style={styles.row}>
        <View style={styles.summary}>
          {startImage}
          <View style={styles.text}>
            {overline !== undefined && <ScaledText variant="label">{overline}</ScaledText>}
            <ScreenTitle title={title} isCompact={overline !== undefined} />
            <ScaledText variant="detail" color="mutedText">
              {detail}
            </ScaledText>
          </View>
        </View>
        {endImage}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  row: { ...contentColumn, flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1 },
});
