import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { contentColumn, radii, sizes, spacing, useColors } from '../../theme';
import { ScaledIcon } from './ScaledIcon';
import { ScaledText } from './ScaledText';
import { TextScaleLimit } from './TextScaleProvider';

const VISIBILITY_MS = 5_000;
// At this width a two-line message beside the Back button is no taller than the top bar.
const UNSCALED_BAR_WIDTH = 330;

export function showConfirmation(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideConfirmation(): void {
  Toast.hide();
}

/** Appears in the empty half of the top bar, where it covers no control. */
export function ConfirmationToast(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const config: ToastConfig = {
    // The library keeps a hidden toast mounted, where a screen reader would still find it.
    success: ({ text1 = '', isVisible }) =>
      isVisible && (
        <View style={contentColumn}>
          <View style={[styles.toast, { backgroundColor: colors.success }]}>
            <TextScaleLimit unscaledWidth={UNSCALED_BAR_WIDTH}>
              <ScaledIcon name="checkmark-circle" color="background" />
              <ScaledText variant="label" color="background" style={styles.text}>
                {text1}
              </ScaledText>
            </TextScaleLimit>
          </View>
        </View>
      ),
  };
  return (
    <View style={styles.overlay}>
      <Toast
        config={config}
        topOffset={insets.top + spacing.sm}
        visibilityTime={VISIBILITY_MS}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '60%',
    minHeight: sizes.minTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  text: { flexShrink: 1 },
});
