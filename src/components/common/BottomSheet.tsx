import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, palette, radii, spacing, useColors } from '../../theme';
import { ActionButton } from './ActionButton';
import { ScreenTitle } from './ScreenTitle';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  closeLabel: string;
  onClose(): void;
}

/** Tapping the scrim does not close it, because an unsteady hand would do so by accident. */
export function BottomSheet({ title, closeLabel, onClose, children }: BottomSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.md }]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, panelStyle]}
      >
        <ScrollView key={title} contentContainerStyle={styles.content} persistentScrollbar>
          <ScreenTitle title={title} isCompact />
          {children}
        </ScrollView>
        <View style={styles.footer}>
          <ActionButton variant="primary" label={closeLabel} onPress={onClose} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.sheetScrim },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { ...contentColumn, gap: spacing.md, paddingTop: spacing.xl },
  footer: { ...contentColumn, paddingVertical: spacing.md },
});
