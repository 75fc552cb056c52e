import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { spacing } from '../../theme';
import { ActionButton } from '../common/ActionButton';

interface OptionChipsProps<Value extends string> {
  groupLabel: string;
  values: Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function OptionChips<Value extends string>({
  groupLabel,
  values,
  labels,
  selectedValue,
  onSelect,
}: OptionChipsProps<Value>): ReactNode {
  const { isStacked } = useTextScale();
  return (
    <View
      role="radiogroup"
      aria-label={groupLabel}
      style={[styles.group, !isStacked && styles.row]}
    >
      {values.map((value) => (
        <ActionButton
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          variant={value === selectedValue ? 'selected' : 'secondary'}
          icon={value === selectedValue ? 'checkmark' : undefined}
          label={labels[value]}
          onPress={() => onSelect(value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.sm },
});
