import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError } from 'axios';
import { t } from 'i18next';

import type { ErrorResponse } from './generated/types.gen';

export type ErrorCode = ErrorResponse['code'];

/** A refusal decided in the app. Its message is already translated and is shown as it is. */
export class UserFacingError extends Error {}

export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

/** Returns true for a network failure, a timeout or a 5xx response, where the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && error.code !== AxiosError.ERR_CANCELED && (error.response?.status ?? 500) >= 500;
}

/** Returns the sentence that the user sees for `error`. */
export function describeError(error: unknown): string {
  const response = getErrorResponse(error);
  if (response) {
    return t(`errors.${response.code}`, { ...response.params, defaultValue: t('common.unexpectedError') });
  }
  if (error instanceof UserFacingError) return error.message;
  if (!isAxiosError(error) || error.response) return t('common.unexpectedError');
  if (!onlineManager.isOnline()) return t('common.offlineError');
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return isTimeout ? t('common.timeoutError') : t('common.unreachableError');
}
