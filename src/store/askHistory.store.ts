import * as v from 'valibot';

import type { DeviceServices } from '../services/device/types';
import { createPersistedStore, type PersistedStore } from './persistence';

const schema = v.object({
  /** Newest first. */
  queries: v.array(
    v.object({ text: v.string(), resultGuideIds: v.array(v.string()), createdAt: v.string() }),
  ),
});

export type AskHistoryState = v.InferOutput<typeof schema>;

export function createAskHistoryStore(device: DeviceServices): PersistedStore<AskHistoryState> {
  const initialState: AskHistoryState = { queries: [] };
  return createPersistedStore(device, { key: 'askHistory', version: 1, schema, initialState });
}
