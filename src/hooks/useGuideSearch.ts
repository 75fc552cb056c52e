import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { groupIntoTasks, type GuideTask } from '../utils/guideTasks';
import { buildSearchIndex, namesPhoneKind, searchGuides } from '../utils/search/guideSearch';
import { useCatalogue } from './useCatalogue';
import { useIsOnline } from './useIsOnline';
import { useStores } from './useStores';

const MAX_TASK_COUNT = 8;

/** Returns keyword matches from the device. Offline, only cached guides are searched. */
export function useGuideSearch(query: string): GuideTask[] {
  const stores = useStores();
  const { guideEntriesById, appliesToPhone } = useCatalogue();
  // Initially null, so that the screen appears before the search index is built.
  const catalogue = useDeferredValue(
    useStore(stores.catalogue, (state) => state.catalogue),
    null,
  );
  const isOnline = useIsOnline();
  const cacheEntries = useStore(stores.guides, (state) => (isOnline ? null : state.entries));

  const searchIndex = useMemo(() => {
    if (catalogue === null) {
      return null;
    }
    const cachedIds = cacheEntries && new Set(cacheEntries.map((entry) => entry.id));
    const guides = catalogue.guides.filter((guide) => cachedIds?.has(guide.id) ?? true);
    return buildSearchIndex({ ...catalogue, guides });
  }, [catalogue, cacheEntries]);

  return useMemo(() => {
    const guides = searchIndex ? searchGuides(searchIndex, query) : [];
    const isPhoneNamed = namesPhoneKind(query);
    const entries = guides
      .filter((guide) => isPhoneNamed || appliesToPhone(guide))
      .flatMap((guide) => guideEntriesById.get(guide.id) ?? []);
    return groupIntoTasks(entries).slice(0, MAX_TASK_COUNT);
  }, [searchIndex, query, guideEntriesById, appliesToPhone]);
}
