import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { spacing } from '../../theme';

/** Equal columns at normal text sizes, and one column at large ones. */
export function AdaptiveRow({ children }: PropsWithChildren): ReactNode {
  const { isStacked } = useTextScale();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
