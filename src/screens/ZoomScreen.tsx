import { Image } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ActionButton } from '../components/common/ActionButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { ZoomedHighlightOverlay } from '../components/step/HighlightOverlay';
import { ImagePlaceholder } from '../components/step/ImagePlaceholder';
import { ZoomControls } from '../components/step/ZoomControls';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import { useImageLoad } from '../hooks/useImageLoad';
import { useRouteStep } from '../hooks/useRouteStep';
import { useSystemBack } from '../hooks/useSystemBack';
import { useZoom } from '../hooks/useZoom';
import { strings } from '../i18n/en';
import { palette } from '../theme';
import type { Size } from '../types/geometry';
import type { ScreenProps } from '../types/navigation';
import { getImageSize } from '../utils/cropRect';
import { computeZoomBounds } from '../utils/zoomTransform';

export function ZoomScreen({ navigation, route }: ScreenProps<'Zoom'>): ReactNode {
  const { step } = useRouteStep(route.params);
  const { status, imageProps } = useImageLoad(step.imageUrl);
  const imageRef = useAccessibilityFocus();
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const bounds = useMemo(() => computeZoomBounds(getImageSize(step), viewport), [step, viewport]);
  const zoom = useZoom(bounds, step.highlight);
  const { transform } = zoom;
  useSystemBack(navigation.goBack);

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const closeButton = (
    <ActionButton
      variant="pill"
      icon="close"
      label={strings.common.close}
      onPress={navigation.goBack}
    />
  );

  return (
    // A full-screen modal is outside the window of the app's own gesture root and inset provider.
    <GestureHandlerRootView
      aria-modal
      role="dialog"
      aria-label={strings.zoom.title}
      onAccessibilityEscape={navigation.goBack}
    >
      <SafeAreaProvider>
        <ScreenFrame topBar={closeButton} footer={<ZoomControls zoom={zoom} />}>
          <GestureDetector gesture={zoom.gesture}>
            <View
              testID="zoom-viewport"
              onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
              style={styles.viewport}
            >
              <Animated.View testID="zoom-content" style={animatedStyle}>
                <View ref={imageRef} accessible role="img" aria-label={step.imageAlt}>
                  <Image {...imageProps} allowDownscaling={false} style={bounds.content} />
                </View>
              </Animated.View>
              {status !== 'ready' && <ImagePlaceholder status={status} />}
              {status === 'ready' && step.highlight && (
                <ZoomedHighlightOverlay
                  highlight={step.highlight}
                  transform={transform}
                  bounds={bounds}
                />
              )}
            </View>
          </GestureDetector>
        </ScreenFrame>
      </SafeAreaProvider>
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
