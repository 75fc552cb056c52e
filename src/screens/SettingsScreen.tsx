import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { AccountPanel } from '../components/settings/AccountPanel';
import { AutoReadSwitch } from '../components/settings/AutoReadSwitch';
import { OptionChips } from '../components/settings/OptionChips';
import { StatisticsSwitch } from '../components/settings/StatisticsSwitch';
import { StepNotificationPanel } from '../components/settings/StepNotificationPanel';
import { SpeechButton } from '../components/step/SpeechButton';
import { SpeechStatus } from '../components/step/SpeechStatus';
import { useDevice } from '../hooks/useDevice';
import { useSettings } from '../hooks/useSettings';
import { useSpeech } from '../hooks/useSpeech';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { config, stepNotifier } = useDevice();
  const { textBoost, speechRate, changeAccountSettings } = useSettings();
  const speech = useSpeech(strings.settings.speechSample);

  return (
    <ScreenLayout>
      <ScreenTitle title={strings.settings.title} />
      <SurfacePanel title={strings.settings.textSize}>
        <OptionChips
          groupLabel={strings.settings.textSize}
          values={['off', 'large', 'xlarge']}
          labels={strings.settings.textBoost}
          selectedValue={textBoost}
          onSelect={(value) => changeAccountSettings({ textBoost: value })}
        />
        <ScaledText variant="instruction">{strings.settings.textSample}</ScaledText>
      </SurfacePanel>
      <SurfacePanel title={strings.settings.speech}>
        <AutoReadSwitch />
        <ScaledText variant="label">{strings.settings.speechSpeed}</ScaledText>
        <OptionChips
          groupLabel={strings.settings.speechSpeed}
          values={['slow', 'normal']}
          labels={strings.settings.speechRate}
          selectedValue={speechRate}
          onSelect={(value) => changeAccountSettings({ speechRate: value })}
        />
        <SpeechButton speech={speech} startLabel={strings.settings.playSample} />
        <SpeechStatus speech={speech} />
      </SurfacePanel>
      {stepNotifier && <StepNotificationPanel />}
      <SurfacePanel title={strings.settings.privacy}>
        <ScaledText>{strings.settings.statisticsDetail}</ScaledText>
        <StatisticsSwitch />
        <ActionButton
          icon="document-text-outline"
          label={strings.privacy.title}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SurfacePanel>
      <AccountPanel />
      <ScaledText variant="detail" color="mutedText" isCentred>
        {strings.settings.version(config.appVersion)}
      </ScaledText>
    </ScreenLayout>
  );
}
