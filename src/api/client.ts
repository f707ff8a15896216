import { CanceledError, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getAccessToken(): string | undefined;
  onUnauthorized(): void;
}

export function configureApiClient({ apiUrl, getAccessToken, onUnauthorized }: ApiClientOptions): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getAccessToken });

  const hasCurrentToken = ({ headers }: InternalAxiosRequestConfig) =>
    headers.Authorization === `Bearer ${getAccessToken()}`;

  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(
    (response) => {
      // A response that arrives after sign-out must not reach the next user's cache.
      if (response.config.headers.Authorization && !hasCurrentToken(response.config)) {
        throw new CanceledError('the session of this request has ended');
      }
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.response?.status === 401 && hasCurrentToken(error.response.config)) {
        onUnauthorized();
      }
      throw error;
    },
  );
}

export function getApiUrl(): string {
  return client.getConfig().baseURL ?? '';
}
