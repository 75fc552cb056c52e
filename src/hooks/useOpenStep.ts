import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Guide } from '../types/api';
import { findOpenStep } from '../utils/openSteps';
import { getResumeStepIndex } from '../utils/progress';
import { useMemberGuideActions, useProgress } from './useMemberGuides';
import { useStores } from './useStores';

/** Opens `guide` at its saved progress while the screen is mounted, and returns the step index. */
export function useOpenStep(guide: Guide): number {
  const { openStep, closeStep } = useMemberGuideActions();
  const progress = useProgress(guide.id);
  const openStepIndex = useStore(
    useStores().memberGuides,
    ({ openSteps }) => findOpenStep(openSteps, guide)?.stepIndex,
  );
  const { id, version } = guide;

  useEffect(() => () => closeStep({ id, version }), [closeStep, id, version]);
  useFocusEffect(useCallback(() => openStep(guide), [openStep, guide]));

  return openStepIndex ?? getResumeStepIndex(guide, progress);
}
