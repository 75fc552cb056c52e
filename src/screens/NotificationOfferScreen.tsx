import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { BottomSheet } from '../components/common/BottomSheet';
import { NoticeBanner } from '../components/common/NoticeBanner';
import { ScaledText } from '../components/common/ScaledText';
import { ReturnToStepButton } from '../components/step/ReturnToStepButton';
import { useRouteStep } from '../hooks/useRouteStep';
import { useStepNotificationSetting } from '../hooks/useStepNotificationSetting';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function NotificationOfferScreen({
  navigation,
  route,
}: ScreenProps<'NotificationOffer'>): ReactNode {
  const { guide } = useRouteStep(route.params);
  const { wasPermissionDenied, setEnabled } = useStepNotificationSetting();
  const copy = strings.notification;

  async function acceptOffer(): Promise<void> {
    if ((await setEnabled(true)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (wasPermissionDenied) {
    return (
      <BottomSheet title={copy.title} footer={<ReturnToStepButton />} onClose={navigation.goBack}>
        <NoticeBanner isAnnounced icon="information-circle-outline" text={copy.refused} />
      </BottomSheet>
    );
  }
  // Neither button is pinned, because at large text sizes two would fill the window.
  return (
    <BottomSheet title={copy.title} onClose={navigation.goBack}>
      <ScaledText>
        {copy.explanation(guide.targetApp?.name ?? strings.appSwitching.otherApp)}
      </ScaledText>
      <NoticeBanner icon="arrow-down" text={copy.usage} />
      <ScaledText>{copy.permissionHint}</ScaledText>
      <ActionButton variant="primary" label={copy.accept} onPress={acceptOffer} />
      <ActionButton label={copy.decline} onPress={navigation.goBack} />
    </BottomSheet>
  );
}
