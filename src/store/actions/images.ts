import { ApiError } from '../../services/http.client';
import { getImageFileName, resolveImageUrl } from '../../utils/imageNames';
import type { AppRuntime } from '../runtime';

export async function loadStoredFileNames({ device, stores }: AppRuntime): Promise<void> {
  try {
    stores.images.setState({ storedFileNames: new Set(await device.imageStorage.listFileNames()) });
  } catch (error) {
    device.logError('Listing stored images failed', error);
  }
}

async function downloadImage({ device, stores }: AppRuntime, imageUrl: string): Promise<void> {
  const fileName = getImageFileName(imageUrl);
  const { downloads } = stores.images.getState();
  const download =
    downloads.get(fileName) ??
    device.imageStorage.downloadFile(resolveImageUrl(imageUrl, device.config.apiOrigin), fileName);
  downloads.set(fileName, download);
  await download.finally(() => downloads.delete(fileName));
  stores.images.setState(({ storedFileNames }) => ({
    storedFileNames: new Set(storedFileNames).add(fileName),
  }));
}

/** Downloads those of `imageUrls` that are not stored. Rejects if any download fails. */
export async function downloadImages(runtime: AppRuntime, imageUrls: string[]): Promise<void> {
  const { storedFileNames } = runtime.stores.images.getState();
  const missingUrls = imageUrls.filter((url) => !storedFileNames.has(getImageFileName(url)));
  if (missingUrls.length > 0 && !runtime.stores.connection.getState().isOnline) {
    throw new ApiError('offline');
  }
  await Promise.all(missingUrls.map((url) => downloadImage(runtime, url)));
}

export async function deleteImagesExcept(
  { device, stores }: AppRuntime,
  retainedUrls: string[],
): Promise<void> {
  const retainedNames = new Set(retainedUrls.map(getImageFileName));
  const storedNames = [...stores.images.getState().storedFileNames];
  const unusedNames = storedNames.filter((name) => !retainedNames.has(name));
  if (unusedNames.length === 0) {
    return;
  }
  stores.images.setState({
    storedFileNames: new Set(storedNames.filter((name) => retainedNames.has(name))),
  });
  await Promise.all(unusedNames.map((name) => device.imageStorage.deleteFile(name)));
}
