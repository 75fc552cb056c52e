import { fetchGuide } from '../../services/catalogue.service';
import { getErrorCode, isPermanentRejection } from '../../services/http.client';
import type { Guide } from '../../types/api';
import { readStoredGuide, writeStoredGuide } from '../guideStorage';
import type { GuideResult } from '../loadedGuides.store';
import type { AppRuntime } from '../runtime';
import { findCacheEntry, markGuideRecent, removeCacheEntry, setCacheEntry } from './cacheIndex';
import { downloadImages } from './images';

function getLoadedGuide({ stores }: AppRuntime, slug: string): Guide | undefined {
  return stores.loadedGuides.getState().resultsBySlug.get(slug)?.guide;
}

function setGuideResult({ stores }: AppRuntime, slug: string, result: GuideResult): void {
  stores.loadedGuides.setState(({ resultsBySlug }) => ({
    resultsBySlug: new Map(resultsBySlug).set(slug, result),
  }));
}

/** The next cache update deletes the guide's stored value and images. */
export function markGuideUnavailable(runtime: AppRuntime, slug: string): void {
  setGuideResult(runtime, slug, { errorCode: 'guide_not_found' });
  removeCacheEntry(runtime, slug);
  runtime.stores.guideCache.setState(({ recentSlugs }) => ({
    recentSlugs: recentSlugs.filter((other) => other !== slug),
  }));
}

async function loadCachedGuide(runtime: AppRuntime, slug: string): Promise<void> {
  try {
    const guide = await readStoredGuide(runtime.device.keyValueStorage, slug);
    setGuideResult(runtime, slug, { guide });
  } catch (error) {
    runtime.device.logError(`Reading cached guide ${slug} failed`, error);
    removeCacheEntry(runtime, slug);
  }
}

/** Downloads the guide unless the cached copy is current. `onDownload` runs before it is stored. */
export async function cacheGuide(
  runtime: AppRuntime,
  slug: string,
  onDownload?: () => void,
): Promise<void> {
  const { device, http } = runtime;
  const document = await fetchGuide(http, slug, findCacheEntry(runtime, slug)?.etag ?? '');
  if (document === null) {
    return;
  }
  const { body: guide, etag } = document;
  setGuideResult(runtime, slug, { guide });
  onDownload?.();
  await writeStoredGuide(device.keyValueStorage, guide);
  setCacheEntry(runtime, guide, etag);
}

/** Loads the guide into `loadedGuides`, from the device first and then from the server. */
export async function openGuide(runtime: AppRuntime, slug: string): Promise<void> {
  if (!getLoadedGuide(runtime, slug) && findCacheEntry(runtime, slug)) {
    await loadCachedGuide(runtime, slug);
  }
  if (getLoadedGuide(runtime, slug)) {
    markGuideRecent(runtime, slug);
  } else {
    setGuideResult(runtime, slug, {});
  }
  try {
    await cacheGuide(runtime, slug, () => markGuideRecent(runtime, slug));
    await downloadImages(runtime, findCacheEntry(runtime, slug)?.imageUrls ?? []);
  } catch (error) {
    if (isPermanentRejection(error)) {
      markGuideUnavailable(runtime, slug);
      void runtime.tasks.refreshCatalogue();
    } else if (!getLoadedGuide(runtime, slug)) {
      setGuideResult(runtime, slug, { errorCode: getErrorCode(error) });
    }
  }
  // Evicts the oldest guide, and retries whatever failed above.
  void runtime.tasks.updateGuideCache();
}
