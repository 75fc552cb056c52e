import type { GuideSuggestion } from '../types/api';
import type { CatalogueIndex, GuideEntry } from './catalogueIndex';
import { groupItems } from './groupItems';
import { isGuideSafeWithAdvice, type UrgentAdviceKind } from './search/urgentAdvice';

/** One task, with its guide at each organisation that has one. */
export interface GuideTask {
  title: string;
  reason?: string;
  entries: GuideEntry[];
}

/** Groups `entries` by title, keeping their order. */
export function groupIntoTasks(entries: GuideEntry[], reason?: string): GuideTask[] {
  return [...groupItems(entries, ({ guide }) => guide.title)].map(([title, taskEntries]) => ({
    title,
    reason,
    entries: taskEntries,
  }));
}

/** Keeps the guides for the device's kind of phone, unless the query named an organisation. */
export function buildSuggestedTasks(
  suggestions: GuideSuggestion[],
  { guideEntriesById, appliesToPhone }: CatalogueIndex,
): GuideTask[] {
  return suggestions.flatMap(({ candidateGuideIds, isOrganisationNamed, reason }) => {
    const entries = candidateGuideIds.flatMap((guideId) => guideEntriesById.get(guideId) ?? []);
    return groupIntoTasks(
      entries.filter(({ guide }) => isOrganisationNamed || appliesToPhone(guide)),
      reason,
    );
  });
}

export function removeUnsafeTasks(
  tasks: GuideTask[],
  advice: UrgentAdviceKind | null,
): GuideTask[] {
  return tasks.filter(
    ({ entries }) =>
      advice === null || entries.every(({ guide }) => isGuideSafeWithAdvice(guide, advice)),
  );
}
