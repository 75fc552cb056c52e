import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { contentColumn, radii, spacing, useColors } from '../../theme';
import { IconText } from './IconText';

const VISIBILITY_MS = 5_000;
// Clears the pinned footer at any text size.
const BOTTOM_OFFSET = 120;

export function showConfirmation(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ConfirmationToast(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const config: ToastConfig = {
    // The library keeps a hidden toast mounted, where a screen reader would still find it.
    success: ({ text1 = '', isVisible }) =>
      isVisible && (
        <View style={contentColumn}>
          <View style={[styles.toast, { backgroundColor: colors.success }]}>
            <IconText icon="checkmark-circle" color="background" weight="bold" text={text1} />
          </View>
        </View>
      ),
  };
  return (
    <View style={styles.overlay}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        visibilityTime={VISIBILITY_MS}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  toast: { padding: spacing.lg, borderRadius: radii.control },
});
