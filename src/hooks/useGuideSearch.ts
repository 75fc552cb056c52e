import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import type { GuideEntry } from '../utils/catalogueIndex';
import { createGuideSearch } from '../utils/guideSearch';
import { useCatalogue } from './useCatalogue';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

/** Returns keyword matches from the device. Offline, only cached guides are searched. */
export function useGuideSearch(query: string): GuideEntry[] {
  // Initially empty, so that the screen appears before the search index is built.
  const guideEntries = useDeferredValue(useCatalogue().guideEntries, []);
  const isOnline = useIsOnline();
  const cacheEntries = useStore(useRuntime().stores.guideCache, (state) =>
    isOnline ? null : state.entries,
  );

  const searchGuides = useMemo(() => {
    const cachedIds = cacheEntries && new Set(cacheEntries.map((entry) => entry.id));
    return createGuideSearch(
      cachedIds ? guideEntries.filter(({ guide }) => cachedIds.has(guide.id)) : guideEntries,
    );
  }, [guideEntries, cacheEntries]);

  return useMemo(() => searchGuides(query), [searchGuides, query]);
}
