import { createApiClient } from '../../src/services/api/apiClient';
import { parseResponse } from '../../src/services/api/parseResponse';
import { FakeApi } from '../support/api/FakeApi';
import {
  buildCaptivePortalPage,
  buildProblem,
  throwNetworkError,
  throwTimeoutError,
} from '../support/api/responses';
import { USER_ID } from '../support/builders';
import { createFakeTokenStorage } from '../support/fakeServices';
import { flushPromises } from '../support/flushPromises';

const OTHER_USER_GRANT = { code: 'user-ben', codeVerifier: 'verifier', redirectUri: 'app://callback' };

async function createSignedInClient() {
  const api = new FakeApi();
  api.addUser('user-ben');
  const tokenStorage = createFakeTokenStorage(api.auth.issueTokens(USER_ID));
  const onSessionExpired = jest.fn();
  const client = createApiClient({ apiUrl: 'https://api.example.com', tokenStorage, onSessionExpired });
  await client.restoreSession(USER_ID);
  return {
    api,
    client,
    tokenStorage,
    onSessionExpired,
    getAccount: () => client.sendRequest({ url: '/me' }),
  };
}

describe('errors', () => {
  it.each([
    ['a lost connection', throwNetworkError, 'network'],
    ['a timeout', throwTimeoutError, 'server'],
    ['500', () => buildProblem(500), 'server'],
    ['429', () => buildProblem(429, 'rate_limited'), 'server'],
    ['HTML with 200', () => buildCaptivePortalPage(200), 'network'],
    ['HTML with 401', () => buildCaptivePortalPage(401), 'network'],
    ['HTML with 403', () => buildCaptivePortalPage(403), 'network'],
    ['HTML with 511', () => buildCaptivePortalPage(511), 'network'],
  ])('classifies %s', async (_description, handler, kind) => {
    const { api, getAccount } = await createSignedInClient();
    api.setHandler('GET /me', handler);

    await expect(getAccount()).rejects.toMatchObject({ kind });
  });

  it("exposes a rejection's code", async () => {
    const { api, getAccount } = await createSignedInClient();
    api.setHandler('GET /me', () => buildProblem(409, 'favourite_limit_reached'));

    await expect(getAccount()).rejects.toMatchObject({ kind: 'rejected', code: 'favourite_limit_reached' });
  });
});

describe('token refresh', () => {
  it('shares one refresh between concurrent 401s', async () => {
    const { api, getAccount } = await createSignedInClient();
    api.auth.expireAccessTokens();

    await Promise.all([getAccount(), getAccount(), getAccount()]);

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const { api, client, getAccount } = await createSignedInClient();
    api.auth.expireAccessTokens();
    const deliverResponses = api.delayResponses('GET /topics');
    const slowRequest = client.sendRequest({ url: '/topics' });
    await getAccount();

    deliverResponses();
    await slowRequest;

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('shares the refresh with another transport', async () => {
    const { api, client, getAccount } = await createSignedInClient();
    api.auth.expireAccessTokens();
    const uploadChunk = async (accessToken: string) =>
      api.auth.getUserId(accessToken)
        ? parseResponse(204, '')
        : parseResponse(401, '{"code":"invalid_token"}');

    await Promise.all([getAccount(), client.sendWithAccessToken(uploadChunk)]);

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated tokens', async () => {
    const { api, tokenStorage, getAccount } = await createSignedInClient();
    api.auth.expireAccessTokens();

    await getAccount();

    expect(await tokenStorage.loadTokens()).toMatchObject({ refreshToken: 'refresh-2' });
  });

  it('repeats a request only once when the new token also gets 401', async () => {
    const { api, getAccount } = await createSignedInClient();
    api.setHandler('GET /me', () => buildProblem(401, 'invalid_token'));

    await expect(getAccount()).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(api.getRequests('GET /me')).toHaveLength(2);
  });

  it('ends the session once when the refresh is rejected', async () => {
    const { api, tokenStorage, onSessionExpired, getAccount } = await createSignedInClient();
    api.auth.expireSessions();

    await Promise.allSettled([getAccount(), getAccount()]);

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
    expect(await tokenStorage.loadTokens()).toBeNull();
  });

  it.each([
    ['a lost connection', throwNetworkError],
    ['a timeout', throwTimeoutError],
    ['503', () => buildProblem(503)],
    ['429', () => buildProblem(429, 'rate_limited')],
    ["a captive portal's 400", () => buildCaptivePortalPage(400)],
  ])('keeps the session after %s during the refresh', async (_description, handler) => {
    const { api, getAccount } = await createSignedInClient();
    api.auth.expireAccessTokens();
    api.setHandler('POST /auth/refresh', handler);
    await expect(getAccount()).rejects.toThrow();

    api.resetHandler('POST /auth/refresh');

    await expect(getAccount()).resolves.toMatchObject({ id: USER_ID });
  });
});

describe('an account switch', () => {
  it("rejects the previous account's late response", async () => {
    const { api, client, getAccount } = await createSignedInClient();
    const deliverResponses = api.delayResponses('GET /me');
    const request = getAccount();

    await client.endSession();
    await client.startSession(OTHER_USER_GRANT);
    deliverResponses();

    await expect(request).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it.each(['expireAccessTokens', 'expireSessions'] as const)(
    "keeps the new account's tokens when the previous account's refresh ends late (%s)",
    async (expireTokens) => {
      const { api, client, tokenStorage, getAccount } = await createSignedInClient();
      api.auth[expireTokens]();
      const deliverResponses = api.delayResponses('POST /auth/refresh');
      const request = getAccount();
      await flushPromises();

      await client.endSession();
      await client.startSession(OTHER_USER_GRANT);
      deliverResponses();
      await Promise.allSettled([request]);

      expect(await tokenStorage.loadTokens()).toMatchObject({ userId: 'user-ben' });
    },
  );
});
