import { ApiError, authorizeClient, type HttpClient } from '../../services/http.client';
import type { AppRuntime } from '../runtime';

/** If the keychain write fails, the session lasts until the app is closed. */
export async function storeToken({ device }: AppRuntime, token: string): Promise<void> {
  await device.tokenStorage
    .writeToken(token)
    .catch((error) => device.logError('Writing the session token failed', error));
}

export async function deleteToken({ device, stores }: AppRuntime): Promise<void> {
  stores.credentials.setState({ verifiedSession: null });
  await device.tokenStorage
    .deleteToken()
    .catch((error) => device.logError('Deleting the session token failed', error));
}

/** Rejects with `not_authenticated` if there is no token, but passes on a keychain exception. */
export async function getMemberClient({ device, http, stores }: AppRuntime): Promise<HttpClient> {
  const { verifiedSession } = stores.credentials.getState();
  const token = verifiedSession?.token ?? (await device.tokenStorage.readToken());
  if (token === null) {
    // No request is made, so this is no evidence that the account was deleted.
    stores.session.setState({ isDeletionUnconfirmed: false });
    throw new ApiError('not_authenticated');
  }
  return authorizeClient(http, token);
}
