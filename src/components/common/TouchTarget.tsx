import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { usePressGuard } from '../../hooks/usePressLock';
import { sizes } from '../../theme';
import { hideConfirmation } from './ConfirmationToast';

export interface TouchTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** For a control that is meant to be pressed several times quickly. */
  allowsRepeat?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a minimum size, pressed feedback and double-tap protection. */
export function TouchTarget({
  onPress,
  allowsRepeat = false,
  style,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  const guardPress = usePressGuard();
  function handlePress(): void {
    // A toast must not outlast its screen, because the next screen may have a control beneath it.
    hideConfirmation();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={() => (allowsRepeat ? handlePress() : guardPress(handlePress))}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.minTarget, minHeight: sizes.minTarget },
  dimmed: { opacity: 0.55 },
});
