import { getErrorCode, isPermanentRejection } from '../../services/http.client';
import { getCatalogueImageUrls, getGuideImageUrls } from '../../utils/imageNames';
import { deleteStoredGuide, listStoredSlugs } from '../guideStorage';
import type { AppRuntime } from '../runtime';
import { findCacheEntry, removeCacheEntry } from './cacheIndex';
import { cacheGuide, markGuideUnavailable } from './guides';
import { deleteImagesExcept, downloadImages } from './images';
import { getMemberGuides } from './memberGuides';

/** The guides that must work offline: recently opened, in progress or saved. */
function getRetainedSlugs(runtime: AppRuntime): Set<string> {
  const { progressRecords, savedGuides } = getMemberGuides(runtime);
  const unfinishedRecords = progressRecords.filter((record) => record.state === 'in_progress');
  const guideIds = new Set([...unfinishedRecords, ...savedGuides].map((record) => record.guideId));
  const guides = runtime.stores.catalogue.getState().catalogue?.guides ?? [];
  const { entries, recentSlugs } = runtime.stores.guideCache.getState();
  // Entries are included so that a missing or stale catalogue cannot evict a saved guide.
  const memberGuides = [...guides, ...entries].filter((guide) => guideIds.has(guide.id));
  return new Set([...recentSlugs, ...memberGuides.map((guide) => guide.slug)]);
}

function getRetainedImageUrls({ stores }: AppRuntime): string[] {
  const { activeGuide } = stores.loadedGuides.getState();
  return [
    ...getCatalogueImageUrls(stores.catalogue.getState().catalogue),
    ...stores.guideCache.getState().entries.flatMap((entry) => entry.imageUrls),
    ...(activeGuide ? getGuideImageUrls(activeGuide) : []),
  ];
}

/** Deletes every stored guide and image that is not retained. Never rejects. */
export async function evictGuides(runtime: AppRuntime): Promise<void> {
  const { device } = runtime;
  try {
    const storedSlugs = await listStoredSlugs(device.keyValueStorage);
    const retainedSlugs = getRetainedSlugs(runtime);
    const evictedSlugs = storedSlugs.filter((slug) => !retainedSlugs.has(slug));
    evictedSlugs.forEach((slug) => removeCacheEntry(runtime, slug));
    await Promise.all([
      ...evictedSlugs.map((slug) => deleteStoredGuide(device.keyValueStorage, slug)),
      deleteImagesExcept(runtime, getRetainedImageUrls(runtime)),
    ]);
  } catch (error) {
    device.logError('Evicting cached guides failed', error);
  }
}

/** Makes no request for a guide that is complete and that the catalogue shows as unchanged. */
async function downloadMissingGuideFiles(
  runtime: AppRuntime,
  slug: string,
  updatedAt = '',
): Promise<void> {
  const entry = findCacheEntry(runtime, slug);
  if (entry === undefined || Date.parse(updatedAt) > Date.parse(entry.updatedAt)) {
    await cacheGuide(runtime, slug).catch((error: unknown) => {
      if (!isPermanentRejection(error)) {
        throw error;
      }
      markGuideUnavailable(runtime, slug);
    });
  }
  await downloadImages(runtime, findCacheEntry(runtime, slug)?.imageUrls ?? []);
}

/** Makes the device hold exactly the retained guides and their images. Run it through `tasks`. */
export async function updateGuideCache(runtime: AppRuntime): Promise<void> {
  await evictGuides(runtime);
  const { catalogue } = runtime.stores.catalogue.getState();
  const updatedAtBySlug = new Map(catalogue?.guides.map((guide) => [guide.slug, guide.updatedAt]));
  const errors: unknown[] = [];

  /** One broken guide or image must not block the others, but no connection blocks them all. */
  function collectError(error: unknown): void {
    if (getErrorCode(error) === 'offline') {
      throw error;
    }
    errors.push(error);
  }

  await downloadImages(runtime, getCatalogueImageUrls(catalogue)).catch(collectError);
  for (const slug of getRetainedSlugs(runtime)) {
    await downloadMissingGuideFiles(runtime, slug, updatedAtBySlug.get(slug)).catch(collectError);
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
