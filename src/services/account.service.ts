import type { Member, Schemas, Settings } from '../types/api';
import type { HttpClient } from './http.client';

/** Resolves to the number of seconds before another code may be requested. */
export async function postCodeRequest(
  http: HttpClient,
  data: Schemas['PhoneNumberRequest'],
): Promise<number> {
  const response = await http<Schemas['ResendCooldown']>({
    method: 'POST',
    url: '/auth/code',
    data,
  });
  return response.data.resendAfterSeconds;
}

export async function postVerification(
  http: HttpClient,
  data: Schemas['VerificationRequest'],
): Promise<Schemas['Session']> {
  return (await http<Schemas['Session']>({ method: 'POST', url: '/auth/verify', data })).data;
}

export async function postLogout(http: HttpClient): Promise<void> {
  await http({ method: 'POST', url: '/auth/logout' });
}

export async function fetchAccount(http: HttpClient): Promise<Member> {
  return (await http<Member>({ url: '/account' })).data;
}

export async function patchAccount(http: HttpClient, data: Partial<Settings>): Promise<void> {
  await http({ method: 'PATCH', url: '/account', data });
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http({ method: 'DELETE', url: '/account' });
}
