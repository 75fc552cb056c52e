import * as v from 'valibot';

import type { DeviceServices } from '../services/device/types';
import { createPersistedStore, type PersistedStore } from './persistence';
import { guideReferenceSchema } from './storedSchemas';

const signInAttemptSchema = v.object({
  phoneE164: v.string(),
  /** Milliseconds since the epoch. */
  sentAt: v.number(),
  resendAfterSeconds: v.number(),
  intent: v.nullable(
    v.object({ action: v.picklist(['start', 'save']), guide: guideReferenceSchema }),
  ),
});

const sessionSchema = v.object({
  member: v.nullable(v.object({ id: v.string(), phoneE164: v.string() })),
  /** Persisted because the app may be killed while the person reads the text message. */
  signInAttempt: v.nullable(signInAttemptSchema),
  /** A deletion request got no response, so a later 401 means that it succeeded. */
  isDeletionUnconfirmed: v.boolean(),
  endReason: v.nullable(v.picklist(['revoked', 'signed_out', 'deleted'])),
});

export type SignInAttempt = v.InferOutput<typeof signInAttemptSchema>;
export type SessionState = v.InferOutput<typeof sessionSchema>;

export function createSessionStore(device: DeviceServices): PersistedStore<SessionState> {
  return createPersistedStore<SessionState>(device, {
    key: 'session',
    version: 1,
    schema: sessionSchema,
    initialState: {
      member: null,
      signInAttempt: null,
      isDeletionUnconfirmed: false,
      endReason: null,
    },
  });
}
