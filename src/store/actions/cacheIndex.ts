import type { Guide } from '../../types/api';
import { getGuideImageUrls } from '../../utils/imageNames';
import type { GuideCacheState } from '../guideCache.store';
import { listStoredSlugs, readStoredGuide } from '../guideStorage';
import type { AppRuntime } from '../runtime';

const MAX_RECENT_GUIDE_COUNT = 20;

export function findCacheEntry(
  { stores }: AppRuntime,
  slug: string,
): GuideCacheState['entries'][number] | undefined {
  return stores.guideCache.getState().entries.find((entry) => entry.slug === slug);
}

export function setCacheEntry({ stores }: AppRuntime, guide: Guide, etag: string): void {
  const { id, slug, updatedAt } = guide;
  const entry = { id, slug, etag, updatedAt, imageUrls: getGuideImageUrls(guide) };
  stores.guideCache.setState(({ entries }) => ({
    entries: [entry, ...entries.filter((other) => other.slug !== slug)],
  }));
}

export function removeCacheEntry({ stores }: AppRuntime, slug: string): void {
  stores.guideCache.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.slug !== slug),
  }));
}

/** Only for a guide that has loaded: one that fails to open must not evict another. */
export function markGuideRecent({ stores }: AppRuntime, slug: string): void {
  stores.guideCache.setState(({ recentSlugs }) => ({
    recentSlugs: [...new Set([slug, ...recentSlugs])].slice(0, MAX_RECENT_GUIDE_COUNT),
  }));
}

/** Indexes the stored guides again, so that a corrupt index does not evict them. Never rejects. */
export async function rebuildCacheIndex(runtime: AppRuntime): Promise<void> {
  const { device } = runtime;
  try {
    for (const slug of await listStoredSlugs(device.keyValueStorage)) {
      setCacheEntry(runtime, await readStoredGuide(device.keyValueStorage, slug), '');
      markGuideRecent(runtime, slug);
    }
  } catch (error) {
    device.logError('Rebuilding the guide cache index failed', error);
  }
}
