import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Guide } from '../types/api';
import { findOpenStep } from '../utils/openSteps';
import { getPreviousStepIndex, getResumeStepIndex } from '../utils/progress';
import { useMemberGuideActions, useProgress } from './useMemberGuides';
import { useStores } from './useStores';

/** Opens `guide` at its saved progress while the screen is mounted. */
export function useOpenStep(guide: Guide): { stepIndex: number; previousStepIndex: number } {
  const { memberGuides } = useStores();
  const { openStep, closeStep } = useMemberGuideActions();
  const progress = useProgress(guide.id);
  const openStepIndex = useStore(
    memberGuides,
    ({ openSteps }) => findOpenStep(openSteps, guide)?.stepIndex,
  );
  const branchedStepIds = useStore(memberGuides, (state) => state.branchedStepIds);
  const { id, version } = guide;

  useEffect(() => () => closeStep({ id, version }), [closeStep, id, version]);
  useFocusEffect(useCallback(() => openStep(guide), [openStep, guide]));

  const stepIndex = openStepIndex ?? getResumeStepIndex(guide, progress);
  return { stepIndex, previousStepIndex: getPreviousStepIndex(guide, stepIndex, branchedStepIds) };
}
