import type { ReactNode } from 'react';

import { NavigationCard } from '../components/common/NavigationCard';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { AccountPanel } from '../components/settings/AccountPanel';
import { OptionChips } from '../components/settings/OptionChips';
import { StatisticsSwitch } from '../components/settings/StatisticsSwitch';
import { SpeechButton } from '../components/step/SpeechButton';
import { SpeechStatus } from '../components/step/SpeechStatus';
import { useDevice } from '../hooks/useDevice';
import { useSettings } from '../hooks/useSettings';
import { useSpeech } from '../hooks/useSpeech';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { appVersion } = useDevice().config;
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
      <SurfacePanel title={strings.settings.speechSpeed}>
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
      <StatisticsSwitch />
      <NavigationCard
        title={strings.privacy.title}
        onPress={() => navigation.navigate('Privacy')}
      />
      <AccountPanel />
      <ScaledText variant="detail" color="mutedText" isCentred>
        {strings.settings.version(appVersion)}
      </ScaledText>
    </ScreenLayout>
  );
}
