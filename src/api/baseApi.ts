import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { serverReachabilityChanged } from '../redux/slices/connectionSlice';
import { sessionEnded, type SessionState } from '../redux/slices/sessionSlice';
import { convertToApiError, type ApiError } from './errors';
import { buildAuthHeaders } from './httpClient';

type ApiRequest = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'timeout' | 'onUploadProgress'
> & {
  body?: unknown;
  headers?: Record<string, string>;
};

const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, ...config },
  { dispatch, getState, extra, signal },
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const getToken = () =>
    (getState() as { session: SessionState }).session.token;
  const token = getToken();
  try {
    const response = await httpClient.request({
      ...config,
      data: body,
      headers: { ...headers, ...buildAuthHeaders(token) },
      signal,
    });
    dispatch(serverReachabilityChanged(true));
    if (token !== getToken()) {
      throw new Error(
        `The session changed during the request to ${config.url}.`,
      );
    }
    return { data: response.data };
  } catch (cause) {
    const error = convertToApiError(cause);
    if (error.code === 'offline') {
      dispatch(serverReachabilityChanged(false));
    }
    // A late 401 for an earlier token must not end the current session.
    if (error.status === 401 && token !== null && token === getToken()) {
      dispatch(sessionEnded({ wasRevoked: true }));
    }
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: [
    'Account',
    'Answer',
    'Application',
    'ApplyPrefs',
    'Batch',
    'Job',
    'Match',
    'OpenQuestion',
    'Plan',
    'Profile',
    'Resume',
  ],
  // Cached data stays readable offline, and is revalidated whenever it is shown.
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
