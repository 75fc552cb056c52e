import type { ReactNode } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { strings } from '../../i18n/en';
import { SettingSwitch } from './SettingSwitch';

export function StatisticsSwitch(): ReactNode {
  const { statsEnabled, changeAccountSettings } = useSettings();
  return (
    <SettingSwitch
      label={strings.settings.statistics}
      isEnabled={statsEnabled}
      onChange={(isEnabled) => changeAccountSettings({ statsEnabled: isEnabled })}
    />
  );
}
