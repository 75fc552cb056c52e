import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageUri } from '../../hooks/useImageUri';
import { radii, useColors } from '../../theme';
import type { Step } from '../../types/api';

interface GuideThumbnailProps {
  /** Undefined while the guide is loading. */
  step: Step | undefined;
}

/** The top of a phone that shows the step's image. */
export function GuideThumbnail({ step }: GuideThumbnailProps): ReactNode {
  const colors = useColors();
  const uri = useImageUri(step?.imageUrl ?? '');
  return (
    <View
      style={[styles.frame, { borderColor: colors.imageFrame, backgroundColor: colors.surface }]}
    >
      {step && (
        <Image
          accessibilityLabel=""
          accessibilityIgnoresInvertColors
          source={uri}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 108,
    minHeight: 132,
    overflow: 'hidden',
    borderWidth: 4,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
});
