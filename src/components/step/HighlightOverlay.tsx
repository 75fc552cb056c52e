import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Rect as SvgRect, Svg } from 'react-native-svg';

import { palette } from '../../theme';
import type { Highlight } from '../../types/api';
import type { Rect, Size } from '../../types/geometry';
import { computeHighlightRect, computeRingRect } from '../../utils/cropRect';
import { computeZoomedRect, type ZoomBounds, type ZoomTransform } from '../../utils/zoomTransform';

const RING_WIDTH = 9;
const CORNER_RADIUS = 14;

// A gold stroke over a wider navy one shows on any background.
const OUTLINE_STROKE = {
  rx: CORNER_RADIUS,
  fill: 'none',
  stroke: palette.ink,
  strokeWidth: RING_WIDTH,
};
const GOLD_STROKE = { ...OUTLINE_STROKE, stroke: palette.gold, strokeWidth: 5 };

const AnimatedRect = Animated.createAnimatedComponent(SvgRect);

function OverlayCanvas({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

interface HighlightOverlayProps {
  highlight: Highlight;
  /** Where the whole image is drawn, relative to `viewport`. */
  imageRect: Rect;
  viewport: Size;
}

export function HighlightOverlay({
  highlight,
  imageRect,
  viewport,
}: HighlightOverlayProps): ReactNode {
  const ringRect = computeRingRect(
    computeHighlightRect(highlight, imageRect),
    RING_WIDTH,
    viewport,
  );
  return (
    <OverlayCanvas>
      <SvgRect {...ringRect} {...OUTLINE_STROKE} />
      <SvgRect testID="highlight" {...ringRect} {...GOLD_STROKE} />
    </OverlayCanvas>
  );
}

interface ZoomedHighlightOverlayProps {
  highlight: Highlight;
  transform: SharedValue<ZoomTransform>;
  bounds: ZoomBounds;
}

/** Follows the zoomed image without being scaled, so that the strokes keep their width. */
export function ZoomedHighlightOverlay({
  highlight,
  transform,
  bounds,
}: ZoomedHighlightOverlayProps): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const { x, y, width, height } = computeHighlightRect(
      highlight,
      computeZoomedRect(transform.get(), bounds),
    );
    return {
      x: x - RING_WIDTH / 2,
      y: y - RING_WIDTH / 2,
      width: width + RING_WIDTH,
      height: height + RING_WIDTH,
    };
  });
  return (
    <OverlayCanvas>
      <AnimatedRect animatedProps={animatedProps} {...OUTLINE_STROKE} />
      <AnimatedRect testID="zoom-highlight" animatedProps={animatedProps} {...GOLD_STROKE} />
    </OverlayCanvas>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
