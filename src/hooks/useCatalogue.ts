import { useStore } from 'zustand';

import type { Failure } from '../services/apiError';
import type { Catalogue } from '../types/api';
import type { PhoneKind } from '../types/phoneKind';
import { buildCatalogueIndex, type CatalogueIndex } from '../utils/catalogueIndex';
import { useDevice } from './useDevice';
import { useStores } from './useStores';

const EMPTY_CATALOGUE: Catalogue = { topics: [], organisations: [], guides: [] };

// Shared between components, each of which would otherwise build its own index.
const indexesByCatalogue = new WeakMap<Catalogue, CatalogueIndex>();

function getCatalogueIndex(catalogue: Catalogue, phoneKind: PhoneKind): CatalogueIndex {
  const index = indexesByCatalogue.get(catalogue) ?? buildCatalogueIndex(catalogue, phoneKind);
  indexesByCatalogue.set(catalogue, index);
  return index;
}

/** Returns the catalogue on the device, which is empty until the first download. */
export function useCatalogue(): CatalogueIndex {
  const catalogue = useStore(useStores().catalogue, (state) => state.catalogue);
  return getCatalogueIndex(catalogue ?? EMPTY_CATALOGUE, useDevice().phoneKind);
}

interface CatalogueStatus {
  isLoaded: boolean;
  failure: Failure | null;
  retryLoad(): void;
}

export function useCatalogueStatus(): CatalogueStatus {
  const { catalogue, failure, retryRefresh } = useStore(useStores().catalogue);
  return { isLoaded: catalogue !== null, failure, retryLoad: retryRefresh };
}
