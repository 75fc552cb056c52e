import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, useColors } from '../../theme';
import { type IconName, ScaledIcon } from './ScaledIcon';
import { ScaledText } from './ScaledText';

interface NoticeBannerProps extends PropsWithChildren {
  icon: IconName;
  /** Shown in bold before `text`. */
  title?: string;
  text: string;
  isWarning?: boolean;
  isAnnounced?: boolean;
}

export function NoticeBanner({
  icon,
  title = '',
  text,
  isWarning = false,
  isAnnounced = false,
  children,
}: NoticeBannerProps): ReactNode {
  const colors = useColors();
  useAnnouncement(isAnnounced ? `${title} ${text}`.trim() : null, isWarning);
  const color = isWarning ? 'onWarning' : 'text';
  const colorStyle = isWarning
    ? { backgroundColor: colors.warning, borderColor: colors.onWarning }
    : { backgroundColor: colors.tint, borderColor: colors.tint };

  return (
    <View style={[styles.banner, colorStyle]}>
      <View style={styles.row}>
        <ScaledIcon name={icon} color={color} />
        <ScaledText variant="detail" color={color} boldPrefix={title} style={styles.text}>
          {text}
        </ScaledText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
