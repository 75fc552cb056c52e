import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { palette } from '../../theme';
import type { Highlight } from '../../types/api';
import type * as geometry from '../../types/geometry';
import { computeHighlightRect, computeRingRect } from '../../utils/cropRect';

const RING_WIDTH = 9;
const GOLD_STROKE_WIDTH = 5;
const MAX_CORNER_RADIUS = 14;

interface HighlightOverlayProps {
  highlight: Highlight;
  /** Where the whole image is drawn, relative to `viewport`. */
  imageRect: geometry.Rect;
  viewport: geometry.Size;
}

/** A gold ring between two navy lines, which shows on any background, with the rest dimmed. */
export function HighlightOverlay({
  highlight,
  imageRect,
  viewport,
}: HighlightOverlayProps): ReactNode {
  const ring = computeRingRect(computeHighlightRect(highlight, imageRect), RING_WIDTH, viewport);
  const radius = Math.min(MAX_CORNER_RADIUS, ring.width / 2, ring.height / 2);
  const straightWidth = ring.width - 2 * radius;
  const straightHeight = ring.height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  const scrimPath = `M0 0 H${viewport.width} V${viewport.height} H0 Z
    M${ring.x + radius} ${ring.y}
    h${straightWidth} ${arc} ${radius} ${radius} v${straightHeight} ${arc} ${-radius} ${radius}
    h${-straightWidth} ${arc} ${-radius} ${-radius} v${-straightHeight} ${arc} ${radius} ${-radius} Z`;

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path d={scrimPath} fill={palette.imageScrim} fillRule="evenodd" />
        <Rect {...ring} rx={radius} fill="none" stroke={palette.ink} strokeWidth={RING_WIDTH} />
        <Rect
          testID="highlight"
          {...ring}
          rx={radius}
          fill="none"
          stroke={palette.gold}
          strokeWidth={GOLD_STROKE_WIDTH}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
