import axios, {AxiosError, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';
import type {Schemas} from '../src/models/api';
import {createEntitlement} from './factories';

export interface FakeRequest {
  /** The method and path, such as `GET /account`. */
  route: string;
  body: any; // eslint-disable-line @typescript-eslint/no-explicit-any -- Tests assert on its shape.
  params: Record<string, unknown>;
  token: string | undefined;
}

/** Returns the response body, or throws a `Refusal`. */
export type FakeRoutes = Record<string, (request: FakeRequest) => unknown>;

export class Refusal {
  constructor(readonly code: Schemas['ErrorCode']) {}
}

export interface FakeApi {
  routes: FakeRoutes;
  requests: FakeRequest[];
}

/**
 * Answers the requests of every API client created afterwards. A request without a route fails as
 * if the phone were offline. Behavior that depends on the real server belongs in e2e/.
 */
export function installFakeApi(routes: FakeRoutes = {}): FakeApi {
  const api: FakeApi = {routes, requests: []};

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params ?? {},
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    api.requests.push(request);
    const respond = api.routes[request.route];
    if (!respond) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {status: 200, statusText: '', headers: {}, config};
    try {
      return {...response, data: await respond(request)};
    } catch (error) {
      if (error instanceof Refusal) {
        const data = {code: error.code, message: error.code};
        throw new AxiosError(error.code, undefined, config, null, {...response, status: 400, data});
      }
      throw error;
    }
  };
  return api;
}

/** The routes of a user without an entitlement, whose gated features are read-only. */
export const READ_ONLY_ROUTES: FakeRoutes = {
  'GET /entitlements': () => createEntitlement({active: false, expiresAt: null}),
};

/** Keeps the app online: a request without a route would otherwise count as a lost connection. */
export function refuseOtherRoutes(routes: FakeRoutes): FakeRoutes {
  const refuse = (): Promise<never> => Promise.reject(new Refusal('service_unavailable'));
  return new Proxy(routes, {get: (target, route: string) => target[route] ?? refuse});
}
