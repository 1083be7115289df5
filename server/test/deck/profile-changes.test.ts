import { expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { HOUR_MS } from '../../src/clock.ts';
import { requestAs } from '../support/client.ts';
import {
  countDeckCards,
  FULL_DECK_COUNTS,
  getCard,
  getDeck,
  listDeckItemIds,
  publishContent,
  setCardStates,
} from '../support/deck.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { buildProfileInput, createUser, type TestUser } from '../support/users.ts';

async function saveProfile(user: TestUser, overrides: Partial<Schemas['ProfileInput']>) {
  await requestAs(user).put('/me/profile').send(buildProfileInput(overrides)).expect(200);
}

it.each([
  ['topics', { topics: ['law'] }, 'law'],
  ['location', { location: { label: 'Paris, France' } }, 'paris'],
])('replaces pending cards after a change of %s', async (_field, overrides, expectedId) => {
  const user = await createUser();
  await publishJobs([
    { id: 'original' },
    { id: 'law', topics: ['law'] },
    { id: 'paris', location: 'Paris, France' },
  ]);
  await getDeck(user);

  await saveProfile(user, overrides);

  expect(await listDeckItemIds(user)).toEqual([expectedId]);
});

it('counts swiped cards towards the job quota of a new status', async () => {
  const user = await createUser();
  await publishContent({ job: 8, interview: 6, blog: 6, news: 6 });
  await setCardStates(user, 'job-0', 'dismissed');

  await saveProfile(user, { seekingStatus: 'not_looking' });

  expect(await countDeckCards(user)).toEqual({ job: 4, interview: 6, blog: 5, news: 5 });
});

it.each(['saved', 'dismissed', 'opened'] as const)('leaves a card that is %s unchanged', async (state) => {
  const user = await createUser();
  await publishContent(FULL_DECK_COUNTS);
  await setCardStates(user, 'job-2', state);
  const card = await getCard(user, 'job-2');

  await saveProfile(user, { topics: ['law'] });

  expect(await getCard(user, 'job-2')).toEqual(card);
});

it('keeps the ID and updates the reason of a card that is selected again', async () => {
  const user = await createUser();
  await publishJob({ id: 'job', topics: ['finance', 'law'] });
  const card = await getCard(user, 'job');

  await saveProfile(user, { topics: ['law'] });

  expect(await getCard(user, 'job')).toEqual({ ...card, reason: 'Matches Law and London' });
});

it('keeps the deck after a change of name', async () => {
  const user = await createUser();
  await publishContent(FULL_DECK_COUNTS);
  const deck = await getDeck(user);
  clock.advance(2 * HOUR_MS);
  await publishJob();

  await saveProfile(user, { displayName: 'Amara O.' });

  expect(await getDeck(user)).toEqual(deck);
});
