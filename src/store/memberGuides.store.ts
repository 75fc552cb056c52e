import * as v from 'valibot';

import type { DeviceServices } from '../services/device/types';
import { createPersistedStore, type PersistedStore } from './persistence';
import { progressSchema, savedGuideSchema } from './storedSchemas';

const schema = v.object({
  progressRecords: v.array(progressSchema),
  savedGuides: v.array(savedGuideSchema),
  /** Stays true when the only finished guide is restarted. */
  hasFinishedGuide: v.boolean(),
});

/** The records as the server last reported them. Screens see them with pending changes applied. */
export type MemberGuidesState = v.InferOutput<typeof schema>;

export function createMemberGuidesStore(device: DeviceServices): PersistedStore<MemberGuidesState> {
  const initialState: MemberGuidesState = {
    progressRecords: [],
    savedGuides: [],
    hasFinishedGuide: false,
  };
  return createPersistedStore(device, { key: 'memberGuides', version: 1, schema, initialState });
}
