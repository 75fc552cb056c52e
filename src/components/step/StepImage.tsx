import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useImageUri } from '../../hooks/useImageUri';
import { strings } from '../../i18n/en';
import { radii, useColors } from '../../theme';
import type { Step } from '../../types/api';
import { IconText } from '../common/IconText';
import { RetryButton } from '../common/RetryButton';
import { ScaledText } from '../common/ScaledText';
import { usePanelStyle } from '../common/SurfacePanel';
import { TouchTarget } from '../common/TouchTarget';
import { ImageCaption, useCaptionLines } from './ImageCaption';
import { ImageViewport } from './ImageViewport';

const MIN_FLEXIBLE_HEIGHT = 140;
const FIXED_HEIGHT = 280;
// In a short window, the image and its caption must fit between the pinned bars.
const MAX_WINDOW_HEIGHT_RATIO = 0.45;

interface StepImageProps {
  step: Step;
  nextStep: Step | undefined;
  /** Takes the height that the rest of the step leaves, rather than a fixed one. */
  isFlexible: boolean;
  onPress(): void;
  ref: Ref<View>;
}

export function StepImage({ step, nextStep, isFlexible, onPress, ref }: StepImageProps): ReactNode {
  const colors = useColors();
  const panelStyle = usePanelStyle();
  const window = useWindowDimensions();
  const uri = useImageUri(step.imageUrl);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const captionLines = useCaptionLines(step);
  const fixedHeight = Math.min(FIXED_HEIGHT, window.height * MAX_WINDOW_HEIGHT_RATIO);

  if (failedUri === uri) {
    return (
      <View style={[panelStyle, isFlexible && styles.flexibleFrame]}>
        <IconText icon="image-outline" weight="bold" text={strings.step.imageStatus.failed} />
        <ScaledText>{step.imageAlt}</ScaledText>
        <RetryButton variant="secondary" onPress={() => setFailedUri(null)} />
      </View>
    );
  }
  return (
    <TouchTarget
      ref={ref}
      aria-label={`${step.imageAlt} ${[...captionLines, strings.step.enlarge].join('. ')}`}
      onPress={onPress}
      style={[
        styles.frame,
        { borderColor: colors.imageFrame, backgroundColor: colors.imageFrame },
        isFlexible && styles.flexibleFrame,
      ]}
    >
      <ImageViewport
        step={step}
        nextStep={nextStep}
        style={isFlexible ? styles.flexibleViewport : { height: fixedHeight }}
        onFailure={() => setFailedUri(uri)}
      />
      <ImageCaption step={step} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 3, borderRadius: radii.panel },
  flexibleFrame: { flexGrow: 1, justifyContent: 'center' },
  flexibleViewport: { flexGrow: 1, minHeight: MIN_FLEXIBLE_HEIGHT },
});
