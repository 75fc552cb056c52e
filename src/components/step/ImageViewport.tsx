import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useImageLoad } from '../../hooks/useImageLoad';
import { palette } from '../../theme';
import type { Step } from '../../types/api';
import type { Size } from '../../types/geometry';
import { computeImageRect, getImageSize } from '../../utils/cropRect';
import { HighlightOverlay } from './HighlightOverlay';
import { ImagePlaceholder } from './ImagePlaceholder';

interface CroppedImageProps {
  step: Step;
  viewport: Size;
  /** A hidden image still loads and decodes, so it appears at once when it becomes visible. */
  isVisible: boolean;
  onFailure?(): void;
}

function CroppedImage({ step, viewport, isVisible, onFailure }: CroppedImageProps): ReactNode {
  const { status, imageProps } = useImageLoad(step.imageUrl);
  const imageRect = computeImageRect(getImageSize(step), step.highlight, viewport);
  const { x: left, y: top, width, height } = imageRect;

  useEffect(() => {
    if (isVisible && status === 'failed') {
      onFailure?.();
    }
  }, [isVisible, status, onFailure]);

  return (
    <>
      <View
        testID={isVisible ? 'step-image' : 'preloaded-image'}
        collapsable={false}
        style={{ position: 'absolute', left, top, width, height, opacity: isVisible ? 1 : 0 }}
      >
        <Image {...imageProps} style={StyleSheet.absoluteFill} />
      </View>
      {isVisible && status !== 'ready' && <ImagePlaceholder status={status} />}
      {isVisible && status === 'ready' && step.highlight && (
        <HighlightOverlay highlight={step.highlight} imageRect={imageRect} viewport={viewport} />
      )}
    </>
  );
}

interface ImageViewportProps {
  step: Step;
  /** Its image is loaded in advance. */
  nextStep?: Step;
  style: StyleProp<ViewStyle>;
  onFailure?(): void;
}

/** Fills the size that `style` gives it with the part of the step's image around its highlight. */
export function ImageViewport({ step, nextStep, style, onFailure }: ImageViewportProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const mountedSteps = nextStep ? [step, nextStep] : [step];
  return (
    <View
      testID="image-viewport"
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      style={[styles.viewport, style]}
    >
      {viewport.width > 0 &&
        mountedSteps.map((mountedStep) => (
          <CroppedImage
            key={mountedStep.id}
            step={mountedStep}
            viewport={viewport}
            isVisible={mountedStep === step}
            onFailure={onFailure}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', backgroundColor: palette.navy },
});
