import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPressLocked, usePressGuard } from '../hooks/usePressLock';

/**
 * Hides a covered screen from screen readers, and absorbs touches during the press lock so that
 * a second tap cannot focus a field or make a button look pressed.
 */
export function ScreenContainer({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const guardPress = usePressGuard();
  const isLocked = useIsPressLocked();
  return (
    <View aria-hidden={!isFocused} collapsable={false} style={styles.container}>
      {children}
      {isLocked && isFocused && (
        <View
          collapsable={false}
          onTouchStart={() => guardPress()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
