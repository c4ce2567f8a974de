import type { AxiosRequestConfig } from 'axios';
import { convertToApiError } from '../../../src/api/errors';
import {
  buildAuthHeaders,
  createHttpClient,
} from '../../../src/api/httpClient';
import { loadLocalItem } from './storage';

const httpClient = createHttpClient(process.env.API_URL!);

/** Rejects with an `ApiError`. A 401 removes the token, which returns the popup to Sign in. */
export async function sendRequest<Response>(
  config: AxiosRequestConfig,
): Promise<Response> {
  const token = await loadLocalItem('token');
  try {
    const response = await httpClient.request<Response>({
      ...config,
      headers: buildAuthHeaders(token ?? null),
    });
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    if (error.status === 401 && token === (await loadLocalItem('token'))) {
      await chrome.storage.local.remove('token');
    }
    throw error;
  }
}

export function postRequest<Response>(
  url: string,
  data?: object,
): Promise<Response> {
  return sendRequest({ method: 'POST', url, data });
}
