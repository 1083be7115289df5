import { HttpError } from '../src/http/errors.ts';

export interface ApiClient {
  sendRequest<ResponseBody>(method: 'POST' | 'PUT', path: string, body: object): Promise<ResponseBody>;
}

export function createApiClient(apiUrl: string, bearerToken: string): ApiClient {
  return {
    async sendRequest<ResponseBody>(method: string, path: string, body: object): Promise<ResponseBody> {
      const response = await fetch(apiUrl + path, {
        method,
        headers: { Authorization: `Bearer ${bearerToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!response.ok) {
        const detail = `${method} ${path} returned ${response.status}: ${await response.text()}`;
        throw new HttpError(response.status, 'request_failed', detail);
      }
      return (await response.json()) as ResponseBody;
    },
  };
}
