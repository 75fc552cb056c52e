import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { BottomSheet } from '../components/common/BottomSheet';
import { ScaledText } from '../components/common/ScaledText';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { HomeGestureFigure } from '../components/step/HomeGestureFigure';
import { SheetSpeechControl } from '../components/step/SheetSpeechControl';
import { useDevice } from '../hooks/useDevice';
import { useRouteStep } from '../hooks/useRouteStep';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function AppSwitchingScreen({ navigation, route }: ScreenProps<'AppSwitching'>): ReactNode {
  const { guide } = useRouteStep(route.params);
  const { phoneKind } = useDevice();
  const copy = strings.appSwitching;
  const introduction = copy.introduction(guide.targetApp?.name ?? copy.otherApp);
  const spokenParts = [
    introduction,
    copy.leaveTitle,
    copy.leave[phoneKind],
    copy.returnTitle,
    copy.return,
  ];

  return (
    <BottomSheet
      title={copy.title}
      footer={<ActionButton variant="primary" label={copy.close} onPress={navigation.goBack} />}
      onClose={navigation.goBack}
    >
      <ScaledText>{introduction}</ScaledText>
      <SurfacePanel>
        <HomeGestureFigure />
        <ScaledText boldPrefix={copy.leaveTitle}>{copy.leave[phoneKind]}</ScaledText>
        <ScaledText boldPrefix={copy.returnTitle}>{copy.return}</ScaledText>
      </SurfacePanel>
      <SheetSpeechControl text={spokenParts.join(' ')} />
    </BottomSheet>
  );
}
