import type { ReactNode } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { strings } from '../../i18n/en';
import { SettingSwitch } from './SettingSwitch';

export function AutoReadSwitch(): ReactNode {
  const { isAutoReadEnabled, changeDeviceSettings } = useSettings();
  return (
    <SettingSwitch
      label={strings.settings.autoRead}
      isEnabled={isAutoReadEnabled}
      onChange={(isEnabled) => changeDeviceSettings({ isAutoReadEnabled: isEnabled })}
    />
  );
}
