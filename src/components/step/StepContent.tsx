import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import type { Guide, Step } from '../../types/api';
import { ProgressBar } from '../common/ProgressBar';
import { ScaledText } from '../common/ScaledText';
import { GuideUpdatedNotice } from '../guide/GuideUpdatedNotice';
import { PasswordWarning } from './PasswordWarning';
import { StepImage } from './StepImage';
import { StepToolbar } from './StepToolbar';
import { WebsiteButton } from './WebsiteButton';

// Window heights below which the image would push the whole instruction out of view.
const MIN_HEIGHT_FOR_IMAGE_FIRST = 540;
const MIN_HEIGHT_FOR_NOTICE_AND_IMAGE_FIRST = 700;

function useIsInstructionFirst(hasNotice: boolean): boolean {
  const { height } = useWindowDimensions();
  const { hasDecoration } = useTextScale();
  if (hasNotice) {
    return height < MIN_HEIGHT_FOR_NOTICE_AND_IMAGE_FIRST || !hasDecoration;
  }
  return height < MIN_HEIGHT_FOR_IMAGE_FIRST;
}

function getSpokenText(step: Step): string {
  const { passwordWarningTitle, passwordWarning } = strings.step;
  return step.passwordWarning
    ? `${passwordWarningTitle} ${passwordWarning} ${step.text}`
    : step.text;
}

interface StepHeadingProps {
  step: Step;
  stepCount: number;
  takesFocus: boolean;
}

/** Its label includes the warning and instruction, so a screen reader says them before the image. */
function StepHeading({ step, stepCount, takesFocus }: StepHeadingProps): ReactNode {
  const headingRef = useAccessibilityFocus(takesFocus);
  const label = `${strings.common.stepPosition(step.index, stepCount)}. ${getSpokenText(step)}`;
  return (
    <View ref={headingRef} accessible role="heading" aria-label={label}>
      <ProgressBar stepIndex={step.index} stepCount={stepCount} />
    </View>
  );
}

interface StepContentProps {
  guide: Guide;
  step: Step;
  showsUpdateNotice: boolean;
}

interface FocusState {
  stepId: string;
  /** The control that opened the last modal gets focus back. A new step starts at its heading. */
  target: 'heading' | 'image' | 'explainButton';
}

export function StepContent({ guide, step, showsUpdateNotice }: StepContentProps): ReactNode {
  const navigation = useAppNavigation();
  const isInstructionFirst = useIsInstructionFirst(step.passwordWarning || showsUpdateNotice);
  const [focus, setFocus] = useState<FocusState>({ stepId: step.id, target: 'heading' });
  if (focus.stepId !== step.id) {
    setFocus({ stepId: step.id, target: 'heading' });
  }
  const imageRef = useAccessibilityFocus(focus.target === 'image');
  const explainButtonRef = useAccessibilityFocus(focus.target === 'explainButton');

  function openZoom(): void {
    setFocus({ stepId: step.id, target: 'image' });
    navigation.navigate('Zoom', { slug: guide.slug, stepIndex: step.index });
  }

  function openExplanation(): void {
    setFocus({ stepId: step.id, target: 'explainButton' });
    navigation.navigate('Explanation', { slug: guide.slug, stepIndex: step.index });
  }

  const instruction = <ScaledText variant="instruction">{step.text}</ScaledText>;
  return (
    <>
      <StepHeading
        key={`heading-${step.id}`}
        step={step}
        stepCount={guide.stepCount}
        takesFocus={focus.target === 'heading'}
      />
      {showsUpdateNotice && <GuideUpdatedNotice />}
      {step.passwordWarning && <PasswordWarning />}
      {isInstructionFirst && instruction}
      <StepImage
        isFlexible
        ref={imageRef}
        step={step}
        nextStep={guide.steps[step.index]}
        onPress={openZoom}
      />
      {!isInstructionFirst && instruction}
      {step.linkUrl !== null && <WebsiteButton key={`link-${step.id}`} url={step.linkUrl} />}
      <StepToolbar
        key={`toolbar-${step.id}`}
        spokenText={getSpokenText(step)}
        explainButtonRef={explainButtonRef}
        onExplain={openExplanation}
      />
    </>
  );
}
