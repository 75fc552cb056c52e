import * as v from 'valibot';

import type { DeviceServices } from '../services/device/types';
import { createPersistedStore, type PersistedStore } from './persistence';

const entrySchema = v.object({
  id: v.string(),
  slug: v.string(),
  etag: v.string(),
  updatedAt: v.string(),
  imageUrls: v.array(v.string()),
});

const schema = v.object({
  entries: v.array(entrySchema),
  /** Most recently opened first. */
  recentSlugs: v.array(v.string()),
});

/** An index of the guides in `guideStorage`, so that start-up reads none of them. */
export type GuideCacheState = v.InferOutput<typeof schema>;

export function createGuideCacheStore(device: DeviceServices): PersistedStore<GuideCacheState> {
  const initialState: GuideCacheState = { entries: [], recentSlugs: [] };
  return createPersistedStore(device, { key: 'guideCache', version: 1, schema, initialState });
}
