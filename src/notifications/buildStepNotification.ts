import { strings } from '../i18n/en';
import type { GuideStep } from '../types/guideProps';
import type { StepNotification } from '../types/stepNotification';
import { getFullStepText } from '../utils/guideText';

export function buildStepNotification({ guide, step }: GuideStep): StepNotification {
  const { back, next, branchHint } = strings.notification;
  const forwardButton: StepNotification['buttons'][number] =
    step.index === guide.stepCount
      ? { action: 'finish', label: strings.step.finish }
      : { action: 'next', label: next };
  const text = getFullStepText(step);
  return {
    title: strings.common.stepPosition(step.index, guide.stepCount),
    text: step.branch ? `${text} ${branchHint(step.branch.label)}` : text,
    buttons: step.index > 1 ? [{ action: 'back', label: back }, forwardButton] : [forwardButton],
    step: { slug: guide.slug, guideVersion: guide.version, stepIndex: step.index },
  };
}
