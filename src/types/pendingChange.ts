import * as v from 'valibot';

import type { Progress, SavedGuide } from './api';
import { accountSettingsSchema, progressSchema, savedGuideSchema } from './apiSchemas';

export const pendingChangeSchema = v.variant('kind', [
  v.object({
    kind: v.literal('progress'),
    changedAt: v.number(),
    guideId: v.string(),
    record: v.nullable(progressSchema),
    /** `updatedAt` of the server's record that the user saw. The server detects conflicts by it. */
    baseUpdatedAt: v.optional(v.string()),
    /** The time of a restart that the server has not acknowledged. */
    restartedAt: v.optional(v.number()),
  }),
  v.object({
    kind: v.literal('saved'),
    changedAt: v.number(),
    guideId: v.string(),
    record: v.nullable(savedGuideSchema),
  }),
  v.object({
    kind: v.literal('feedback'),
    changedAt: v.number(),
    guideId: v.string(),
    helpful: v.boolean(),
  }),
  v.object({
    kind: v.literal('settings'),
    changedAt: v.number(),
    /** Has one key, so that each setting has its own `changedAt`. */
    settings: v.partial(accountSettingsSchema),
  }),
]);

/**
 * A write that the server has not acknowledged. A null `record` is a deletion. Times are
 * milliseconds since the epoch, on the device's clock.
 */
export type PendingChange = v.InferOutput<typeof pendingChangeSchema>;

export type ProgressChange = Extract<PendingChange, { kind: 'progress' }>;

/** Both lists are ordered newest first. */
export interface MemberGuides {
  progressRecords: Progress[];
  savedGuides: SavedGuide[];
}
