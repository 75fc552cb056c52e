import { ApiError } from '../services/apiError';
import { useStores } from './useStores';

interface AccountActions {
  /** Resolves once the account's progress is loaded. A retry does not verify the code again. */
  signIn(phoneE164: string, code: string): Promise<void>;
  /** Resolves to whether every pending change has reached the server. */
  sendPendingChanges(): Promise<boolean>;
  deleteMember(): Promise<void>;
}

/** Returns the session actions that also need a sync. */
export function useAccount(): AccountActions {
  const { connection, session, memberGuides } = useStores();
  const { markStale, syncAccount } = memberGuides.getState();

  return {
    async signIn(phoneE164, code) {
      if (session.getState().member?.phoneE164 !== phoneE164) {
        await session.getState().signIn(phoneE164, code);
      }
      await syncAccount();
      if (memberGuides.getState().isStale) {
        throw new ApiError('offline');
      }
    },

    async sendPendingChanges() {
      return memberGuides.getState().pendingChanges.length === 0 || syncAccount();
    },

    async deleteMember() {
      if (!connection.getState().isOnline) {
        throw new ApiError('offline');
      }
      // After a lost response, fetching the account shows whether it was deleted.
      await session
        .getState()
        .deleteMember()
        .finally(() => {
          markStale();
          void syncAccount();
        });
    },
  };
}
