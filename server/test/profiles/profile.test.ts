import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs, type SignedInUser } from '../support/client.ts';
import { getDeck } from '../support/deck.ts';
import { publishJob } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { buildProfileInput, createUser } from '../support/users.ts';

function putProfile(user: SignedInUser, overrides: Partial<Schemas['ProfileInput']> = {}) {
  return requestAs(user).put('/me/profile').send(buildProfileInput(overrides));
}

async function getProfile(user: SignedInUser) {
  return (await requestAs(user).get('/me/profile')).body;
}

async function getCards(user: SignedInUser) {
  return (await getDeck(user)).cards;
}

describe('GET /me/profile', () => {
  it('returns 404 before onboarding', async () => {
    expect(await getProfile(await createAccount())).toMatchObject({ status: 404, code: 'profile_not_found' });
  });
});

describe('PUT /me/profile', () => {
  it('creates a profile that is visible and in UTC', async () => {
    const account = await createAccount();

    await putProfile(account).expect(200);

    expect(await getProfile(account)).toEqual({
      ...buildProfileInput(),
      userId: account.id,
      university: null,
      timeZone: 'UTC',
      isVisibleToRecruiters: true,
      videoCvId: null,
      updatedAt: clock.getNow().toISOString(),
    });
  });

  it('trims text', async () => {
    const response = await putProfile(await createAccount(), {
      displayName: '  Zoë  ',
      university: '   ',
      location: { label: ' Leeds ' },
    });

    expect(response.body).toMatchObject({
      displayName: 'Zoë',
      university: null,
      location: { label: 'Leeds' },
    });
  });

  it('rounds coordinates to two decimals', async () => {
    const response = await putProfile(await createAccount(), {
      location: { label: 'London', lat: 51.50853, lng: -0.12574 },
    });

    expect(response.body.location).toEqual({ label: 'London', lat: 51.51, lng: -0.13 });
  });

  it('keeps an omitted time zone and visibility', async () => {
    const settings = { timeZone: 'Asia/Tokyo', isVisibleToRecruiters: false };

    const response = await putProfile(await createUser(settings));

    expect(response.body).toMatchObject(settings);
  });

  it.each([
    ['displayName', '   '],
    ['topics', []],
    ['topics', ['finance', 'alchemy']],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+01:00'],
    ['graduationYear', 2036],
    ['location', { label: 'London', lat: 51.5 }],
  ])('returns 400 naming %s for %j', async (fieldName, value) => {
    const response = await putProfile(await createAccount(), { [fieldName]: value });

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining(fieldName) });
  });

  it.each([
    ['topics', { topics: ['law'] }, { topics: ['law'], location: 'London' }],
    ['location', { location: { label: 'Berlin' } }, { topics: ['finance'], location: 'Berlin, Germany' }],
  ])('rebuilds pending cards after a change of %s', async (_fieldName, profileChange, jobFields) => {
    const user = await createUser();
    await publishJob({ topics: ['finance'], location: 'London' });
    const job = await publishJob(jobFields);
    await getCards(user);

    await putProfile(user, profileChange).expect(200);

    expect(await getCards(user)).toMatchObject([{ itemId: job.id }]);
  });

  it('keeps the cards after a change of name', async () => {
    const user = await createUser();
    await publishJob({ topics: ['finance'], location: 'London' });
    const [card] = await getCards(user);

    await putProfile(user, { displayName: 'Ada' }).expect(200);

    expect(await getCards(user)).toEqual([card]);
  });
});

describe('PUT /me/time-zone', () => {
  const putTimeZone = (user: SignedInUser, timeZone: string) =>
    requestAs(user).put('/me/time-zone').send({ timeZone });

  it('changes only the time zone', async () => {
    const user = await createUser();

    await putTimeZone(user, 'Pacific/Auckland').expect(204);

    expect(await getProfile(user)).toEqual({ ...user.profile, timeZone: 'Pacific/Auckland' });
  });

  it('returns 400 for an unknown time zone', async () => {
    const response = await putTimeZone(await createUser(), 'Mars/Olympus');

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('timeZone') });
  });

  it('returns 404 before onboarding', async () => {
    const response = await putTimeZone(await createAccount(), 'UTC');

    expect(response.status).toBe(404);
  });
});

describe('PUT /me/visibility', () => {
  it('changes only the visibility', async () => {
    const user = await createUser();

    const response = await requestAs(user).put('/me/visibility').send({ isVisibleToRecruiters: false });

    expect(response.body).toEqual({ ...user.profile, isVisibleToRecruiters: false });
  });
});
