import { postCodeRequest, postVerification } from '../../services/account.service';
import { ApiError } from '../../services/http.client';
import type { SignInIntent } from '../../types/navigation';
import { parseUkMobile } from '../../utils/phoneNumber';
import { removeBlankCharacters } from '../../utils/text';
import { resetStore } from '../persistence';
import type { AppRuntime } from '../runtime';
import { getNonDefaultSettings, updateSettings } from './settings';
import { storeToken } from './token';

// Longer than a code's lifetime, so that someone who returns late can ask for a new one.
const MAX_ATTEMPT_AGE_MS = 60 * 60 * 1000;

export async function requestCode(
  { http, stores }: AppRuntime,
  phoneInput: string,
  intent: SignInIntent | null,
): Promise<void> {
  const phoneE164 = parseUkMobile(phoneInput);
  if (phoneE164 === null) {
    throw new ApiError('invalid_phone_number');
  }
  const resendAfterSeconds = await postCodeRequest(http, { phoneE164 }).catch((error: unknown) => {
    // A code was sent to this number moments ago, so the person can enter that one.
    if (error instanceof ApiError && error.code === 'resend_cooldown_active') {
      return error.retryAfterSeconds;
    }
    throw error;
  });
  stores.session.setState({
    signInAttempt: { phoneE164, sentAt: Date.now(), resendAfterSeconds, intent },
  });
}

export function clearSignInAttempt({ stores }: AppRuntime): void {
  stores.session.setState({ signInAttempt: null });
}

/** At start-up, drops a stored attempt that has succeeded or been abandoned. */
export function clearStaleSignInAttempt(runtime: AppRuntime): void {
  const { member, signInAttempt } = runtime.stores.session.getState();
  if (signInAttempt && (member || Date.now() - signInAttempt.sentAt > MAX_ATTEMPT_AGE_MS)) {
    clearSignInAttempt(runtime);
  }
}

async function startSession(runtime: AppRuntime, phoneE164: string, code: string): Promise<void> {
  const { http, stores } = runtime;
  const { token, member } = await postVerification(http, { phoneE164, code });
  await storeToken(runtime, token);
  resetStore(stores.memberGuides);
  if (stores.pendingChanges.getState().memberId !== member.id) {
    resetStore(stores.pendingChanges);
  }
  stores.session.setState({ member: { id: member.id, phoneE164 }, endReason: null });
  updateSettings(runtime, getNonDefaultSettings(stores.settings.getState()));
}

/**
 * Resolves once the account's progress is on the device, so that Start cannot overwrite it.
 * If only that download fails, calling again retries it without the consumed code.
 */
export async function signIn(
  runtime: AppRuntime,
  phoneE164: string,
  codeInput: string,
): Promise<void> {
  const code = removeBlankCharacters(codeInput);
  if (!/^[0-9]{6}$/.test(code)) {
    throw new ApiError('validation_error');
  }
  if (runtime.stores.session.getState().member?.phoneE164 !== phoneE164) {
    await startSession(runtime, phoneE164, code);
  }
  void runtime.tasks.refreshCatalogue();
  if (!(await runtime.tasks.syncAccount())) {
    throw new ApiError('offline');
  }
}
