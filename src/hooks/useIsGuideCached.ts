import { useStore } from 'zustand';

import { getImageFileName } from '../utils/imageNames';
import { useRuntime } from './useRuntime';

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
