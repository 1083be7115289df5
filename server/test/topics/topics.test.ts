import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs, requestAsBackOffice } from '../support/client.ts';

async function listTopics() {
  return (await requestAs(await createAccount()).get('/topics')).body.items;
}

function publishTopic(topic: { id: string; name: string }) {
  return requestAsBackOffice()
    .put('/back-office/topics')
    .send({ items: [topic] });
}

it('starts with twenty topics', async () => {
  expect(await listTopics()).toHaveLength(20);
});

it('lists a new topic last', async () => {
  await publishTopic({ id: 'aviation', name: 'Aviation' });

  expect((await listTopics()).at(-1)).toEqual({ id: 'aviation', name: 'Aviation' });
});

it('renames a republished topic', async () => {
  await publishTopic({ id: 'aviation', name: 'Aviation' });
  await publishTopic({ id: 'aviation', name: 'Aerospace' });

  expect(await listTopics()).toContainEqual({ id: 'aviation', name: 'Aerospace' });
});
