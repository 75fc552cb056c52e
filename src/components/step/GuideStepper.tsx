import { type ReactNode, useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useMemberGuideActions, useProgress } from '../../hooks/useMemberGuides';
import { useOpenStep } from '../../hooks/useOpenStep';
import { useSystemBack } from '../../hooks/useSystemBack';
import { useTextScale } from '../../hooks/useTextScale';
import { useUsageEvent } from '../../hooks/useUsageEvent';
import { strings } from '../../i18n/en';
import type { Guide } from '../../types/api';
import { isProgressOutdated } from '../../utils/progress';
import { ActionButton } from '../common/ActionButton';
import { BackPill } from '../common/BackPill';
import { ScreenLayout } from '../common/ScreenLayout';
import { StepContent } from './StepContent';

interface GuideStepperProps {
  guide: Guide;
  changeNotice: ReactNode;
}

export function GuideStepper({ guide, changeNotice }: GuideStepperProps): ReactNode {
  const navigation = useAppNavigation();
  const { isStacked } = useTextScale();
  const { moveToStep, finishGuide } = useMemberGuideActions();
  const [wasGuideUpdated] = useState(isProgressOutdated(guide, useProgress(guide.id)));
  const stepIndex = useOpenStep(guide);
  useUsageEvent('step_viewed', guide.id, stepIndex);
  const step = guide.steps[stepIndex - 1];
  const isLastStep = stepIndex === guide.stepCount;

  function moveBack(): void {
    if (stepIndex > 1) {
      moveToStep(guide, stepIndex - 1);
    } else {
      navigation.popTo('GuideOverview', { slug: guide.slug });
    }
  }

  function moveForward(): void {
    if (isLastStep) {
      finishGuide(guide);
      navigation.replace('Done', { slug: guide.slug });
    } else {
      moveToStep(guide, stepIndex + 1);
    }
  }

  useKeepAwake();
  useSystemBack(moveBack);

  const exitButton = (
    <ActionButton
      variant={isStacked ? 'secondary' : 'pill'}
      icon="home-outline"
      label={strings.step.exit}
      onPress={() => navigation.popTo('Home')}
    />
  );
  const topBar = (
    <>
      <BackPill onPress={moveBack} />
      {!isStacked && exitButton}
    </>
  );
  const forwardButton = (
    <ActionButton
      variant="primary"
      icon={isLastStep ? 'checkmark' : 'arrow-forward'}
      iconPosition="end"
      label={isLastStep ? strings.step.finish : strings.step.next}
      onPress={moveForward}
    />
  );

  return (
    <ScreenLayout topBar={topBar} footer={forwardButton} scrollResetKey={stepIndex}>
      {changeNotice}
      {step && (
        <StepContent
          guide={guide}
          step={step}
          showsUpdateNotice={wasGuideUpdated && stepIndex === 1}
        />
      )}
      {isStacked && exitButton}
    </ScreenLayout>
  );
}
