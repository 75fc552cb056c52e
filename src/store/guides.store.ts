import * as v from 'valibot';

import { type Failure, isApiError, reportFailure } from '../services/apiError';
import { fetchGuide } from '../services/catalogue.service';
import type { GuideCache } from '../services/guideCache.service';
import type { HttpClient } from '../services/http.client';
import type { Catalogue, Guide } from '../types/api';
import type { MemberGuides } from '../types/pendingChange';
import {
  buildCacheEntry,
  type CacheEntry,
  cacheEntrySchema,
  getRetainedSlugs,
} from '../utils/guideRetention';
import { getCatalogueImageUrls, getGuideImageUrls, getImageFileName } from '../utils/imageNames';
import { createRetryingTask, type RetryingTask } from '../utils/retryingTask';
import { runSequentially } from '../utils/runSequentially';
import { createPersistedStore, type PersistedStore, type StorageDependencies } from './persistence';

const MAX_RECENT_GUIDE_COUNT = 20;

const schema = v.object({
  entries: v.array(cacheEntrySchema),
  /** Most recently opened first. */
  recentSlugs: v.array(v.string()),
  /** For each guide that was opened as a prerequisite, the guide that needed it. */
  dependentIdsByGuideId: v.optional(v.record(v.string(), v.string()), {}),
});

/** All fields are undefined while the guide loads. */
export interface GuideResult {
  guide?: Guide;
  /** The server has no published guide with this slug. */
  isUnavailable?: boolean;
  /** The failure of the latest request, which leaves any cached `guide` in place. */
  failure?: Failure;
}

type StoredState = v.InferOutput<typeof schema>;

export interface GuidesState extends StoredState {
  /** The latest known state of each guide that was loaded since launch. */
  resultsBySlug: ReadonlyMap<string, GuideResult>;
  storedImageNames: ReadonlySet<string>;
  loadCacheIndex(): Promise<void>;
  /** Loads the guide from the device only. */
  loadCachedGuide(slug: string): Promise<Guide | undefined>;
  /** Loads the guide from the device, then revalidates it. Never rejects. */
  openGuide(slug: string): Promise<void>;
  setDependentGuide(prerequisiteId: string, dependentId: string): void;
  /** Makes the device hold exactly the retained guides and their images. */
  updateCache: RetryingTask;
  clearCache(): void;
}

interface GuidesDependencies extends StorageDependencies {
  http: HttpClient;
  cache: GuideCache;
  isOnline(): boolean;
  getCatalogue(): Catalogue | null;
  getMemberGuides(): MemberGuides;
  /** Their images are kept even if the guide is updated or withdrawn. */
  getGuidesInUse(): Guide[];
  onCatalogueMismatch(): void;
}

