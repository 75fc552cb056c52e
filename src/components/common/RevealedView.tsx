import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRevealOnMount } from '../../hooks/useScrollControls';
import { spacing } from '../../theme';

/** Wraps the result of a press, and scrolls it into view when it appears. */
export function RevealedView({ children }: PropsWithChildren): ReactNode {
  const viewRef = useRevealOnMount();
  return (
    <View ref={viewRef} collapsable={false} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
