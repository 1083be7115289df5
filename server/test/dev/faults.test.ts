import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { getServerUrl } from '../support/loopback.ts';
import { createUser } from '../support/users.ts';
import { devApp, setFaults } from './dev-app.ts';

async function getStatus(path: string, accessToken: string) {
  const response = await request(devApp).get(path).auth(accessToken, { type: 'bearer' });
  return response.status;
}

function refreshTokens(refreshToken: string) {
  return request(devApp)
    .post('/auth/refresh')
    .type('form')
    .send({ grant_type: 'refresh_token', client_id: 'graddeck-mobile', refresh_token: refreshToken });
}

describe('serverErrorPath', () => {
  it('returns 500 only under that path', async () => {
    const account = await createAccount();

    await setFaults(account, { serverErrorPath: '/topics' });

    expect(await getStatus('/topics', account.accessToken)).toBe(500);
    expect(await getStatus('/me', account.accessToken)).toBe(200);
  });

  it('does not affect another user', async () => {
    const otherAccount = await createAccount();

    await setFaults(await createAccount(), { serverErrorPath: '/' });

    expect(await getStatus('/topics', otherAccount.accessToken)).toBe(200);
  });

  it('ends when it is set to null', async () => {
    const account = await createAccount();
    await setFaults(account, { serverErrorPath: '/' });

    await setFaults(account, { serverErrorPath: null });

    expect(await getStatus('/topics', account.accessToken)).toBe(200);
  });
});

describe('shouldRejectAccessToken', () => {
  it('returns 401 to every request with the current token', async () => {
    const account = await createAccount();

    await setFaults(account, { shouldRejectAccessToken: true });

    expect(await getStatus('/topics', account.accessToken)).toBe(401);
    expect(await getStatus('/me', account.accessToken)).toBe(401);
  });

  it('accepts the refreshed token', async () => {
    const account = await createAccount();
    await setFaults(account, { shouldRejectAccessToken: true });
    await getStatus('/topics', account.accessToken);

    const { body } = await refreshTokens(account.refreshToken);

    expect(await getStatus('/topics', body.access_token)).toBe(200);
  });
});

it('rejects the next request and its refresh after shouldExpireSession', async () => {
  const account = await createAccount();

  await setFaults(account, { shouldExpireSession: true });

  expect(await getStatus('/topics', account.accessToken)).toBe(401);
  expect((await refreshTokens(account.refreshToken)).body.error).toBe('invalid_grant');
});

describe('shouldDropUpload', () => {
  async function uploadFirstHalf() {
    const user = await createUser();
    await setFaults(user, { shouldDropUpload: true });
    const { body } = await request(devApp)
      .post('/video-cv')
      .set(user.authHeaders)
      .send({ sizeBytes: 200, durationSec: 5 });

    async function uploadHalf(offset: number) {
      const response = await fetch(`${getServerUrl(devApp)}/video-cv/${body.id}/chunk`, {
        method: 'PUT',
        headers: {
          ...user.authHeaders,
          'Content-Type': 'application/octet-stream',
          'Upload-Offset': `${offset}`,
        },
        body: Buffer.alloc(100),
      });
      return response.json();
    }

    await uploadHalf(0);
    return { uploadSecondHalf: () => uploadHalf(100) };
  }

  it('drops the connection on the chunk that passes 50%', async () => {
    const { uploadSecondHalf } = await uploadFirstHalf();

    await expect(uploadSecondHalf()).rejects.toThrow('terminated');
  });

  it('accepts the retry from the same offset', async () => {
    const { uploadSecondHalf } = await uploadFirstHalf();
    await expect(uploadSecondHalf()).rejects.toThrow();

    expect(await uploadSecondHalf()).toMatchObject({ uploadedBytes: 200 });
  });
});

it('returns 400 that names an unknown fault', async () => {
  const account = await createAccount();

  const response = await request(devApp).post('/dev/me/faults').set(account.authHeaders).send({ latency: 5 });

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('latency') });
});
