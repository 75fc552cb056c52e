import * as v from 'valibot';

const signInIntentSchema = v.object({ action: v.picklist(['start', 'save']), slug: v.string() });

const signInAttemptSchema = v.object({
  phoneE164: v.string(),
  /** When the code was requested, in milliseconds since the epoch. */
  sentAt: v.number(),
  resendAfterSeconds: v.number(),
  /** The server sent no new code, but an earlier one may still be valid. */
  isRateLimited: v.optional(v.boolean(), false),
  intent: v.nullable(signInIntentSchema),
});

export const storedSessionSchema = v.object({
  member: v.nullable(v.object({ id: v.string(), phoneE164: v.string() })),
  /** Stored because the process may be killed while the user reads the SMS. */
  signInAttempt: v.nullable(signInAttemptSchema),
  /** DELETE /account was sent, and its outcome is unknown. */
  isDeletionUnconfirmed: v.boolean(),
  endReason: v.nullable(v.picklist(['revoked', 'signed_out', 'deleted'])),
});

/** The action that required sign-in, and that runs after it. */
export type SignInIntent = v.InferOutput<typeof signInIntentSchema>;
export type SignInAttempt = v.InferOutput<typeof signInAttemptSchema>;
export type StoredSession = v.InferOutput<typeof storedSessionSchema>;
export type SessionEndReason = NonNullable<StoredSession['endReason']>;
