import { useState } from 'react';

import { useDevice } from './useDevice';
import { useSettings } from './useSettings';

interface StepNotificationSetting {
  isEnabled: boolean;
  wasPermissionDenied: boolean;
  /** Requests the system's permission before enabling. Resolves to the resulting `isEnabled`. */
  setEnabled(isEnabled: boolean): Promise<boolean>;
}

export function useStepNotificationSetting(): StepNotificationSetting {
  const { stepNotifier } = useDevice();
  const { isStepNotificationEnabled, changeDeviceSettings } = useSettings();
  const [wasPermissionDenied, setWasPermissionDenied] = useState(false);

  async function setEnabled(isRequested: boolean): Promise<boolean> {
    const isEnabled =
      isRequested && stepNotifier !== null && (await stepNotifier.requestPermission());
    changeDeviceSettings({
      isStepNotificationEnabled: isEnabled,
      wasStepNotificationOffered: true,
    });
    setWasPermissionDenied(isRequested && !isEnabled);
    return isEnabled;
  }

  return { isEnabled: isStepNotificationEnabled, wasPermissionDenied, setEnabled };
}
