import { AxiosError, isAxiosError, isCancel } from 'axios';
import { i18n } from '../i18n';
import type { Error as ErrorBody } from './generated';

/** `status` is null when no response arrived. `message` is worded for the user. */
export type ApiError = ErrorBody & { status: number | null };

const GATEWAY_STATUSES = [502, 503, 504];

export function convertToApiError(error: unknown): ApiError {
  const unknownError = {
    code: 'unknown',
    message: i18n.t('common.errors.unknown'),
  };
  if (isCancel(error) || !isAxiosError<ErrorBody | undefined>(error)) {
    return { ...unknownError, status: null };
  }
  const { response } = error;
  if (response?.data?.code) {
    return { ...response.data, status: response.status };
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return {
      code: 'timeout',
      message: i18n.t('common.errors.timeout'),
      status: null,
    };
  }
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return {
      code: 'offline',
      message: i18n.t('common.errors.offline'),
      status: null,
    };
  }
  return { ...unknownError, status: response.status };
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    !(error instanceof Error) &&
    'status' in error
  );
}

/** Returns text for the user, never the message of an exception. */
export function getErrorMessage(error: unknown): string {
  return (isApiError(error) ? error : convertToApiError(error)).message;
}

export function requiresPremium(error: unknown): boolean {
  return isApiError(error) && error.status === 402;
}
