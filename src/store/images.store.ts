import { createStore, type StoreApi } from 'zustand';

export interface ImagesState {
  /** The files in the device's image storage, listed at start-up. */
  storedFileNames: ReadonlySet<string>;
  /** Downloads in flight, by file name. No screen reads it, so it is changed in place. */
  downloads: Map<string, Promise<void>>;
}

export function createImagesStore(): StoreApi<ImagesState> {
  return createStore<ImagesState>(() => ({ storedFileNames: new Set(), downloads: new Map() }));
}
