/** The address of this run's API, which globalSetup started. */
export function getApiUrl() {
  const apiUrl = process.env.E2E_API_URL;
  if (!apiUrl) throw new Error('E2E_API_URL is missing; globalSetup sets it before the tests start');
  return apiUrl;
}

/** Returns a function that sends JSON with `bearerToken`, resolves to the body and rejects on an error. */
export function createRequestSender(bearerToken: string) {
  return async function sendRequest<Body = unknown>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await fetch(getApiUrl() + path, {
      method,
      headers: {
        Authorization: `Bearer ${bearerToken}`,
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Body);
  };
}
