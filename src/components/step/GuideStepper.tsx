import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGuideSession } from '../../hooks/useGuideSession';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSystemBack } from '../../hooks/useSystemBack';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import type { Guide } from '../../types/api';
import { ActionButton } from '../common/ActionButton';
import { BackPill } from '../common/BackPill';
import { ScreenLayout } from '../common/ScreenLayout';
import { StepContent } from './StepContent';

interface GuideStepperProps {
  guide: Guide;
  shouldRestart: boolean;
}

export function GuideStepper({ guide, shouldRestart }: GuideStepperProps): ReactNode {
  const navigation = useAppNavigation();
  const { isStacked } = useTextScale();
  const { stepIndex, ...session } = useGuideSession(guide, shouldRestart);
  const step = guide.steps[stepIndex - 1];
  const isLastStep = stepIndex === guide.stepCount;

  function moveBack(): void {
    if (stepIndex > 1) {
      session.moveToStep(stepIndex - 1);
    } else {
      navigation.popTo('GuideOverview', { slug: guide.slug });
    }
  }

  function moveForward(): void {
    if (isLastStep) {
      session.finishGuide();
      navigation.replace('Done', { guide });
    } else {
      session.moveToStep(stepIndex + 1);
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
      {step && (
        <StepContent
          guide={guide}
          step={step}
          showsUpdateNotice={session.wasGuideUpdated && stepIndex === 1}
        />
      )}
      {isStacked && exitButton}
    </ScreenLayout>
  );
}
