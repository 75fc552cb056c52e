import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../hooks/useRuntime';
import { restartPressLock } from '../store/pressLock.store';

/**
 * Hides a covered screen from screen readers, and absorbs touches during the press lock so that
 * a second tap cannot focus a field or make a button look pressed.
 */
export function ScreenContainer({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const { pressLock } = useRuntime().stores;
  const isLocked = useStore(pressLock, (state) => state.isLocked);
  return (
    <View aria-hidden={!isFocused} collapsable={false} style={styles.container}>
      {children}
      {isLocked && (
        <View
          collapsable={false}
          onTouchStart={() => restartPressLock(pressLock)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
