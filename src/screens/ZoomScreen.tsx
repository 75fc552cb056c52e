import { Image } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ActionButton } from '../components/common/ActionButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { HighlightOverlay } from '../components/step/HighlightOverlay';
import { ZoomControls } from '../components/step/ZoomControls';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import { useImageUri } from '../hooks/useImageUri';
import { useRouteStep } from '../hooks/useRouteStep';
import { useSystemBack } from '../hooks/useSystemBack';
import { useZoom } from '../hooks/useZoom';
import { strings } from '../i18n/en';
import { palette } from '../theme';
import type { Size } from '../types/geometry';
import type { ScreenProps } from '../types/navigation';
import { computeZoomBounds } from '../utils/zoomTransform';

export function ZoomScreen({ navigation, route }: ScreenProps<'Zoom'>): ReactNode {
  const { imageUrl, imageAlt, imageWidth, imageHeight, highlight } = useRouteStep(
    route.params,
  ).step;
  const uri = useImageUri(imageUrl);
  const imageRef = useAccessibilityFocus();
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const bounds = useMemo(
    () => computeZoomBounds({ width: imageWidth, height: imageHeight }, viewport),
    [imageWidth, imageHeight, viewport],
  );
  const zoom = useZoom(bounds, highlight);
  useSystemBack(navigation.goBack);
  const { content } = bounds;
  const closeButton = (
    <ActionButton
      variant="pill"
      icon="close"
      label={strings.common.close}
      onPress={navigation.goBack}
    />
  );

  return (
    // On Android a modal screen can be outside the app's own gesture root.
    <GestureHandlerRootView
      aria-modal
      role="dialog"
      aria-label={strings.zoom.title}
      onAccessibilityEscape={navigation.goBack}
    >
      <ScreenFrame topBar={closeButton} footer={<ZoomControls zoom={zoom} />}>
        <GestureDetector gesture={zoom.gesture}>
          <View
            testID="zoom-viewport"
            onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
            style={styles.viewport}
          >
            <Animated.View testID="zoom-content" style={zoom.animatedStyle}>
              <View ref={imageRef} accessible role="img" aria-label={imageAlt}>
                <Image
                  accessibilityLabel=""
                  accessibilityIgnoresInvertColors
                  source={uri}
                  cachePolicy="memory"
                  contentFit="contain"
                  allowDownscaling={false}
                  style={content}
                />
              </View>
              {highlight && (
                <HighlightOverlay
                  highlight={highlight}
                  imageRect={{ x: 0, y: 0, ...content }}
                  viewport={content}
                />
              )}
            </Animated.View>
          </View>
        </GestureDetector>
      </ScreenFrame>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.ink,
  },
});
