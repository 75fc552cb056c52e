import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageUri } from '../../hooks/useImageUri';
import { strings } from '../../i18n/en';
import { radii, useColors } from '../../theme';
import type { Step } from '../../types/api';
import type { Size } from '../../types/geometry';
import { ActionButton } from '../common/ActionButton';
import { IconText } from '../common/IconText';
import { ScaledText } from '../common/ScaledText';
import { usePanelStyle } from '../common/SurfacePanel';
import { TouchTarget } from '../common/TouchTarget';
import { CroppedImage } from './CroppedImage';
import { ImageCaption } from './ImageCaption';

const MIN_CROP_HEIGHT = 160;

interface StepImageProps {
  step: Step;
  nextStep: Step | undefined;
  onPress(): void;
  ref: Ref<View>;
}

/** Takes the height that the rest of the step leaves, whether or not the image has loaded. */
export function StepImage({ step, nextStep, onPress, ref }: StepImageProps): ReactNode {
  const colors = useColors();
  const panelStyle = usePanelStyle();
  const uri = useImageUri(step.imageUrl);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [failedUris, setFailedUris] = useState<string[]>([]);

  if (failedUris.includes(uri)) {
    return (
      <View style={[panelStyle, styles.fallback]}>
        <IconText icon="image-outline" weight="bold" text={strings.step.imageFailed} />
        <ScaledText>{step.imageAlt}</ScaledText>
        <ActionButton
          icon="refresh"
          label={strings.common.retry}
          onPress={() => setFailedUris([])}
        />
      </View>
    );
  }

  const mountedSteps = nextStep ? [step, nextStep] : [step];
  return (
    <TouchTarget
      ref={ref}
      aria-label={strings.step.imageLabel(step.imageAlt)}
      onPress={onPress}
      style={[styles.frame, { borderColor: colors.controlBorder, backgroundColor: colors.surface }]}
    >
      <View
        testID="image-viewport"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={[styles.viewport, { backgroundColor: colors.tint }]}
      >
        {viewport !== null &&
          viewport.width > 0 &&
          mountedSteps.map((mountedStep) => (
            <CroppedImage
              key={mountedStep.id}
              step={mountedStep}
              viewport={viewport}
              isVisible={mountedStep === step}
              onError={(failedUri) => setFailedUris((uris) => [...uris, failedUri])}
            />
          ))}
      </View>
      <ImageCaption step={step} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', borderWidth: 1, borderRadius: radii.panel },
  viewport: { flexGrow: 1, minHeight: MIN_CROP_HEIGHT, overflow: 'hidden' },
  fallback: { flexGrow: 1, justifyContent: 'center' },
});
