import { useStore } from 'zustand';

import type { GuideSummary } from '../types/api';
import { findGuideRecord } from '../utils/progress';
import { useCatalogue } from './useCatalogue';
import { useMemberGuides } from './useMemberGuides';
import { useStores } from './useStores';

/** Returns the most recently opened unfinished guide that has `guideId` as a prerequisite. */
export function useDependentGuide(guideId: string): GuideSummary | undefined {
  const { entries, recentSlugs } = useStore(useStores().guides);
  const { progressRecords } = useMemberGuides();
  const { guideEntriesById } = useCatalogue();

  const entry = recentSlugs
    .flatMap((slug) => entries.find((candidate) => candidate.slug === slug) ?? [])
    .filter(({ id }) => findGuideRecord(progressRecords, id)?.state !== 'finished')
    .find(({ prerequisiteGuideIds }) => prerequisiteGuideIds.includes(guideId));
  return entry && guideEntriesById.get(entry.id)?.guide;
}
