import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../../i18n/en';
import { spacing, useColors } from '../../theme';
import type { Step } from '../../types/api';
import { ScaledText } from '../common/ScaledText';
import { usePanelStyle } from '../common/SurfacePanel';
import { TouchTarget } from '../common/TouchTarget';
import { ImageViewport } from './ImageViewport';

const IMAGE_HEIGHTS = { column: 170, fullWidth: 240 };

interface StepCardProps extends PropsWithChildren {
  step: Step;
  isCurrent: boolean;
  isInColumn?: boolean;
  /** What a screen reader says after the step number. */
  description: string;
  onPress(): void;
}

/** A step's marked image and number, which opens that step. `children` follow the number. */
export function StepCard({
  step,
  isCurrent,
  isInColumn = false,
  description,
  onPress,
  children,
}: StepCardProps): ReactNode {
  const colors = useColors();
  const label = isCurrent
    ? strings.stepList.currentStep(step.index)
    : strings.stepList.step(step.index);
  return (
    <TouchTarget
      aria-label={`${label}. ${description}`}
      onPress={onPress}
      style={[
        usePanelStyle(),
        styles.card,
        isInColumn && styles.columnCard,
        { borderColor: isCurrent ? colors.primary : colors.controlBorder },
      ]}
    >
      <ImageViewport
        step={step}
        style={{ height: isInColumn ? IMAGE_HEIGHTS.column : IMAGE_HEIGHTS.fullWidth }}
      />
      <ScaledText
        variant="cardTitle"
        color={isCurrent ? 'onPrimary' : 'text'}
        style={[styles.label, { backgroundColor: isCurrent ? colors.primary : colors.tint }]}
      >
        {label}
      </ScaledText>
      {Boolean(children) && <View style={styles.body}>{children}</View>}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderWidth: 2, overflow: 'hidden' },
  columnCard: { width: '48.5%' },
  label: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  body: { gap: spacing.sm, padding: spacing.md },
});
