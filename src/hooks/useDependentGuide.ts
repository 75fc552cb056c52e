import { useStore } from 'zustand';

import type { GuideSummary } from '../types/api';
import { useAppNavigation } from './useAppNavigation';
import { useCatalogue } from './useCatalogue';
import { useStores } from './useStores';

/** Returns a function that opens a prerequisite of the guide `dependentId`. */
export function usePrerequisiteOpener(dependentId: string): (prerequisite: GuideSummary) => void {
  const navigation = useAppNavigation();
  const { setDependentGuide } = useStores().guides.getState();
  return ({ id, slug }) => {
    setDependentGuide(id, dependentId);
    navigation.push('GuideOverview', { slug });
  };
}

/** Returns the guide from which `guideId` was last opened as a prerequisite. */
export function useDependentGuide(guideId: string): GuideSummary | undefined {
  const dependentId = useStore(useStores().guides, (state) => state.dependentIdsByGuideId[guideId]);
  return useCatalogue().guideEntriesById.get(dependentId ?? '')?.guide;
}
