import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.ts';
import { requestAs, requestAsBackOffice } from '../support/client.ts';
import { getCard } from '../support/deck.ts';
import { publishBlogPost } from '../support/insights.ts';
import { publishJobs } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { createUser } from '../support/users.ts';
import { startUpload } from '../support/videos.ts';
import { OPERATIONS } from './operations.ts';
import { SAMPLE_ID, sendSampleRequest } from './requests.ts';

/** Creates a user who has one of every kind of record. */
async function createOwner() {
  const owner = await createUser();
  const client = requestAs(owner);
  await publishJobs([
    { id: SAMPLE_ID, companyId: SAMPLE_ID },
    { id: 'deck-job', companyId: 'tidewell' },
  ]);
  await publishBlogPost({ id: SAMPLE_ID });
  await client.put(`/favourites/${SAMPLE_ID}`).expect(200);
  await client.put(`/saved-insights/blog/${SAMPLE_ID}`).expect(200);
  await client.put(`/applications/${SAMPLE_ID}`).send({ stage: 'offer', note: 'Private' }).expect(200);
  await client.put(`/hidden-companies/${SAMPLE_ID}`).expect(204);
  const card = await getCard(owner, 'deck-job');
  await client.post(`/deck/${card.id}/state`).send({ state: 'dismissed' }).expect(200);
  const alert = await client
    .post('/job-alerts')
    .send({ search: { q: 'analyst' } })
    .expect(200);
  const unlock = await requestAsBackOffice()
    .post('/back-office/unlocks')
    .send({ userId: owner.id, companyId: 'tidewell' })
    .expect(200);
  const recordIds = {
    card: card.id,
    alert: alert.body.id,
    unlock: unlock.body.id,
    video: await startUpload(owner),
  };
  clock.advance(HOUR_MS);
  return { recordIds, exportData: async () => (await client.get('/me/export').expect(200)).body };
}

it.each([
  '/favourites',
  '/saved-insights',
  '/applications',
  '/hidden-companies',
  '/job-alerts',
  '/unlocks',
  '/video-cv',
])("GET %s omits another user's records", async (path) => {
  await createOwner();

  const response = await requestAs(await createUser()).get(path);

  expect(response.body.items).toEqual([]);
});

it("returns 404 for another user's card", async () => {
  const { recordIds } = await createOwner();

  const response = await requestAs(await createUser())
    .post(`/deck/${recordIds.card}/state`)
    .send({ state: 'opened' });

  expect(response.status).toBe(404);
});

it.each(['card', 'alert', 'unlock', 'video'] as const)(
  "no operation changes a user's data when another user sends the ID of their %s",
  async (recordName) => {
    const { recordIds, exportData } = await createOwner();
    const expectedData = await exportData();
    const otherUser = await createUser();
    const operations = OPERATIONS.filter(
      ({ securityScheme, operationId }) =>
        securityScheme === 'accessToken' && operationId !== 'deleteAccount',
    );

    for (const operation of operations) {
      await sendSampleRequest(operation, { headers: otherUser.authHeaders, uuid: recordIds[recordName] });
    }

    expect(await exportData()).toEqual(expectedData);
  },
);
