import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import type { Failure } from '../../services/apiError';
import { radii, spacing, useColors } from '../../theme';
import { type IconName, ScaledIcon } from './ScaledIcon';
import { ScaledText } from './ScaledText';

export interface Status {
  icon: IconName;
  title: string;
  message: string;
}

export function getErrorStatus(errorCode: Failure['code']): Status {
  const { offlineTitle, offline, errorTitle, error } = strings.common;
  return errorCode === 'offline'
    ? { icon: 'cloud-offline-outline', title: offlineTitle, message: offline }
    : { icon: 'alert-circle-outline', title: errorTitle, message: error };
}

export function StatusView({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<Status>): ReactNode {
  const colors = useColors();
  const { hasDecoration } = useTextScale();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.container}>
      {hasDecoration && (
        <View style={[styles.badge, { backgroundColor: colors.tint }]}>
          <ScaledIcon name={icon} size={64} />
        </View>
      )}
      <ScaledText role="heading" variant="screenTitle" isCentred>
        {title}
      </ScaledText>
      <ScaledText variant="label" weight="regular" isCentred>
        {message}
      </ScaledText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

export function LoadingView(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <ScaledText color="mutedText" isCentred>
        {strings.common.loading}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  action: { marginTop: spacing.md },
  badge: { alignSelf: 'center', padding: 28, borderRadius: radii.pill },
});
