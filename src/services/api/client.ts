import axios, {type AxiosInstance, isAxiosError, isCancel} from 'axios';
import type {Schemas} from '../../models/api';

const TIMEOUT_MS = 10_000;

/** A code that the server declares, or `unreachable` when no usable answer arrived. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
  onUnauthenticated?: () => void;
  /** Called after each request, with whether the server answered it. */
  onReachability?: (isReachable: boolean) => void;
}

function toApiError(error: unknown): ApiError {
  const body = isAxiosError<Partial<Schemas['ErrorResponse']>>(error) ? error.response?.data : null;
  // An answer without an error code comes from a proxy or captive portal, not from the server.
  return body?.code
    ? new ApiError(body.code, body.message ?? body.code)
    : new ApiError('unreachable', String(error));
}

/**
 * Creates a client whose failures are all ApiErrors. The token is fixed for the client's lifetime,
 * so one account's queued writes can never be sent with another account's token.
 */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const {apiUrl, token, signal, onUnauthenticated, onReachability} = options;
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    signal,
    // A proxy's HTML page with status 200 must fail instead of being read as data.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  client.interceptors.response.use(
    response => {
      onReachability?.(true);
      return response;
    },
    (error: unknown) => {
      const apiError = toApiError(error);
      if (!isCancel(error)) {
        onReachability?.(apiError.code !== 'unreachable');
      }
      if (apiError.code === 'unauthenticated') {
        onUnauthenticated?.();
      }
      throw apiError;
    },
  );
  return client;
}
