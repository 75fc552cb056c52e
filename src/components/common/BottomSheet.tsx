import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSystemBack } from '../../hooks/useSystemBack';
import { contentColumn, palette, radii, spacing, useColors } from '../../theme';
import { ScreenTitle } from './ScreenTitle';
import { ScrollArea } from './ScrollArea';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
}

/** A tap on the scrim is ignored, because it is more often accidental than intended. */
export function BottomSheet({ title, footer, onClose, children }: BottomSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useSystemBack(onClose);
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
        <ScrollArea>
          <View style={styles.content}>
            <ScreenTitle title={title} isCompact />
            {children}
          </View>
        </ScrollArea>
        <View style={styles.footer}>{footer}</View>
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
