import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/api/generated/client.gen';

export const TEST_API_URL = 'http://127.0.0.1';

export class ErrorReply {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly params = {},
  ) {}
}

/**
 * Answers API requests from `routes`, keyed as `'GET /me'`. A value is a body, an ErrorReply, or a function of the
 * request that returns either. An unlisted route fails as a network error. Returns the list of received requests.
 */
export function installFakeApi(routes: Record<string, unknown>) {
  const requests: { route: string; body: unknown }[] = [];

  const adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method.toUpperCase()} ${new URL(config.url, TEST_API_URL).pathname}`;
    const request = { route, body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data };
    requests.push(request);
    if (!(route in routes)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const reply = typeof routes[route] === 'function' ? await routes[route](request) : routes[route];
    const response = { config, headers: {}, statusText: '', status: 200, data: reply };
    if (reply instanceof ErrorReply) {
      const data = { code: reply.code, message: '', params: reply.params };
      throw new AxiosError('Request failed', undefined, config, null, { ...response, status: reply.status, data });
    }
    return response;
  };
  client.setConfig({ adapter });
  return requests;
}
