import type { Guide, GuideSummary, Progress } from '../types/api';

/** A version change invalidates `currentStep`. */
export function isResumable(
  guide: GuideSummary,
  progress: Progress | undefined,
): progress is Progress {
  return (
    progress?.state === 'in_progress' &&
    progress.guideVersion === guide.version &&
    progress.currentStep <= guide.stepCount
  );
}

/** Returns the 1-based step index to open. */
export function getResumeStepIndex(guide: GuideSummary, progress: Progress | undefined): number {
  return isResumable(guide, progress) ? progress.currentStep : 1;
}

/** Returns the step whose branch led to `stepIndex`, or else the one before it. 0 before step 1. */
export function getPreviousStepIndex(
  guide: Guide,
  stepIndex: number,
  branchedStepIds: string[],
): number {
  const branchStep = guide.steps.find(
    (step) => step.branch?.stepIndex === stepIndex && branchedStepIds.includes(step.id),
  );
  return branchStep?.index ?? stepIndex - 1;
}

export function isProgressOutdated(guide: GuideSummary, progress: Progress | undefined): boolean {
  return progress?.state === 'in_progress' && progress.guideVersion !== guide.version;
}

export function findGuideRecord<GuideRecord extends { guideId: string }>(
  records: GuideRecord[],
  guideId: string,
): GuideRecord | undefined {
  return records.find((record) => record.guideId === guideId);
}

/** Returns now, or the latest `updatedAt` of `replacedRecords` if the device's clock is behind it. */
export function computeUpdatedAt(replacedRecords: (Progress | null | undefined)[]): string {
  const replacedTimes = replacedRecords.map((record) =>
    record ? Date.parse(record.updatedAt) : 0,
  );
  return new Date(Math.max(Date.now(), ...replacedTimes)).toISOString();
}
