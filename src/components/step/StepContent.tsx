import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useHasReturned } from '../../hooks/useHasReturned';
import { useOpenableApp } from '../../hooks/useOpenableApp';
import { useStepLayout } from '../../hooks/useStepLayout';
import { type StepModals, useModalButton } from '../../hooks/useStepModals';
import { strings } from '../../i18n/en';
import { spacing } from '../../theme';
import type { GuideStep } from '../../types/guideProps';
import { getFullStepText, getSizingText } from '../../utils/guideText';
import { ProgressBar } from '../common/ProgressBar';
import { ScaledText } from '../common/ScaledText';
import { BranchButton } from './BranchButton';
import { PasswordWarning } from './PasswordWarning';
import { StepImage } from './StepImage';
import { StepToolbar } from './StepToolbar';
import { TargetAppButton } from './TargetAppButton';
import { WebsiteButton } from './WebsiteButton';

interface StepHeadingProps extends GuideStep {
  takesFocus: boolean;
}

/** Its label includes the warning and instruction, so a screen reader says them before the image. */
function StepHeading({ guide, step, takesFocus }: StepHeadingProps): ReactNode {
  const headingRef = useAccessibilityFocus(takesFocus);
  const label = `${strings.common.stepPosition(step.index, guide.stepCount)}. ${getFullStepText(step)}`;
  return (
    <View ref={headingRef} accessible role="heading" aria-label={label}>
      <ProgressBar stepIndex={step.index} stepCount={guide.stepCount} />
    </View>
  );
}

interface StepContentProps extends GuideStep {
  notice: ReactNode;
  modals: StepModals;
}

export function StepContent({ guide, step, notice, modals }: StepContentProps): ReactNode {
  const layout = useStepLayout(step.passwordWarning || Boolean(notice));
  const { isImageFirst } = layout;
  const imageButtonProps = useModalButton(modals, 'Zoom');
  const openableApp = useOpenableApp(guide);
  const hasReturned = useHasReturned(step.id);

  const title = (
    <ScaledText variant="detail" color="mutedText">
      {guide.title}
    </ScaledText>
  );
  const forwardLabel = step.index === guide.stepCount ? strings.step.finish : strings.step.next;
  const instruction = (
    <View>
      <ScaledText variant="instruction" sizingText={getSizingText(guide)}>
        {step.text}
      </ScaledText>
      {hasReturned && (
        <ScaledText color="success">{strings.appSwitching.returnHint(forwardLabel)}</ScaledText>
      )}
    </View>
  );
  return (
    <View style={styles.content}>
      <View>
        {isImageFirst && title}
        <StepHeading
          key={step.id}
          guide={guide}
          step={step}
          takesFocus={modals.lastModalName === null}
        />
      </View>
      {notice}
      {step.passwordWarning && <PasswordWarning />}
      {!isImageFirst && instruction}
      <StepImage
        step={step}
        nextStep={guide.steps[step.index]}
        isFlexible={isImageFirst}
        {...imageButtonProps}
      />
      {isImageFirst && instruction}
      <Fragment key={step.id}>
        {step.linkUrl !== null && <WebsiteButton url={step.linkUrl} />}
        <BranchButton guide={guide} step={step} />
        {openableApp && step.linkUrl === null && step.branch === null && (
          <TargetAppButton app={openableApp} />
        )}
      </Fragment>
      <StepToolbar step={step} modals={modals} {...layout} />
      {!isImageFirst && title}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.sm } });
