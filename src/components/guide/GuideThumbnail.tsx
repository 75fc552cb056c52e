import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageLoad } from '../../hooks/useImageLoad';
import { palette, radii, useColors } from '../../theme';
import type { Step } from '../../types/api';
import type { GuideStep } from '../../types/guideProps';
import { ScaledIcon } from '../common/ScaledIcon';

function formatPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

function ThumbnailImage({ step }: Pick<GuideStep, 'step'>): ReactNode {
  const { status, imageProps } = useImageLoad(step.imageUrl);
  const { highlight } = step;
  const ringPosition = highlight && {
    left: formatPercent(highlight.x),
    top: formatPercent(highlight.y),
    width: formatPercent(highlight.w),
    height: formatPercent(highlight.h),
  };
  return (
    <View style={[styles.image, { aspectRatio: step.imageWidth / step.imageHeight }]}>
      <Image {...imageProps} style={StyleSheet.absoluteFill} />
      {status === 'ready' && ringPosition && <View style={[styles.ring, ringPosition]} />}
    </View>
  );
}

interface GuideThumbnailProps {
  /** Undefined while the guide is loading. */
  step: Step | undefined;
}

/** The top of a phone that shows the step's image. */
export function GuideThumbnail({ step }: GuideThumbnailProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.frame, { borderColor: colors.imageFrame, backgroundColor: colors.surface }]}
    >
      <ScaledIcon name="image-outline" color="controlBorder" size={36} />
      {step && <ThumbnailImage step={step} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 108,
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 4,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  image: { position: 'absolute', top: 0, width: '100%' },
  ring: {
    position: 'absolute',
    borderWidth: 3,
    borderRadius: 6,
    borderColor: palette.gold,
    boxShadow: `0 0 0 1px ${palette.ink}`,
  },
});
