import {
  Children,
  cloneElement,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { spacing } from '../../theme';

/** Equal columns at normal text sizes, and one column at large ones. It sets each child's style. */
export function AdaptiveRow({ children }: PropsWithChildren): ReactNode {
  const { isStacked } = useTextScale();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(children, (child) =>
        isValidElement<ViewProps>(child)
          ? cloneElement(child, { style: !isStacked && styles.cell })
          : child,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
