import * as v from 'valibot';

import type { DeviceServices } from '../services/device/types';
import type { PendingChange } from '../types/pendingChange';
import { createPersistedStore, type PersistedStore } from './persistence';
import { progressSchema, savedGuideSchema, settingsSchema } from './storedSchemas';

const changeSchema: v.GenericSchema<PendingChange> = v.variant('kind', [
  v.object({
    kind: v.literal('progress'),
    guideId: v.string(),
    record: v.nullable(progressSchema),
  }),
  v.object({ kind: v.literal('saved'), guideId: v.string(), record: v.nullable(savedGuideSchema) }),
  v.object({ kind: v.literal('feedback'), guideId: v.string(), helpful: v.boolean() }),
  v.object({ kind: v.literal('settings'), settings: v.partial(settingsSchema) }),
]);

const schema = v.object({
  /** The only member to whose account `changes` may be sent. */
  memberId: v.nullable(v.string()),
  changes: v.array(changeSchema),
});

export type PendingChangesState = v.InferOutput<typeof schema>;

export function createPendingChangesStore(
  device: DeviceServices,
): PersistedStore<PendingChangesState> {
  const initialState: PendingChangesState = { memberId: null, changes: [] };
  return createPersistedStore(device, { key: 'pendingChanges', version: 1, schema, initialState });
}
