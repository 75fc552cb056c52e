import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../../i18n/en';
import { spacing, useColors } from '../../theme';
import { ScaledIcon } from '../common/ScaledIcon';
import { ScaledText } from '../common/ScaledText';
import { TextScaleLimit } from '../common/TextScaleProvider';

// The width of a thumbnail's column, in which the message must also fit.
const UNSCALED_WIDTH = 320;

interface ImagePlaceholderProps {
  status: 'loading' | 'failed';
}

export function ImagePlaceholder({ status }: ImagePlaceholderProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.placeholder, { backgroundColor: colors.tint }]}>
      <TextScaleLimit unscaledWidth={UNSCALED_WIDTH}>
        <ScaledIcon name="image-outline" />
        <ScaledText variant="detail" isCentred>
          {strings.step.imageStatus[status]}
        </ScaledText>
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
});
