import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { spacing } from '../../theme';

interface AdaptiveRowProps extends PropsWithChildren {
  /** Relative widths, each 1 by default. */
  columnWeights?: number[];
}

/** One column a child at normal text sizes, and a single column at large ones. */
export function AdaptiveRow({ columnWeights = [], children }: AdaptiveRowProps): ReactNode {
  const { isStacked } = useTextScale();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={!isStacked && { flex: columnWeights[index] ?? 1 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
});
