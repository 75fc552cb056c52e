import { Platform } from 'react-native';
import { useStore } from 'zustand';

import type { ErrorCode } from '../services/http.client';
import { retryCatalogue } from '../store/actions/catalogue';
import type { Catalogue } from '../types/api';
import { buildCatalogueIndex, type CatalogueIndex } from '../utils/catalogueIndex';
import { useRuntime } from './useRuntime';

const EMPTY_CATALOGUE: Catalogue = { topics: [], organisations: [], guides: [] };

// Shared between components, each of which would otherwise build its own index.
const indexesByCatalogue = new WeakMap<Catalogue, CatalogueIndex>();

function getCatalogueIndex(catalogue: Catalogue): CatalogueIndex {
  const index = indexesByCatalogue.get(catalogue) ?? buildCatalogueIndex(catalogue, Platform.OS);
  indexesByCatalogue.set(catalogue, index);
  return index;
}

/** Returns the catalogue on the device, which is empty until the first download. */
export function useCatalogue(): CatalogueIndex {
  const catalogue = useStore(useRuntime().stores.catalogue, (state) => state.catalogue);
  return getCatalogueIndex(catalogue ?? EMPTY_CATALOGUE);
}

interface CatalogueStatus {
  isLoaded: boolean;
  errorCode: ErrorCode | null;
  retryLoad(): void;
}

export function useCatalogueStatus(): CatalogueStatus {
  const runtime = useRuntime();
  const isLoaded = useStore(runtime.stores.catalogue, (state) => state.catalogue !== null);
  const errorCode = useStore(runtime.stores.connection, (state) => state.catalogueErrorCode);
  return { isLoaded, errorCode, retryLoad: () => retryCatalogue(runtime) };
}
