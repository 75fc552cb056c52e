import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { GuideResult } from '../store/guides.store';
import type { Guide } from '../types/api';
import type { GuideEntry } from '../utils/catalogueIndex';
import { getImageFileName } from '../utils/imageNames';
import { useAppStateListener } from './useAppStateListener';
import { useCatalogue } from './useCatalogue';
import { useReconnect } from './useReconnect';
import { useStores } from './useStores';

export interface GuideRequest extends GuideResult {
  /** The revalidation that began on mount has ended, with or without a response. */
  isRevalidated: boolean;
  retryLoad(): void;
}

/** Loads the guide from the device, and revalidates it on mount and on reconnect. */
export function useGuide(slug: string): GuideRequest {
  const { guides } = useStores();
  const openGuide = useStore(guides, (state) => state.openGuide);
  const result = useStore(guides, (state) => state.resultsBySlug.get(slug));
  const [isRevalidated, setIsRevalidated] = useState(false);

  useEffect(() => {
    void openGuide(slug).then(() => setIsRevalidated(true));
  }, [openGuide, slug]);

  function retryLoad(): void {
    void openGuide(slug);
  }

  useReconnect(retryLoad);
  useAppStateListener('active', () => {
    if (result?.failure) {
      retryLoad();
    }
  });

  return { ...result, isRevalidated, retryLoad };
}

/** Returns `guide`, and ignores its changes once `shouldPin` has been true. */
export function usePinnedGuide(guide: Guide | undefined, shouldPin: boolean): Guide | undefined {
  const [pinnedGuide, setPinnedGuide] = useState<Guide>();
  if (pinnedGuide === undefined && guide !== undefined && shouldPin) {
    setPinnedGuide(guide);
  }
  return pinnedGuide ?? guide;
}

/** Returns the copy that an open Step screen shows, or else the latest loaded copy. */
export function useLoadedGuide(slug: string): Guide | undefined {
  const { guides, memberGuides } = useStores();
  const pinnedGuide = useStore(
    memberGuides,
    ({ openSteps }) => openSteps.find(({ guide }) => guide.slug === slug)?.guide,
  );
  const latestGuide = useStore(guides, (state) => state.resultsBySlug.get(slug)?.guide);
  return pinnedGuide ?? latestGuide;
}

/** Returns the loaded guide's entry, or the catalogue's while the guide is not loaded. */
export function useGuideEntry(slug: string): GuideEntry | undefined {
  const guide = useLoadedGuide(slug);
  const { guideEntries } = useCatalogue();
  return guide
    ? { guide, organisation: guide.organisation }
    : guideEntries.find((entry) => entry.guide.slug === slug);
}

/** True only if the guide and every one of its images are on the device. */
export function useIsGuideCached(guideId: string): boolean {
  return useStore(useStores().guides, ({ entries, storedImageNames }) => {
    const entry = entries.find((candidate) => candidate.id === guideId);
    return entry?.imageUrls.every((url) => storedImageNames.has(getImageFileName(url))) ?? false;
  });
}
