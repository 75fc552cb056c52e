import * as v from 'valibot';

import type { Member, Schemas } from '../types/api';
import { memberSchema } from '../types/apiSchemas';
import type { SignInAttempt } from '../types/session';
import { isApiError } from './apiError';
import { expectBody, expectNoBody, type HttpClient } from './http.client';

/** Also resolves for a 429, because a code that was sent earlier can still be verified. */
export async function postCodeRequest(
  http: HttpClient,
  data: Schemas['PhoneNumberRequest'],
): Promise<Pick<SignInAttempt, 'resendAfterSeconds' | 'isRateLimited'>> {
  const responseSchema = expectBody(v.object({ resendAfterSeconds: v.number() }), 202);
  try {
    const body = await http({ method: 'POST', url: '/auth/code', data }, responseSchema);
    return { ...body, isRateLimited: false };
  } catch (error) {
    if (!isApiError(error, 'resend_cooldown_active', 'rate_limited')) {
      throw error;
    }
    return {
      resendAfterSeconds: error.retryAfterSeconds,
      isRateLimited: error.code === 'rate_limited',
    };
  }
}

export function postVerification(
  http: HttpClient,
  data: Schemas['VerificationRequest'],
): Promise<Schemas['Session']> {
  const responseSchema = expectBody(v.object({ token: v.string(), member: memberSchema }));
  return http({ method: 'POST', url: '/auth/verify', data }, responseSchema);
}

/** Also resolves if the token is already invalid. */
export async function postLogout(http: HttpClient): Promise<void> {
  try {
    await http({ method: 'POST', url: '/auth/logout' }, expectNoBody());
  } catch (error) {
    if (!isApiError(error, 'not_authenticated')) {
      throw error;
    }
  }
}

export async function postLogoutOthers(http: HttpClient): Promise<void> {
  await http({ method: 'POST', url: '/auth/logout-others' }, expectNoBody());
}

export function fetchAccount(http: HttpClient): Promise<Member> {
  return http({ url: '/account' }, expectBody(memberSchema));
}

export async function fetchAccountExists(http: HttpClient, memberId: string): Promise<boolean> {
  const config = { method: 'POST', url: '/account/status', data: { memberId } };
  return (await http(config, expectBody(v.object({ isOpen: v.boolean() })))).isOpen;
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http({ method: 'DELETE', url: '/account' }, expectNoBody());
}
