import axios, { isAxiosError } from 'axios';
import type { AxiosAdapter, AxiosResponse } from 'axios';

import type { Services } from '../services/services';
import { ApiError, ConnectionError } from './apiErrors';
import { getLintelAPI } from './generated/client';

export const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = ReturnType<typeof getLintelAPI>;

export interface ApiCredentials {
  getToken(): string;
  onUnauthorized(error: ApiError): Promise<void>;
}

interface ErrorBody {
  error?: { code: string; message: string };
}

/** axios's own `timeout` bounds only idle time on iOS, so a timer bounds the whole request. */
function addTimeout(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), config.timeout);
    try {
      return await adapter({ ...config, signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  };
}

/** A Wi-Fi portal answers any request with 200 and a page, which must not count as our server's answer. */
function requireApiResponse(response: AxiosResponse): AxiosResponse {
  if (response.status !== 204 && typeof response.data !== 'object') throw new ConnectionError();
  return response;
}

function convertError(error: unknown): ApiError | ConnectionError {
  const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  const body = response?.data?.error;
  if (!response || !body?.code) return new ConnectionError(error);
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new ApiError(response.status, body.code, body.message, retryAfterSeconds);
}

/** Every call of the client rejects with `ApiError` or `ConnectionError`. */
export function createApiClient(
  { apiUrl, httpAdapter }: Pick<Services, 'apiUrl' | 'httpAdapter'>,
  credentials?: ApiCredentials,
): ApiClient {
  const instance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: addTimeout(httpAdapter ?? axios.getAdapter(axios.defaults.adapter)),
  });
  instance.interceptors.request.use((config) => {
    if (credentials) config.headers.setAuthorization(`Bearer ${credentials.getToken()}`);
    return config;
  });
  instance.interceptors.response.use(requireApiResponse, async (cause: unknown) => {
    const error = convertError(cause);
    if (error instanceof ApiError && error.status === 401) await credentials?.onUnauthorized(error);
    throw error;
  });
  return getLintelAPI(instance);
}
