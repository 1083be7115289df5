import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { requestAs } from '../support/client.ts';
import { sentPushMessages } from '../support/push-sender.ts';
import { clock, database, runTasks } from '../support/server.ts';
import { createUser, registerPushToken, type TestUser } from '../support/users.ts';
import { postUnlock, publishCompanies } from './requests.ts';

let user: TestUser;

beforeEach(async () => {
  await publishCompanies(['A', 'B']);
  user = await createUser();
  await registerPushToken(user, 'phone');
});

async function listUnlocks(viewer: TestUser, cursor?: string | null): Promise<Schemas['UnlockPage']> {
  return (await requestAs(viewer).get('/unlocks').query({ cursor }).expect(200)).body;
}

function markSeen(viewer: TestUser, unlockIds: string[]) {
  return requestAs(viewer).post('/unlocks/seen').send({ unlockIds }).expect(204);
}

describe('POST /back-office/unlocks', () => {
  it("adds an unseen entry to the user's list", async () => {
    await postUnlock(user.id, 'A').expect(200);

    expect(await listUnlocks(user)).toMatchObject({
      items: [{ companyName: 'Company A', seen: false }],
      unseenCount: 1,
    });
  });

  it('sends a push message that names the company', async () => {
    const { body: unlock } = await postUnlock(user.id, 'A');

    await runTasks();

    expect(sentPushMessages).toMatchObject([
      {
        token: 'phone',
        title: 'Company A unlocked your profile',
        data: { type: 'unlock', unlockId: unlock.id },
      },
    ]);
  });

  it('returns the first unlock when repeated', async () => {
    const firstResponse = await postUnlock(user.id, 'A').expect(200);
    clock.advance(1000);

    expect((await postUnlock(user.id, 'A')).body).toEqual(firstResponse.body);
  });

  it('sends one push message for concurrent requests', async () => {
    await Promise.all([1, 2, 3, 4].map(() => postUnlock(user.id, 'A').expect(200)));

    await runTasks();

    expect(sentPushMessages).toHaveLength(1);
  });

  it('stores no unlock when its push task cannot be queued', async () => {
    await database.query('ALTER FUNCTION graphile_worker.add_job RENAME TO unavailable_add_job');
    onTestFinished(async () => {
      await database.query('ALTER FUNCTION graphile_worker.unavailable_add_job RENAME TO add_job');
    });

    await postUnlock(user.id, 'A').expect(500);

    expect((await listUnlocks(user)).items).toEqual([]);
  });

  it('returns 404 for an unknown company', async () => {
    expect((await postUnlock(user.id, 'unknown')).body).toMatchObject({
      status: 404,
      code: 'company_not_found',
    });
  });
});

describe('GET /unlocks', () => {
  it('pages newest first', async () => {
    const companyIds = Array.from({ length: 21 }, (_value, index) => `company-${index}`);
    await publishCompanies(companyIds);
    for (const companyId of companyIds) {
      clock.advance(1000);
      await postUnlock(user.id, companyId);
    }

    const firstPage = await listUnlocks(user);
    const secondPage = await listUnlocks(user, firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map((unlock) => unlock.companyId)).toEqual(
      companyIds.toReversed(),
    );
  });

  it("omits other users' unlocks", async () => {
    await postUnlock(user.id, 'A').expect(200);

    expect(await listUnlocks(await createUser())).toEqual({ items: [], nextCursor: null, unseenCount: 0 });
  });
});

describe('POST /unlocks/seen', () => {
  it('marks only the listed unlocks', async () => {
    const { body: unlock } = await postUnlock(user.id, 'A');
    await postUnlock(user.id, 'B');

    await markSeen(user, [unlock.id]);

    expect((await listUnlocks(user)).items.filter(({ seen }) => !seen)).toMatchObject([{ companyId: 'B' }]);
  });

  it("does not change another user's unlock", async () => {
    const { body: unlock } = await postUnlock(user.id, 'A');

    await markSeen(await createUser(), [unlock.id]);

    expect((await listUnlocks(user)).unseenCount).toBe(1);
  });
});
