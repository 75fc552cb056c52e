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

/** True only if the guide and every one of its images are on the device. */
export function useIsGuideCached(guideId: string): boolean {
  const { stores } = useRuntime();
  const entry = useStore(stores.guideCache, (state) =>
    state.entries.find((candidate) => candidate.id === guideId),
  );
  return useStore(
    stores.images,
    ({ storedFileNames }) =>
      entry?.imageUrls.every((url) => storedFileNames.has(getImageFileName(url))) ?? false,
  );
}
