import { useEffect, useState } from 'react';

import { getMemberGuides, saveProgress } from '../store/actions/memberGuides';
import { recordUsageEvent } from '../store/actions/usageEvents';
import type { Guide } from '../types/api';
import { getResumeStepIndex, isProgressOutdated } from '../utils/progress';
import { useRuntime } from './useRuntime';
import { useUsageEvent } from './useUsageEvent';

interface GuideSession {
  stepIndex: number;
  wasGuideUpdated: boolean;
  moveToStep(stepIndex: number): void;
  finishGuide(): void;
}

/** Tracks one pass through a guide, and saves progress at every move. */
export function useGuideSession(guide: Guide, shouldRestart: boolean): GuideSession {
  const runtime = useRuntime();
  const [initialProgress] = useState(() =>
    shouldRestart
      ? undefined
      : getMemberGuides(runtime).progressRecords.find((record) => record.guideId === guide.id),
  );
  const [stepIndex, setStepIndex] = useState(getResumeStepIndex(guide, initialProgress));

  useEffect(() => {
    runtime.stores.loadedGuides.setState({ activeGuide: guide });
    return () => runtime.stores.loadedGuides.setState({ activeGuide: null });
  }, [runtime, guide]);

  useEffect(() => {
    if (initialProgress?.state !== 'in_progress' || isProgressOutdated(guide, initialProgress)) {
      saveProgress(runtime, guide, 1, 'in_progress');
      recordUsageEvent(runtime, { name: 'guide_started', guideId: guide.id });
    }
  }, [runtime, guide, initialProgress]);

  useUsageEvent('step_viewed', guide.id, stepIndex);

  function moveToStep(index: number): void {
    setStepIndex(index);
    saveProgress(runtime, guide, index, 'in_progress');
  }

  function finishGuide(): void {
    saveProgress(runtime, guide, guide.stepCount, 'finished');
    recordUsageEvent(runtime, { name: 'guide_finished', guideId: guide.id });
  }

  const wasGuideUpdated = isProgressOutdated(guide, initialProgress);
  return { stepIndex, wasGuideUpdated, moveToStep, finishGuide };
}
