import * as v from 'valibot';

import type { DeviceServices } from '../services/device/types';
import { createPersistedStore, type PersistedStore } from './persistence';
import { usageEventSchema } from './storedSchemas';

const schema = v.object({ events: v.array(usageEventSchema) });

export type UsageEventsState = v.InferOutput<typeof schema>;

export function createUsageEventsStore(device: DeviceServices): PersistedStore<UsageEventsState> {
  const initialState: UsageEventsState = { events: [] };
  return createPersistedStore(device, { key: 'usageEvents', version: 1, schema, initialState });
}
