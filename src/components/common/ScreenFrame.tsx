import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing, useColors } from '../../theme';
import { BackPill } from './BackPill';

export interface ScreenFrameProps {
  /** Replaces the default Back button. Null omits the bar. */
  topBar?: ReactNode;
  /** The background of the status bar and the top bar. */
  headerColor?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** Keeps a screen's bars and content clear of the safe-area insets and the keyboard. */
export function ScreenFrame({
  topBar,
  headerColor,
  footer,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[sideInsets, { paddingTop: insets.top, backgroundColor: headerColor }]}>
        {topBar !== null && (
          <View style={styles.topBar}>
            {topBar ?? <BackPill isOnTint={headerColor !== undefined} />}
          </View>
        )}
      </View>
      <View style={[styles.fill, sideInsets, !footer && { paddingBottom: insets.bottom }]}>
        {children}
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, footerColors, sideInsets, { paddingBottom: insets.bottom }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: {
    ...contentColumn,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  footer: { borderTopWidth: 1 },
  footerContent: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.sm },
});
