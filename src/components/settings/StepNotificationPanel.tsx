import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useStepNotificationSetting } from '../../hooks/useStepNotificationSetting';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { ErrorMessage } from '../common/ErrorMessage';
import { ScaledText } from '../common/ScaledText';
import { SurfacePanel } from '../common/SurfacePanel';
import { SettingSwitch } from './SettingSwitch';

export function StepNotificationPanel(): ReactNode {
  const { isEnabled, wasPermissionDenied, setEnabled } = useStepNotificationSetting();
  const { title, explanation, settingLabel, blocked, openPhoneSettings } = strings.notification;
  return (
    <SurfacePanel title={title}>
      <ScaledText>{explanation(strings.appSwitching.otherApp)}</ScaledText>
      <SettingSwitch label={settingLabel} isEnabled={isEnabled} onChange={setEnabled} />
      {wasPermissionDenied && (
        <>
          <ErrorMessage message={blocked} />
          <ActionButton
            icon="settings-outline"
            label={openPhoneSettings}
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
    </SurfacePanel>
  );
}
