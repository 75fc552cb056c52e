import type { ReactElement, ReactNode } from 'react';

import { ScaledText } from '../components/common/ScaledText';
import { ListLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { PasswordWarning } from '../components/step/PasswordWarning';
import { StepCard } from '../components/step/StepCard';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useGuide } from '../hooks/useGuide';
import { useMemberGuideActions, useProgress } from '../hooks/useMemberGuides';
import { strings } from '../i18n/en';
import type { Step } from '../types/api';
import type { GuideProps } from '../types/guideProps';
import type { ScreenProps } from '../types/navigation';
import { getFullStepText } from '../utils/guideText';
import { isResumable } from '../utils/progress';

function StepList({ guide }: GuideProps): ReactNode {
  const navigation = useAppNavigation();
  const { moveToStep } = useMemberGuideActions();
  const progress = useProgress(guide.id);

  function openStep(step: Step): void {
    moveToStep(guide, step.index);
    navigation.replace('Step', { slug: guide.slug });
  }

  function renderStep(step: Step): ReactElement {
    const isCurrent = isResumable(guide, progress) && progress.currentStep === step.index;
    return (
      <StepCard
        step={step}
        isCurrent={isCurrent}
        description={getFullStepText(step)}
        onPress={() => openStep(step)}
      >
        {step.passwordWarning && <PasswordWarning />}
        <ScaledText variant="lead">{step.text}</ScaledText>
      </StepCard>
    );
  }

  return (
    <ListLayout items={guide.steps} getKey={(step) => step.id} renderItem={renderStep}>
      <ScreenTitle title={guide.title} isCompact />
      <ScaledText>{strings.stepList.introduction}</ScaledText>
    </ListLayout>
  );
}

export function AllStepsScreen({ route }: ScreenProps<'AllSteps'>): ReactNode {
  const request = useGuide(route.params.slug);
  return request.guide ? <StepList guide={request.guide} /> : <GuideStatusLayout {...request} />;
}
