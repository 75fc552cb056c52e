import * as v from 'valibot';

import type { DeviceServices } from '../services/device/types';
import { createPersistedStore, type PersistedStore } from './persistence';
import { catalogueSchema } from './storedSchemas';

const schema = v.object({ catalogue: v.nullable(catalogueSchema), etag: v.string() });

export type CatalogueState = v.InferOutput<typeof schema>;

export function createCatalogueStore(device: DeviceServices): PersistedStore<CatalogueState> {
  const initialState: CatalogueState = { catalogue: null, etag: '' };
  return createPersistedStore(device, { key: 'catalogue', version: 1, schema, initialState });
}
