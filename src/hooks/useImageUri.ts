import { useStore } from 'zustand';

import { getImageFileName, resolveImageUrl } from '../utils/imageNames';
import { useDevice } from './useDevice';
import { useStores } from './useStores';

/** Returns the stored file's URI if there is one, and otherwise the server's URL. */
export function useImageUri(imageUrl: string): string {
  const device = useDevice();
  const fileName = getImageFileName(imageUrl);
  const isStored = useStore(useStores().guides, (state) => state.storedImageNames.has(fileName));
  return isStored
    ? device.imageStorage.getFileUri(fileName)
    : resolveImageUrl(imageUrl, device.config.apiOrigin);
}
