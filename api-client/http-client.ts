import { ApiError, ERROR_CODES, type ErrorResponse } from '@dayline/core';
import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
} from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** For a shop or an account, whose deletion rewrites all of its history. */
export const DELETION_TIMEOUT_MS = 60_000;

export type HttpAdapter = AxiosAdapter;

export interface HttpClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Replaces the network transport. */
  adapter?: HttpAdapter;
}

/** An authenticated GET, for a downloader that streams the body to a file. */
export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** Each request resolves to the response body, or throws `ApiError` or `NetworkError`. */
export interface HttpClient {
  get<Result>(
    path: string,
    query?: object,
    config?: AxiosRequestConfig,
  ): Promise<Result>;
  post<Result>(
    path: string,
    body?: object,
    config?: AxiosRequestConfig,
  ): Promise<Result>;
  put<Result>(path: string, body: object): Promise<Result>;
  patch<Result>(path: string, body: object): Promise<Result>;
  delete(path: string, config?: AxiosRequestConfig): Promise<void>;
  createDownloadRequest(path: string, query?: object): DownloadRequest;
}

/** The API gave no answer: no connection, a timeout, or the network's own page. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const instance = axios.create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: options.adapter,
  });
  instance.interceptors.request.use((config) => {
    config.headers.set(createAuthorizationHeaders(options.getToken()));
    return config;
  });

  async function sendRequest<Result>(
    config: AxiosRequestConfig,
  ): Promise<Result> {
    try {
      const { data } = await instance.request<Result>(config);
      // axios returns a body that is not JSON, such as a captive portal's page, as text.
      if (typeof data === 'string' && data !== '') {
        throw new NetworkError(`The response to ${config.url} is not JSON`);
      }
      return data;
    } catch (error) {
      throw await translateError(error);
    }
  }

  return {
    get: (url, params, config) =>
      sendRequest({ ...config, method: 'get', url, params }),
    post: (url, data, config) =>
      sendRequest({ ...config, method: 'post', url, data }),
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
    createDownloadRequest: (url, params) => ({
      url: instance.getUri({ url, params }),
      headers: createAuthorizationHeaders(options.getToken()),
    }),
  };
}

export function createAuthorizationHeaders(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

async function translateError(error: unknown): Promise<unknown> {
  if (!isAxiosError<ErrorResponse | Blob | null>(error)) return error;
  const data = error.response?.data;
  // With `responseType: 'blob'`, the body of an error is a Blob too.
  const body = data instanceof Blob ? await parseErrorBlob(data) : data;
  if (!body || !ERROR_CODES.includes(body.code)) {
    // A proxy answers with a 5xx page while the server behind it is down.
    return error.response && error.response.status >= 500
      ? new ApiError('unavailable', error.message)
      : new NetworkError(error.message);
  }

  const retryAfter = Number(error.response?.headers['retry-after']);
  return new ApiError(body.code, body.message, {
    fieldErrors: body.fieldErrors,
    fileProblem: body.fileProblem,
    limit: body.limit,
    retryAfterSeconds: Number.isNaN(retryAfter) ? undefined : retryAfter,
  });
}

/** Returns null if `blob` is not JSON. */
async function parseErrorBlob(blob: Blob): Promise<ErrorResponse | null> {
  try {
    return JSON.parse(await blob.text());
  } catch {
    return null;
  }
}
