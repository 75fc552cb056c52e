import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { IconText } from '../components/common/IconText';
import { NavigationCard } from '../components/common/NavigationCard';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { OptionChips } from '../components/settings/OptionChips';
import { SignOutControl } from '../components/settings/SignOutControl';
import { StatisticsSwitch } from '../components/settings/StatisticsSwitch';
import { SignInButton } from '../components/signIn/SignInButton';
import { SpeechButton } from '../components/step/SpeechButton';
import { SpeechStatus } from '../components/step/SpeechStatus';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { useSetting } from '../hooks/useSetting';
import { useSpeech } from '../hooks/useSpeech';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';
import { formatUkMobile } from '../utils/phoneNumber';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { appVersion } = useRuntime().device.config;
  const { member } = useSession();
  const [textBoost, setTextBoost] = useSetting('textBoost');
  const [speechRate, setSpeechRate] = useSetting('speechRate');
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
          onSelect={setTextBoost}
        />
        <ScaledText variant="instruction">{strings.settings.textSample}</ScaledText>
      </SurfacePanel>
      <SurfacePanel title={strings.settings.speechSpeed}>
        <OptionChips
          groupLabel={strings.settings.speechSpeed}
          values={['slow', 'normal']}
          labels={strings.settings.speechRate}
          selectedValue={speechRate}
          onSelect={setSpeechRate}
        />
        <SpeechButton speech={speech} startLabel={strings.settings.playSample} />
        <SpeechStatus speech={speech} />
      </SurfacePanel>
      <StatisticsSwitch />
      <NavigationCard
        title={strings.privacy.title}
        onPress={() => navigation.navigate('Privacy')}
      />
      {member === null ? (
        <SignInButton />
      ) : (
        <SurfacePanel title={strings.settings.account}>
          <IconText icon="phone-portrait-outline" text={formatUkMobile(member.phoneE164)} />
          <SignOutControl />
          <ActionButton
            variant="danger"
            label={strings.deleteAccount.title}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SurfacePanel>
      )}
      <ScaledText variant="caption" color="mutedText" isCentred>
        {strings.settings.version(appVersion)}
      </ScaledText>
    </ScreenLayout>
  );
}
