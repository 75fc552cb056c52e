/** Converts the values of storage format version 1. The current schema then validates each result. */
import * as v from 'valibot';

import type { RetryingStorage } from '../services/retryingStorage';
import { accountSettingsSchema, progressSchema } from '../types/apiSchemas';
import { buildSettingsChanges } from '../utils/pendingChanges';
import { findGuideRecord } from '../utils/progress';
import { isQueryStorable } from '../utils/queryHistory';

const VERSION_1_PENDING_CHANGES_KEY = 'pendingChanges';

const version1PendingChangesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    state: v.object({
      memberId: v.nullable(v.string()),
      changes: v.array(
        v.looseObject({
          guideId: v.optional(v.string(), ''),
          record: v.nullish(v.looseObject({ updatedAt: v.optional(v.string()) })),
          settings: v.optional(v.partial(accountSettingsSchema)),
        }),
      ),
    }),
  }),
  v.transform(({ state }) => state),
);

/** Version 1 stored the pending changes under their own key, without `changedAt`. */
export async function migrateMemberGuidesToVersion2(
  storedState: unknown,
  storage: RetryingStorage,
): Promise<unknown> {
  const state = v.parse(v.looseObject({ progressRecords: v.array(progressSchema) }), storedState);
  const { memberId, changes } = v.parse(
    v.fallback(version1PendingChangesSchema, { memberId: null, changes: [] }),
    await storage.readValue(VERSION_1_PENDING_CHANGES_KEY),
  );
  const pendingChanges = changes.flatMap<unknown>(({ settings, ...change }) => {
    if (settings) {
      return buildSettingsChanges(settings);
    }
    const changedAt = change.record?.updatedAt ? Date.parse(change.record.updatedAt) : Date.now();
    const baseUpdatedAt = findGuideRecord(state.progressRecords, change.guideId)?.updatedAt;
    return { ...change, changedAt, baseUpdatedAt };
  });
  return { ...state, memberId, pendingChanges };
}

/** Version 1 stored a guide record in the sign-in intent. */
export function migrateSessionToVersion2(storedState: unknown): unknown {
  const intentSchema = v.pipe(
    v.object({ action: v.string(), guide: v.object({ slug: v.string() }) }),
    v.transform(({ action, guide }) => ({ action, slug: guide.slug })),
  );
  const attemptSchema = v.looseObject({ intent: v.nullable(intentSchema) });
  return v.parse(v.looseObject({ signInAttempt: v.nullable(attemptSchema) }), storedState);
}

/** Version 1 stored queries that `isQueryStorable` rejects. */
export function migrateAskHistoryToVersion2(storedState: unknown): unknown {
  const schema = v.object({ queries: v.array(v.looseObject({ text: v.string() })) });
  return {
    queries: v.parse(schema, storedState).queries.filter(({ text }) => isQueryStorable(text)),
  };
}

/** Deletes the keys that migrations read from, unless a migrated value is not yet written. */
export async function deleteMigratedKeys(storage: RetryingStorage): Promise<void> {
  if (await storage.flushWrites()) {
    storage.writeValue(VERSION_1_PENDING_CHANGES_KEY, null);
  }
}
