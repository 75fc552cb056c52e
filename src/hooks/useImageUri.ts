import { useStore } from 'zustand';

import { getImageFileName, resolveImageUrl } from '../utils/imageNames';
import { useRuntime } from './useRuntime';

/** Returns the stored file's URI if there is one, and otherwise the server's URL. */
export function useImageUri(imageUrl: string): string {
  const { device, stores } = useRuntime();
  const fileName = getImageFileName(imageUrl);
  const isStored = useStore(stores.images, (state) => state.storedFileNames.has(fileName));
  return isStored
    ? device.imageStorage.getFileUri(fileName)
    : resolveImageUrl(imageUrl, device.config.apiOrigin);
}
