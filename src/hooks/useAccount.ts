import { ApiError } from '../services/apiError';
import { DELETION_SETTLE_MS } from '../store/session.store';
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
  const { markAccountStale, syncAccount } = memberGuides.getState();

  function refreshAccount(): void {
    markAccountStale();
    void syncAccount();
  }

  return {
    async signIn(phoneE164, code) {
      if (session.getState().member?.phoneE164 !== phoneE164) {
        await session.getState().signIn(phoneE164, code);
      }
      await syncAccount();
      if (memberGuides.getState().isAccountStale) {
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
      try {
        await session.getState().deleteMember();
      } catch (error) {
        // Fetching the account shows whether it was deleted all the same.
        refreshAccount();
        setTimeout(refreshAccount, DELETION_SETTLE_MS);
        throw error;
      }
    },
  };
}
