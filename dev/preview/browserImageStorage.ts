import { ApiError } from '../../src/services/apiError';
import type { ImageStorage } from '../../src/services/device/types';
import { assertWebp } from '../../src/services/webp';
import { getImageFileName } from '../../src/utils/imageNames';

/** Keeps images in the browser's Cache Storage, and serves them as object URLs. */
export function createBrowserImageStorage(): ImageStorage {
  const cachePromise = caches.open('images');
  const objectUrlsByFileName = new Map<string, string>();

  return {
    async listFileNames() {
      const cache = await cachePromise;
      const entries = (await cache.matchAll()).map(async (response) => {
        objectUrlsByFileName.set(
          getImageFileName(response.url),
          URL.createObjectURL(await response.blob()),
        );
      });
      await Promise.all(entries);
      return [...objectUrlsByFileName.keys()];
    },

    async downloadFile(url, fileName) {
      const response = await fetch(url).catch(() => Promise.reject(new ApiError('offline')));
      assertWebp(new Uint8Array(await response.clone().arrayBuffer()));
      await (await cachePromise).put(`/${fileName}`, response.clone());
      objectUrlsByFileName.set(fileName, URL.createObjectURL(await response.blob()));
    },

    async deleteFile(fileName) {
      objectUrlsByFileName.delete(fileName);
      await (await cachePromise).delete(`/${fileName}`);
    },

    async readDataUri(fileName) {
      const blob = await (await fetch(objectUrlsByFileName.get(fileName) ?? '')).blob();
      return new Promise((resolve) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result));
        reader.readAsDataURL(blob);
      });
    },

    getFileUri: (fileName) => objectUrlsByFileName.get(fileName) ?? '',
  };
}
