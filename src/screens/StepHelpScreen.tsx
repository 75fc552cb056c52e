import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { BottomSheet } from '../components/common/BottomSheet';
import { NavigationCard } from '../components/common/NavigationCard';
import { ScaledIcon } from '../components/common/ScaledIcon';
import { ScaledText } from '../components/common/ScaledText';
import { HelpPanel } from '../components/guide/HelpPanel';
import { HelpRequestCard } from '../components/step/HelpRequestCard';
import { ReturnToStepButton } from '../components/step/ReturnToStepButton';
import { SheetSpeechControl } from '../components/step/SheetSpeechControl';
import { useRouteStep } from '../hooks/useRouteStep';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';
import { getSpokenHelp } from '../utils/guideText';

export function StepHelpScreen({ navigation, route }: ScreenProps<'StepHelp'>): ReactNode {
  const { guide, step } = useRouteStep(route.params);
  const { title, reassurance, mismatch, askSomeone } = strings.help;
  const buttonLabels = [mismatch.title, askSomeone.title, strings.appSwitching.title];
  const spokenText = `${reassurance} ${strings.help.spokenChoices(buttonLabels)} ${getSpokenHelp(guide)}`;

  return (
    <BottomSheet title={title} footer={<ReturnToStepButton />} onClose={navigation.goBack}>
      <ScaledText>{reassurance}</ScaledText>
      <SheetSpeechControl text={spokenText} />
      <NavigationCard
        title={mismatch.title}
        details={[mismatch.detail]}
        image={<ScaledIcon name="images-outline" />}
        onPress={() => navigation.replace('StepPicker', route.params)}
      />
      <HelpRequestCard guide={guide} step={step} />
      <HelpPanel guide={guide} />
      <ActionButton
        icon="swap-horizontal"
        label={strings.appSwitching.title}
        onPress={() => navigation.replace('AppSwitching', route.params)}
      />
    </BottomSheet>
  );
}
