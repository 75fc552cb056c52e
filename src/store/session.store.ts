import {
  deleteAccount,
  fetchAccount,
  fetchAccountExists,
  postCodeRequest,
  postLogout,
  postLogoutOthers,
  postVerification,
} from '../services/account.service';
import { ApiError, isApiError, reportFailure } from '../services/apiError';
import { authorizeClient, type HttpClient } from '../services/http.client';
import type { RetryingStorage } from '../services/retryingStorage';
import type { Member } from '../types/api';
import {
  type SessionEndReason,
  type SignInIntent,
  type StoredSession,
  storedSessionSchema,
} from '../types/session';
import { createRetryingTask, type RetryingTask } from '../utils/retryingTask';
import { migrateSessionToVersion2 } from './migrations';
import { createPersistedStore, type PersistedStore, type StorageDependencies } from './persistence';

const TOKEN_KEY = 'sessionToken';
// Longer than a code's lifetime, so that a user who returns late can request a new code.
const MAX_ATTEMPT_AGE_MS = 60 * 60 * 1000;

/** The server can still commit a deletion for this long after its request failed. */
export const DELETION_SETTLE_MS = 10_000;

const VISITOR_STATE = {
  member: null,
  signInAttempt: null,
  isDeletionUnconfirmed: false,
  endReason: null,
  otherSessionCount: 0,
};

export interface SessionState extends StoredSession {
  otherSessionCount: number;
  /** Adds the token. Rejects with `not_authenticated` if the session ends before the response. */
  memberHttp: HttpClient;
  requestCode(phoneE164: string, intent: SignInIntent | null): Promise<void>;
  clearSignInAttempt(): void;
  /** Clears a stored attempt that has succeeded or is too old to restore. */
  clearStaleSignInAttempt(): void;
  signIn(phoneE164: string, code: string): Promise<void>;
  refreshMember(): Promise<Member>;
  signOut(): void;
  signOutOtherDevices(): Promise<void>;
  deleteMember(): Promise<void>;
  dismissEndReason(): void;
  /** Revokes and deletes a stored token that has no member, after a sign-out or a reinstall. */
  revokeOrphanedToken: RetryingTask;
}

interface SessionDependencies extends StorageDependencies {
  http: HttpClient;
  secureStorage: RetryingStorage;
  onSessionStart(memberId: string): void;
  onSessionEnd(reason: SessionEndReason): void;
}

export function createSessionStore(
  dependencies: SessionDependencies,
): PersistedStore<SessionState> {
  const { http, secureStorage, logError, onSessionStart, onSessionEnd } = dependencies;
  const format = {
    key: 'session',
    schema: storedSessionSchema,
    migrations: [migrateSessionToVersion2],
  };

  return createPersistedStore<SessionState>(dependencies, format, (set, get) => {
    let deletionSettleTime = 0;

    function endSession(endReason: SessionEndReason): void {
      set({ ...VISITOR_STATE, endReason });
      onSessionEnd(endReason);
      void get().revokeOrphanedToken();
    }

    async function endRejectedSession(memberId: string): Promise<void> {
      const isAccountOpen = await fetchAccountExists(http, memberId);
      if (get().member?.id === memberId) {
        endSession(isAccountOpen ? 'revoked' : 'deleted');
      }
    }

    async function revokeToken(): Promise<void> {
      const token = await secureStorage.readValue(TOKEN_KEY);
      if (token === null || get().member !== null) {
        return;
      }
      await postLogout(authorizeClient(http, token));
      // A sign-in during the request has replaced the token.
      if (get().member === null) {
        secureStorage.writeValue(TOKEN_KEY, null);
      }
    }

    return {
      ...VISITOR_STATE,

      async memberHttp(config, responseSchema) {
        const { member } = get();
        const token = (await secureStorage.readValue(TOKEN_KEY)) ?? '';
        try {
          const result = await authorizeClient(http, token)(config, responseSchema);
          if (get().member !== member) {
            throw new ApiError('not_authenticated');
          }
          return result;
        } catch (error) {
          if (isApiError(error, 'not_authenticated') && member && get().member === member) {
            await endRejectedSession(member.id);
          }
          throw error;
        }
      },

      async requestCode(phoneE164, intent) {
        const result = await postCodeRequest(http, { phoneE164 });
        set({ signInAttempt: { ...result, phoneE164, intent, sentAt: Date.now() } });
      },

      clearSignInAttempt: () => set({ signInAttempt: null }),

      clearStaleSignInAttempt() {
        const { member, signInAttempt } = get();
        if (signInAttempt && (member || Date.now() - signInAttempt.sentAt > MAX_ATTEMPT_AGE_MS)) {
          get().clearSignInAttempt();
        }
      },

      async signIn(phoneE164, code) {
        const { token, member } = await postVerification(http, { phoneE164, code });
        await get().revokeOrphanedToken();
        secureStorage.writeValue(TOKEN_KEY, token);
        set({ member: { id: member.id, phoneE164 }, endReason: null });
        onSessionStart(member.id);
      },

      async refreshMember() {
        const startTime = Date.now();
        const member = await fetchAccount(get().memberHttp);
        set({ otherSessionCount: member.otherSessionCount });
        if (startTime >= deletionSettleTime) {
          set({ isDeletionUnconfirmed: false });
        }
        return member;
      },

      signOut: () => endSession('signed_out'),

      async signOutOtherDevices() {
        await postLogoutOthers(get().memberHttp);
        set({ otherSessionCount: 0 });
      },

      async deleteMember() {
        set({ isDeletionUnconfirmed: true });
        deletionSettleTime = Infinity;
        await deleteAccount(get().memberHttp).finally(() => {
          deletionSettleTime = Date.now() + DELETION_SETTLE_MS;
        });
        endSession('deleted');
      },

      dismissEndReason: () => set({ endReason: null }),

      revokeOrphanedToken: createRetryingTask(revokeToken, (error) =>
        reportFailure(logError, 'Revoking the session token', error),
      ),
    };
  });
}
