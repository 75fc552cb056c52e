import { strings } from '../../i18n/en';
import { deleteAccount, postLogout } from '../../services/account.service';
import { ApiError, getErrorCode } from '../../services/http.client';
import { removeBlankCharacters } from '../../utils/text';
import { resetStore } from '../persistence';
import type { AppRuntime } from '../runtime';
import type { SessionState } from '../session.store';
import { DEFAULT_SETTINGS } from '../settings.store';
import { evictGuides } from './guideCache';
import { deleteToken, getMemberClient } from './token';

async function endSession(
  runtime: AppRuntime,
  endReason: SessionState['endReason'],
): Promise<void> {
  const { stores } = runtime;
  stores.session.setState({ ...stores.session.getInitialState(), endReason });
  resetStore(stores.memberGuides);
  await deleteToken(runtime);
}

/** Leaves only the public catalogue, and a statistics opt-out. */
async function clearDevice(
  runtime: AppRuntime,
  endReason: 'signed_out' | 'deleted',
): Promise<void> {
  const { stores } = runtime;
  resetStore(stores.pendingChanges);
  resetStore(stores.askHistory);
  resetStore(stores.usageEvents);
  resetStore(stores.guideCache);
  resetStore(stores.loadedGuides);
  const { statsEnabled } = stores.settings.getState();
  stores.settings.setState({ ...DEFAULT_SETTINGS, statsEnabled });
  await endSession(runtime, endReason);
  await evictGuides(runtime);
  // Evicts again after any download that is still in flight.
  void runtime.tasks.updateGuideCache();
}

/** Pending changes are kept after a revocation, in case the same member signs in again. */
export function handleRejectedToken(runtime: AppRuntime): Promise<void> {
  return runtime.stores.session.getState().isDeletionUnconfirmed
    ? clearDevice(runtime, 'deleted')
    : endSession(runtime, 'revoked');
}

/** Discards any pending changes. Offline, the token is deleted from the device only. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  const memberClient = await getMemberClient(runtime).catch((error: unknown) => {
    runtime.device.logError('Reading the session token failed', error);
    return null;
  });
  // Before revoking, or a sync in flight would report the revocation to the person.
  await clearDevice(runtime, 'signed_out');
  if (memberClient) {
    await postLogout(memberClient).catch((error) =>
      runtime.device.logError('Revoking the session token failed', error),
    );
  }
}

/** Clears the device only after the server has deleted the account. */
export async function deleteMember(runtime: AppRuntime, confirmation: string): Promise<void> {
  const { connection, session } = runtime.stores;
  if (
    removeBlankCharacters(confirmation).toUpperCase() !== strings.deleteAccount.confirmationWord
  ) {
    throw new ApiError('validation_error');
  }
  if (!connection.getState().isOnline) {
    throw new ApiError('offline');
  }
  const isRetry = session.getState().isDeletionUnconfirmed;
  // Set before the request, in case the app is killed before the response arrives.
  session.setState({ isDeletionUnconfirmed: true });
  try {
    await deleteAccount(await getMemberClient(runtime));
  } catch (error) {
    if (getErrorCode(error) !== 'not_authenticated') {
      throw error;
    }
    return isRetry ? handleRejectedToken(runtime) : endSession(runtime, 'revoked');
  }
  await clearDevice(runtime, 'deleted');
}
