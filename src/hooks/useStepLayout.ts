import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from './useTextScale';

// Heights inside the safe area. Below the first two, the image would push the instruction out of view.
const MIN_HEIGHT_FOR_IMAGE_FIRST = 620;
const MIN_HEIGHT_FOR_NOTICE_AND_IMAGE_FIRST = 700;
const MIN_HEIGHT_FOR_TALL_TOOLBAR = 820;
// At a text scale of 1.
const MIN_WIDTH_FOR_SIDE_ICONS = 390;

export interface StepLayout {
  /** The image precedes the instruction, and takes the height that the rest leaves. */
  isImageFirst: boolean;
  /** The toolbar's icons are beside their labels, which leaves more height for the image. */
  hasSideIcons: boolean;
}

export function useStepLayout(hasNotice: boolean): StepLayout {
  const { isStacked, columnWidth, factor } = useTextScale();
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const minHeight = hasNotice ? MIN_HEIGHT_FOR_NOTICE_AND_IMAGE_FIRST : MIN_HEIGHT_FOR_IMAGE_FIRST;
  return {
    isImageFirst: !isStacked && height >= minHeight,
    hasSideIcons:
      isStacked ||
      (height < MIN_HEIGHT_FOR_TALL_TOOLBAR && columnWidth >= MIN_WIDTH_FOR_SIDE_ICONS * factor),
  };
}
