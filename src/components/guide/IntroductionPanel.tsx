import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { strings } from '../../i18n/en';
import { IconText } from '../common/IconText';
import { SurfacePanel } from '../common/SurfacePanel';

export function IntroductionPanel(): ReactNode {
  const { title, otherApp, images, returnOnIos, returnOnAndroid } = strings.introduction;
  return (
    <SurfacePanel title={title}>
      <IconText icon="swap-horizontal" text={otherApp} />
      <IconText icon="image-outline" text={images} />
      <IconText
        icon="arrow-undo-outline"
        text={Platform.OS === 'android' ? returnOnAndroid : returnOnIos}
      />
    </SurfacePanel>
  );
}
