import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';

/** Opens, one after the other, the sheets that the device has not shown before a step yet. */
export function useFirstStepSheets(slug: string, stepIndex: number): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { stepNotifier } = useDevice();
  const { wasAppSwitchingShown, wasStepNotificationOffered, changeDeviceSettings } = useSettings();

  const openNextSheet = useEffectEvent(() => {
    if (!wasAppSwitchingShown) {
      changeDeviceSettings({ wasAppSwitchingShown: true });
      navigation.navigate('AppSwitching', { slug, stepIndex });
    } else if (stepNotifier && !wasStepNotificationOffered) {
      changeDeviceSettings({ wasStepNotificationOffered: true });
      navigation.navigate('NotificationOffer', { slug, stepIndex });
    }
  });

  useEffect(() => {
    if (isFocused) {
      openNextSheet();
    }
  }, [isFocused]);
}
