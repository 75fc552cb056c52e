import { strings } from '../../i18n/en';
import type { ErrorCode } from '../../services/http.client';
import { getErrorStatus } from '../common/StatusView';

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = strings.signIn.errors;

export function getSignInErrorMessage(errorCode: ErrorCode | null): string | null {
  return errorCode && (MESSAGES_BY_CODE[errorCode] ?? getErrorStatus(errorCode).message);
}
