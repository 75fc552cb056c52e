import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { palette, spacing } from '../../theme';
import type { Highlight, Step } from '../../types/api';
import { computeHighlightRect, computeRingRect } from '../../utils/cropRect';
import { ScaledIcon } from '../common/ScaledIcon';
import { ScaledText } from '../common/ScaledText';
import { TextScaleLimit } from '../common/TextScaleProvider';

const MAP_SIZE = { width: 24, height: 42 };
const OUTLINE_RECT = { x: 1, y: 1, width: 22, height: 40 };
const SCREEN_RECT = { x: 5, y: 5, width: 14, height: 32 };
const MIN_MARKER_SIZE = 5;
const UNSCALED_SHORT_CAPTION_WIDTH = 270;

interface PositionMapProps {
  highlight: Highlight | null;
}

/** A phone outline that shows where the highlight is in the whole image. */
function PositionMap({ highlight }: PositionMapProps): ReactNode {
  const markerRect =
    highlight &&
    computeRingRect(computeHighlightRect(highlight, SCREEN_RECT), MIN_MARKER_SIZE, MAP_SIZE);
  return (
    <Svg aria-hidden {...MAP_SIZE}>
      <Rect {...OUTLINE_RECT} rx={5} fill="none" stroke={palette.cream} strokeWidth={2} />
      {markerRect && <Rect {...markerRect} rx={3} fill={palette.gold} stroke={palette.ink} />}
    </Svg>
  );
}

/** At large text sizes the caption is one word, which still says what kind of image it is. */
export function useCaptionLines(step: Step): [kind: string, caveat?: string] {
  const { word, phrase } = strings.step.imageKind[step.imageKind];
  return useTextScale().isStacked ? [word] : [phrase, strings.step.imageCaveat];
}

interface ImageCaptionProps {
  step: Step;
}

export function ImageCaption({ step }: ImageCaptionProps): ReactNode {
  const [kind, caveat] = useCaptionLines(step);
  return (
    <TextScaleLimit unscaledWidth={UNSCALED_SHORT_CAPTION_WIDTH}>
      <View style={styles.caption}>
        <PositionMap highlight={step.highlight} />
        <View style={styles.description}>
          <ScaledText variant="smallLabel" color="onHeader">
            {kind}
          </ScaledText>
          {caveat !== undefined && (
            <ScaledText variant="detail" color="onHeader">
              {caveat}
            </ScaledText>
          )}
        </View>
        <ScaledIcon name="expand-outline" color="onHeader" />
        <ScaledText variant="smallLabel" color="onHeader">
          {strings.step.enlarge}
        </ScaledText>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingTop: spacing.xs,
    paddingBottom: 2,
  },
  description: { flex: 1 },
});
