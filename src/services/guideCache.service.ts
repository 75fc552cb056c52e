import * as v from 'valibot';

import type { Guide } from '../types/api';
import { guideSchema } from '../types/apiSchemas';
import { getImageFileName, resolveImageUrl } from '../utils/imageNames';
import { getFormatVersion, migrateValue, type Migration } from '../utils/migrateValue';
import type { DeviceServices } from './device/types';
import type { RetryingStorage } from './retryingStorage';

// Each guide has its own key, because Android cannot read back a value over about 2 MB.
const KEY_PREFIX = 'guide:';
const GUIDE_MIGRATIONS: Migration[] = [];

const storedGuideSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), guide: v.unknown() }),
);

/** The guides and images that are stored on the device. */
export interface GuideCache {
  listSlugs(): Promise<string[]>;
  /** Resolves to undefined if the guide is absent, unreadable or corrupt. */
  readGuide(slug: string): Promise<Guide | undefined>;
  writeGuide(guide: Guide): void;
  deleteGuide(slug: string): void;
  listImageNames(): Promise<string[]>;
  /** Simultaneous calls for one URL share a download. */
  downloadImage(imageUrl: string): Promise<void>;
  deleteImage(fileName: string): Promise<void>;
}

export function createGuideCache(device: DeviceServices, storage: RetryingStorage): GuideCache {
  const downloadsByUrl = new Map<string, Promise<void>>();

  async function startDownload(imageUrl: string): Promise<void> {
    const url = resolveImageUrl(imageUrl, device.config.apiOrigin);
    try {
      await device.imageStorage.downloadFile(url, getImageFileName(imageUrl));
    } finally {
      downloadsByUrl.delete(imageUrl);
    }
  }

  return {
    async listSlugs() {
      const keys = await device.keyValueStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length));
    },

    async readGuide(slug) {
      try {
        const value = await storage.readValue(KEY_PREFIX + slug);
        if (value === null) {
          return undefined;
        }
        const { guide, version } = v.parse(storedGuideSchema, value);
        return v.parse(guideSchema, await migrateValue(guide, version, GUIDE_MIGRATIONS));
      } catch (error) {
        device.logError(`Reading cached guide ${slug} failed`, error);
        return undefined;
      }
    },

    writeGuide(guide) {
      storage.writeValue(
        KEY_PREFIX + guide.slug,
        JSON.stringify({ version: getFormatVersion(GUIDE_MIGRATIONS), guide }),
      );
    },

    deleteGuide: (slug) => storage.writeValue(KEY_PREFIX + slug, null),

    listImageNames: () => device.imageStorage.listFileNames(),

    downloadImage(imageUrl) {
      const download = downloadsByUrl.get(imageUrl) ?? startDownload(imageUrl);
      downloadsByUrl.set(imageUrl, download);
      return download;
    },

    deleteImage: (fileName) => device.imageStorage.deleteFile(fileName),
  };
}
