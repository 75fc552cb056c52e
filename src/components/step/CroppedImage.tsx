import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageUri } from '../../hooks/useImageUri';
import type { Step } from '../../types/api';
import type { Size } from '../../types/geometry';
import { computeImageRect } from '../../utils/cropRect';
import { HighlightOverlay } from './HighlightOverlay';

interface CroppedImageProps {
  step: Step;
  viewport: Size;
  /** A hidden image still loads and decodes, so it appears at once when it becomes visible. */
  isVisible: boolean;
  onError(uri: string): void;
}

export function CroppedImage({ step, viewport, isVisible, onError }: CroppedImageProps): ReactNode {
  const uri = useImageUri(step.imageUrl);
  const imageSize = { width: step.imageWidth, height: step.imageHeight };
  const imageRect = computeImageRect(imageSize, step.highlight, viewport);
  const { x: left, y: top, width, height } = imageRect;
  return (
    <>
      <View
        testID={isVisible ? 'step-image' : 'preloaded-image'}
        collapsable={false}
        style={{ position: 'absolute', left, top, width, height, opacity: isVisible ? 1 : 0 }}
      >
        <Image
          accessibilityLabel=""
          accessibilityIgnoresInvertColors
          source={uri}
          cachePolicy="memory"
          contentFit="contain"
          onError={() => onError(uri)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {isVisible && step.highlight && (
        <HighlightOverlay highlight={step.highlight} imageRect={imageRect} viewport={viewport} />
      )}
    </>
  );
}
