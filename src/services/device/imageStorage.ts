import { Directory, File, Paths } from 'expo-file-system';

import { runWithTimeout } from '../../utils/timeout';
import { ApiError } from '../apiError';
import { assertWebp } from '../webp';
import type { ImageStorage } from './types';

const DOWNLOAD_TIMEOUT_MS = 30_000;

/** In the documents directory, because the system may evict a cache. */
function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'images');
}

export const imageStorage: ImageStorage = {
  async listFileNames() {
    const directory = getImageDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async downloadFile(url, fileName) {
    // On Android a failed download leaves a partial file, which must not reach the directory.
    const temporaryFile = new File(Paths.cache, fileName);
    await runWithTimeout(DOWNLOAD_TIMEOUT_MS, (signal) =>
      File.downloadFileAsync(url, temporaryFile, { idempotent: true, signal }),
    ).catch(() => Promise.reject(new ApiError('offline')));
    assertWebp(await temporaryFile.bytes());
    const directory = getImageDirectory();
    directory.create({ idempotent: true });
    await temporaryFile.move(new File(directory, fileName), { overwrite: true });
  },

  async deleteFile(fileName) {
    new File(getImageDirectory(), fileName).delete();
  },

  readDataUri: async (fileName) =>
    `data:image/webp;base64,${await new File(getImageDirectory(), fileName).base64()}`,

  getFileUri: (fileName) => new File(getImageDirectory(), fileName).uri,
};
