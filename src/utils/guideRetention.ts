import * as v from 'valibot';

import type { Catalogue, Guide } from '../types/api';
import type { MemberGuides } from '../types/pendingChange';
import { getGuideImageUrls } from './imageNames';

export const cacheEntrySchema = v.object({
  id: v.string(),
  slug: v.string(),
  etag: v.string(),
  updatedAt: v.string(),
  imageUrls: v.array(v.string()),
  /** The prerequisite guides and the guides that branches lead to. */
  linkedGuideIds: v.optional(v.array(v.string()), []),
});

/** Describes a cached guide, so that start-up and eviction need not read the guide itself. */
export type CacheEntry = v.InferOutput<typeof cacheEntrySchema>;

export function buildCacheEntry(guide: Guide, etag: string): CacheEntry {
  const { id, slug, updatedAt, prerequisiteGuideIds } = guide;
  const imageUrls = getGuideImageUrls(guide);
  const branchGuideIds = guide.steps.flatMap((step) => step.branch?.guideId ?? []);
  return {
    id,
    slug,
    etag,
    updatedAt,
    imageUrls,
    linkedGuideIds: [...prerequisiteGuideIds, ...branchGuideIds],
  };
}

/**
 * Returns the guides that must work offline: those recently opened, in progress or saved, and the
 * prerequisite and branch guides of those.
 */
export function getRetainedSlugs(
  { entries, recentSlugs }: { entries: CacheEntry[]; recentSlugs: string[] },
  { progressRecords, savedGuides }: MemberGuides,
  catalogue: Catalogue | null,
): Set<string> {
  // Entries are included so that a missing or stale catalogue cannot evict a saved guide.
  const knownGuides = [...(catalogue?.guides ?? []), ...entries];
  const slugsById = new Map(knownGuides.map(({ id, slug }) => [id, slug]));

  const unfinishedRecords = progressRecords.filter((record) => record.state === 'in_progress');
  const memberSlugs = [...unfinishedRecords, ...savedGuides].flatMap(
    ({ guideId }) => slugsById.get(guideId) ?? [],
  );
  const rootSlugs = new Set([...recentSlugs, ...memberSlugs]);
  const linkedSlugs = entries
    .filter((entry) => rootSlugs.has(entry.slug))
    .flatMap((entry) => entry.linkedGuideIds)
    .flatMap((guideId) => slugsById.get(guideId) ?? []);
  return new Set([...rootSlugs, ...linkedSlugs]);
}
