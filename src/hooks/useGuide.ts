import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { openGuide } from '../store/actions/guides';
import type { GuideResult } from '../store/loadedGuides.store';
import { useAppStateListener } from './useAppStateListener';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export interface GuideRequest extends GuideResult {
  retryLoad(): void;
}

/** Loads the guide from the device, and revalidates it now and whenever connectivity changes. */
export function useGuide(slug: string): GuideRequest {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const result = useStore(runtime.stores.loadedGuides, (state) => state.resultsBySlug.get(slug));

  useEffect(() => {
    void openGuide(runtime, slug);
  }, [runtime, slug, isOnline]);

  function retryLoad(): void {
    void openGuide(runtime, slug);
  }

  useAppStateListener('active', () => {
    if (result?.errorCode) {
      retryLoad();
    }
  });

  return { ...result, retryLoad };
}

/** Keeps the first copy that loads, so that an update or withdrawal cannot change the steps. */
export function usePinnedGuide(slug: string): GuideRequest {
  const request = useGuide(slug);
  const [pinnedGuide, setPinnedGuide] = useState(request.guide);
  if (pinnedGuide === undefined && request.guide !== undefined) {
    setPinnedGuide(request.guide);
  }
  return { ...request, guide: pinnedGuide };
}
