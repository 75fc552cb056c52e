import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, spacing, useColors } from '../../theme';
import { type IconName, ScaledIcon } from './ScaledIcon';
import { ScaledText } from './ScaledText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

type ColorsByVariant = Record<string, Record<'background' | 'border' | 'text', ColorName>>;

const PILL_COLORS = {
  pill: { background: 'tint', border: 'tint', text: 'text' },
  surfacePill: { background: 'surface', border: 'surface', text: 'text' },
  warningPill: { background: 'warning', border: 'onWarning', text: 'onWarning' },
  headerPill: { background: 'headerControl', border: 'headerControl', text: 'onHeader' },
} satisfies ColorsByVariant;

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { background: 'surface', border: 'controlBorder', text: 'text' },
  selected: { background: 'primary', border: 'primary', text: 'onPrimary' },
  danger: { background: 'surface', border: 'danger', text: 'danger' },
  ...PILL_COLORS,
} satisfies ColorsByVariant;

export interface ActionButtonProps extends TouchTargetProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  iconPosition?: 'start' | 'end' | 'top';
  /** Inserts a line break before the last word, so that adjacent buttons have equal line counts. */
  isLabelSplit?: boolean;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  variant = 'secondary',
  icon,
  iconPosition = 'start',
  isLabelSplit = false,
  isBusy = false,
  style,
  ...targetProps
}: ActionButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, text } = VARIANT_COLORS[variant];
  const labelVariant = iconPosition === 'top' ? 'smallLabel' : 'label';
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        variant === 'primary' && styles.primary,
        variant in PILL_COLORS && styles.pill,
        styles[iconPosition],
        isLabelSplit && styles.split,
        style,
      ]}
      {...targetProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && icon && <ScaledIcon name={icon} color={text} />}
      <ScaledText
        variant={variant === 'primary' ? 'primaryButton' : labelVariant}
        color={text}
        isCentred
        style={iconPosition === 'top' ? styles.labelBelowIcon : styles.label}
      >
        {isLabelSplit ? label.replace(/ (?=\S+$)/, '\n') : label}
      </ScaledText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  primary: { minHeight: sizes.primaryButton },
  pill: { borderRadius: radii.pill, gap: spacing.xs, paddingHorizontal: 10 },
  start: { flexDirection: 'row' },
  end: { flexDirection: 'row-reverse' },
  top: { flexGrow: 1, gap: 2, paddingHorizontal: 0 },
  split: { gap: 2, paddingHorizontal: 0, paddingVertical: spacing.xs },
  label: { flexShrink: 1, paddingHorizontal: 2 },
  labelBelowIcon: { alignSelf: 'stretch' },
});
