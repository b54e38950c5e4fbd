import { errorResponseSchema } from '@pourpace/shared/schemas/errors';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, NetworkError } from './api-errors';

const REQUEST_TIMEOUT_MS = 15_000;
const API_CONTENT_TYPE_PATTERN = /^(application\/json|application\/pdf|text\/csv)/;

export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

/** Each method resolves to the response body, or rejects with an `ApiError` or a `NetworkError`. */
export interface ApiClient {
  sendRequest: SendRequest;
  get<Body>(path: string, params?: object): Promise<Body>;
  post<Body>(path: string, body?: object): Promise<Body>;
  put<Body>(path: string, body?: object): Promise<Body>;
  patch<Body>(path: string, body?: object): Promise<Body>;
  delete<Body = void>(path: string): Promise<Body>;
  downloadFile(path: string, config?: AxiosRequestConfig): Promise<Uint8Array<ArrayBuffer>>;
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  return {
    sendRequest,
    get: (url, params) => sendRequest({ method: 'get', url, params }),
    post: (url, data) => sendRequest({ method: 'post', url, data }),
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: (url) => sendRequest({ method: 'delete', url }),
    downloadFile: async (url, config) =>
      new Uint8Array(await sendRequest<ArrayBuffer>({ ...config, url, responseType: 'arraybuffer' })),
  };
}

function readResponseBody<Body>({ status, headers, data, config }: AxiosResponse): Body {
  const contentType = String(headers['content-type']);
  if (status === 204 || (status < 300 && API_CONTENT_TYPE_PATTERN.test(contentType))) return data;

  const isUnparsedJson = config.responseType === 'arraybuffer' && contentType.startsWith('application/json');
  const errorResponse = errorResponseSchema.safeParse(
    isUnparsedJson ? JSON.parse(new TextDecoder().decode(data)) : data,
  );
  if (errorResponse.success) throw new ApiError(status, errorResponse.data.error);
  throw new NetworkError(`${config.url} responded with status ${status} and content type ${contentType}`);
}

/** A client without credentials. `onReachable` reports after each request whether this API answered it. */
export function createPublicClient(apiUrl: string, onReachable: (isReachable: boolean) => void): ApiClient {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  return createApiClient(async <Body>(config: AxiosRequestConfig) => {
    try {
      const body = readResponseBody<Body>(await http.request(config));
      onReachable(true);
      return body;
    } catch (error) {
      onReachable(error instanceof ApiError);
      throw axios.isAxiosError(error) ? new NetworkError(`${config.url} failed: ${error.message}`) : error;
    }
  });
}
