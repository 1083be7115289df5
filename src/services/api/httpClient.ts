import { AxiosError, type AxiosRequestConfig, create as createAxios } from 'axios';

import { createApiError } from './apiError';
import { parseResponse } from './parseResponse';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
}

function throwTransportError({ code, message }: AxiosError): never {
  throw createApiError({ kind: code === AxiosError.ETIMEDOUT ? 'server' : 'network', message });
}

export function createHttpClient(apiUrl: string): HttpClient {
  const axios = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    responseType: 'text',
    validateStatus: null,
  });

  return {
    async sendRequest<Body>(config: AxiosRequestConfig) {
      const { status, data } = await axios.request<string>(config).catch(throwTransportError);
      return parseResponse<Body>(status, data);
    },
  };
}