export function createGuidesStore(dependencies: GuidesDependencies): PersistedStore<GuidesState> {
  const { http, cache, logError, isOnline, getCatalogue, getMemberGuides } = dependencies;
  const format = { key: 'guideCache', schema };

  return createPersistedStore<GuidesState>(dependencies, format, (set, get) => {
    function findEntry(slug: string): CacheEntry | undefined {
      return get().entries.find((entry) => entry.slug === slug);
    }

    /** Removes the entry for `slug` if `entry` is omitted. */
    function setEntry(slug: string, entry?: CacheEntry): void {
      const otherEntries = get().entries.filter((other) => other.slug !== slug);
      set({ entries: entry ? [entry, ...otherEntries] : otherEntries });
    }

    function setResult(slug: string, result: GuideResult): void {
      set({ resultsBySlug: new Map(get().resultsBySlug).set(slug, result) });
    }

    function markRecent(slug: string): void {
      set({
        recentSlugs: [...new Set([slug, ...get().recentSlugs])].slice(0, MAX_RECENT_GUIDE_COUNT),
      });
    }

    function matchesCatalogue(slug: string): boolean {
      const summary = getCatalogue()?.guides.find((guide) => guide.slug === slug);
      return findEntry(slug)?.updatedAt === summary?.updatedAt;
    }

    function listRetainedSlugs(): Set<string> {
      return getRetainedSlugs(get(), getMemberGuides(), getCatalogue());
    }

    /** Stops a corrupt `entries` value from causing the eviction of every stored guide. */
    async function rebuildEntries(): Promise<void> {
      for (const slug of await cache.listSlugs()) {
        const guide = await cache.readGuide(slug);
        setEntry(slug, guide && buildCacheEntry(guide, ''));
        markRecent(slug);
      }
    }

    async function downloadGuide(slug: string, etag = ''): Promise<void> {
      try {
        const document = await fetchGuide(http, slug, etag);
        if (document) {
          cache.writeGuide(document.body);
          setEntry(slug, buildCacheEntry(document.body, document.etag));
          setResult(slug, { guide: document.body });
        }
      } catch (error) {
        if (!isApiError(error, 'guide_not_found', 'not_found')) {
          throw error;
        }
        cache.deleteGuide(slug);
        setEntry(slug);
        setResult(slug, { isUnavailable: true });
      }
    }

    async function downloadImage(imageUrl: string): Promise<void> {
      const imageName = getImageFileName(imageUrl);
      if (!get().storedImageNames.has(imageName)) {
        await cache.downloadImage(imageUrl);
        set({ storedImageNames: new Set(get().storedImageNames).add(imageName) });
      }
    }

    async function downloadMissingFiles(slug: string): Promise<void> {
      if (!matchesCatalogue(slug)) {
        await downloadGuide(slug, findEntry(slug)?.etag);
      }
      await Promise.all(findEntry(slug)?.imageUrls.map(downloadImage) ?? []);
    }

    async function evictUnretainedFiles(): Promise<void> {
      const storedSlugs = await cache.listSlugs();
      const retainedSlugs = listRetainedSlugs();
      for (const slug of storedSlugs.filter((storedSlug) => !retainedSlugs.has(storedSlug))) {
        cache.deleteGuide(slug);
        setEntry(slug);
      }
      const retainedUrls = [
        ...getCatalogueImageUrls(getCatalogue()),
        ...get().entries.flatMap((entry) => entry.imageUrls),
        ...dependencies.getGuidesInUse().flatMap(getGuideImageUrls),
      ];
      const retainedNames = new Set(retainedUrls.map(getImageFileName));
      const storedNames = [...get().storedImageNames];
      set({ storedImageNames: new Set(storedNames.filter((name) => retainedNames.has(name))) });
      await Promise.all(
        storedNames.filter((name) => !retainedNames.has(name)).map(cache.deleteImage),
      );
    }

    async function evictAndDownload(): Promise<void> {
      await evictUnretainedFiles();
      if (!isOnline()) {
        return;
      }
      const slugs = listRetainedSlugs();
      await Promise.all([
        runSequentially(getCatalogueImageUrls(getCatalogue()), downloadImage),
        runSequentially(slugs, downloadMissingFiles),
      ]);
      // A downloaded guide can link to further guides.
      if (listRetainedSlugs().size > slugs.size) {
        void get().updateCache();
      }
    }

    return {
      entries: [],
      recentSlugs: [],
      dependentIdsByGuideId: {},
      resultsBySlug: new Map(),
      storedImageNames: new Set(),

      async loadCacheIndex() {
        set({ storedImageNames: new Set(await cache.listImageNames()) });
        if (get().entries.length === 0) {
          await rebuildEntries();
        }
      },

      async loadCachedGuide(slug) {
        const guide = get().resultsBySlug.get(slug)?.guide ?? (await cache.readGuide(slug));
        setResult(slug, { guide, isUnavailable: get().resultsBySlug.get(slug)?.isUnavailable });
        return guide;
      },

      async openGuide(slug) {
        const cachedGuide = await get().loadCachedGuide(slug);
        if (cachedGuide) {
          markRecent(slug);
        }
        try {
          await downloadGuide(slug, cachedGuide && findEntry(slug)?.etag);
        } catch (error) {
          const failure = reportFailure(logError, `Opening guide ${slug}`, error);
          setResult(slug, { failure, ...get().resultsBySlug.get(slug) });
          return;
        }
        const entry = findEntry(slug);
        if (entry) {
          markRecent(slug);
          // A running cache update must not delay these. The next one retries any that fail.
          void Promise.allSettled(entry.imageUrls.map(downloadImage));
        }
        if (!matchesCatalogue(slug)) {
          dependencies.onCatalogueMismatch();
        }
        void get().updateCache();
      },

      setDependentGuide: (prerequisiteId, dependentId) =>
        set({
          dependentIdsByGuideId: { ...get().dependentIdsByGuideId, [prerequisiteId]: dependentId },
        }),

      updateCache: createRetryingTask(evictAndDownload, (error) =>
        reportFailure(logError, 'Updating the guide cache', error),
      ),

      clearCache() {
        set({ entries: [], recentSlugs: [], dependentIdsByGuideId: {}, resultsBySlug: new Map() });
        void get().updateCache();
      },
    };
  });
}
