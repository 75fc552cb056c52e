import { postCodeRequest, postVerification } from '../../services/account.service';
import { ApiError, authorizeClient } from '../../services/http.client';
import { fetchMemberGuides } from '../../services/memberGuides.service';
import type { Schemas } from '../../types/api';
import type { SignInIntent } from '../../types/navigation';
import { parseUkMobile } from '../../utils/phoneNumber';
import { removeBlankCharacters } from '../../utils/text';
import { resetStore } from '../persistence';
import type { AppRuntime } from '../runtime';
import { applyAccountSettings, getNonDefaultSettings, updateSettings } from './settings';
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
  resetStore(stores.credentials);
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

/** Reuses an earlier success for the number, because that consumed the code. */
async function verifyCode(
  { http, stores }: AppRuntime,
  phoneE164: string,
  codeInput: string,
): Promise<Schemas['Session']> {
  const earlierSession = stores.credentials.getState().verifiedSession;
  if (earlierSession?.member.phoneE164 === phoneE164) {
    return earlierSession;
  }
  const code = removeBlankCharacters(codeInput);
  if (!/^[0-9]{6}$/.test(code)) {
    throw new ApiError('validation_error');
  }
  const verifiedSession = await postVerification(http, { phoneE164, code });
  stores.credentials.setState({ verifiedSession });
  return verifiedSession;
}

/** The session starts only once the account's progress is loaded, so Start cannot overwrite it. */
export async function signIn(
  runtime: AppRuntime,
  phoneE164: string,
  codeInput: string,
): Promise<void> {
  const { http, stores, tasks } = runtime;
  const { token, member } = await verifyCode(runtime, phoneE164, codeInput);
  const memberGuides = await fetchMemberGuides(authorizeClient(http, token));
  await storeToken(runtime, token);

  if (stores.pendingChanges.getState().memberId !== member.id) {
    resetStore(stores.pendingChanges);
  }
  stores.memberGuides.setState(memberGuides);
  stores.session.setState({ member: { id: member.id, phoneE164 }, endReason: null });
  const deviceSettings = getNonDefaultSettings(stores.settings.getState());
  if (Object.keys(deviceSettings).length > 0) {
    updateSettings(runtime, deviceSettings);
  }
  applyAccountSettings(runtime, member);
  void tasks.refreshCatalogue();
  void tasks.syncAccount();
}
