import { createStore, type StoreApi } from 'zustand';

import type { ErrorCode } from '../services/http.client';
import type { Guide } from '../types/api';

/** Neither field is set while the guide is loading. */
export interface GuideResult {
  guide?: Guide;
  errorCode?: ErrorCode;
}

export interface LoadedGuidesState {
  resultsBySlug: ReadonlyMap<string, GuideResult>;
  /** The guide that is being followed. Its images are kept even if it is updated or withdrawn. */
  activeGuide: Guide | null;
}

export function createLoadedGuidesStore(): StoreApi<LoadedGuidesState> {
  return createStore<LoadedGuidesState>(() => ({ resultsBySlug: new Map(), activeGuide: null }));
}
