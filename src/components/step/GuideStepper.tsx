import { type ReactNode, useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFirstStepSheets } from '../../hooks/useFirstStepSheets';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useMemberGuideActions, useProgress } from '../../hooks/useMemberGuides';
import { useOpenStep } from '../../hooks/useOpenStep';
import { useModalButton, useStepModals } from '../../hooks/useStepModals';
import { useSystemBack } from '../../hooks/useSystemBack';
import { useTextScale } from '../../hooks/useTextScale';
import { useUsageEvent } from '../../hooks/useUsageEvent';
import { strings } from '../../i18n/en';
import type { GuideProps } from '../../types/guideProps';
import { isProgressOutdated } from '../../utils/progress';
import { ActionButton } from '../common/ActionButton';
import { BackPill } from '../common/BackPill';
import { ScreenLayout } from '../common/ScreenLayout';
import { GuideUpdatedNotice } from '../guide/GuideUpdatedNotice';
import { StepContent } from './StepContent';

// The column width, at a text scale of 1, at which all three top bar buttons fit with their icons.
const MIN_WIDTH_FOR_ICONS = 384;

interface GuideStepperProps extends GuideProps {
  changeNotice: ReactNode;
}

export function GuideStepper({ guide, changeNotice }: GuideStepperProps): ReactNode {
  const navigation = useAppNavigation();
  const { isStacked, hasDecoration, columnWidth, factor } = useTextScale();
  const { moveToStep, finishGuide } = useMemberGuideActions();
  const [wasGuideUpdated] = useState(isProgressOutdated(guide, useProgress(guide.id)));
  const { stepIndex, previousStepIndex } = useOpenStep(guide);
  const modals = useStepModals(guide.slug, stepIndex);
  const helpButtonProps = useModalButton(modals, 'StepHelp');
  const step = guide.steps[stepIndex - 1];
  const isLastStep = stepIndex === guide.stepCount;

  function moveBack(): void {
    if (previousStepIndex > 0) {
      moveToStep(guide, previousStepIndex);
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

  useFirstStepSheets(guide.slug, stepIndex);
  useKeepAwake();
  useSystemBack(moveBack);
  useUsageEvent('step_viewed', guide.id, stepIndex);

  const hasIcons = isStacked || columnWidth >= MIN_WIDTH_FOR_ICONS * factor;
  const isHelpPinned = !isStacked || hasDecoration;
  const helpButton = (
    <ActionButton
      variant={isHelpPinned ? 'pill' : 'secondary'}
      icon={hasIcons ? 'help-buoy-outline' : undefined}
      label={strings.step.help}
      {...helpButtonProps}
    />
  );
  const exitButton = (
    <ActionButton
      variant={isStacked ? 'secondary' : 'pill'}
      icon={hasIcons ? 'home-outline' : undefined}
      label={isStacked ? strings.step.exit : strings.step.shortExit}
      aria-label={strings.step.exit}
      onPress={() => navigation.popTo('Home')}
    />
  );
  const topBar = (
    <>
      <BackPill onPress={moveBack} />
      {isHelpPinned && helpButton}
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
  const notice = changeNotice || (wasGuideUpdated && stepIndex === 1 && <GuideUpdatedNotice />);

  return (
    <ScreenLayout topBar={topBar} footer={forwardButton} scrollResetKey={stepIndex}>
      {step && <StepContent guide={guide} step={step} notice={notice} modals={modals} />}
      {!isHelpPinned && helpButton}
      {isStacked && exitButton}
    </ScreenLayout>
  );
}
