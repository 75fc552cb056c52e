import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../components/common/ActionButton';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { HelpPanel } from '../components/guide/HelpPanel';
import { HelpRequestCard } from '../components/step/HelpRequestCard';
import { ReturnToStepButton } from '../components/step/ReturnToStepButton';
import { StepCard } from '../components/step/StepCard';
import { useMemberGuideActions } from '../hooks/useMemberGuides';
import { useRouteStep } from '../hooks/useRouteStep';
import { useTextScale } from '../hooks/useTextScale';
import { useUsageEvent } from '../hooks/useUsageEvent';
import { strings } from '../i18n/en';
import { spacing } from '../theme';
import type { Step } from '../types/api';
import type { GuideStep } from '../types/guideProps';
import type { ScreenProps } from '../types/navigation';

function MismatchHelp({ guide, step }: GuideStep): ReactNode {
  useUsageEvent('screen_mismatch_reported', guide.id, step.index);
  return (
    <ScreenLayout footer={<ReturnToStepButton />}>
      <ScreenTitle title={strings.stepList.mismatchTitle} isCompact />
      <ScaledText>{strings.stepList.mismatch}</ScaledText>
      <HelpPanel guide={guide} />
      <HelpRequestCard guide={guide} step={step} />
    </ScreenLayout>
  );
}

export function StepPickerScreen({ navigation, route }: ScreenProps<'StepPicker'>): ReactNode {
  const { guide, step: currentStep } = useRouteStep(route.params);
  const { moveToStep } = useMemberGuideActions();
  const { isStacked } = useTextScale();
  const [isMismatchReported, setIsMismatchReported] = useState(false);

  function openStep(step: Step): void {
    moveToStep(guide, step.index);
    navigation.goBack();
  }

  if (isMismatchReported) {
    return <MismatchHelp guide={guide} step={currentStep} />;
  }
  return (
    <ScreenLayout
      footer={
        <ActionButton
          label={strings.stepList.noMatch}
          onPress={() => setIsMismatchReported(true)}
        />
      }
    >
      <ScreenTitle title={strings.stepList.pickerTitle} isCompact />
      <View style={[styles.list, !isStacked && styles.grid]}>
        {guide.steps.map((step) => (
          <StepCard
            key={step.id}
            step={step}
            isCurrent={step === currentStep}
            isInColumn={!isStacked}
            description={step.imageAlt}
            onPress={() => openStep(step)}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { rowGap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
