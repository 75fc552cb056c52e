import { fetchAccount, patchAccount } from '../../services/account.service';
import { getErrorCode, type HttpClient, isPermanentRejection } from '../../services/http.client';
import {
  deleteProgress,
  fetchMemberGuides,
  postFeedback,
  putProgress,
  sendSavedState,
} from '../../services/memberGuides.service';
import type { PendingChange } from '../../types/pendingChange';
import { applyChanges } from '../../utils/pendingChanges';
import type { AppRuntime } from '../runtime';
import { handleRejectedToken } from './endSession';
import { applyAccountSettings } from './settings';
import { getMemberClient } from './token';

/** Resolves to the change as the server stored it. Every request is idempotent. */
async function sendChange(http: HttpClient, change: PendingChange): Promise<PendingChange> {
  if (change.kind === 'settings') {
    await patchAccount(http, change.settings);
  } else if (change.kind === 'feedback') {
    await postFeedback(http, { guideId: change.guideId, helpful: change.helpful });
  } else if (change.kind === 'saved') {
    await sendSavedState(http, change.guideId, change.record !== null);
  } else if (change.record === null) {
    await deleteProgress(http, change.guideId);
  } else {
    return { ...change, record: await putProgress(http, change.record) };
  }
  return change;
}

async function pushPendingChanges({ device, stores }: AppRuntime, http: HttpClient): Promise<void> {
  for (const change of stores.pendingChanges.getState().changes) {
    try {
      const storedChange = await sendChange(http, change);
      stores.memberGuides.setState((state) => applyChanges(state, [storedChange]));
    } catch (error) {
      if (!isPermanentRejection(error)) {
        throw error;
      }
      device.logError(`The server rejected a ${change.kind} change`, error);
    }
    // By identity: a change that replaced this one during the request stays pending.
    stores.pendingChanges.setState(({ changes }) => ({
      changes: changes.filter((other) => other !== change),
    }));
  }
}

async function pullServerState(runtime: AppRuntime, http: HttpClient): Promise<void> {
  const { stores } = runtime;
  const [memberGuides, account] = await Promise.all([fetchMemberGuides(http), fetchAccount(http)]);
  stores.memberGuides.setState(memberGuides);
  applyAccountSettings(runtime, account);
}

/** Sends the pending changes, then fetches the server's state. Run it through `tasks`. */
export async function syncAccount(runtime: AppRuntime): Promise<void> {
  const { member, isDeletionUnconfirmed } = runtime.stores.session.getState();
  if (member === null) {
    return;
  }

  function hasSessionEnded(): boolean {
    return runtime.stores.session.getState().member !== member;
  }

  /** Stops a response from reaching the stores once they belong to a visitor or another member. */
  function checkSession<Response>(response: Response): Response {
    if (hasSessionEnded()) {
      throw new Error('The session ended during the request');
    }
    return response;
  }

  try {
    const memberClient = checkSession(await getMemberClient(runtime));
    const http: HttpClient = async (config) => checkSession(await memberClient(config));
    await pushPendingChanges(runtime, http);
    await pullServerState(runtime, http);
    if (isDeletionUnconfirmed) {
      // The token still works, so the deletion failed.
      runtime.stores.session.setState({ isDeletionUnconfirmed: false });
    }
    void runtime.tasks.updateGuideCache();
  } catch (error) {
    if (hasSessionEnded()) {
      return;
    }
    if (getErrorCode(error) !== 'not_authenticated') {
      throw error;
    }
    await handleRejectedToken(runtime);
  }
}
