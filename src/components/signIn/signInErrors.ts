import { strings } from '../../i18n/en';
import type { Failure } from '../../services/apiError';
import { getErrorStatus } from '../common/StatusView';

const MESSAGES_BY_CODE: Partial<Record<Failure['code'], string>> = strings.signIn.errors;

export function getSignInErrorMessage(failure: Failure | null): string | null {
  if (failure?.code === 'rate_limited') {
    return strings.signIn.tooManyAttempts(failure.retryAfterSeconds);
  }
  return failure && (MESSAGES_BY_CODE[failure.code] ?? getErrorStatus(failure.code).message);
}
