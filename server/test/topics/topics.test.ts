import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { publishTopic } from './requests.ts';

async function listTopics() {
  return (await requestAs(await createAccount()).get('/topics')).body.items;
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
